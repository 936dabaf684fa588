import type {AltitudeReference, Zone, ZoneType} from '@/generated';

import {getAerodrome, getAerodromePoint, listIcaoCodes} from './aerodromes';
import {FIR_ARCS, FIR_OUTLINE} from './firOutline';
import {SCENARIO} from './scenario';
import {
  createCircleRing,
  createCorridorRing,
  createIrregularRing,
  createPolygon,
  createStadiumRing,
  type LatLon,
} from './shapes';
import {createSlug} from './text';
import {
  ADVISORY_ROWS,
  AREA_ROWS,
  type AreaRow,
  type LimitText,
  MILITARY_ROUTE_ROWS,
  TMA_ROWS,
} from './zoneRows';

function parseLimit(limit: LimitText): {
  ft: number;
  ref: AltitudeReference;
} {
  if (typeof limit === 'number') {
    return {ft: limit, ref: 'AMSL'};
  }
  if (limit.startsWith('FL')) {
    return {ft: Number(limit.slice(2)) * 100, ref: 'FL'};
  }
  return {ft: limit === 'GND' ? 0 : parseInt(limit, 10), ref: 'AGL'};
}

export function createLimitFields(
  lowerLimit: LimitText,
  upperLimit: LimitText,
): Pick<Zone, 'lowerFt' | 'lowerRef' | 'upperFt' | 'upperRef'> {
  const lower = parseLimit(lowerLimit);
  const upper = parseLimit(upperLimit);
  return {
    lowerFt: lower.ft,
    lowerRef: lower.ref,
    upperFt: upper.ft,
    upperRef: upper.ref,
  };
}

/** A zone's `id` is the slug of its name, for example `ctr-epll`. */
function createZone(
  type: ZoneType,
  name: string,
  ring: LatLon[],
  [lower, upper]: [LimitText, LimitText],
  overrides: Partial<Zone> = {},
): Zone {
  return {
    id: createSlug(name),
    name,
    designator: /^EP[A-Z]+\d+[A-Z]?/.exec(name)?.[0] ?? null,
    type,
    sourceTypeName: null,
    class: null,
    activity: null,
    ...createLimitFields(lower, upper),
    geometry: createPolygon(ring),
    frequencies: [],
    remarks: null,
    activeFromUtc: null,
    activeUntilUtc: null,
    ...overrides,
  };
}

function createArea(
  type: ZoneType,
  [name, lat, lon, radiusNm, lower, upper]: AreaRow,
  overrides?: Partial<Zone>,
): Zone {
  const ring =
    radiusNm <= 2
      ? createCircleRing([lat, lon], radiusNm)
      : createIrregularRing([lat, lon], radiusNm, name);
  return createZone(type, name, ring, [lower, upper], overrides);
}

function createControlZone(type: 'CTR' | 'MATZ', icao: string): Zone {
  const {runways, frequencies, elevationFt} = getAerodrome(icao);
  const ring = createStadiumRing(
    getAerodromePoint(icao),
    runways[0].trueHeadingDeg ?? 0,
    type === 'CTR' ? 9 : 7,
    type === 'CTR' ? 4.5 : 3.5,
  );
  const ceilingFt = Math.ceil(((elevationFt ?? 0) + 1800) / 500) * 500;
  return createZone(
    type,
    `${type === 'CTR' ? 'CTR' : 'MCTR'} ${icao}`,
    ring,
    ['GND', ceilingFt],
    {
      class: 'D',
      frequencies: frequencies.slice(0, 1),
    },
  );
}

function createTrafficZone(icao: string): Zone {
  const name = `ATZ ${icao}`;
  return createZone(
    'ATZ',
    name,
    createCircleRing(getAerodromePoint(icao), 3),
    ['GND', 5500],
    {
      designator: name,
      class: 'G',
      frequencies: getAerodrome(icao).frequencies,
    },
  );
}

function createRadioZone(icao: string): Zone {
  return createZone(
    'RMZ',
    `RMZ ${icao}`,
    createIrregularRing(getAerodromePoint(icao), 6, icao),
    ['GND', 2000],
    {
      class: 'G',
      frequencies: getAerodrome(icao).frequencies.slice(0, 1),
    },
  );
}

