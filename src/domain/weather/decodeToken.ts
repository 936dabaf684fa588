import {
  AltimeterUnit,
  DistanceUnit,
  parseMetar,
  SpeedUnit,
} from 'metar-taf-parser';
import type {IMetar} from 'metar-taf-parser';

import {decodeWeatherCode} from './decodeWeatherCode';
import {MAXIMUM_REPORTED_VISIBILITY_M, RUNWAY_DEPOSITS} from './groups';
import type {
  CloudLayer,
  CompassPoint,
  GroupValue,
  RunwayVisualRange,
} from './groups';

const KNOTS_PER_METER_PER_SECOND = 1.943_844;
const METERS_PER_STATUTE_MILE = 1609.344;
const HPA_PER_INCH_OF_MERCURY = 33.8639;
const PLAUSIBLE_QNH_HPA = {minimum: 870, maximum: 1090};

const DIRECTION = '(?:[0-2]\\d\\d|3[0-5]\\d|360)';
const RUNWAY = '(\\d\\d[LCR]?)';

type TokenDecoder = (match: RegExpExecArray) => GroupValue | null;

const FIXED_TOKENS = new Map<string, GroupValue>([
  ['CAVOK', {kind: 'CAVOK'}],
  ['NSW', {kind: 'NO_SIGNIFICANT_WEATHER'}],
  ['NSC', {kind: 'NO_CLOUD'}],
  ['NCD', {kind: 'NO_CLOUD'}],
  ['SKC', {kind: 'NO_CLOUD'}],
  ['CLR', {kind: 'NO_CLOUD'}],
  ['NOSIG', {kind: 'NO_SIGNIFICANT_CHANGE'}],
  ['WS ALL RWY', {kind: 'WIND_SHEAR', runway: null}],
  ['/////KT', {kind: 'MISSING', element: 'WIND'}],
  ['////', {kind: 'MISSING', element: 'VISIBILITY'}],
  ['//', {kind: 'MISSING', element: 'WEATHER'}],
  ['/////', {kind: 'MISSING', element: 'TEMPERATURE'}],
  ['Q////', {kind: 'MISSING', element: 'PRESSURE'}],
]);

/**
 * metar-taf-parser matches loosely (`260012KT` gives 1 kt) and skips what it cannot read, so it
 * receives only single tokens that passed a strict pattern. Groups in which it loses data
 * (`BKN000`, `///022`, an RVR without tendency) are read from the pattern's captures.
 */
const TOKEN_DECODERS: ReadonlyArray<[RegExp, TokenDecoder]> = [
  [
    new RegExp(`^(?:${DIRECTION}|VRB)\\d\\d(?:G\\d\\d)?(?:KT|MPS)$`),
    decodeWind,
  ],
  [
    new RegExp(`^(${DIRECTION})V(${DIRECTION})$`),
    ([, from, to]) => ({
      kind: 'WIND_VARIATION',
      fromDeg: Number(from),
      toDeg: Number(to),
    }),
  ],
  [/^(?:\d{4}(?:NDV)?|P?\d{1,2}SM)$/, decodeVisibility],
  [
    /^(\d{4})([NS][EW]?|[EW])$/,
    ([, distance, direction]) => ({
      kind: 'MINIMUM_VISIBILITY',
      visibilityM: Number(distance),
      direction: direction as CompassPoint,
    }),
  ],
  [/^(FEW|SCT|BKN|OVC|\/{3})(\d{3}|\/{3})(CB|TCU|\/{3})?$/, decodeCloud],
  [
    /^VV(\d{3}|\/{3})$/,
    ([, height]) => ({
      kind: 'VERTICAL_VISIBILITY',
      heightFt: parseHeightFt(height),
    }),
  ],
  [/^M?[0-5]\d\/M?[0-5]\d$/, decodeTemperature],
  [/^[QA]\d{4}$/, decodePressure],
  [
    new RegExp(`^R${RUNWAY}/([PM])?(\\d{4})(?:VP?(\\d{4}))?([UDN])?$`),
    decodeRunwayVisualRange,
  ],
  [
    new RegExp(`^R${RUNWAY}/([\\d/])[\\d/]{5}$`),
    ([, runway = '', deposit]) => ({
      kind: 'RUNWAY_STATE',
      runway,
      deposit: RUNWAY_DEPOSITS[Number(deposit)] ?? null,
    }),
  ],
  [
    new RegExp(`^WS R(?:WY)?${RUNWAY}$`),
    ([, runway = '']) => ({kind: 'WIND_SHEAR', runway}),
  ],
  [/^T([XN])(M?)(\d\d)\/\d\d([01]\d|2[0-4])Z$/, decodeForecastTemperature],
  [
    /^(FM|TL|AT)((?:[01]\d|2[0-4])[0-5]\d)$/,
    ([, indicator, time = '']) => ({
      kind: 'TREND_TIME',
      indicator: indicator as 'FM' | 'TL' | 'AT',
      timeUtc: `${time.slice(0, 2)}:${time.slice(2)}`,
    }),
  ],
  [/^(RE)?([-+A-Z]+)$/, decodeWeather],
];

