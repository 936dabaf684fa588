import {decodeMetar} from '@/domain/weather/decodeMetar';
import {decodeTaf} from '@/domain/weather/decodeTaf';

import {BRIEFING_NOW_MS} from '../../../test/fixtures/briefingData';
import {createWeatherLocale} from '../../../test/fixtures/weatherLocale';
import {describeMetar, describeTaf} from './describeReport';

describe('describeMetar', () => {
  it.each([
    ['00000KT', 'Wind calm.', 'Cisza.'],
    [
      '01012G25KT',
      'Wind 010° at 12 kt, gusting 25 kt.',
      'Wiatr z kierunku 010°, 12 kt, w porywach 25 kt.',
    ],
    [
      '-SHRASN',
      'Light rain and snow showers.',
      'Przelotne opady deszczu i śniegu o słabym natężeniu.',
    ],
    [
      '-TSRA',
      'Thunderstorm with light rain.',
      'Burza i opady deszczu o słabym natężeniu.',
    ],
    ['FZDZ', 'Freezing drizzle.', 'Marznące opady mżawki.'],
    ['VCTS', 'Thunderstorm in the vicinity.', 'Burza w pobliżu.'],
    [
      '///022',
      'Clouds of unknown amount at 2,200 ft.',
      'Zachmurzenie nieznanej wielkości na 2200 ft.',
    ],
    ['BKN07', '“BKN07” not decoded.', 'Nie rozpoznano „BKN07”.'],
    [
      'TEMPO 0600 FG',
      'Temporarily: visibility 600 m, fog.',
      'Okresami: widzialność 600 m, mgła.',
    ],
  ])(
    'describes %s in both languages',
    (body, expectedEnglish, expectedPolish) => {
      const metar = decodeMetar(`EPWA 111230Z ${body}`, BRIEFING_NOW_MS);
      expect(describeMetar(metar, createWeatherLocale('en'))).toBe(
        expectedEnglish,
      );
      expect(describeMetar(metar, createWeatherLocale('pl'))).toBe(
        expectedPolish,
      );
    },
  );
});

describe('describeTaf', () => {
  it('gives each change its period and probability', () => {
    const taf = decodeTaf(
      'TAF EPWA 111130Z 1112/1212 8000 PROB40 TEMPO 1114/1117 RA FM112030 NSC',
      BRIEFING_NOW_MS,
    );
    expect(describeTaf(taf, createWeatherLocale('en'))).toEqual([
      {period: '12Z →', text: 'Visibility 8 km.'},
      {period: '14–17Z', text: '40% chance, temporarily: rain.'},
      {period: '20:30Z →', text: 'From then on: no significant cloud.'},
    ]);
  });
});
