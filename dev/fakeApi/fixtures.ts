/**
 * Replies of the HTTP API, built from the sample data for a given time. The fake API serves
 * them, and screen tests import them, so this module uses nothing from Node.
 */
import type {
  ActivationsResponse,
  AerodromesResponse,
  AipNode,
  AipResponse,
  AipVolumeKind,
  FuelResponse,
  GametsResponse,
  HealthResponse,
  NavPointsResponse,
  NotamsResponse,
  PlanType,
  SigmetsResponse,
  SigwxResponse,
  TerrainResponse,
  WeatherReportKind,
  WeatherResponse,
  ZonesResponse,
} from '@/generated';

import {AERODROMES} from '../sampleData/aerodromes';
import {
  AIP_AERODROMES,
  AIP_VOLUME_KINDS,
  type AipSection,
  createAipTree,
  getAipIssue,
} from '../sampleData/aip';
import {createFuelPoints} from '../sampleData/fuel';
import {NAV_POINTS} from '../sampleData/navPoints';
import {createNotams} from '../sampleData/notams';
import {createPlan} from '../sampleData/plans';
import {createElevationGrid, listTerrainSquares} from '../sampleData/terrain';
import {formatIso} from '../sampleData/time';
import {
  createGamets,
  createMetars,
  createSigmets,
  createTafs,
  getChartValidMs,
} from '../sampleData/weather';
import {ZONES} from '../sampleData/zones';

const VERSION = 'sample';
const DEFAULT_API_URL = 'http://localhost:8092';
const CELLS_PER_DEGREE = 240;
const TYPICAL_TILE_BYTES = 20_000;
const NOTAM_LOCATIONS = ['EPWW', ...AIP_AERODROMES.map(({icao}) => icao)];

export function createZonesResponse(nowMs: number): ZonesResponse {
  return {version: VERSION, asOfUtc: formatIso(nowMs), zones: ZONES};
}

export function createActivationsResponse(
  nowMs: number,
  planType: PlanType,
  amendedAtMs: number | null = null,
): ActivationsResponse {
  return {
    asOfUtc: formatIso(nowMs),
    plan: createPlan(planType, nowMs, amendedAtMs),
  };
}

export function createAerodromesResponse(
  nowMs: number,
  apiUrl: string = DEFAULT_API_URL,
): AerodromesResponse {
  const {effectiveDate} = getAipIssue('VFR', nowMs);
  const aerodromes = AERODROMES.map(aerodrome => ({
    ...aerodrome,
    charts: (
      AIP_AERODROMES.find(({icao}) => icao === aerodrome.icao)?.charts ?? []
    ).map(({title, path}) => ({
      title,
      url: `${apiUrl}/files/${path}`,
      effectiveDate,
    })),
  }));
  return {
    version: `${VERSION}-${effectiveDate}`,
    asOfUtc: formatIso(nowMs),
    aerodromes,
  };
}

export function createNavPointsResponse(nowMs: number): NavPointsResponse {
  return {version: VERSION, asOfUtc: formatIso(nowMs), navPoints: NAV_POINTS};
}

export function createWeatherResponse(
  nowMs: number,
  kind: WeatherReportKind,
  stations?: string[],
): WeatherResponse {
  const reports = kind === 'METAR' ? createMetars(nowMs) : createTafs(nowMs);
  return {
    asOfUtc: formatIso(nowMs),
    reports: reports.filter(({station}) => stations?.includes(station) ?? true),
  };
}

export function createSigmetsResponse(nowMs: number): SigmetsResponse {
  return {asOfUtc: formatIso(nowMs), sigmets: createSigmets(nowMs)};
}

export function createGametsResponse(nowMs: number): GametsResponse {
  return {asOfUtc: formatIso(nowMs), gamets: createGamets(nowMs)};
}

export function createSigwxResponse(nowMs: number): SigwxResponse {
  const validMs = getChartValidMs(nowMs);
  return {
    asOfUtc: formatIso(nowMs),
    chart: {
      imageUrl: `/files/sigwx/${validMs}.png`,
      validUtc: formatIso(validMs),
    },
  };
}

export function createNotamsResponse(
  nowMs: number,
  locations: string[] = NOTAM_LOCATIONS,
): NotamsResponse {
  const asOfUtc = formatIso(nowMs);
  return {
    asOfUtc,
    status: 'OK',
    locations: locations.map(location =>
      NOTAM_LOCATIONS.includes(location)
        ? {location, status: 'OK', asOfUtc}
        : {location, status: 'NOT_COVERED', asOfUtc: null},
    ),
    notams: createNotams(nowMs).filter(({location}) =>
      locations.includes(location),
    ),
  };
}

function flattenSections(
  kind: AipVolumeKind,
  sections: AipSection[],
  parentId: string | null,
  apiUrl: string,
): AipNode[] {
  return sections.flatMap(({name, title, titlePl, children}) => {
    const id = `${kind} ${name}`;
    const pdfUrl =
      children.length > 0
        ? null
        : `${apiUrl}/files/documents/${kind}/${encodeURIComponent(name)}.pdf`;
    return [
      {id, parentId, title, titlePl, pdfUrl},
      ...flattenSections(kind, children, id, apiUrl),
    ];
  });
}

export function createAipResponse(
  nowMs: number,
  apiUrl: string = DEFAULT_API_URL,
): AipResponse {
  const volumes = AIP_VOLUME_KINDS.map(kind => {
    const {directory, effectiveDate} = getAipIssue(kind, nowMs);
    return {
      kind,
      issue: directory,
      effectiveDate,
      nodes: flattenSections(
        kind,
        createAipTree(kind, AIP_AERODROMES),
        null,
        apiUrl,
      ),
    };
  });
  return {
    version: `${VERSION}-${volumes[0].effectiveDate}`,
    asOfUtc: formatIso(nowMs),
    volumes,
  };
}

export function createTerrainResponse(nowMs: number): TerrainResponse {
  return {
    asOfUtc: formatIso(nowMs),
    cellsPerDegree: CELLS_PER_DEGREE,
    tiles: listTerrainSquares().map(({lat, lon}) => ({
      lat,
      lon,
      url: `/files/terrain/${lat}/${lon}`,
      sizeBytes: TYPICAL_TILE_BYTES,
    })),
  };
}

/** The decoded file of one tile in `createTerrainResponse`. */
export function createTerrainTile(lat: number, lon: number): Int16Array {
  return createElevationGrid(lat, lon, CELLS_PER_DEGREE);
}

export function createFuelResponse(nowMs: number): FuelResponse {
  return {asOfUtc: formatIso(nowMs), fuelPoints: createFuelPoints(nowMs)};
}

export function createHealthResponse(nowMs: number): HealthResponse {
  const sources = [
    'zones',
    'aerodromes',
    'navpoints',
    'aup',
    'uup',
    'next_aup',
    'terrain',
    'metar',
    'taf',
    'sigmet',
    'gamet',
    'sigwx',
    'notams',
    'aip',
    'fuel',
  ];
  return {
    database: true,
    dataMode: 'SAMPLE',
    sources: sources.map(source => ({
      source,
      asOfUtc: formatIso(nowMs),
      lastError: null,
    })),
  };
}
