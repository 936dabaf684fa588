import {
  densifyLeg,
  getBearingDeg,
  getDestination,
  type Position,
} from '@/domain/geo';

import {createAircraft} from '../../../test/fixtures/flight';
import {
  createProgress,
  findInitialNextIndex,
  type Progress,
  selectNextPoint,
  updateProgress,
} from './progress';

const A = {lat: 52, lon: 20};
const B = {lat: 51.5, lon: 20};
const C = {lat: 51.5, lon: 21};
const D = {lat: 52, lon: 21};

const getNorthOfB = (distanceNm: number): Position =>
  getDestination(B, 0, distanceNm);

/** The next point's index after flying through `waypoints` with a fix every 0.03 NM. */
function flyThrough(
  points: Position[],
  waypoints: Position[],
  initial: Progress | null = createProgress(1),
): number {
  let progress = initial;
  waypoints.slice(1).forEach((to, index) => {
    const trackTrueDeg = getBearingDeg(waypoints[index], to);
    for (const position of densifyLeg(waypoints[index], to, 0.03)) {
      progress = updateProgress(
        progress,
        points,
        createAircraft(position, {trackTrueDeg}),
      );
    }
  });
  return progress!.nextIndex;
}

describe('automatic sequencing', () => {
  it('keeps the next point outside 1 NM', () => {
    expect(flyThrough([A, B, C], [A, getNorthOfB(1.02)])).toBe(1);
  });

  it('advances within 1 NM', () => {
    expect(flyThrough([A, B, C], [A, getNorthOfB(0.98)])).toBe(2);
  });

  it('advances to the next point when passing abeam', () => {
    const start = {lat: 51.6, lon: 20.04};
    expect(flyThrough([A, B, C], [start, {lat: 51.501, lon: 20.04}])).toBe(1);
    expect(flyThrough([A, B, C], [start, {lat: 51.499, lon: 20.04}])).toBe(2);
  });

  it('never goes back by itself', () => {
    expect(flyThrough([A, B, C], [A, B, A])).toBe(2);
  });

  it('skips neither of two points 0.8 NM apart before the first is passed', () => {
    const points = [A, B, getNorthOfB(-0.8), C];
    expect(flyThrough(points, [A, getNorthOfB(0.05)])).toBe(1);
    expect(flyThrough(points, [A, getNorthOfB(-0.4)])).toBe(2);
    expect(flyThrough(points, [A, getNorthOfB(-0.85)])).toBe(3);
  });

  it('does not skip the point after a hairpin turn on the way in', () => {
    expect(
      flyThrough([A, B, getDestination(B, 20, 1.3), D], [A, getNorthOfB(0.1)]),
    ).toBe(2);
  });

  it('keeps the destination as the next point in its circuit', () => {
    const circuit = [180, 90, 0, 270, 180].map(bearingDeg =>
      getDestination(B, bearingDeg, 1.5),
    );
    expect(flyThrough([A, B], [A, B, ...circuit])).toBe(1);
  });

  it('catches up with the points passed during an outage', () => {
    const points = [A, getNorthOfB(20), getNorthOfB(10), B];
    expect(flyThrough(points, [getNorthOfB(5), getNorthOfB(4.9)])).toBe(3);
  });

  it('has no progress without a route', () => {
    expect(updateProgress(null, [A], createAircraft(A))).toBeNull();
  });
});

describe('the first leg', () => {
  it.each([null, 0, 180])(
    'leads to B at the start of A–B–A on track %p',
    trackTrueDeg => {
      expect(
        flyThrough(
          [A, B, A],
          [
            A,
            getDestination(
              A,
              trackTrueDeg ?? 90,
              trackTrueDeg === null ? 0 : 2,
            ),
          ],
          null,
        ),
      ).toBe(1);
    },
  );

  it.each([
    [180, 1],
    [0, 2],
    [null, 1],
  ])(
    'in the middle of A–B–A on track %p ends at point %d',
    (trackTrueDeg, expected) => {
      expect(
        findInitialNextIndex(
          [A, B, A],
          createAircraft(getNorthOfB(15), {trackTrueDeg}),
        ),
      ).toBe(expected);
    },
  );

  it('is the nearest leg on a start in mid-route', () => {
    expect(
      findInitialNextIndex(
        [A, B, C, D],
        createAircraft({lat: 51.52, lon: 20.5}, {trackTrueDeg: 90}),
      ),
    ).toBe(2);
  });

  it('is not a distant leg merely because the aircraft is turning', () => {
    expect(
      findInitialNextIndex(
        [A, B, C, D],
        createAircraft(getNorthOfB(15), {trackTrueDeg: 10}),
      ),
    ).toBe(1);
  });
});

describe('a manual step', () => {
  it('stays within the route', () => {
    expect([0, 2, 4].map(index => selectNextPoint(index, 4).nextIndex)).toEqual(
      [1, 2, 3],
    );
  });

  it('back to a passed point is not undone by the next fixes', () => {
    expect(
      flyThrough(
        [A, B, C],
        [getNorthOfB(-0.3), getNorthOfB(-4)],
        selectNextPoint(1, 3),
      ),
    ).toBe(1);
  });

  it('back to a passed point advances once that point is reached again', () => {
    expect(
      flyThrough(
        [A, B, C],
        [getNorthOfB(-4), getNorthOfB(-0.9)],
        selectNextPoint(1, 3),
      ),
    ).toBe(2);
  });

  it('forward leaves automatic sequencing on', () => {
    expect(flyThrough([A, B, C, D], [A, C], selectNextPoint(2, 4))).toBe(3);
  });
});
