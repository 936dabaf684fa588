import {HOUR_MS, MINUTE_MS, type TimeWindow} from '@/domain/time';

/** A list older than this cannot show that there is no SIGMET. */
const MAXIMUM_LIST_AGE_MS = 60 * MINUTE_MS;
const CHART_USE_MARGIN_MS = 3 * HOUR_MS;

/** `asOfMs` is the server's last successful fetch from the provider, or null if there was none. */
export function isWeatherListCurrent(
  asOfMs: number | null,
  nowMs: number,
): boolean {
  return asOfMs !== null && nowMs - asOfMs <= MAXIMUM_LIST_AGE_MS;
}

/** The low-level chart is for use from three hours before its valid time to three hours after. */
export function getChartUsePeriod(validUtc: string): TimeWindow {
  const validMs = Date.parse(validUtc);
  return {
    fromMs: validMs - CHART_USE_MARGIN_MS,
    toMs: validMs + CHART_USE_MARGIN_MS,
  };
}
