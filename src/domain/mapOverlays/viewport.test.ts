import {getDestination} from '@/domain/geo';

import {
  createProjection,
  getCameraForBounds,
  getNmPerPoint,
  getPositionAt,
  isCameraNear,
  NO_INSETS,
  type MapCamera,
} from './viewport';

const SIZE = {width: 400, height: 800};
const CAMERA: MapCamera = {center: {lat: 52, lon: 20}, zoom: 9, headingDeg: 0};

it('puts the heading at the top of the screen', () => {
  const point = createProjection({
    camera: {...CAMERA, headingDeg: 90},
    size: SIZE,
  })({lat: 52, lon: 20.1});
  expect(point.x).toBeCloseTo(200);
  expect(point.y).toBeLessThan(400);
});

it('inverts the projection of a rotated camera', () => {
  const viewport = {camera: {...CAMERA, headingDeg: 217}, size: SIZE};
  const position = getPositionAt(
    viewport,
    createProjection(viewport)({lat: 52.2, lon: 19.7}),
  );
  expect(position).toEqual({
    lat: expect.closeTo(52.2, 8),
    lon: expect.closeTo(19.7, 8),
  });
});

it('measures the ground distance of a point', () => {
  const {y} = createProjection({camera: CAMERA, size: SIZE})(
    getDestination(CAMERA.center, 0, 1),
  );
  expect((400 - y) * getNmPerPoint(CAMERA)).toBeCloseTo(1, 2);
});

it('fits bounds between the insets', () => {
  const camera = getCameraForBounds(
    {south: 50, north: 53, west: 20, east: 20.5},
    SIZE,
    {top: 150, bottom: 50, left: 0, right: 0},
    15,
  );
  const project = createProjection({camera, size: SIZE});
  expect(project({lat: 53, lon: 20.25})).toEqual({
    x: expect.closeTo(200),
    y: expect.closeTo(150),
  });
  expect(project({lat: 50, lon: 20.25}).y).toBeCloseTo(750);
});

it('fits a single position at the maximum zoom', () => {
  expect(
    getCameraForBounds(
      {south: 52, north: 52, west: 20, east: 20},
      SIZE,
      NO_INSETS,
      10,
    ),
  ).toEqual({
    center: {lat: expect.closeTo(52), lon: expect.closeTo(20)},
    zoom: 10,
    headingDeg: 0,
  });
});

it('counts a camera as near after a second of flight, but not after a pan, a zoom or a turn', () => {
  expect(
    isCameraNear(CAMERA, {
      ...CAMERA,
      center: getDestination(CAMERA.center, 0, 0.03),
      headingDeg: 357,
    }),
  ).toBe(true);
  expect(
    isCameraNear(CAMERA, {
      ...CAMERA,
      center: getDestination(CAMERA.center, 0, 10),
    }),
  ).toBe(false);
  expect(isCameraNear(CAMERA, {...CAMERA, zoom: 9.5})).toBe(false);
  expect(isCameraNear(CAMERA, {...CAMERA, headingDeg: 30})).toBe(false);
});
