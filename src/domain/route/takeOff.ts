export interface TakeOff {
  timeMs: number;
  /** `expired`: the saved time has passed, and `timeMs` is the current time. */
  kind: 'now' | 'planned' | 'expired';
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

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

/** Reads "09:00", "9.00", "0900", "900" or "9"; null for anything else. */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  const fields = /^(\d{1,2})(?:[:., ]?(\d{2}))?(?: ?LT)?$/i.exec(text.trim());
  if (!fields) {
    return null;
  }
  const hour = Number(fields[1]);
  const minute = Number(fields[2] ?? 0);
  return hour < 24 && minute < 60 ? {hour, minute} : null;
}
