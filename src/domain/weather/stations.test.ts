import {MINUTE_MS} from '@/domain/time';
import type {Aerodrome} from '@/generated';

import {
  BRIEFING_NOW_MS,
  buildLegs,
  buildWeatherReport,
} from '../../../test/fixtures/briefingData';
import {findRouteStations} from './routeStations';
import {
  buildStations,
  findNearestStations,
  getObservationStatus,
} from './stations';
import type {Station} from './stations';

const EPWA = {icao: 'EPWA', lat: 52.1657, lon: 20.9671};
const EPRA = {icao: 'EPRA', lat: 51.3892, lon: 21.2133};
const EPKK = {icao: 'EPKK', lat: 50.0777, lon: 19.7848};
const EPBC = {icao: 'EPBC', lat: 52.2692, lon: 20.9072};
const AERODROMES = [EPWA, EPRA, EPKK, EPBC] as Aerodrome[];

function decodeStations(...rawReports: string[]): Station[] {
  return buildStations(rawReports.map(buildWeatherReport), AERODROMES);
}

const STATIONS = decodeStations(
  'METAR EPWA 111230Z CAVOK',
  'METAR EPRA 111230Z CAVOK',
  'METAR EPKK 111230Z CAVOK',
);

describe('getObservationStatus', () => {
  const [station] = decodeStations('METAR EPWA 111130Z CAVOK');

  it('counts the age from the observation, not from the fetch', () => {
    expect(getObservationStatus(station, BRIEFING_NOW_MS)).toEqual({
      ageMs: 90 * MINUTE_MS,
      isOutdated: false,
      category: 'VMC',
    });
  });

  it('gives no category after 90 minutes', () => {
    expect(
      getObservationStatus(station, BRIEFING_NOW_MS + MINUTE_MS),
    ).toMatchObject({isOutdated: true, category: 'UNKNOWN'});
  });

  it('gives no category to an observation dated tomorrow', () => {
    expect(
      getObservationStatus(
        decodeStations('METAR EPWA 121230Z CAVOK')[0],
        BRIEFING_NOW_MS,
      ).category,
    ).toBe('UNKNOWN');
  });

  it('has no age for a NIL report', () => {
    expect(
      getObservationStatus(
        decodeStations('METAR EPWA 111230Z NIL')[0],
        BRIEFING_NOW_MS,
      ).ageMs,
    ).toBeNull();
  });
});

describe('findNearestStations', () => {
  it('gives EPWA at 6.6 NM for EPBC', () => {
    const [{station, distanceNm}] = findNearestStations(STATIONS, EPBC, 1);
    expect([station.icao, distanceNm.toFixed(1)]).toEqual(['EPWA', '6.6']);
  });
});

describe('findRouteStations', () => {
  it('lists the stations at the route points and beside the legs in flight order', () => {
    const routeStations = findRouteStations(
      STATIONS,
      buildLegs([EPBC, {lat: 50.6, lon: 21.3}, EPKK]),
    );
    expect(routeStations.map(({station}) => station.icao)).toEqual([
      'EPWA',
      'EPRA',
      'EPKK',
    ]);
  });

  it('leaves out a station far from every leg', () => {
    const routeStations = findRouteStations(STATIONS, buildLegs([EPWA, EPKK]));
    expect(routeStations.map(({station}) => station.icao)).toEqual([
      'EPWA',
      'EPKK',
    ]);
  });

  it('spans departure and return on a round trip', () => {
    const legs = buildLegs([EPWA, EPKK, EPWA]);
    expect(findRouteStations(STATIONS, legs)[0].passingWindow).toEqual({
      fromMs: BRIEFING_NOW_MS - 30 * MINUTE_MS,
      toMs: legs[1].endMs + 30 * MINUTE_MS,
    });
  });
});
