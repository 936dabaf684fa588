import {createFuelPoints} from '../sampleData/fuel';
import {runSql} from './database';

/** Adds what a maintainer would enter, and no provider supplies. Existing rows are kept. */
export async function seedMaintainerTables(databaseUrl: string): Promise<void> {
  const stations = createFuelPoints(Date.now())
    .filter(({supplierName}) => supplierName === null)
    .map(({aerodromeIcao, aerodromeId, source, fuels, note}) => ({
      aerodrome_key: aerodromeIcao ?? aerodromeId,
      source,
      fuels,
      note,
    }));
  await insertRows(databaseUrl, 'fuel_stations', stations);
}

/** `table` and the keys of `rows` are written in this file; only the values are parameters. */
async function insertRows(
  databaseUrl: string,
  table: string,
  rows: object[],
): Promise<void> {
  const columns = Object.keys(rows[0]).join(', ');
  await runSql(
    databaseUrl,
    `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1) ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows)],
  );
}
