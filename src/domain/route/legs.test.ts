import {NM_PER_DEGREE} from '@/domain/geo';

import {type Leg, calculateLegs, calculateTotals} from './legs';
import {createCoordinatePoint} from './routePoint';

const TAKE_OFF_MS = Date.UTC(2027, 0, 12, 8);

function calculateMeridianLegs(latitudes: number[], cruiseKt = 100): Leg[] {
  const points = latitudes.map(lat => createCoordinatePoint({lat, lon: 20}));
  return calculateLegs(
    {points, legAltitudesFt: points.slice(1).map(() => 2000)},
    cruiseKt,
    TAKE_OFF_MS,
  );
}

it('takes 60 minutes for 100 NM at 100 kt', () => {
  const [leg] = calculateMeridianLegs([51, 51 + 100 / NM_PER_DEGREE]);
  expect(leg).toMatchObject({
    distanceNm: expect.closeTo(100),
    timeMin: expect.closeTo(60),
  });
});

it('subtracts the declination from the true course', () => {
  expect(Math.round(calculateMeridianLegs([52, 53])[0].courseMagDeg)).toBe(353);
});

it('starts each leg where the previous one ends', () => {
  const [first, second] = calculateMeridianLegs([50, 51, 52]);
  expect(second).toMatchObject({
    startMs: first.endMs,
    startDistanceNm: first.distanceNm,
  });
});

it('sums unrounded legs', () => {
  const totals = calculateTotals(calculateMeridianLegs([50, 51, 52], 60));
  expect(totals.timeMin).toBeCloseTo(2 * NM_PER_DEGREE, 6);
});

it('gives totals for points 50 m apart', () => {
  expect(
    calculateTotals(calculateMeridianLegs([52, 52.00045])).distanceNm,
  ).toBeCloseTo(0.027, 3);
});

it('has no legs for one point', () => {
  expect(calculateMeridianLegs([52])).toEqual([]);
});
