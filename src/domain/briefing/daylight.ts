import type {Leg} from '@/domain/route/legs';
import {getSunTimes, type SunTimes} from '@/domain/sun';
import {MINUTE_MS} from '@/domain/time';

export type DaylightStatus =
  | 'DAYLIGHT'
  | 'NEAR_SUNSET'
  | 'ARRIVAL_AFTER_SUNSET'
  | 'TAKE_OFF_BEFORE_SUNRISE';

export type Daylight = {
  status: DaylightStatus;
  /** At the first and the last point, on the local day of the take-off. */
  departure: SunTimes;
  destination: SunTimes;
  /** From arrival to sunset; negative after sunset. */
  marginMs: number;
};

const SUNSET_CAUTION_MS = 30 * MINUTE_MS;

/** Null in polar day or night. `legs` holds at least one leg. */
export function getDaylight(legs: readonly Leg[]): Daylight | null {
  const {from, startMs} = legs[0];
  const {to, endMs} = legs[legs.length - 1];
  const departure = getSunTimes(from, startMs);
  const destination = getSunTimes(to, startMs);
  if (departure === null || destination === null) {
    return null;
  }
  const marginMs = destination.sunsetMs - endMs;
  const conditions: [DaylightStatus, boolean][] = [
    ['ARRIVAL_AFTER_SUNSET', marginMs < 0],
    ['TAKE_OFF_BEFORE_SUNRISE', startMs < departure.sunriseMs],
    ['NEAR_SUNSET', marginMs < SUNSET_CAUTION_MS],
  ];
  const status = conditions.find(([, applies]) => applies)?.[0] ?? 'DAYLIGHT';
  return {status, departure, destination, marginMs};
}
