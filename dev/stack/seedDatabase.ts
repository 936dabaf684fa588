import {createHash} from 'node:crypto';

import {AERODROMES} from '../sampleData/aerodromes';
import {createFuelPoints} from '../sampleData/fuel';
import {runSql} from './database';

/** Adds what a maintainer would enter, and no provider supplies. Existing rows are kept. */
export async function seedMaintainerTables(databaseUrl: string): Promise<void> {
  const stations = createFuelPoints(Date.now())
    .filter(({supplierName}) => supplierName === null)
    .map(({id, aerodromeIcao, aerodromeId, source, fuels, note}) => ({
      // A stable UUID, so that a second start inserts no duplicate.
      id: createHash('md5').update(id).digest('hex'),
      aerodrome_key: aerodromeIcao ?? aerodromeId,
      source,
      fuels,
      note,
    }));
  const corrections = AERODROMES.filter(
    ({registryNo}) => registryNo !== null,
  ).map(({icao, registryNo}) => ({
    aerodrome_key: icao,
    registry_no: registryNo,
  }));
  await insertRows(databaseUrl, 'aerodrome_corrections', corrections);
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
