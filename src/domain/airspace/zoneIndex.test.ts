import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {distance as getTurfDistance} from '@turf/distance';
import {greatCircle} from '@turf/great-circle';
import {lineIntersect} from '@turf/line-intersect';
import fc from 'fast-check';

import {
  EARTH_RADIUS_NM,
  getDestination,
  getDistanceNm,
  NM_PER_DEGREE,
  type Position,
} from '@/domain/geo';
import type {Geometry} from '@/generated';

import {
  createBoxRing,
  createStrip,
  createZone,
  getNorthOfOrigin,
  ORIGIN,
} from '../../../test/fixtures/airspace';
import {
  createZoneIndex,
  findZoneCrossings,
  findZonesAt,
  findZonesNear,
} from './zoneIndex';

function findRanges(
  geometry: Geometry,
  from: Position,
  to: Position,
): number[][] {
  return findZoneCrossings(
    createZoneIndex([createZone({geometry})]),
    from,
    to,
  ).map(({entryNm, exitNm}) => [entryNm, exitNm]);
}

/** In degrees of latitude from 51N, along the meridian 20.5E to 52N. */
function findMeridianRanges(geometry: Geometry): number[][] {
  return findRanges(geometry, ORIGIN, {lat: 52, lon: 20.5}).map(range =>
    range.map(distanceNm => Number((distanceNm / NM_PER_DEGREE).toFixed(3))),
  );
}

describe('findZoneCrossings', () => {
  it('leaves a zone at its hole and enters it again', () => {
    const coordinates = [
      createBoxRing(51.1, 20, 51.9, 21),
      createBoxRing(51.4, 20.4, 51.6, 20.6),
    ];
    expect(findMeridianRanges({type: 'Polygon', coordinates})).toEqual([
      [0.1, 0.4],
      [0.6, 0.9],
    ]);
  });

  it('crosses each part of a zone, and joins parts that overlap', () => {
    const coordinates = [
      [createBoxRing(51.1, 20, 51.3, 21)],
      [createBoxRing(51.2, 20, 51.4, 21)],
      [createBoxRing(51.7, 20, 51.8, 21)],
    ];
    expect(findMeridianRanges({type: 'MultiPolygon', coordinates})).toEqual([
      [0.1, 0.4],
      [0.7, 0.8],
    ]);
  });

  it('covers the whole leg inside a zone', () => {
    expect(
      findMeridianRanges({
        type: 'Polygon',
        coordinates: [createBoxRing(50, 20, 53, 21)],
      }),
    ).toEqual([[0, 1]]);
  });

  it('crosses a zone through two of its vertices', () => {
    const diamond = [
      [20.5, 51.2],
      [20.7, 51.4],
      [20.5, 51.6],
      [20.3, 51.4],
      [20.5, 51.2],
    ];
    expect(
      findMeridianRanges({type: 'Polygon', coordinates: [diamond]}),
    ).toEqual([[0.2, 0.6]]);
  });

  it('follows the great circle north of the box around the ends of the leg', () => {
    const geometry: Geometry = {
      type: 'Polygon',
      coordinates: [createBoxRing(52.05, 18.9, 52.09, 19.1)],
    };
    expect(
      findRanges(geometry, {lat: 52, lon: 15}, {lat: 52, lon: 23}),
    ).toHaveLength(1);
  });

  it('finds nothing in an empty index', () => {
    expect(
      findZoneCrossings(createZoneIndex([]), ORIGIN, getNorthOfOrigin(50)),
    ).toEqual([]);
  });

  it('agrees with Turf within 0.1 NM on random concave zones with a hole', () => {
    const center = {lat: 52, lon: 19};
    const bearing = fc
      .integer({min: 0, max: 3599})
      .map(tenths => tenths / 10 + 0.013);
    const end = fc
      .tuple(bearing, fc.integer({min: 1, max: 120}))
      .map(([deg, distanceNm]) =>
        getDestination(center, deg, distanceNm + 0.37),
      );
    const radiiNm = fc.array(fc.integer({min: 12, max: 70}), {
      minLength: 6,
      maxLength: 40,
    });
    let crossingCount = 0;

    fc.assert(
      fc.property(radiiNm, end, end, (radii, from, to) => {
        const lengthNm = getDistanceNm(from, to);
        fc.pre(lengthNm > 1);
        const outline = radii
          .map((radiusNm, index) =>
            getDestination(center, (360 * index) / radii.length, radiusNm),
          )
          .map(({lat, lon}) => [lon, lat]);
        const hole = createBoxRing(51.93, 18.9, 52.07, 19.1);
        const geometry = {
          type: 'Polygon' as const,
          coordinates: [[...outline, outline[0]], hole],
        };
        const start = [from.lon, from.lat];
        const line = greatCircle(start, [to.lon, to.lat], {npoints: 100});
        const expectedNm = lineIntersect(line, geometry)
          .features.map(
            point =>
              getTurfDistance(start, point, {units: 'radians'}) *
              EARTH_RADIUS_NM,
          )
          .concat(
            booleanPointInPolygon(start, geometry) ? [0] : [],
            booleanPointInPolygon([to.lon, to.lat], geometry) ? [lengthNm] : [],
          )
          .sort((first, second) => first - second);

        const actualNm = findRanges(geometry, from, to).flat();

        expect(actualNm).toHaveLength(expectedNm.length);
        actualNm.forEach((distanceNm, index) =>
          expect(Math.abs(distanceNm - expectedNm[index])).toBeLessThan(0.1),
        );
        crossingCount += actualNm.length / 2;
      }),
      {seed: 20270112, numRuns: 400},
    );
    expect(crossingCount).toBeGreaterThan(300);
  });
});

describe('queries at a position', () => {
  const index = createZoneIndex([
    createZone({id: 'near', geometry: createStrip(0, 10)}),
    createZone({id: 'far', geometry: createStrip(12, 30)}),
  ]);

  it('finds the zones that contain it', () => {
    expect(
      findZonesAt(index, getNorthOfOrigin(8)).map(zone => zone.id),
    ).toEqual(['near']);
  });

  it('finds the zones with an edge within the radius, the containing one first', () => {
    expect(findZonesNear(index, getNorthOfOrigin(8), 5)).toMatchObject([
      {zone: {id: 'near'}, isInside: true, distanceNm: 0},
      {zone: {id: 'far'}, isInside: false, distanceNm: expect.closeTo(4, 2)},
    ]);
  });

  it('leaves out a zone beyond the radius', () => {
    expect(findZonesNear(index, getNorthOfOrigin(6), 5)).toHaveLength(1);
  });
});
