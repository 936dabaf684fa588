import {getTimes} from 'suncalc';

import type {Position} from '@/domain/geo';
import {getLocalNoonMs} from '@/domain/time';

export interface SunTimes {
  sunriseMs: number;
  sunsetMs: number;
}

/** For the local day of `timeMs`. `null` in polar day or night. */
export function getSunTimes(
  {lat, lon}: Position,
  timeMs: number,
): SunTimes | null {
  const {sunrise, sunset} = getTimes(
    new Date(getLocalNoonMs(timeMs)),
    lat,
    lon,
  );
  return sunrise && sunset
    ? {sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime()}
    : null;
}
