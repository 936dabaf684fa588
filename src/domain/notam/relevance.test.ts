import fc from 'fast-check';

import {getDestination, getDistanceToLegNm} from '@/domain/geo';
import type {Notam} from '@/generated';

import {
  BRIEFING_NOW_MS,
  buildLegs,
  buildNotam,
} from '../../../test/fixtures/briefingData';
import {buildNotamList, getLocalizedNotam} from './notamList';
import {
  findAerodromeNotams,
  findRouteNotams,
  listUnfilteredNotams,
} from './relevance';
import type {NotamRelation} from './relevance';

const POINTS = [
  {lat: 51, lon: 19},
  {lat: 51, lon: 20},
  {lat: 53, lon: 20},
];
const LEGS = buildLegs(POINTS);

function buildCircleNotam(offTrackNm: number): Notam {
  return buildNotam({
    qCircle: {
      ...getDestination({lat: 52, lon: 20}, 90, offTrackNm),
      radiusNm: 5,
    },
  });
}

function getRouteRelation(notam: Notam): NotamRelation | undefined {
  return findRouteNotams([notam], POINTS, ['EPKK'])[0]?.relation;
}

describe('findRouteNotams', () => {
  it('includes a 5 NM circle 3 NM off track', () => {
    expect(getRouteRelation(buildCircleNotam(3))).toEqual({
      kind: 'NEARBY',
      distanceNm: 0,
      legIndex: 1,
    });
  });

  it('measures from the edge of the circle', () => {
    expect(getRouteRelation(buildCircleNotam(9.9))).toMatchObject({
      distanceNm: expect.closeTo(4.9, 2),
    });
  });

  it('leaves out a circle whose edge is beyond 5 NM', () => {
    expect(getRouteRelation(buildCircleNotam(10.1))).toBeUndefined();
  });

  it('includes an aerodrome of the route wherever its circle is', () => {
    expect(
      getRouteRelation({...buildCircleNotam(80), locations: ['EPKT', 'EPKK']}),
    ).toEqual({kind: 'AERODROME'});
  });

  it('selects the same circles as measuring each one', () => {
    const positionArbitrary = fc.record({
      lat: fc.integer({min: 4900, max: 5500}).map(value => value / 100),
      lon: fc.integer({min: 1400, max: 2400}).map(value => value / 100),
    });
    fc.assert(
      fc.property(
        positionArbitrary,
        positionArbitrary,
        positionArbitrary,
        fc.nat(150),
        (from, to, center, radiusNm) => {
          const items = findRouteNotams(
            [buildNotam({qCircle: {...center, radiusNm}})],
            [from, to],
            [],
          );
          expect(items.length === 1).toBe(
            getDistanceToLegNm(center, from, to) - radiusNm <= 5,
          );
        },
      ),
      {seed: 20270111, numRuns: 2000},
    );
  });

  it('sets FIR-wide items apart', () => {
    expect(getRouteRelation(buildNotam({firWide: true}))).toEqual({
      kind: 'FIR_WIDE',
    });
  });

  it('keeps an item without geometry', () => {
    expect(getRouteRelation(buildNotam({qCircle: null}))).toEqual({
      kind: 'UNLOCATED',
    });
  });
});

describe('findAerodromeNotams', () => {
  it('finds the areas around an aerodrome without an ICAO code', () => {
    const notams = [buildCircleNotam(3), buildCircleNotam(40)];
    expect(
      findAerodromeNotams(notams, {icao: null, lat: 52, lon: 20}).map(
        item => item.notam,
      ),
    ).toEqual([notams[0]]);
  });
});

describe('buildNotamList', () => {
  it('drops expired items and lists those during the flight first', () => {
    const notams = [
      buildNotam({id: 'expired', toUtc: '2027-01-11T12:00:00Z'}),
      buildNotam({id: 'tomorrow', fromUtc: '2027-01-12T08:00:00Z'}),
      buildNotam({id: 'during'}),
    ];
    const list = buildNotamList(
      listUnfilteredNotams(notams),
      LEGS,
      BRIEFING_NOW_MS,
    );
    expect(list.map(item => item.notam.id)).toEqual(['during', 'tomorrow']);
  });
});

describe('getLocalizedNotam', () => {
  const pairedNotam = buildNotam({
    idPl: 'N0001/27',
    textPl: 'SKOKI SPADOCHRONOWE',
  });

  it('shows one twin, in the language of the app', () => {
    expect(getLocalizedNotam(pairedNotam, 'pl')).toEqual({
      id: 'N0001/27',
      text: 'SKOKI SPADOCHRONOWE',
    });
    expect(getLocalizedNotam(pairedNotam, 'en')).toEqual({
      id: 'D0001/27',
      text: 'PJE WILL TAKE PLACE',
    });
  });

  it('falls back to the only text', () => {
    expect(getLocalizedNotam(buildNotam(), 'pl').text).toBe(
      'PJE WILL TAKE PLACE',
    );
  });
});
