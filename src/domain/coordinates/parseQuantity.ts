import {type DisplayUnit, convertFromDisplayUnit} from '@/domain/units';

const FLIGHT_LEVEL_PATTERN = /^FL? ?(\d{1,3})$/i;
const GROUPED_INTEGER_PATTERN = /^\d{1,3}([ ,.']\d{3})+$/;
const DECIMAL_PATTERN = /^-?\d+([.,]\d{1,2})?$/;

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

/** Returns whole base units. The first unit whose suffix matches is used. */
function parseQuantity(
  text: string,
  suffixes: [RegExp, DisplayUnit][],
): number | null {
  for (const [suffixPattern, unit] of suffixes) {
    const value = parseNumber(text.replace(suffixPattern, ''));
    if (value !== null) {
      return Math.round(convertFromDisplayUnit(value, unit));
    }
  }
  return null;
}

/** Reads "2 500", "2,500", "2500 ft", "760 m" or "FL65"; null for anything else. */
export function parseAltitudeFt(text: string): number | null {
  const normalizedText = normalizeSpaces(text);
  const flightLevel = FLIGHT_LEVEL_PATTERN.exec(normalizedText);
  if (flightLevel) {
    return Number(flightLevel[1]) * 100;
  }
  return parseQuantity(normalizedText.replace(/ a?msl$/i, ''), [
    [/ ?(ft|')$/i, 'ft'],
    [/ ?m$/i, 'm'],
  ]);
}

/** Reads "95", "95 kt" or "176 km/h"; null for anything else. */
export function parseSpeedKt(text: string): number | null {
  return parseQuantity(normalizeSpaces(text), [
    [/ ?(kts?|kn)$/i, 'kt'],
    [/ ?km\/?h$/i, 'km/h'],
  ]);
}
