/**
 * A report gives only day, hour and minute. Returns the instant nearest to `referenceMs` that has
 * them, or null when they are out of range. Hour 24 is the end of the day.
 */
function resolveReportTimeMs(
  day: number,
  hour: number,
  minute: number,
  referenceMs: number,
): number | null {
  if (minute > 59 || hour * 60 + minute > 24 * 60) {
    return null;
  }
  const reference = new Date(referenceMs);
  const year = reference.getUTCFullYear();
  const candidatesMs = [-1, 0, 1]
    .map(monthOffset => reference.getUTCMonth() + monthOffset)
    .filter(month => new Date(Date.UTC(year, month, day)).getUTCDate() === day)
    .map(month => Date.UTC(year, month, day, hour, minute))
    .sort((a, b) => Math.abs(a - referenceMs) - Math.abs(b - referenceMs));
  return candidatesMs[0] ?? null;
}

/** Resolves the digits `ddhh` or `ddhhmm`. */
export function parseReportTimeMs(
  digits: string,
  referenceMs: number,
): number | null {
  return resolveReportTimeMs(
    Number(digits.slice(0, 2)),
    Number(digits.slice(2, 4)),
    Number(digits.slice(4, 6)),
    referenceMs,
  );
}
