import {HOUR_MS} from '@/domain/time';
import type {NotamSourceStatus, NotamsResponse} from '@/generated';

import {POLISH_FIR_CODE} from './relevance';

/** A list older than this cannot show that there is no NOTAM. */
const MAXIMUM_LIST_AGE_MS = 2 * HOUR_MS;

export type NotamGapReason =
  'NOT_LOADED' | 'OUTDATED' | 'OUTSIDE_FIR' | Exclude<NotamSourceStatus, 'OK'>;

/** Why a list may be incomplete. `locations` is empty when that applies to every location. */
export type NotamGap = {reason: NotamGapReason; locations: string[]};

/** Null only when the FIR and each of `icaoCodes` were fetched recently, and the route stays in the FIR. */
export function findNotamGap(
  response: NotamsResponse | undefined,
  {icaoCodes, leavesFir}: {icaoCodes: readonly string[]; leavesFir: boolean},
  nowMs: number,
): NotamGap | null {
  if (!response) {
    return {reason: 'NOT_LOADED', locations: []};
  }
  const sourceReason = getGapReason(response, nowMs);
  if (sourceReason) {
    return {reason: sourceReason, locations: []};
  }
  const gaps = [POLISH_FIR_CODE, ...icaoCodes].flatMap(location => {
    const status = response.locations.find(
      entry => entry.location === location,
    );
    const reason = status ? getGapReason(status, nowMs) : 'NOT_COVERED';
    return reason ? {reason, location} : [];
  });
  if (gaps.length > 0) {
    return {reason: gaps[0].reason, locations: gaps.map(gap => gap.location)};
  }
  return leavesFir ? {reason: 'OUTSIDE_FIR', locations: []} : null;
}

function getGapReason(
  {status, asOfUtc}: Pick<NotamsResponse, 'status' | 'asOfUtc'>,
  nowMs: number,
): NotamGapReason | null {
  if (status !== 'OK') {
    return status;
  }
  if (asOfUtc === null) {
    return 'UNAVAILABLE';
  }
  return nowMs - Date.parse(asOfUtc) > MAXIMUM_LIST_AGE_MS ? 'OUTDATED' : null;
}
