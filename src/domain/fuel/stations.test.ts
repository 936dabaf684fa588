import type {Aerodrome, FuelPoint} from '@/generated';

import {listFuelStations, matchesFuelFilter} from './stations';

const aerodromes = [
  {id: 'north', name: 'Mielec', lat: 53, lon: 19},
  {id: 'middle', name: 'Łódź', lat: 52.1, lon: 20},
  {id: 'west', name: 'Lubin', lat: 52, lon: 18.5},
] as Aerodrome[];

const createPoint = (aerodromeId: string, fields: Partial<FuelPoint> = {}) =>
  ({
    id: aerodromeId,
    aerodromeId,
    source: 'AEROCLUB',
    fuels: ['UL91'],
    status: 'APPROVED',
    ...fields,
  }) as FuelPoint;

const points = aerodromes.map(({id}) => createPoint(id));
const listIds = (...args: Parameters<typeof listFuelStations>) =>
  listFuelStations(...args).map(station => station.aerodrome.id);

it('sorts by distance from the legs, not from the route points', () => {
  expect(
    listIds(points, aerodromes, [
      {lat: 52, lon: 19},
      {lat: 52, lon: 21},
    ]),
  ).toEqual(['middle', 'west', 'north']);
});

it('measures from a single position', () => {
  expect(
    listFuelStations([points[0]], aerodromes, [{lat: 52, lon: 19}])[0]
      .distanceNm,
  ).toBeCloseTo(60.04, 2);
});

it('sorts in Polish alphabetical order without a position', () => {
  expect(listIds(points, aerodromes, [])).toEqual(['west', 'middle', 'north']);
});

it('lists a pending report first', () => {
  expect(
    listIds(
      [points[2], createPoint('north', {status: 'PENDING'})],
      aerodromes,
      [],
    ),
  ).toEqual(['north', 'west']);
});

it('requires both the source and the fuel type to match', () => {
  expect(matchesFuelFilter(points[0], {source: 'AEROCLUB', fuel: 'UL91'})).toBe(
    true,
  );
  expect(
    matchesFuelFilter(points[0], {source: 'AEROCLUB', fuel: 'JET_A1'}),
  ).toBe(false);
  expect(matchesFuelFilter(points[0], {source: 'PRIVATE', fuel: null})).toBe(
    false,
  );
});
