import {decodeMetar} from './decodeMetar';
import {findGroup} from './groups';
import {summarizeMetar} from './summarizeMetar';
import type {MetarSummary} from './summarizeMetar';

const REFERENCE_MS = Date.parse('2027-01-11T13:00:00Z');

function summarizeBody(body: string): MetarSummary {
  return summarizeMetar(
    decodeMetar(`METAR EPWA 111230Z ${body}=`, REFERENCE_MS),
  );
}

describe('decodeMetar', () => {
  it('decodes the main values', () => {
    expect(
      summarizeBody(
        '25009G20KT 220V280 6000 -RA FEW008 BKN030CB 04/M01 Q0998 NOSIG',
      ),
    ).toEqual({
      windDirectionDeg: 250,
      windSpeedKt: 9,
      visibilityM: 6000,
      ceilingFt: 3000,
      temperatureC: 4,
      dewPointC: -1,
      qnhHpa: 998,
      flightCategory: 'MARGINAL',
      unrecognizedTokens: [],
    });
  });

  it.each([
    ['9999 BKN012', 'BELOW_VMC'],
    ['9999 BKN014', 'BELOW_VMC'],
    ['9999 BKN015', 'MARGINAL'],
    ['9999 OVC024', 'MARGINAL'],
    ['9999 OVC025', 'VMC'],
    ['4900 NSC', 'BELOW_VMC'],
    ['5000 NSC', 'MARGINAL'],
    ['7000 NSC', 'MARGINAL'],
    ['8000 NSC', 'VMC'],
    ['CAVOK', 'VMC'],
    ['9999 VV002', 'BELOW_VMC'],
    ['/////KT 9999 BKN///', 'UNKNOWN'],
    ['9999 VV///', 'UNKNOWN'],
    ['AUTO 25016KT M02/M06 Q1004', 'UNKNOWN'],
    ['9999 10/05 Q1010', 'UNKNOWN'],
    ['//// NCD', 'UNKNOWN'],
    ['9999 ///022', 'UNKNOWN'],
    ['9999 ////// BKN036', 'UNKNOWN'],
    ['9999 ///018 OVC024', 'MARGINAL'],
    ['0300 VV///', 'BELOW_VMC'],
    ['OVC004///', 'BELOW_VMC'],
    ['NIL', 'UNKNOWN'],
  ])('classifies %s as %s', (body, expectedCategory) => {
    expect(summarizeBody(body).flightCategory).toBe(expectedCategory);
  });

  it('takes the lowest broken or overcast layer as the ceiling', () => {
    expect(summarizeBody('9999 FEW004 SCT012 BKN035').ceilingFt).toBe(3500);
  });

  it('keeps the height of BKN000', () => {
    expect(summarizeBody('9999 BKN000')).toMatchObject({
      ceilingFt: 0,
      flightCategory: 'BELOW_VMC',
    });
  });

  it('keeps a layer whose amount is unknown', () => {
    const {groups} = decodeMetar('EPIR 111230Z AUTO 9999 ///022', REFERENCE_MS);
    expect(findGroup(groups, 'CLOUD')).toMatchObject({
      amount: null,
      baseFt: 2200,
    });
  });

  it('reports the prevailing visibility and an unsigned zero', () => {
    expect(summarizeBody('VRB02KT 1200 0400N BR NSC 00/M00')).toMatchObject({
      windDirectionDeg: null,
      windSpeedKt: 2,
      visibilityM: 1200,
      temperatureC: 0,
      dewPointC: 0,
      unrecognizedTokens: [],
    });
  });

  it('converts metres per second and inches of mercury', () => {
    expect(summarizeBody('27010MPS CAVOK 10/05 A2992')).toMatchObject({
      windSpeedKt: 19,
      qnhHpa: 1013,
    });
  });

  it.each([
    ['260012KT CAVOK', '260012KT', {windSpeedKt: null, flightCategory: 'VMC'}],
    ['39006KT CAVOK', '39006KT', {windDirectionDeg: null}],
    ['CAVOK 02/01 Q10011', 'Q10011', {qnhHpa: null, flightCategory: 'VMC'}],
    ['CAVOK 02/01 Q0113', 'Q0113', {qnhHpa: null}],
    ['CAVOK 08/054', '08/054', {temperatureC: null}],
    [
      '9999 BKN07 OVC040',
      'BKN07',
      {ceilingFt: null, flightCategory: 'UNKNOWN'},
    ],
    ['9999 BKN007 OVC0012', 'OVC0012', {ceilingFt: 700}],
    ['9999 SCT14 BKN016', 'SCT14', {ceilingFt: 1600}],
    ['NSC 10/05 1013', '1013', {visibilityM: null}],
    ['0800FG NSC', '0800FG', {flightCategory: 'UNKNOWN'}],
  ])(
    'shows the damaged group in %s as unrecognised',
    (body, token, expectedValues) => {
      expect(summarizeBody(body)).toMatchObject({
        ...expectedValues,
        unrecognizedTokens: [token],
      });
    },
  );

  it('keeps a trend out of the observed values', () => {
    const metar = decodeMetar(
      'EPWA 111230Z 9999 NSC TEMPO TL1400 3000 BKN005',
      REFERENCE_MS,
    );
    expect(metar.category).toBe('VMC');
    expect(metar.trends[0].groups.map(group => group.kind)).toEqual([
      'TREND_TIME',
      'VISIBILITY',
      'CLOUD',
    ]);
  });

  it('leaves remarks raw', () => {
    const metar = decodeMetar(
      'EPIR 111230Z 9999 NSC RMK M018 073 BKN003=',
      REFERENCE_MS,
    );
    expect(metar).toMatchObject({
      remarks: 'M018 073 BKN003',
      category: 'VMC',
      unrecognizedTokens: [],
    });
  });

  it('tells runway visual range from runway state', () => {
    const {groups} = decodeMetar(
      'EPGD 111230Z R29L/P2000 R11/590095 WS ALL RWY',
      REFERENCE_MS,
    );
    expect(groups).toMatchObject([
      {
        kind: 'RUNWAY_VISUAL_RANGE',
        runway: '29L',
        rangeM: 2000,
        bound: 'ABOVE',
      },
      {kind: 'RUNWAY_STATE', runway: '11', deposit: 'WET_SNOW'},
      {kind: 'WIND_SHEAR', runway: null},
    ]);
  });

  it('resolves the observation time across a year end', () => {
    const metar = decodeMetar(
      'EPWA 312330Z CAVOK',
      Date.parse('2027-01-01T00:05:00Z'),
    );
    expect(metar.issuedMs).toBe(Date.parse('2026-12-31T23:30:00Z'));
  });

  it('accepts lower case and line breaks', () => {
    const metar = decodeMetar(
      'metar cor epwa 111230z\n 9999 bkn012 =\n',
      REFERENCE_MS,
    );
    expect(metar).toMatchObject({
      station: 'EPWA',
      flags: ['COR'],
      category: 'BELOW_VMC',
    });
  });
});
