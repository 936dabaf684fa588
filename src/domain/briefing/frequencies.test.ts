import type {AirspaceZone} from '@/domain/airspace';

import {
  analyzeFlight,
  createStrip,
  createZone,
  getNorthOfOrigin,
} from '../../../test/fixtures/airspace';
import {listRouteFrequencies} from './frequencies';

function createStation(
  mhz: string,
  fields: Partial<AirspaceZone>,
): AirspaceZone {
  return createZone({id: mhz, frequencies: [{label: 'Radio', mhz}], ...fields});
}

function listMhz(zones: AirspaceZone[]): string[] {
  const {legs} = analyzeFlight({
    zones,
    positions: [0, 35, 50].map(getNorthOfOrigin),
    altitudesFt: [2000, 2000],
  });
  return listRouteFrequencies(legs, []).map(({mhz}) => mhz);
}

it('lists sectors and zones in flight order, and a sector that spans legs once', () => {
  expect(
    listMhz([
      createStation('128.575', {type: 'FIS', geometry: createStrip(40, 60)}),
      createStation('118.305', {type: 'CTR'}),
      createStation('119.450', {type: 'FIS', geometry: createStrip(-10, 40)}),
    ]),
  ).toEqual(['119.450', '118.305', '128.575']);
});

it('leaves out a zone far above the flight', () => {
  expect(
    listMhz([
      createStation('125.055', {type: 'TMA', lowerFt: 6500, lowerRef: 'AMSL'}),
    ]),
  ).toEqual([]);
});
