import {setTimeout as sleep} from 'node:timers/promises';

import type {HealthResponse} from '@/generated';

import {SetupError} from './runMain';

const POLL_INTERVAL_MS = 500;
const IMPORT_TIMEOUT_MS = 10 * 60_000;

/** Has no timeout, because the first start compiles; the caller ends when the process exits. */
export async function waitUntilServing(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Waits until every source has been imported once. */
export async function waitForImports(apiUrl: string): Promise<void> {
  const deadlineMs = Date.now() + IMPORT_TIMEOUT_MS;
  for (;;) {
    const {sources} = (await (
      await fetch(`${apiUrl}/health`)
    ).json()) as HealthResponse;
    const pendingSources = sources.filter(({asOfUtc}) => asOfUtc === null);
    if (pendingSources.length === 0) {
      return;
    }
    if (
      pendingSources.every(({lastError}) => lastError !== null) ||
      Date.now() > deadlineMs
    ) {
      const causes = pendingSources.map(
        ({source, lastError}) => `${source} (${lastError ?? 'timeout'})`,
      );
      throw new SetupError(`Not imported: ${causes.join(', ')}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
