import {HOUR_MS} from '@/domain/time';
import {buildStations} from '@/domain/weather/stations';

import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {
  BRIEFING_NOW_MS,
  buildLegs,
  buildWeatherReport,
} from '../../../test/fixtures/briefingData';
import {listPassingWeather, type PassingWeather} from './routeWeather';

const VMC_METAR = 'METAR EPWA 111230Z 27005KT CAVOK 05/01 Q1016';
const FOG_METAR = 'METAR EPWA 111230Z 00000KT 0400 FG VV002 01/01 Q1016';
const VMC_TAF = 'TAF EPWA 111130Z 1112/1212 27005KT CAVOK';

function getWeather(reports: string[], delayHours = 0): PassingWeather {
  const aerodrome = getAerodrome('EPWA');
  const legs = buildLegs(
    [aerodrome, getAerodrome('EPBC')],
    BRIEFING_NOW_MS + delayHours * HOUR_MS,
  );
  return listPassingWeather(
    buildStations(reports.map(buildWeatherReport), [aerodrome]),
    legs,
    BRIEFING_NOW_MS,
  )[0];
}

it('takes a worse observation over the forecast for a flight now', () => {
  expect(getWeather([FOG_METAR, VMC_TAF]).category).toBe('BELOW_VMC');
});

it('takes the forecast alone for a later flight', () => {
  expect(getWeather([FOG_METAR, VMC_TAF], 5).category).toBe('VMC');
});

it('marks a category that only a TEMPO group gives', () => {
  expect(
    getWeather([VMC_METAR, `${VMC_TAF} TEMPO 1112/1115 3000 BR`]),
  ).toMatchObject({category: 'BELOW_VMC', isTemporary: true});
});

it('takes the observation of a station without a TAF for a flight now', () => {
  expect(getWeather([VMC_METAR]).category).toBe('VMC');
});

it('is unknown at a station without a TAF for a later flight', () => {
  expect(getWeather([VMC_METAR], 3).category).toBe('UNKNOWN');
});

it('is unknown after the TAF ends', () => {
  expect(getWeather([VMC_METAR, VMC_TAF], 30).category).toBe('UNKNOWN');
});
