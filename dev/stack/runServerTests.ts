import {runCommand} from './childProcess';
import {ensureDatabase, getDatabaseUrl} from './database';
import {SERVER_DIRECTORY} from './paths';
import type {Lifecycle} from './runMain';

/** `#[sqlx::test]` creates one database for each test, but needs an existing one to connect to. */
export async function runServerTests(
  lifecycle: Lifecycle,
  args: string[],
  environment?: Record<string, string>,
): Promise<void> {
  const databaseUrl = getDatabaseUrl('test');
  await ensureDatabase(databaseUrl);
  await runCommand(lifecycle, {
    name: 'cargo test',
    program: 'cargo',
    args: ['test', ...args],
    directory: SERVER_DIRECTORY,
    environment: {DATABASE_URL: databaseUrl, ...environment},
  });
}
