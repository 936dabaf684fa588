import {getDestination, type Position} from '@/domain/geo';
import {calculateLegs} from '@/domain/route/legs';

import {createAircraft, createPath} from '../../../test/fixtures/flight';
import type {AircraftState} from './aircraftState';
import {calculateGuidance, type Guidance, toLocalMagneticDeg} from './guidance';

const NOW_MS = Date.parse('2027-01-12T10:00:00Z');
const START = {lat: 52, lon: 20};
const getNorthOfStart = (distanceNm: number): Position =>
  getDestination(START, 0, distanceNm);
const LEGS = calculateLegs(
  createPath([0, 65, 100].map(getNorthOfStart)),
  100,
  NOW_MS,
);

function getGuidance(
  position: Position,
  fields: Partial<AircraftState> = {},
): Guidance {
  return calculateGuidance(
    LEGS,
    0,
    createAircraft(position, {groundSpeedKt: 70, ...fields}),
    NOW_MS,
  );
}

it('takes 30 min for 35 NM at a ground speed of 70 kt', () => {
  expect(getGuidance(getNorthOfStart(30))).toMatchObject({
    distanceNm: expect.closeTo(35),
    eteMin: expect.closeTo(30),
  });
});

it('adds the later legs to the time to the destination', () => {
  expect(getGuidance(getNorthOfStart(30)).destinationEteMin).toBeCloseTo(60);
});

it('has no ETE when stationary', () => {
  expect(
    getGuidance(START, {groundSpeedKt: 0, trackTrueDeg: null}),
  ).toMatchObject({eteMin: null, destinationEteMin: null});
});

it('gives a magnetic bearing, like the leg', () => {
  expect(Math.round(getGuidance(getNorthOfStart(30)).bearingMagDeg)).toBe(353);
});

it('gives a magnetic track, like the leg', () => {
  expect(toLocalMagneticDeg(0, getNorthOfStart(32.5), NOW_MS)).toBeCloseTo(
    LEGS[0].courseMagDeg,
    1,
  );
});

it.each([0, 30, 65])('is 0.0 NM off course %d NM along the leg', distanceNm => {
  expect(getGuidance(getNorthOfStart(distanceNm)).crossTrackNm).toBeCloseTo(0);
});

it.each([
  [1.99, false],
  [2.01, true],
  [-2.01, true],
])(
  'at %d NM right of the leg reports isOffCourse %p',
  (offsetNm, isOffCourse) => {
    expect(
      getGuidance(getDestination(getNorthOfStart(30), 90, offsetNm)),
    ).toMatchObject({
      crossTrackNm: expect.closeTo(offsetNm),
      isOffCourse,
    });
  },
);

it("keeps the profile's marker on the active leg", () => {
  const distancesNm = [-3, 30, 70].map(distanceNm =>
    Math.round(getGuidance(getNorthOfStart(distanceNm)).routeDistanceNm),
  );
  expect(distancesNm).toEqual([0, 30, 65]);
});
