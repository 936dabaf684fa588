import {HOUR_MS} from '@/domain/time';

/** Why a dataset cannot show that nothing affects the flight. */
export type SourceGap =
  | {reason: 'LOADING' | 'NOT_LOADED' | 'UNAVAILABLE'}
  | {reason: 'OUTDATED'; asOfMs: number};

export type SourceState = {
  data: unknown;
  failure: unknown;
  asOfMs: number | null;
};

/** An older copy of the use plans can miss a UUP. */
const MAXIMUM_PLAN_AGE_MS = 2 * HOUR_MS;

export function arePlansCurrent(asOfMs: number, nowMs: number): boolean {
  return nowMs - asOfMs <= MAXIMUM_PLAN_AGE_MS;
}

/** Without `isCurrent`, the dataset does not expire. */
export function findSourceGap(
  {data, failure, asOfMs}: SourceState,
  isCurrent: (asOfMs: number) => boolean = () => true,
): SourceGap | null {
  if (data === undefined) {
    return {reason: failure === null ? 'LOADING' : 'NOT_LOADED'};
  }
  if (asOfMs === null) {
    return {reason: 'UNAVAILABLE'};
  }
  return isCurrent(asOfMs) ? null : {reason: 'OUTDATED', asOfMs};
}