/** Decodes one group of a report's body without regard to its neighbours. */
export function decodeToken(token: string): GroupValue {
  const fixedValue = FIXED_TOKENS.get(token);
  if (fixedValue) {
    return fixedValue;
  }
  for (const [pattern, decode] of TOKEN_DECODERS) {
    const match = pattern.exec(token);
    if (match) {
      return decode(match) ?? {kind: 'UNRECOGNIZED'};
    }
  }
  return {kind: 'UNRECOGNIZED'};
}

function parseSingleToken(token: string): IMetar {
  return parseMetar(`ZZZZ 010000Z ${token}`);
}

function decodeWind([token]: RegExpExecArray): GroupValue | null {
  const {wind} = parseSingleToken(token);
  if (!wind || (wind.gust !== undefined && wind.gust <= wind.speed)) {
    return null;
  }
  const knotsPerUnit =
    wind.unit === SpeedUnit.MetersPerSecond ? KNOTS_PER_METER_PER_SECOND : 1;
  return {
    kind: 'WIND',
    directionDeg: wind.degrees ?? null,
    speedKt: Math.round(wind.speed * knotsPerUnit),
    gustKt:
      wind.gust === undefined ? null : Math.round(wind.gust * knotsPerUnit),
  };
}

function decodeVisibility([token]: RegExpExecArray): GroupValue | null {
  const {visibility} = parseSingleToken(token);
  if (!visibility) {
    return null;
  }
  const metersPerUnit =
    visibility.unit === DistanceUnit.StatuteMiles ? METERS_PER_STATUTE_MILE : 1;
  const visibilityM = Math.round(visibility.value * metersPerUnit);
  return {
    kind: 'VISIBILITY',
    visibilityM:
      visibilityM >= 9999 ? MAXIMUM_REPORTED_VISIBILITY_M : visibilityM,
  };
}

function decodeTemperature([token]: RegExpExecArray): GroupValue | null {
  const {temperature, dewPoint} = parseSingleToken(token);
  if (temperature === undefined || dewPoint === undefined) {
    return null;
  }
  // `M00` parses to -0, which would be displayed with a sign.
  return {
    kind: 'TEMPERATURE',
    temperatureC: temperature || 0,
    dewPointC: dewPoint || 0,
  };
}

function decodePressure([token]: RegExpExecArray): GroupValue | null {
  const {altimeter} = parseSingleToken(token);
  if (!altimeter) {
    return null;
  }
  const hpaPerUnit =
    altimeter.unit === AltimeterUnit.InHg ? HPA_PER_INCH_OF_MERCURY : 1;
  const qnhHpa = Math.round(altimeter.value * hpaPerUnit);
  const isPlausible =
    qnhHpa >= PLAUSIBLE_QNH_HPA.minimum && qnhHpa <= PLAUSIBLE_QNH_HPA.maximum;
  return isPlausible ? {kind: 'PRESSURE', qnhHpa} : null;
}

function parseHeightFt(hundredsOfFeet: string | undefined): number | null {
  return hundredsOfFeet === '///' ? null : Number(hundredsOfFeet) * 100;
}

function decodeCloud([, amount, height, type]: RegExpExecArray): GroupValue {
  return {
    kind: 'CLOUD',
    amount: amount === '///' ? null : (amount as CloudLayer['amount']),
    baseFt: parseHeightFt(height),
    type: type === 'CB' || type === 'TCU' ? type : null,
  };
}

function decodeRunwayVisualRange([
  ,
  runway = '',
  bound,
  range,
  maximumRange,
  tendency,
]: RegExpExecArray): GroupValue {
  return {
    kind: 'RUNWAY_VISUAL_RANGE',
    runway,
    rangeM: Number(range),
    bound: bound === 'P' ? 'ABOVE' : bound === 'M' ? 'BELOW' : null,
    maximumRangeM: maximumRange ? Number(maximumRange) : null,
    tendency: (tendency ?? null) as RunwayVisualRange['tendency'],
  };
}

function decodeForecastTemperature([
  ,
  extreme,
  minusSign,
  degrees,
  hour,
]: RegExpExecArray): GroupValue {
  return {
    kind: 'FORECAST_TEMPERATURE',
    extreme: extreme === 'X' ? 'MAXIMUM' : 'MINIMUM',
    temperatureC: minusSign ? 0 - Number(degrees) : Number(degrees),
    hourUtc: Number(hour),
  };
}

function decodeWeather([
  ,
  recentPrefix,
  code = '',
]: RegExpExecArray): GroupValue | null {
  const weather = decodeWeatherCode(code);
  return (
    weather && {kind: recentPrefix ? 'RECENT_WEATHER' : 'WEATHER', weather}
  );
}
