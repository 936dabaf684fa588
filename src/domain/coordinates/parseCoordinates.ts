import type {Position} from '@/domain/geo';

export type CoordinateError =
  | 'unrecognized'
  | 'minutesOutOfRange'
  | 'secondsOutOfRange'
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange';

export type CoordinateResult =
  {ok: true; position: Position} | {ok: false; error: CoordinateError};

interface Angle {
  sign: number;
  degrees: number;
  minutes: number;
  seconds: number;
}

interface AngleText {
  digits: string;
  hemisphere: string;
}

const MAX_TEXT_LENGTH = 80;
const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const SIGNED_NUMBER = `[-+]?${NUMBER}`;
/** Degrees, then optional minutes and seconds; only the last has a fraction. */
const ANGLE = String.raw`(?:\d+ ){0,2}${NUMBER}`;
const SEPARATOR = ' ?[,;/]? ?';

const DECIMAL_PAIR_PATTERNS = [
  new RegExp(`^(${SIGNED_NUMBER})(?: ?[;/] ?| ?, | ,| )(${SIGNED_NUMBER})$`),
  // A bare comma separates only where it cannot be the decimal mark.
  /^([-+]?\d+\.\d+),([-+]?\d+(?:\.\d+)?)$/,
  /^([-+]?\d+,\d+),([-+]?\d+,\d+)$/,
];
const SUFFIXED_PATTERN = new RegExp(
  `^(${ANGLE}) ?([NSEW])${SEPARATOR}(${ANGLE}) ?([NSEW])$`,
);
const PREFIXED_PATTERN = new RegExp(
  `^([NSEW]) ?(${ANGLE})${SEPARATOR}([NSEW]) ?(${ANGLE})$`,
);

/** Replaces unit marks with spaces and removes enclosing brackets. */
function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/−/g, '-')
    .replace(/[\s°º˚'′’‘`´"″”“:()[\]]+/g, ' ')
    .trim();
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Splits DDMM or DDMMSS, with two or three degree digits, into its fields. */
function splitPackedDigits(digits: string): string[] {
  const packed = /^(\d{2,3})(\d{2})(\d{2})?([.,]\d+)?$/.exec(digits);
  if (!packed) {
    return digits.split(' ');
  }
  const [, degrees, minutes, seconds, fraction = ''] = packed;
  return seconds
    ? [degrees, minutes, seconds + fraction]
    : [degrees, minutes + fraction];
}

function parseAngle({digits, hemisphere}: AngleText): Angle {
  const [degrees, minutes = 0, seconds = 0] =
    splitPackedDigits(digits).map(parseDecimal);
  return {sign: 'SW'.includes(hemisphere) ? -1 : 1, degrees, minutes, seconds};
}

function matchHemispheres(text: string): AngleText[] {
  const suffixed = SUFFIXED_PATTERN.exec(text);
  if (suffixed) {
    return [
      {digits: suffixed[1], hemisphere: suffixed[2]},
      {digits: suffixed[3], hemisphere: suffixed[4]},
    ];
  }
  const prefixed = PREFIXED_PATTERN.exec(text);
  return prefixed
    ? [
        {digits: prefixed[2], hemisphere: prefixed[1]},
        {digits: prefixed[4], hemisphere: prefixed[3]},
      ]
    : [];
}

function convertToDegrees({sign, degrees, minutes, seconds}: Angle): number {
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function validatePosition(lat: number, lon: number): CoordinateResult {
  if (Math.abs(lat) > 90) {
    return {ok: false, error: 'latitudeOutOfRange'};
  }
  if (Math.abs(lon) > 180) {
    return {ok: false, error: 'longitudeOutOfRange'};
  }
  return {ok: true, position: {lat, lon}};
}

function parseWithHemispheres(text: string): CoordinateResult {
  const angleTexts = matchHemispheres(text);
  const latText = angleTexts.find(({hemisphere}) => 'NS'.includes(hemisphere));
  const lonText = angleTexts.find(({hemisphere}) => 'EW'.includes(hemisphere));
  if (!latText || !lonText) {
    return {ok: false, error: 'unrecognized'};
  }
  const lat = parseAngle(latText);
  const lon = parseAngle(lonText);
  if (lat.minutes >= 60 || lon.minutes >= 60) {
    return {ok: false, error: 'minutesOutOfRange'};
  }
  if (lat.seconds >= 60 || lon.seconds >= 60) {
    return {ok: false, error: 'secondsOutOfRange'};
  }
  return validatePosition(convertToDegrees(lat), convertToDegrees(lon));
}

/**
 * Reads a pair of decimal degrees, latitude first, or degrees, minutes and
 * seconds with hemisphere letters before or after the digits.
 */
export function parseCoordinates(text: string): CoordinateResult {
  const normalizedText = normalizeText(text);
  if (normalizedText.length > MAX_TEXT_LENGTH) {
    return {ok: false, error: 'unrecognized'};
  }
  // 52°10' is a latitude alone, although it normalises to two numbers.
  const hasMinuteMark = /['′’]/.test(text);
  for (const pattern of hasMinuteMark ? [] : DECIMAL_PAIR_PATTERNS) {
    const pair = pattern.exec(normalizedText);
    if (pair) {
      return validatePosition(parseDecimal(pair[1]), parseDecimal(pair[2]));
    }
  }
  return parseWithHemispheres(normalizedText);
}