function createTmaSectors([
  name,
  icao,
  sectors,
]: (typeof TMA_ROWS)[number]): Zone[] {
  return sectors.map(([radiusNm, lowerFt], index) =>
    createZone(
      'TMA',
      `TMA ${name} ${'ABC'[index]}`,
      createIrregularRing(getAerodromePoint(icao), radiusNm, name),
      [lowerFt, sectors[index + 1]?.[1] ?? 'FL195'],
      {class: 'C', frequencies: [{label: `${name} APPROACH`, mhz: '128.805'}]},
    ),
  );
}

function createFisSector(name: string, mhz: string, ring: LatLon[]): Zone {
  return createZone('FIS', `FIS ${name}`, ring, ['GND', 'FL095'], {
    class: 'G',
    frequencies: [{label: `${name} INFORMATION`, mhz}],
  });
}

const NORTH_JUNCTION: LatLon = [52.95, 18.9];
const SOUTH_JUNCTION: LatLon = [51.05, 18.9];

// prettier-ignore
const LARGE_ZONES: Zone[] = [
  createZone('FIR', 'FIR EPWW', FIR_OUTLINE, ['GND', 'FL660']),
  createFisSector('GDAŃSK', '127.150', [...FIR_ARCS.north, NORTH_JUNCTION]),
  createFisSector('WARSZAWA', '128.575', [...FIR_ARCS.east.slice(0, 7), SOUTH_JUNCTION, NORTH_JUNCTION]),
  createFisSector('KRAKÓW', '119.275', [...FIR_ARCS.east.slice(6, -1), ...FIR_ARCS.south, SOUTH_JUNCTION]),
  createFisSector('POZNAŃ', '126.300', [...FIR_ARCS.west, NORTH_JUNCTION, SOUTH_JUNCTION]),
  createZone('ADIZ', 'ADIZ NORTH', [...FIR_ARCS.north.slice(9, 13), [54.24, 22.75], [54.21, 21.5], [54.33, 19.65]], ['GND', 'FL660']),
  createZone('ADIZ', 'ADIZ EAST', [...FIR_ARCS.east.slice(0, 8), [50.48, 23.75], [51.55, 23.32], [52.3, 22.92], [52.75, 23.66], [53.15, 23.68]], ['GND', 'FL660']),
];

export const ZONES: Zone[] = [
  ...LARGE_ZONES,
  ...listIcaoCodes('INTERNATIONAL').map(icao => createControlZone('CTR', icao)),
  ...listIcaoCodes('MILITARY').map(icao => createControlZone('MATZ', icao)),
  ...listIcaoCodes('CIVIL').map(createTrafficZone),
  ...['EPBC', 'EPML', 'EPSU', 'EPBK'].map(createRadioZone),
  ...TMA_ROWS.flatMap(createTmaSectors),
  ...Object.entries(AREA_ROWS).flatMap(([type, rows]) =>
    rows.map(row => createArea(type as ZoneType, row)),
  ),
  ...ADVISORY_ROWS.map(([sourceTypeName, activity, row]) =>
    createArea('OTHER', row, {sourceTypeName, activity}),
  ),
  ...MILITARY_ROUTE_ROWS.map(([number, lat, lon, bearingDeg, lengthNm]) =>
    createZone(
      'MRT',
      `MRT${number}`,
      createCorridorRing([lat, lon], bearingDeg, lengthNm),
      ['500 AGL', 2200],
      {designator: `EPMRT${number}`},
    ),
  ),
  createArea('TSA', [
    SCENARIO.designator,
    SCENARIO.center.lat,
    SCENARIO.center.lon,
    7,
    'GND',
    'FL095',
  ]),
  createArea('R', ['EPR90 TEMPORARY AREA', 53.2, 22.2, 4, 'GND', 3500], {
    activeFromUtc: '2025-03-01T00:00:00Z',
    activeUntilUtc: '2025-10-31T23:59:00Z',
  }),
];

/** Appears in the use plans with its own geometry, and not in `ZONES`. */
export const PLAN_ONLY_ZONE: Zone = createArea('TRA', [
  'EPTR901',
  53.45,
  21.6,
  5,
  'GND',
  4500,
]);
