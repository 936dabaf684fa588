import {getDistanceNm} from '@/domain/geo';
import type {Position} from '@/domain/geo';
import {compareCodes} from '@/domain/text';
import {MINUTE_MS} from '@/domain/time';
import type {Aerodrome, WeatherReport} from '@/generated';

import {decodeMetar} from './decodeMetar';
import type {Metar} from './decodeMetar';
import {decodeTaf} from './decodeTaf';
import type {Taf} from './decodeTaf';
import type {FlightCategory} from './flightCategory';

export const MAXIMUM_METAR_AGE_MS = 90 * MINUTE_MS;

/** A METAR whose observation time is known, from its text or else from the provider. */
export type DatedMetar = Metar & {issuedMs: number};

/** An aerodrome that issues weather reports. */
export type Station = Position & {
  icao: string;
  name: string;
  metar: DatedMetar | null;
  taf: Taf | null;
};

export type NearbyStation = {station: Station; distanceNm: number};

export type ObservationStatus = {
  /** Null without an observation. */
  ageMs: number | null;
  isOutdated: boolean;
  /** UNKNOWN without an observation, or when it is outdated. */
  category: FlightCategory;
};

/** Decodes the reports and joins them to their aerodromes. Sorted by ICAO code. */
export function buildStations(
  reports: readonly WeatherReport[],
  aerodromes: readonly Aerodrome[],
): Station[] {
  const aerodromesByIcao = new Map(
    aerodromes.map(aerodrome => [aerodrome.icao, aerodrome]),
  );
  const stationsByIcao = new Map<string, Station>();
  for (const {station: icao, kind, raw, issuedUtc} of reports) {
    const aerodrome = aerodromesByIcao.get(icao);
    if (!aerodrome) {
      continue;
    }
    const {name, lat, lon} = aerodrome;
    const station = stationsByIcao.get(icao) ?? {
      icao,
      name,
      lat,
      lon,
      metar: null,
      taf: null,
    };
    const providerTimeMs = Date.parse(issuedUtc);
    if (kind === 'METAR') {
      const metar = decodeMetar(raw, providerTimeMs);
      station.metar = {...metar, issuedMs: metar.issuedMs ?? providerTimeMs};
    } else {
      station.taf = decodeTaf(raw, providerTimeMs);
    }
    stationsByIcao.set(icao, station);
  }
  return Array.from(stationsByIcao.values()).sort((first, second) =>
    compareCodes(first.icao, second.icao),
  );
}

export function getObservationStatus(
  {metar}: Station,
  nowMs: number,
): ObservationStatus {
  if (!metar || metar.flags.includes('NIL')) {
    return {ageMs: null, isOutdated: false, category: 'UNKNOWN'};
  }
  // A time far in the future is a wrong day in the report or a wrong clock, so it is not current.
  const isOutdated = Math.abs(nowMs - metar.issuedMs) > MAXIMUM_METAR_AGE_MS;
  return {
    ageMs: Math.max(0, nowMs - metar.issuedMs),
    isOutdated,
    category: isOutdated ? 'UNKNOWN' : metar.category,
  };
}

/** Nearest first. */
export function findNearestStations(
  stations: readonly Station[],
  position: Position,
  limit: number,
): NearbyStation[] {
  return stations
    .map(station => ({station, distanceNm: getDistanceNm(position, station)}))
    .sort((a, b) => a.distanceNm - b.distanceNm)
    .slice(0, limit);
}
