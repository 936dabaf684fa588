const FLIGHT_LEVEL_PATTERN = /^FL? ?(\d{1,3})$/i;
const GROUPED_INTEGER_PATTERN = /^\d{1,3}([ ,.']\d{3})+$/;
const DECIMAL_PATTERN = /^-?\d+([.,]\d{1,2})?$/;

function normalizeSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** A separator before three digits groups thousands; otherwise it is decimal. */
function parseRoundedNumber(text: string): number | null {
  if (GROUPED_INTEGER_PATTERN.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  return DECIMAL_PATTERN.test(text)
    ? Math.round(Number(text.replace(',', '.')))
    : null;
}

/** Reads "2 500", "2,500", "2500 ft" or "FL65"; null for anything else. */
export function parseAltitudeFt(text: string): number | null {
  const normalizedText = normalizeSpaces(text);
  const flightLevel = FLIGHT_LEVEL_PATTERN.exec(normalizedText);
  return flightLevel
    ? Number(flightLevel[1]) * 100
    : parseRoundedNumber(normalizedText.replace(/ ?(ft|')( a?msl)?$/i, ''));
}

/** Reads "95" or "95 kt"; null for anything else. */
export function parseSpeedKt(text: string): number | null {
  return parseRoundedNumber(normalizeSpaces(text).replace(/ ?(kts?|kn)$/i, ''));
}
