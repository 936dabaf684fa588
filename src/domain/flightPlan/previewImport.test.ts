import {buildSearchIndex} from '@/domain/search/searchIndex';

import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {getAcceptedAltitudeFt, previewImport} from './previewImport';

const EPBC = getAerodrome('EPBC');
const FIELD = {label: 'FIELD', lat: 51, lon: 20};
const searchIndex = buildSearchIndex({
  aerodromes: [EPBC],
  navPoints: [],
  zones: [],
});

const previewPoints = (points, legAltitudesFt = []) =>
  previewImport(
    {name: null, points, legAltitudesFt, hasAlternate: false},
    searchIndex,
  );
const offsetNorth = (position, distanceNm, label = null) => ({
  label,
  lat: position.lat + distanceNm / 60,
  lon: position.lon,
});
const createPoints = count =>
  Array.from({length: count}, (_, index) => offsetNorth(FIELD, index));

it('matches an unnamed point within 0.3 NM', () => {
  expect(
    previewPoints([offsetNorth(EPBC, 0.29), FIELD]).points[0].point,
  ).toMatchObject({refKind: 'AERODROME', label: 'EPBC'});
});

it('does not match by name alone', () => {
  expect(
    previewPoints([offsetNorth(EPBC, 0.31, 'EPBC'), FIELD]).points[0].point
      .refKind,
  ).toBe('COORD');
});

it('names a merged duplicate and keeps the altitude of the leg after it', () => {
  const {points} = previewPoints(
    [offsetNorth(EPBC, 0, 'EPBC'), offsetNorth(EPBC, 0.1, 'APRON'), FIELD],
    [600, 3000],
  );

  expect(points).toMatchObject([
    {mergedLabels: ['APRON'], fileAltitudeFt: 3000},
    {mergedLabels: []},
  ]);
});

it('replaces an altitude outside the limits and keeps the original for the preview', () => {
  const [point] = previewPoints(createPoints(2), [38000]).points;

  expect([point.fileAltitudeFt, getAcceptedAltitudeFt(point)]).toEqual([
    38000,
    null,
  ]);
});

it('accepts 50 points', () => {
  expect(previewPoints(createPoints(50)).points).toHaveLength(50);
});

it('refuses 51 points', () => {
  expect(previewPoints(createPoints(51)).problem).toEqual({
    code: 'tooManyPoints',
    pointCount: 51,
  });
});

it('refuses a route whose points are all the same', () => {
  expect(previewPoints([FIELD, FIELD]).problem).toEqual({code: 'tooFewPoints'});
});
