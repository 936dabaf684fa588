/** Epoch milliseconds. An instant has `fromMs === toMs`. */
export type TimeWindow = {fromMs: number; toMs: number};

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toInstant(timeMs: number): TimeWindow {
  return {fromMs: timeMs, toMs: timeMs};
}

/** `period` excludes its end, so a plan that ends at 06:00Z does not cover 06:00Z. */
export function overlapsWindow(
  period: TimeWindow,
  window: TimeWindow,
): boolean {
  return period.fromMs <= window.toMs && period.toMs > window.fromMs;
}
