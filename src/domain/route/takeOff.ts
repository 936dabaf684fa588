import {
  convertLocalClockToMs,
  getLocalClock,
  getLocalNoonMs,
  MINUTE_MS,
} from '@/domain/time';

const SELECTABLE_DAY_COUNT = 7;
const SUGGESTION_STEP_MS = 30 * MINUTE_MS;

export interface TakeOff {
  timeMs: number;
  /** `expired`: the saved time has passed, and `timeMs` is the current time. */
  kind: 'now' | 'planned' | 'expired';
}

export type TakeOffResult =
  | {ok: true; timeMs: number}
  | {ok: false; error: 'timeInvalid' | 'timeInPast' | 'timeSkipped'};

export function resolveTakeOff(
  takeOffMs: number | null,
  nowMs: number,
): TakeOff {
  if (takeOffMs === null) {
    return {timeMs: nowMs, kind: 'now'};
  }
  return takeOffMs < nowMs
    ? {timeMs: nowMs, kind: 'expired'}
    : {timeMs: takeOffMs, kind: 'planned'};
}

/** The planned time, or else the next half hour. */
export function suggestTakeOffMs({kind, timeMs}: TakeOff): number {
  return kind === 'planned'
    ? timeMs
    : (Math.floor(timeMs / SUGGESTION_STEP_MS) + 1) * SUGGESTION_STEP_MS;
}

export function listTakeOffDays(nowMs: number): number[] {
  return Array.from({length: SELECTABLE_DAY_COUNT}, (_, dayOffset) =>
    getLocalNoonMs(nowMs, dayOffset),
  );
}

/** Reads "09:00", "9.00", "0900", "900" or "9" as local time on the day of `dayMs`. */
export function parseTakeOff(
  dayMs: number,
  text: string,
  nowMs: number,
): TakeOffResult {
  const fields = /^([01]?\d|2[0-3])(?:[:., ]?([0-5]\d))?(?: ?LT)?$/i.exec(
    text.trim(),
  );
  if (!fields) {
    return {ok: false, error: 'timeInvalid'};
  }
  const clock = getLocalClock(dayMs)
    .startOf('day')
    .hour(Number(fields[1]))
    .minute(Number(fields[2] ?? 0));
  const timeMs = convertLocalClockToMs(clock);
  if (!getLocalClock(timeMs).isSame(clock)) {
    return {ok: false, error: 'timeSkipped'};
  }
  return timeMs < nowMs ? {ok: false, error: 'timeInPast'} : {ok: true, timeMs};
}
