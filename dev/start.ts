import {startFakeApi} from './fakeApi/startFakeApi';
import {LOOPBACK_HOST} from './fakeHttp/listen';
import {SAMPLE_PROVIDER_DATA} from './fakeProviders/sampleProviderData';
import {
  createNodeCommand,
  runCommand,
  startRequiredService,
} from './stack/childProcess';
import {getDatabaseUrl} from './stack/database';
import {waitUntilServing} from './stack/health';
import {type DataSource, parseStartOptions} from './stack/options';
import {WEBPACK_CONFIG_PATH} from './stack/paths';
import {readFreePort, readPort} from './stack/ports';
import {type Lifecycle, runMain, waitForSignal} from './stack/runMain';
import {loadDataset, startBackend} from './stack/startBackend';
import {TEST_LOGINS} from './testLogins';

const SAMPLE_ENVIRONMENT = {
  // Short, so that a UUP published through the control route arrives promptly.
  REFRESH_INTERVAL_SECONDS: process.env.REFRESH_INTERVAL_SECONDS ?? '30',
  // A line for each refresh would scroll the addresses and sign-in codes away.
  RUST_LOG: process.env.RUST_LOG ?? 'warn',
};

interface RunningApi {
  apiUrl: string;
  controlPort: number | null;
}

async function startApi(
  lifecycle: Lifecycle,
  dataSource: DataSource,
  previewPort: number,
): Promise<RunningApi> {
  if (dataSource.mode === 'fake-api') {
    const {port, stop} = await startFakeApi(
      await readFreePort('FAKE_API_PORT'),
    );
    lifecycle.addCleanup(stop);
    return {apiUrl: `http://${LOOPBACK_HOST}:${port}`, controlPort: port};
  }
  const apiPort = await readFreePort('API_PORT');
  const fakeProviders =
    dataSource.mode === 'live'
      ? null
      : {
          port: await readFreePort('PROVIDERS_PORT'),
          data:
            dataSource.mode === 'dataset'
              ? loadDataset(dataSource.directory)
              : SAMPLE_PROVIDER_DATA,
        };
  const apiUrl = await startBackend(lifecycle, {
    databaseUrl: getDatabaseUrl(dataSource.mode),
    apiPort,
    previewPort,
    fakeProviders,
    environment: dataSource.mode === 'sample' ? SAMPLE_ENVIRONMENT : {},
  });
  return {apiUrl, controlPort: fakeProviders?.port ?? null};
}

/** Only a phone needs Metro, so its failure leaves the rest running. */
async function startMetro(lifecycle: Lifecycle): Promise<void> {
  try {
    const port = await readFreePort('METRO_PORT');
    await runCommand(
      lifecycle,
      createNodeCommand('react-native', [
        'start',
        '--port',
        String(port),
        '--no-interactive',
      ]),
    );
  } catch (error) {
    if (!lifecycle.isExiting()) {
      console.warn(`Metro is not running: ${(error as Error).message}`);
    }
  }
}

async function startPreview(
  lifecycle: Lifecycle,
  port: number,
  apiUrl: string,
): Promise<string> {
  startRequiredService(
    lifecycle,
    createNodeCommand('webpack', ['serve', '--config', WEBPACK_CONFIG_PATH], {
      PREVIEW_PORT: String(port),
      API_URL: apiUrl,
    }),
  );
  const previewUrl = `http://localhost:${port}`;
  await waitUntilServing(previewUrl);
  return previewUrl;
}

async function startDevelopment(lifecycle: Lifecycle): Promise<void> {
  const {dataSource, isBackendOnly} = parseStartOptions(process.argv.slice(2));
  const previewPort = isBackendOnly
    ? readPort('PREVIEW_PORT')
    : await readFreePort('PREVIEW_PORT');
  const {apiUrl, controlPort} = await startApi(
    lifecycle,
    dataSource,
    previewPort,
  );

  const lines = [`API       ${apiUrl}/health`];
  if (controlPort) {
    lines.push(
      `Switches  http://${LOOPBACK_HOST}:${controlPort}/control/faults`,
    );
  }
  if (!isBackendOnly) {
    void startMetro(lifecycle);
    console.log('Building the browser preview…');
    lines.unshift(
      `App       ${await startPreview(lifecycle, previewPort, apiUrl)}`,
    );
  }
  lines.push(`Sign in   ${TEST_LOGINS.join(' or ')}; the code appears here`);
  console.log(
    `\nTrawers is running in ${dataSource.mode} mode. Ctrl-C stops it.\n${lines.map(line => `  ${line}\n`).join('')}`,
  );
  await waitForSignal();
}

runMain(startDevelopment, 0);
