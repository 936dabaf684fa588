import {DAY_MS, type TimeWindow} from '@/domain/time';
import type {Notam} from '@/generated';

export const NOTAM_CATEGORIES = ['ACTIVE', 'LATER_TODAY', 'FUTURE'] as const;
export type NotamCategory = (typeof NOTAM_CATEGORIES)[number];

/** Items B to C. A permanent or estimated end is Infinity: such a NOTAM stays until it is withdrawn. */
export function getNotamValidity(notam: Notam): TimeWindow {
  return {
    fromMs: Date.parse(notam.fromUtc),
    toMs:
      notam.toUtc === null || notam.permanent || notam.estimatedEnd
        ? Infinity
        : Date.parse(notam.toUtc),
  };
}

/** Follows the validity, not the schedule. Null once the NOTAM has expired. */
export function getNotamCategory(
  notam: Notam,
  nowMs: number,
): NotamCategory | null {
  const {fromMs, toMs} = getNotamValidity(notam);
  if (nowMs >= toMs) {
    return null;
  }
  if (fromMs <= nowMs) {
    return 'ACTIVE';
  }
  return fromMs < (Math.floor(nowMs / DAY_MS) + 1) * DAY_MS
    ? 'LATER_TODAY'
    : 'FUTURE';
}

export function hasEstimatedEndPassed(notam: Notam, nowMs: number): boolean {
  return (
    notam.estimatedEnd &&
    notam.toUtc !== null &&
    Date.parse(notam.toUtc) <= nowMs
  );
}
