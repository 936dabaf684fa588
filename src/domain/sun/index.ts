import {getTimes} from 'suncalc';

import type {Position} from '@/domain/geo';
import {convertLocalClockToMs, getLocalClock} from '@/domain/time';

export interface SunTimes {
  sunriseMs: number;
  sunsetMs: number;
}

/** For the local day of `timeMs`. `null` in polar day or night. */
export function getSunTimes(
  {lat, lon}: Position,
  timeMs: number,
): SunTimes | null {
  const localNoonMs = convertLocalClockToMs(
    getLocalClock(timeMs).startOf('day').hour(12),
  );
  const {sunrise, sunset} = getTimes(new Date(localNoonMs), lat, lon);
  return sunrise && sunset
    ? {sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime()}
    : null;
}
