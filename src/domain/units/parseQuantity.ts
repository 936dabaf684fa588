import {
  type AltitudeUnit,
  convertFromDisplayUnit,
  convertToDisplayUnit,
  type DisplayUnit,
  type SpeedUnit,
} from '@/domain/units';

type UnitSuffix = [pattern: RegExp, unit: DisplayUnit];

const FLIGHT_LEVEL_PATTERN = /^FL? ?(\d{1,3})$/i;
const GROUPED_INTEGER_PATTERN = /^\d{1,3}([ ,.']\d{3})+$/;
const DECIMAL_PATTERN = /^-?\d+([.,]\d{1,2})?$/;
const ALTITUDE_SUFFIXES: UnitSuffix[] = [
  [/ ?(ft|')$/i, 'ft'],
  [/ ?m$/i, 'm'],
];
const SPEED_SUFFIXES: UnitSuffix[] = [
  [/ ?(kts?|kn)$/i, 'kt'],
  [/ ?km\/?h$/i, 'km/h'],
];
const ROUND_ALTITUDE_STEP_FT = 10;

function normalizeSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** A separator before three digits groups thousands; otherwise it is decimal. */
function parseNumber(text: string): number | null {
  if (GROUPED_INTEGER_PATTERN.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Prefers a multiple of 10 ft that displays the same, so that 2,000 ft shown as 610 m is read back as 2,000 ft. */
function convertMetersToFeet(altitudeM: number): number {
  const altitudeFt = convertFromDisplayUnit(altitudeM, 'm');
  const roundFt =
    Math.round(altitudeFt / ROUND_ALTITUDE_STEP_FT) * ROUND_ALTITUDE_STEP_FT;
  return Math.round(convertToDisplayUnit(roundFt, 'm')) === altitudeM
    ? roundFt
    : Math.round(altitudeFt);
}

/** Returns whole base units. A number without one of `suffixes` is in `defaultUnit`. */
function parseQuantity(
  text: string,
  suffixes: UnitSuffix[],
  defaultUnit: DisplayUnit,
): number | null {
  const [pattern = '', unit = defaultUnit] =
    suffixes.find(([suffix]) => suffix.test(text)) ?? [];
  const value = parseNumber(text.replace(pattern, ''));
  if (value === null) {
    return null;
  }
  return unit === 'm'
    ? convertMetersToFeet(value)
    : Math.round(convertFromDisplayUnit(value, unit));
}

/** Reads "2 500", "2,500", "2500 ft", "760 m" or "FL65"; null for anything else. */
export function parseAltitudeFt(
  text: string,
  defaultUnit: AltitudeUnit,
): number | null {
  const normalizedText = normalizeSpaces(text);
  const flightLevel = FLIGHT_LEVEL_PATTERN.exec(normalizedText);
  if (flightLevel) {
    return Number(flightLevel[1]) * 100;
  }
  return parseQuantity(
    normalizedText.replace(/ a?msl$/i, ''),
    ALTITUDE_SUFFIXES,
    defaultUnit,
  );
}

/** Reads "95", "95 kt" or "176 km/h"; null for anything else. */
export function parseSpeedKt(
  text: string,
  defaultUnit: SpeedUnit,
): number | null {
  return parseQuantity(normalizeSpaces(text), SPEED_SUFFIXES, defaultUnit);
}
