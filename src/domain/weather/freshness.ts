import type {TimeWindow} from '@/domain/airspace';
import {HOUR_MS, MINUTE_MS} from '@/domain/time';

/** A list older than this cannot show that there is no SIGMET or GAMET. */
const MAXIMUM_LIST_AGE_MS = 60 * MINUTE_MS;
const CHART_USE_MARGIN_MS = 3 * HOUR_MS;

export type WeatherFreshness = 'CURRENT' | 'OUTDATED' | 'NEVER_FETCHED';

/** `asOfUtc` is the server's last successful fetch from the provider. */
export function getWeatherFreshness(
  asOfUtc: string | null | undefined,
  nowMs: number,
): WeatherFreshness {
  if (!asOfUtc) {
    return 'NEVER_FETCHED';
  }
  return nowMs - Date.parse(asOfUtc) > MAXIMUM_LIST_AGE_MS
    ? 'OUTDATED'
    : 'CURRENT';
}

/** The low-level chart is for use from three hours before its valid time to three hours after. */
export function getChartUsePeriod(validUtc: string): TimeWindow {
  const validMs = Date.parse(validUtc);
  return {
    fromMs: validMs - CHART_USE_MARGIN_MS,
    toMs: validMs + CHART_USE_MARGIN_MS,
  };
}
