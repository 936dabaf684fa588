import path from 'node:path';

import express from 'express';

import {listenOnLoopback} from '../../../dev/fakeHttp/listen';
import {SAMPLE_PROVIDER_DATA} from '../../../dev/fakeProviders/sampleProviderData';
import {createNodeCommand, runCommand} from '../../../dev/stack/childProcess';
import {waitForImports} from '../../../dev/stack/health';
import {ROOT_DIRECTORY, WEBPACK_CONFIG_PATH} from '../../../dev/stack/paths';
import {readFreePort} from '../../../dev/stack/ports';
import {
  type Lifecycle,
  runMain,
  waitForSignal,
} from '../../../dev/stack/runMain';
import {startBackend} from '../../../dev/stack/startBackend';
import {DATABASE_URL} from './settings';

async function serveStack(lifecycle: Lifecycle): Promise<void> {
  const previewPort = await readFreePort('E2E_PREVIEW_PORT');
  const apiUrl = await startBackend(lifecycle, {
    databaseUrl: DATABASE_URL,
    startsEmpty: true,
    apiPort: await readFreePort('E2E_API_PORT'),
    previewPort,
    fakeProviders: {
      port: await readFreePort('E2E_PROVIDERS_PORT'),
      data: SAMPLE_PROVIDER_DATA,
    },
    environment: {RUST_LOG: 'warn'},
  });
  const outputDirectory = path.join(
    ROOT_DIRECTORY,
    `build/e2e-preview-${previewPort}`,
  );
  await runCommand(
    lifecycle,
    createNodeCommand(
      'webpack',
      [
        '--config',
        WEBPACK_CONFIG_PATH,
        '--output-path',
        outputDirectory,
        '--output-clean',
      ],
      {API_URL: apiUrl},
    ),
  );
  await waitForImports(apiUrl);

  // Playwright waits for this port, so it opens last.
  const preview = await listenOnLoopback(
    express().use(express.static(outputDirectory)),
    previewPort,
  );
  lifecycle.addCleanup(preview.stop);
  await waitForSignal();
}

runMain(serveStack, 0);
