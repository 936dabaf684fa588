import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds. An instant has `fromMs === toMs`. */
export type TimeWindow = {fromMs: number; toMs: number};

/** The EU changes clocks on the last Sunday of March and of October, at 01:00 UTC. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDayOfMonth = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDayOfMonth.getTime() - lastDayOfMonth.getUTCDay() * DAY_MS;
}

/** Local time (LT) is Poland's, whatever the phone's time zone is. */
function getLocalOffsetMs(timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  const isSummerTime =
    timeMs >= getClockChangeMs(year, 2) && timeMs < getClockChangeMs(year, 9);
  return isSummerTime ? 2 * HOUR_MS : HOUR_MS;
}

export function getUtcClock(timeMs: number): Dayjs {
  return dayjs.utc(timeMs);
}

/** The fields of the result (date, hour, minute) read as Polish local time. */
export function getLocalClock(timeMs: number): Dayjs {
  return dayjs.utc(timeMs + getLocalOffsetMs(timeMs));
}

/** Inverse of `getLocalClock`. The repeated hour in October resolves to its second occurrence. */
export function convertLocalClockToMs(localClock: Dayjs): number {
  const clockMs = localClock.valueOf();
  return clockMs - getLocalOffsetMs(clockMs - HOUR_MS);
}

/** Noon identifies a local day, because no clock change affects it. */
export function getLocalNoonMs(timeMs: number, dayOffset = 0): number {
  return convertLocalClockToMs(
    getLocalClock(timeMs).startOf('day').add(dayOffset, 'day').hour(12),
  );
}

export function toInstant(timeMs: number): TimeWindow {
  return {fromMs: timeMs, toMs: timeMs};
}

/**
 * Here `window` includes its end, so it can be an instant. `period` excludes
 * its end: a plan that ends at 06:00Z does not cover 06:00Z.
 */
export function overlapsWindow(
  period: TimeWindow,
  window: TimeWindow,
): boolean {
  return period.fromMs <= window.toMs && period.toMs > window.fromMs;
}
