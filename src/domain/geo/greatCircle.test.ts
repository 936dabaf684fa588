import {toMagneticDeg} from './declination';
import {
  densifyLeg,
  getBearingDeg,
  getDestination,
  getDistanceNm,
  getDistanceToLegNm,
  getTrackOffset,
  interpolatePosition,
} from './greatCircle';
import {getAngleDifferenceDeg} from './position';

const SOUTH = {lat: 52, lon: 20};
const NORTH = {lat: 53, lon: 20};

it('measures one degree of latitude as 60.04 NM', () => {
  expect(getDistanceNm(SOUTH, NORTH)).toBeCloseTo(60.04, 2);
});

it('starts an eastbound great circle north of due east', () => {
  expect(getBearingDeg(SOUTH, {lat: 52, lon: 24})).toBeCloseTo(88.42, 2);
});

it('reaches a destination at the given bearing and distance', () => {
  const destination = getDestination(SOUTH, 235, 123);
  expect(getBearingDeg(SOUTH, destination)).toBeCloseTo(235, 6);
  expect(getDistanceNm(SOUTH, destination)).toBeCloseTo(123, 6);
});

it('puts the midpoint of an east-west leg north of its parallel', () => {
  expect(
    interpolatePosition({lat: 52, lon: 15}, {lat: 52, lon: 23}, 0.5).lat,
  ).toBeCloseTo(52.068, 3);
});

it('gives a positive cross-track distance right of the track', () => {
  const offset = getTrackOffset(
    getDestination({lat: 52.5, lon: 20}, 90, 3),
    SOUTH,
    NORTH,
  );
  expect(offset.crossTrackNm).toBeCloseTo(3, 6);
  expect(offset.alongTrackNm).toBeCloseTo(30.02, 2);
});

it('gives zero offsets, not NaN, at the start of a leg', () => {
  const {alongTrackNm, crossTrackNm} = getTrackOffset(SOUTH, SOUTH, NORTH);
  expect([Math.abs(alongTrackNm), Math.abs(crossTrackNm)]).toEqual([0, 0]);
});

it('measures the distance to the end of a leg beyond it', () => {
  expect(
    getDistanceToLegNm(getDestination(NORTH, 45, 7), SOUTH, NORTH),
  ).toBeCloseTo(7, 6);
});

it('densifies a leg into equal steps that include both ends', () => {
  expect(
    densifyLeg(SOUTH, NORTH, 20).map(({lat}) => Number(lat.toFixed(6))),
  ).toEqual([52, 52.25, 52.5, 52.75, 53]);
});

it('takes the shorter turn across north', () => {
  expect(getAngleDifferenceDeg(350, 10)).toBe(20);
});

it('converts true north at 52.5N 20E on 2027-01-12 to 353°M', () => {
  expect(
    Math.round(
      toMagneticDeg(0, {lat: 52.5, lon: 20}, Date.parse('2027-01-12')),
    ),
  ).toBe(353);
});
