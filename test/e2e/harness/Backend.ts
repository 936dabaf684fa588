import {randomUUID} from 'node:crypto';

import {type APIRequestContext, expect} from '@playwright/test';
import type {QueryResultRow} from 'pg';

import type {FaultsInput} from '../../../dev/fakeHttp/faults';
import {runSql} from '../../../dev/stack/database';
import {API_URL, CONTROL_URL, DATABASE_URL} from './settings';

const IMPORT_TIMEOUT_MS = 60_000;

/** The server, its database, the SMTP sink and the fake providers. */
export class Backend {
  private hasChangedProviders = false;
  private readonly usedCodes = new Map<string, string>();

  constructor(private readonly request: APIRequestContext) {}

  /** The server limits codes for each address, so each test needs its own. */
  createEmail(): string {
    return `pilot-${randomUUID().slice(0, 8)}@trawers.test`;
  }

  /** Waits for a code that this test has not read yet. */
  async readSignInCode(email: string): Promise<string> {
    let code = '';
    await expect(async () => {
      ({code} = await this.getJson<{code: string}>(
        `${CONTROL_URL}/sign-in-codes/${encodeURIComponent(email)}`,
      ));
      expect(code, `sign-in code for ${email}`).not.toBeNull();
      expect(code).not.toBe(this.usedCodes.get(email));
    }).toPass({timeout: IMPORT_TIMEOUT_MS});
    this.usedCodes.set(email, code);
    return code;
  }

  runSql<Row extends QueryResultRow>(
    sql: string,
    parameters?: unknown[],
  ): Promise<Row[]> {
    return runSql(DATABASE_URL, sql, parameters);
  }

  /** `url` is absolute, or a path of the API. */
  async getJson<Body>(url: string): Promise<Body> {
    return (
      await this.request.get(new URL(url, API_URL).href, {
        failOnStatusCode: true,
      })
    ).json();
  }

  /** Raises the scenario reservation to FL095 for eight hours, and waits until the server has it. */
  async publishUup(): Promise<void> {
    this.hasChangedProviders = true;
    await this.request.post(`${CONTROL_URL}/uup`, {failOnStatusCode: true});
    await this.refreshSources();
  }

  /** Sets the fake providers' switches, and waits until the server has polled them. */
  async setProviderFaults(faults: FaultsInput): Promise<void> {
    this.hasChangedProviders = true;
    await this.request.put(`${CONTROL_URL}/faults`, {
      data: faults,
      failOnStatusCode: true,
    });
    await this.refreshSources();
  }

  async restoreProviders(): Promise<void> {
    if (this.hasChangedProviders) {
      await this.request.post(`${CONTROL_URL}/reset`, {failOnStatusCode: true});
      await this.refreshSources();
    }
  }

  /** Makes every import job due, and waits until each has run, whether it succeeds or fails. */
  private async refreshSources(): Promise<void> {
    const [{now}] = await this.runSql<{now: Date}>('SELECT now()');
    const markStaleSourcesDue = (): Promise<QueryResultRow[]> =>
      this.runSql(
        "UPDATE source_status SET attempted_at = 'epoch' WHERE attempted_at < $1 RETURNING source",
        [now],
      );
    await expect
      .poll(markStaleSourcesDue, {timeout: IMPORT_TIMEOUT_MS})
      .toEqual([]);
  }
}
