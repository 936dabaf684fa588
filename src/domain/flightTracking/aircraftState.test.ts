import {getDestination} from '@/domain/geo';

import {createFix} from '../../../test/fixtures/flight';
import {createAircraftState} from './aircraftState';
import {getGeoidHeightM} from './geoid';

/** The geoid is 32 m above the ellipsoid here. */
const POSITION = {lat: 52, lon: 21};

it('subtracts the geoid from an ellipsoid height', () => {
  const fix = createFix(POSITION, 0, {
    altitudeM: 800,
    altitudeDatum: 'ELLIPSOID',
  });
  expect(Math.round(createAircraftState(fix, null).altitudeFt!)).toBe(2520);
});

it('leaves a height above sea level uncorrected', () => {
  const fix = createFix(POSITION, 0, {altitudeM: 800});
  expect(Math.round(createAircraftState(fix, null).altitudeFt!)).toBe(2625);
});

it('keeps a missing altitude unknown', () => {
  const fix = createFix(POSITION, 0, {
    altitudeM: null,
    altitudeDatum: 'ELLIPSOID',
  });
  expect(createAircraftState(fix, null).altitudeFt).toBeNull();
});

it('has a geoid 24 to 47 m above the ellipsoid across Poland', () => {
  const heightsM = [49, 50.5, 52, 53.5, 55].flatMap(lat =>
    [14, 16.5, 19, 21.5, 24].map(lon => getGeoidHeightM({lat, lon})),
  );
  expect([Math.min(...heightsM), Math.max(...heightsM)]).toEqual([25, 47]);
});

it('interpolates the geoid between whole degrees', () => {
  expect(getGeoidHeightM({lat: 51.5, lon: 20.5})).toBe((37 + 36 + 33 + 32) / 4);
});

it('uses the edge of the geoid table outside it', () => {
  expect(getGeoidHeightM({lat: 70, lon: 0})).toBe(
    getGeoidHeightM({lat: 58, lon: 10}),
  );
});

it('has no track when stationary', () => {
  expect(
    createAircraftState(createFix(POSITION, 0, {speedMps: 0.4}), null)
      .trackTrueDeg,
  ).toBeNull();
});

it('derives the speed and the track that Android reports as 0', () => {
  const fix = createFix(getDestination(POSITION, 225, 90 / 3600), 1000, {
    speedMps: 0,
    trackTrueDeg: 0,
  });
  expect(createAircraftState(fix, createFix(POSITION, 0))).toMatchObject({
    groundSpeedKt: expect.closeTo(90),
    trackTrueDeg: expect.closeTo(225),
  });
});

it('derives no movement from position noise', () => {
  const fix = createFix(getDestination(POSITION, 225, 0.004), 1000, {
    speedMps: 0,
    trackTrueDeg: 0,
  });
  expect(createAircraftState(fix, createFix(POSITION, 0))).toMatchObject({
    groundSpeedKt: 0,
    trackTrueDeg: null,
  });
});
