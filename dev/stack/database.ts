import {Client, escapeIdentifier, type QueryResultRow} from 'pg';

import {SetupError} from './runMain';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/trawers';
const CONNECTION_TIMEOUT_MS = 5000;

/** `DATABASE_URL`, or its development default, with `_<suffix>` added to the database name. */
export function getDatabaseUrl(suffix: string): string {
  const text = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(text)) {
    throw new SetupError(
      `DATABASE_URL is not a PostgreSQL URL. Set it like ${DEFAULT_DATABASE_URL}`,
    );
  }
  const url = new URL(text);
  url.pathname = `/${url.pathname.slice(1) || 'trawers'}_${suffix}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function runSql<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the `postgres` database of the same server. */
async function runMaintenanceSql(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<QueryResultRow[]> {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  try {
    return await runSql(url.href, sql, parameters);
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL at ${url.host} (${message || code}). Start it, or set DATABASE_URL to a role that can create databases; --fake-api needs none.`,
    );
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceSql(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rows.length === 0) {
    await runMaintenanceSql(
      databaseUrl,
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceSql(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
