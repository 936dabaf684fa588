import type {Aerodrome, AerodromeKind, Frequency, Runway} from '@/generated';

import {AERODROME_ROWS, type AerodromeRow} from './aerodromeRows';
import type {LatLon} from './shapes';
import {createSlug} from './text';

const MAGNETIC_DECLINATION_DEG = 6;

const SECOND_RUNWAYS: Record<string, Runway> = {
  EPWA: createRunway('15/33', 3690, 'ASPHALT'),
  EPBC: createRunway('10L/28R', 1000, 'GRASS'),
  EPML: createRunway('17/35', 660, 'GRASS'),
};

function createRunway(
  designator: string,
  lengthM: number,
  surface: Runway['surface'],
): Runway {
  const trueHeadingDeg =
    parseInt(designator, 10) * 10 + MAGNETIC_DECLINATION_DEG;
  return {designator, lengthM, surface, trueHeadingDeg};
}

function createFrequencies(
  kind: AerodromeKind,
  name: string,
  mhz: string,
): Frequency[] {
  const city = name.split('-')[0];
  if (kind === 'INTERNATIONAL') {
    return [
      {label: `${city} Tower`, mhz},
      {label: `${city} Ground`, mhz: '121.905'},
      {label: 'ATIS', mhz: '120.455'},
    ];
  }
  return [{label: `${city} ${kind === 'MILITARY' ? 'Tower' : 'Radio'}`, mhz}];
}

function createAerodrome(
  kind: AerodromeKind,
  row: AerodromeRow,
  index: number,
): Aerodrome {
  const [icao, name, lat, lon, elevationFt, runway, lengthM, surface, mhz] =
    row;
  const id = createSlug(icao ?? name);
  const hasContact =
    kind === 'INTERNATIONAL' || (kind === 'CIVIL' && index < 24);
  const secondRunway = SECOND_RUNWAYS[icao ?? ''];
  return {
    id,
    icao,
    name,
    kind,
    country: 'PL',
    lat,
    lon,
    elevationFt,
    runways: [
      ...(runway ? [createRunway(runway, lengthM, surface)] : []),
      ...(secondRunway ? [secondRunway] : []),
    ],
    frequencies: mhz ? createFrequencies(kind, name, mhz) : [],
    // No Polish subscriber number starts with 0, so these cannot reach anyone.
    phones: hasContact
      ? [`+48 22 000 ${kind === 'CIVIL' ? 20 : 10} ${10 + index}`]
      : [],
    website: hasContact ? `https://${id}.example.org` : null,
    registryNo: hasContact ? String(index + (kind === 'CIVIL' ? 21 : 1)) : null,
    charts: [],
  };
}

/** An aerodrome's `id` is its lower-case ICAO code, or the slug of its name. */
export const AERODROMES: Aerodrome[] = Object.entries(AERODROME_ROWS).flatMap(
  ([kind, rows]) =>
    rows.map((row, index) =>
      createAerodrome(kind as AerodromeKind, row, index),
    ),
);

export function getAerodrome(icaoOrId: string): Aerodrome {
  const aerodrome = AERODROMES.find(({id}) => id === icaoOrId.toLowerCase());
  if (!aerodrome) {
    throw new Error(`The sample data has no aerodrome "${icaoOrId}"`);
  }
  return aerodrome;
}

export function getAerodromePoint(icaoOrId: string): LatLon {
  const {lat, lon} = getAerodrome(icaoOrId);
  return [lat, lon];
}

export function listIcaoCodes(kind: AerodromeKind): string[] {
  return AERODROMES.flatMap(aerodrome =>
    aerodrome.kind === kind && aerodrome.icao ? [aerodrome.icao] : [],
  );
}
