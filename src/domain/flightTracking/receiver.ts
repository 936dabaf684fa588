import {getDistanceNm, METERS_PER_NM} from '@/domain/geo';
import {HOUR_MS} from '@/domain/time';

import {
  type AircraftState,
  createAircraftState,
  type LocationFix,
} from './aircraftState';

export interface AcceptedFix {
  fix: LocationFix;
  aircraft: AircraftState;
  /** The phone's clock. */
  receivedMs: number;
  /** False for the first fix, and after an outage or a jump. */
  isContinuous: boolean;
}

export interface ReceiverState {
  accepted: AcceptedFix | null;
  /** The last of `count` consecutive fixes that agree with each other but not with `accepted`. */
  outlier: {fix: LocationFix; count: number} | null;
}

export type SignalStatus = 'ACQUIRING' | 'LIVE' | 'STALE' | 'LOST';

export const INITIAL_RECEIVER_STATE: ReceiverState = {
  accepted: null,
  outlier: null,
};

const MAX_ACCURACY_M = 100;
const MAX_GROUND_SPEED_KT = 500;
const RECOVERY_FIX_COUNT = 5;
const STALE_TIMEOUT_MS = 5000;
const LOST_TIMEOUT_MS = 20_000;

function isReachable(previous: LocationFix, fix: LocationFix): boolean {
  const elapsedMs = fix.timeMs - previous.timeMs;
  const rangeNm =
    (MAX_GROUND_SPEED_KT * elapsedMs) / HOUR_MS +
    (previous.accuracyM + fix.accuracyM) / METERS_PER_NM;
  return elapsedMs > 0 && getDistanceNm(previous, fix) <= rangeNm;
}

function acceptFix(
  fix: LocationFix,
  previousFix: LocationFix | null,
  receivedMs: number,
): ReceiverState {
  const isContinuous =
    previousFix !== null && fix.timeMs - previousFix.timeMs < LOST_TIMEOUT_MS;
  const aircraft = createAircraftState(fix, isContinuous ? previousFix : null);
  return {accepted: {fix, aircraft, receivedMs, isContinuous}, outlier: null};
}

/** `accepted` keeps its identity when `fix` is inaccurate, repeated or an impossible jump. */
export function filterFix(
  state: ReceiverState,
  fix: LocationFix,
  nowMs: number,
): ReceiverState {
  const {accepted, outlier} = state;
  if (fix.accuracyM > MAX_ACCURACY_M || fix.timeMs === accepted?.fix.timeMs) {
    return state;
  }
  if (accepted === null || isReachable(accepted.fix, fix)) {
    return acceptFix(fix, accepted?.fix ?? null, nowMs);
  }
  const count =
    outlier && isReachable(outlier.fix, fix) ? outlier.count + 1 : 1;
  return count >= RECOVERY_FIX_COUNT
    ? acceptFix(fix, null, nowMs)
    : {accepted, outlier: {fix, count}};
}

/** `startedMs` is when the receiver was switched on. */
export function getSignalStatus(
  {accepted}: ReceiverState,
  startedMs: number,
  nowMs: number,
): SignalStatus {
  const ageMs = nowMs - (accepted?.receivedMs ?? startedMs);
  if (ageMs >= LOST_TIMEOUT_MS) {
    return 'LOST';
  }
  if (accepted === null) {
    return 'ACQUIRING';
  }
  return ageMs >= STALE_TIMEOUT_MS ? 'STALE' : 'LIVE';
}
