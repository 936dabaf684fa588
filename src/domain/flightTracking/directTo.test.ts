import {createCoordinatePoint} from '@/domain/route/routePoint';

import {createAircraft, createPath} from '../../../test/fixtures/flight';
import {createDirectPath} from './directTo';

const PATH = createPath([
  {lat: 52, lon: 20},
  {lat: 51.5, lon: 20},
  {lat: 51.5, lon: 21},
  {lat: 52, lon: 21},
]);
const HERE = {lat: 51.8, lon: 20.1};
const DIVERSION = createCoordinatePoint({lat: 51, lon: 19}, 'X');

function flyDirect(
  target = PATH.points[2],
  path = PATH,
): {labels: string; legAltitudesFt: number[]} {
  const {points, legAltitudesFt} = createDirectPath(
    path,
    1,
    target,
    createAircraft(HERE),
    'here',
  )!;
  return {labels: points.map(point => point.label).join(' '), legAltitudesFt};
}

it('goes direct to C in A–B–C–D as here, C, D', () => {
  expect(flyDirect()).toEqual({
    labels: 'here C D',
    legAltitudesFt: [2500, 3000],
  });
});

it("ends at a point off the route, at the active leg's altitude", () => {
  expect(flyDirect(DIVERSION)).toEqual({
    labels: 'here X',
    legAltitudesFt: [2000],
  });
});

it('keeps the rest after an aerodrome that lies on the route ahead', () => {
  expect(flyDirect({...PATH.points[2]}).labels).toBe('here C D');
});

it('ends at the departure aerodrome on a return to it', () => {
  expect(flyDirect({...PATH.points[0]}).labels).toBe('here A');
});

it('works without a route', () => {
  expect(flyDirect(DIVERSION, createPath([]))).toEqual({
    labels: 'here X',
    legAltitudesFt: [2000],
  });
});

it('creates no leg of zero length', () => {
  expect(
    createDirectPath(PATH, 1, DIVERSION, createAircraft(DIVERSION), 'here'),
  ).toBeNull();
});
