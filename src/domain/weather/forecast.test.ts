import type {TimeWindow} from '@/domain/time';

import {decodeTaf} from './decodeTaf';
import type {Taf} from './decodeTaf';
import {buildForecastTimeline, getForecastInWindow} from './forecast';

const REFERENCE_MS = Date.parse('2027-01-12T05:00:00Z');

function decodeBody(body: string): Taf {
  return decodeTaf(`TAF EPKK 120500Z 1206/1218 24008KT ${body}=`, REFERENCE_MS);
}

function listSegments(body: string): string[] {
  return buildForecastTimeline(decodeBody(body)).map(
    ({fromMs, prevailingCategory, temporaryCategory}) =>
      [
        new Date(fromMs).getUTCHours(),
        prevailingCategory,
        temporaryCategory ?? '',
      ]
        .join(' ')
        .trim(),
  );
}

function buildWindow(fromHour: number, toHour: number): TimeWindow {
  return {
    fromMs: Date.UTC(2027, 0, 12, fromHour),
    toMs: Date.UTC(2027, 0, 12, toHour),
  };
}

describe('decodeTaf', () => {
  it('resolves a validity across a month end', () => {
    const taf = decodeTaf(
      'TAF EPWA 311730Z 3118/0118 CAVOK',
      Date.parse('2027-01-31T17:30:00Z'),
    );
    expect(taf.validity).toEqual({
      fromMs: Date.parse('2027-01-31T18:00:00Z'),
      toMs: Date.parse('2027-02-01T18:00:00Z'),
    });
  });

  it('resolves hour 24 on the last day of a month', () => {
    const taf = decodeTaf(
      'TAF EPIR 281100Z 2812/2824 CAVOK',
      Date.parse('2027-02-28T11:00:00Z'),
    );
    expect(taf.validity?.toMs).toBe(Date.parse('2027-03-01T00:00:00Z'));
  });

  it('joins PROB and TEMPO into one change', () => {
    expect(
      decodeBody('CAVOK PROB30 TEMPO 1210/1212 TSRA').changes,
    ).toMatchObject([
      {kind: 'TEMPO', probabilityPercent: 30, period: buildWindow(10, 12)},
    ]);
  });

  it.each([
    ['CAVOK PROB30', ['PROB30']],
    ['CAVOK 1208/1210 3000', ['1208/1210']],
    ['CAVOK BECMG 12008/1210 3000', ['BECMG', '12008/1210']],
    ['CAVOK TEMPO 1410/1412 3000', ['TEMPO', '1410/1412']],
  ])('marks the change in %s as unreadable', (body, expectedTokens) => {
    expect(decodeBody(body)).toMatchObject({
      changes: [{kind: 'UNREADABLE'}],
      unrecognizedTokens: expectedTokens,
    });
  });
});

describe('buildForecastTimeline', () => {
  it('ends CAVOK at the start of a worsening BECMG', () => {
    expect(listSegments('CAVOK BECMG 1208/1210 3000 BR BKN006')).toEqual([
      '6 VMC',
      '8 BELOW_VMC',
    ]);
  });

  it('applies an improving BECMG from its end', () => {
    expect(listSegments('3000 BR BKN006 BECMG 1208/1210 CAVOK')).toEqual([
      '6 BELOW_VMC',
      '10 VMC',
    ]);
  });

  it('keeps the elements that BECMG does not mention', () => {
    expect(listSegments('3000 BR BKN006 BECMG 1208/1210 9999')).toEqual([
      '6 BELOW_VMC',
    ]);
  });

  it('replaces every element at FM', () => {
    expect(listSegments('CAVOK FM121000 27010KT 9999')).toEqual([
      '6 VMC',
      '10 UNKNOWN',
    ]);
  });

  it('lays TEMPO and PROB over the prevailing category', () => {
    expect(
      listSegments(
        '9999 SCT030 TEMPO 1208/1210 BKN020 PROB40 1214/1216 0600 FG',
      ),
    ).toEqual([
      '6 VMC',
      '8 VMC MARGINAL',
      '10 VMC',
      '14 VMC BELOW_VMC',
      '16 VMC',
    ]);
  });

  it('never improves the category through TEMPO', () => {
    expect(listSegments('3000 BKN006 TEMPO 1208/1210 CAVOK')).toEqual([
      '6 BELOW_VMC',
    ]);
  });

  it('is unknown after a change with a damaged cloud group', () => {
    expect(listSegments('CAVOK BECMG 1208/1210 BNK030')).toEqual([
      '6 VMC',
      '8 UNKNOWN',
    ]);
  });

  it('applies a change with a damaged period to the whole validity', () => {
    expect(listSegments('CAVOK BECMG 1215/17 BKN006')).toEqual([
      '6 VMC BELOW_VMC',
    ]);
  });

  it.each(['TAF EPIR 120500Z NIL=', 'TAF AMD EPIR 120700Z 1206/1218 CNL='])(
    'is empty for %s',
    raw => {
      expect(buildForecastTimeline(decodeTaf(raw, REFERENCE_MS))).toEqual([]);
    },
  );
});

describe('getForecastInWindow', () => {
  const taf = decodeBody('CAVOK TEMPO 1212/1214 4000 SHRA');

  it('ignores changes outside the window', () => {
    expect(getForecastInWindow(taf, buildWindow(8, 10))).toMatchObject({
      worstCategory: 'VMC',
      isCovered: true,
      changes: [],
    });
  });

  it('includes a TEMPO that overlaps the window', () => {
    expect(getForecastInWindow(taf, buildWindow(11, 13))).toMatchObject({
      prevailingCategory: 'VMC',
      worstCategory: 'BELOW_VMC',
    });
  });

  it('is unknown when the window outlasts the TAF', () => {
    expect(getForecastInWindow(taf, buildWindow(17, 19))).toMatchObject({
      worstCategory: 'UNKNOWN',
      isCovered: false,
    });
  });

  it('is unknown without a TAF', () => {
    expect(getForecastInWindow(null, buildWindow(8, 10)).worstCategory).toBe(
      'UNKNOWN',
    );
  });
});
