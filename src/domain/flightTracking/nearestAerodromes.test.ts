import type {AerodromeKind} from '@/generated';

import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {findNearestAerodromes} from './nearestAerodromes';

const KINDS_BY_DISTANCE: AerodromeKind[] = [
  'CLOSED',
  'WATER',
  'HELIPORT',
  'LANDING_STRIP',
  'CIVIL',
];
const POSITION = {lat: 52, lon: 20};
const AERODROMES = KINDS_BY_DISTANCE.map((kind, index) => ({
  ...getAerodrome('EPKA'),
  kind,
  lat: 52 + index / 10,
  lon: 20,
})).reverse();

it('lists the aerodromes that an aeroplane can land at, nearest first', () => {
  expect(
    findNearestAerodromes(AERODROMES, POSITION, false).map(({kind}) => kind),
  ).toEqual(['LANDING_STRIP', 'CIVIL']);
});

it('includes heliports on request', () => {
  expect(findNearestAerodromes(AERODROMES, POSITION, true)[0].kind).toBe(
    'HELIPORT',
  );
});
