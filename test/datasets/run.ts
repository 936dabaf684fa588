import path from 'node:path';

import {createNodeCommand, runCommand} from '../../dev/stack/childProcess';
import {getDatabaseUrl} from '../../dev/stack/database';
import {waitForImports} from '../../dev/stack/health';
import {resolveArgumentPath} from '../../dev/stack/paths';
import {readFreePort} from '../../dev/stack/ports';
import {type Lifecycle, runMain, SetupError} from '../../dev/stack/runMain';
import {runServerTests} from '../../dev/stack/runServerTests';
import {loadDataset, startBackend} from '../../dev/stack/startBackend';

async function runDatasetChecks(lifecycle: Lifecycle): Promise<void> {
  const [directoryArgument, ...jestArgs] = process.argv.slice(2);
  if (!directoryArgument) {
    throw new SetupError(
      'Usage: npm run test:datasets -- DIRECTORY [JEST_ARGUMENT…]',
    );
  }
  const directory = resolveArgumentPath(directoryArgument);
  const apiUrl = await startBackend(lifecycle, {
    databaseUrl: getDatabaseUrl('dataset_checks'),
    startsEmpty: true,
    apiPort: await readFreePort('DATASETS_API_PORT'),
    fakeProviders: {
      port: await readFreePort('DATASETS_PROVIDERS_PORT'),
      data: loadDataset(path.join(directory, 'poland')),
    },
  });
  await waitForImports(apiUrl);

  const environment = {DATASET_DIRECTORY: directory, API_URL: apiUrl};
  await runCommand(
    lifecycle,
    createNodeCommand(
      'jest',
      ['--config', path.join(__dirname, 'jest.config.js'), ...jestArgs],
      environment,
    ),
  );
  if (jestArgs.length === 0) {
    await runServerTests(lifecycle, ['--', '--ignored'], environment);
  }
}

runMain(runDatasetChecks);
