import {existsSync} from 'node:fs';
import {mkdir, rm} from 'node:fs/promises';
import path from 'node:path';

import {FakeState} from '../fakeHttp/FakeState';
import {LOOPBACK_HOST} from '../fakeHttp/listen';
import {loadDatasetProviderData} from '../fakeProviders/datasetProviderData';
import type {ProviderData} from '../fakeProviders/ProviderData';
import {
  getFakeProviderEnvironment,
  startFakeProviders,
} from '../fakeProviders/startFakeProviders';
import {startSmtpSink} from '../smtpSink';
import {printSignInCode} from '../testLogins';
import {startRequiredService} from './childProcess';
import {dropDatabase, ensureDatabase, getDatabaseName} from './database';
import {waitUntilServing} from './health';
import {SERVER_DIRECTORY, STORAGE_ROOT_DIRECTORY} from './paths';
import {type Lifecycle, SetupError} from './runMain';
import {seedMaintainerTables} from './seedDatabase';

const DEVELOPMENT_ENVIRONMENT = {
  TOKEN_SECRET: 'development-only-token-secret-0123456789',
  MAIL_FROM: 'Trawers <no-reply@trawers.test>',
  RATE_LIMIT_CODES_PER_CLIENT: '10000',
  RATE_LIMIT_WRITES_PER_CLIENT: '10000',
};

export interface BackendOptions {
  databaseUrl: string;
  /** Deletes the database and its storage directory first. */
  startsEmpty?: boolean;
  cargoProfile?: 'dev' | 'release';
  apiPort: number;
  /** The port of the preview, for CORS. */
  previewPort?: number;
  /** Null calls the real providers. */
  fakeProviders: {port: number; data: ProviderData} | null;
  /** Further server settings. */
  environment?: Record<string, string>;
}

export function loadDataset(directory: string): ProviderData {
  if (!existsSync(path.join(directory, 'openaip/pl_asp.geojson'))) {
    throw new SetupError(
      `${directory} has no openaip/pl_asp.geojson. docs/development.md describes a dataset directory.`,
    );
  }
  return loadDatasetProviderData(directory);
}

/** Starts the SMTP sink, the fake providers and the server. Returns the API address once it answers. */
export async function startBackend(
  lifecycle: Lifecycle,
  {
    databaseUrl,
    startsEmpty,
    cargoProfile = 'dev',
    apiPort,
    previewPort,
    fakeProviders,
    environment,
  }: BackendOptions,
): Promise<string> {
  const storageDirectory = path.join(
    STORAGE_ROOT_DIRECTORY,
    getDatabaseName(databaseUrl),
  );
  if (startsEmpty) {
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, {recursive: true, force: true});
  }
  await ensureDatabase(databaseUrl);
  await mkdir(storageDirectory, {recursive: true});

  const state = new FakeState();
  const smtpSink = await startSmtpSink(0, (email, code) => {
    state.recordSignInCode(email, code);
    printSignInCode(email, code);
  });
  lifecycle.addCleanup(smtpSink.stop);
  if (fakeProviders) {
    lifecycle.addCleanup(
      (await startFakeProviders(fakeProviders.port, state, fakeProviders.data))
        .stop,
    );
  }

  startRequiredService(lifecycle, {
    name: 'The server',
    program: 'cargo',
    args: ['run', '--profile', cargoProfile],
    directory: SERVER_DIRECTORY,
    environment: {
      ...DEVELOPMENT_ENVIRONMENT,
      ...(fakeProviders && getFakeProviderEnvironment(fakeProviders.port)),
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      BIND_ADDRESS: `${LOOPBACK_HOST}:${apiPort}`,
      DATA_MODE: fakeProviders ? 'SAMPLE' : 'LIVE',
      CORS_ORIGINS: previewPort
        ? `http://localhost:${previewPort},http://${LOOPBACK_HOST}:${previewPort}`
        : '',
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${smtpSink.port}`,
      ...environment,
    },
  });
  const apiUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
  await waitUntilServing(`${apiUrl}/health`);
  if (fakeProviders) {
    await seedMaintainerTables(databaseUrl);
  }
  return apiUrl;
}
