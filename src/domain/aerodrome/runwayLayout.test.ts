import {layOutRunways} from './runwayLayout';

const createRunway = designator => ({
  designator,
  lengthM: 1000,
  surface: 'GRASS',
  trueHeadingDeg: null,
});

it('puts the left runway left of its parallel', () => {
  expect(layOutRunways(['09R/27L', '09L/27R'].map(createRunway))).toMatchObject(
    [
      {runway: {designator: '09L/27R'}, lateralOffset: -0.5},
      {runway: {designator: '09R/27L'}, lateralOffset: 0.5},
    ],
  );
});

it('takes the direction from the designator when the heading is unknown', () => {
  expect(layOutRunways([createRunway('13/31')])[0].headingDeg).toBe(130);
});

it('leaves out a helipad', () => {
  expect(layOutRunways([createRunway('H1')])).toEqual([]);
});
