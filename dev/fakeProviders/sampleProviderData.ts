import {gzipSync} from 'node:zlib';

import type {NavPoint} from '@/generated';

import {AERODROMES} from '../sampleData/aerodromes';
import {AIP_AERODROMES} from '../sampleData/aip';
import {createFuelPoints} from '../sampleData/fuel';
import {NAV_POINTS} from '../sampleData/navPoints';
import {createNotams} from '../sampleData/notams';
import {createPlan} from '../sampleData/plans';
import {createElevationGrid} from '../sampleData/terrain';
import {createMetars, createTafs} from '../sampleData/weather';
import {ZONES} from '../sampleData/zones';
import {encodeNotam} from './formats/autorouter';
import {
  encodeAirport,
  encodeAirspace,
  encodeNavaid,
  encodeReportingPoint,
} from './formats/openAip';
import {type AirportRecord, encodeAirportsCsv} from './formats/ourAirports';
import {encodePlan} from './formats/pansa';
import type {OpenAipLayer, ProviderData} from './ProviderData';

const SKADI_SAMPLES_PER_SIDE = 241;

// prettier-ignore
const NEIGHBOURING_AIRPORTS: AirportRecord[] = [
  {icao: 'LKMT', name: 'Ostrava-Mošnov', country: 'CZ', lat: 49.696, lon: 18.111, elevationFt: 844, website: null},
  {icao: 'LZTT', name: 'Poprad-Tatry', country: 'SK', lat: 49.074, lon: 20.241, elevationFt: 2356, website: null},
  {icao: 'EDAH', name: 'Heringsdorf', country: 'DE', lat: 53.879, lon: 14.152, elevationFt: 93, website: null},
];

function listNavPoints(kind: NavPoint['kind']): NavPoint[] {
  return NAV_POINTS.filter(point => point.kind === kind);
}

const LAYER_FEATURES: Record<OpenAipLayer, object[]> = {
  asp: ZONES.map(encodeAirspace),
  apt: AERODROMES.map(aerodrome =>
    encodeAirport(
      aerodrome,
      createFuelPoints(0).find(({aerodromeId}) => aerodromeId === aerodrome.id)
        ?.fuels ?? [],
    ),
  ),
  rpp: listNavPoints('VFR').map(encodeReportingPoint),
  nav: listNavPoints('NAVAID').map(encodeNavaid),
};

function createSkadiTile(name: string): Buffer {
  const grid = createElevationGrid(
    Number(name.slice(1, 3)),
    Number(name.slice(4)),
    SKADI_SAMPLES_PER_SIDE,
  );
  // Skadi samples are big-endian.
  return gzipSync(Buffer.from(grid.buffer).swap16(), {level: 1});
}

export const SAMPLE_PROVIDER_DATA: ProviderData = {
  getOpenAipLayer: layer => ({
    type: 'FeatureCollection',
    features: LAYER_FEATURES[layer],
  }),
  getAirportsCsv: () =>
    encodeAirportsCsv([...AERODROMES, ...NEIGHBOURING_AIRPORTS]),
  getPlanFeatures: (planType, {sampleTimeMs, amendedAtMs}) =>
    encodePlan(createPlan(planType, sampleTimeMs, amendedAtMs), ZONES),
  getWeatherReports: (kind, nowMs) =>
    kind === 'METAR' ? createMetars(nowMs) : createTafs(nowMs),
  getNotamRows: sampleTimeMs => createNotams(sampleTimeMs).flatMap(encodeNotam),
  aipAerodromes: AIP_AERODROMES,
  ifrPoints: listNavPoints('IFR'),
  getSkadiTile: createSkadiTile,
};
