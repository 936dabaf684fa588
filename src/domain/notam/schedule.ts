import {overlapsWindow, type TimeWindow} from '@/domain/time';
import type {Notam} from '@/generated';

import {getNotamValidity} from './category';

export type ScheduleStatus =
  | {kind: 'IN_EFFECT'}
  | {kind: 'NEXT'; fromMs: number}
  /** Still valid, but its schedule has no further period. */
  | {kind: 'FINISHED'};

/**
 * When the NOTAM is in effect, in ascending order. Wherever the schedule (item D) is absent,
 * unparsed or not expanded, that is its whole validity.
 */
export function listEffectivePeriods(notam: Notam): TimeWindow[] {
  const validity = getNotamValidity(notam);
  if (notam.periods === null) {
    return [validity];
  }
  const periods = notam.periods.map(period => ({
    fromMs: Date.parse(period.fromUtc),
    toMs: Date.parse(period.toUtc),
  }));
  const expandedUntilUtc = notam.periodsUntilUtc ?? notam.toUtc;
  const expandedUntilMs =
    expandedUntilUtc === null ? Infinity : Date.parse(expandedUntilUtc);
  return expandedUntilMs < validity.toMs
    ? [...periods, {fromMs: expandedUntilMs, toMs: validity.toMs}]
    : periods;
}

export function isInEffectDuring(notam: Notam, window: TimeWindow): boolean {
  return listEffectivePeriods(notam).some(period =>
    overlapsWindow(period, window),
  );
}

export function getScheduleStatus(notam: Notam, nowMs: number): ScheduleStatus {
  const period = listEffectivePeriods(notam).find(({toMs}) => toMs > nowMs);
  if (!period) {
    return {kind: 'FINISHED'};
  }
  return period.fromMs <= nowMs
    ? {kind: 'IN_EFFECT'}
    : {kind: 'NEXT', fromMs: period.fromMs};
}
