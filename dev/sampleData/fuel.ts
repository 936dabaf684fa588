import {DAY_MS, HOUR_MS} from '@/domain/time';
import type {FuelPoint, FuelSource, FuelType} from '@/generated';

import {getAerodrome} from './aerodromes';
import {floorTime, formatIso} from './time';

const SUPPLIER_NAMES: Partial<Record<FuelSource, string>> = {
  SUPPLIER_A: 'Sample Self-Service',
  SUPPLIER_B: 'Sample Airport Fuels',
};

const BASE_PRICES_PLN: Record<FuelType, number> = {
  AVGAS_100LL: 12.4,
  UL91: 10.9,
  MOGAS: 7.8,
  JET_A1: 6.9,
  DIESEL: 6.6,
};

// prettier-ignore
const STATION_ROWS: [source: FuelSource, aerodromes: string[], fuels: FuelType[], note: string | null][] = [
  ['SUPPLIER_A', ['EPPT', 'EPLU'], ['AVGAS_100LL', 'UL91', 'JET_A1'], 'Self-service, card payment'],
  ['SUPPLIER_A', ['EPEL', 'EPOD', 'EPPL', 'EPLR', 'EPRP'], ['AVGAS_100LL', 'UL91'], 'Self-service, card payment'],
  ['SUPPLIER_B', ['EPWA', 'EPKK', 'EPGD', 'EPPO', 'EPMO', 'EPLL', 'EPBC'], ['AVGAS_100LL', 'JET_A1'], null],
  ['AEROCLUB', ['EPKA', 'EPKP', 'EPNT', 'EPLS', 'EPJG', 'EPBK'], ['AVGAS_100LL'], 'During aero club hours'],
  ['PRIVATE', ['EPPG', 'EPKE'], ['AVGAS_100LL', 'MOGAS'], 'Call before arrival'],
  ['PILOT', ['EPPC', 'konary'], ['MOGAS'], 'In cans, on request'],
];

/** Only supplier A has prices. EPRP's are nine days old, to show a stale price. */
export function createFuelPoints(nowMs: number): FuelPoint[] {
  return STATION_ROWS.flatMap(([source, aerodromes, fuels, note]) =>
    aerodromes.map(getAerodrome).map(({id, icao}, index): FuelPoint => {
      const updatedMs =
        floorTime(nowMs, HOUR_MS) - (icao === 'EPRP' ? 9 * DAY_MS : HOUR_MS);
      return {
        id: `${source.toLowerCase()}-${id}`,
        aerodromeId: id,
        aerodromeIcao: icao,
        source,
        supplierName: SUPPLIER_NAMES[source] ?? null,
        fuels,
        prices: (source === 'SUPPLIER_A' ? fuels : []).map(
          (fuel, fuelIndex) => ({
            fuel,
            pricePln: Number((BASE_PRICES_PLN[fuel] + index * 0.07).toFixed(2)),
            quantityL:
              icao === 'EPPL' ? null : 4200 - index * 650 - fuelIndex * 400,
            priceUpdatedAt: formatIso(updatedMs),
          }),
        ),
        note,
        status: 'APPROVED',
      };
    }),
  );
}
