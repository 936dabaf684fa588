import {HOUR_MS} from '@/domain/time';

import {
  BRIEFING_NOW_MS,
  buildLegs,
  buildSigmet,
} from '../../../test/fixtures/briefingData';
import {
  findRouteSigmets,
  listUnexpiredSigmets,
  summarizeSigmet,
} from './sigmets';

const CROSSING_POSITIONS = [
  {lat: 52, lon: 18},
  {lat: 52, lon: 22},
];
const DISTANT_LEGS = buildLegs([
  {lat: 50, lon: 18},
  {lat: 50, lon: 22},
]);

describe('findRouteSigmets', () => {
  it('finds an area that a leg crosses between its ends', () => {
    expect(
      findRouteSigmets([buildSigmet()], buildLegs(CROSSING_POSITIONS)),
    ).toMatchObject([{relation: 'ON_ROUTE'}]);
  });

  it('leaves out a distant area', () => {
    expect(findRouteSigmets([buildSigmet()], DISTANT_LEGS)).toEqual([]);
  });

  it('leaves out a SIGMET that ends before take-off', () => {
    expect(
      findRouteSigmets(
        [buildSigmet()],
        buildLegs(CROSSING_POSITIONS, BRIEFING_NOW_MS + 4 * HOUR_MS),
      ),
    ).toEqual([]);
  });

  it('keeps a SIGMET without geometry', () => {
    expect(
      findRouteSigmets([buildSigmet({geometry: null})], DISTANT_LEGS),
    ).toMatchObject([{relation: 'UNKNOWN_AREA'}]);
  });
});

describe('listUnexpiredSigmets', () => {
  it('drops a SIGMET at the end of its validity', () => {
    expect(
      listUnexpiredSigmets([buildSigmet()], BRIEFING_NOW_MS + 3 * HOUR_MS),
    ).toEqual([]);
  });
});

describe('summarizeSigmet', () => {
  it.each([
    [
      'FRQ TSGR OBS WI N5119 E01504 TOP ABV FL400 MOV NE NC=',
      {hazard: 'TSGR', qualifier: 'FRQ', levels: 'TOP ABV FL400'},
    ],
    [
      'SEV TURB FCST SFC/FL130 STNR',
      {hazard: 'TURB', qualifier: null, levels: 'SFC/FL130'},
    ],
    [
      'SEV ICE FCST FL090/200',
      {hazard: 'ICE', qualifier: null, levels: 'FL090/200'},
    ],
    [
      'SEV MTW FCST 1000/4000FT',
      {hazard: 'MTW', qualifier: null, levels: '1000/4000FT'},
    ],
  ])('reads %s', (raw, expectedSummary) => {
    expect(
      summarizeSigmet(`EPWW SIGMET 1 VALID 111200/111600 EPWA- ${raw}`),
    ).toEqual({...expectedSummary, sequenceNumber: '1'});
  });
});
