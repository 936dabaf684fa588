import {z} from 'zod';

import {altitudeFtSchema, routePointSchema} from '@/domain/route/route';
import {HOUR_MS} from '@/domain/time';

import {progressSchema} from './progress';

/** What a flight adds to the planned route, which it never edits. */
export const flightSessionSchema = z.object({
  /** The session applies only while the planned route has this `getRouteKey`. */
  routeKey: z.string(),
  /** Flown in place of the planned route after a direct-to. */
  directPath: z
    .object({
      points: z.array(routePointSchema),
      legAltitudesFt: z.array(altitudeFtSchema),
    })
    .nullable(),
  progress: progressSchema.nullable(),
});

export type FlightSession = z.infer<typeof flightSessionSchema>;

const RESUME_TIMEOUT_MS = HOUR_MS;

/** After a longer pause, Fly mode starts a new flight. */
export function canResumeFlight(lastActiveMs: number, nowMs: number): boolean {
  return nowMs - lastActiveMs <= RESUME_TIMEOUT_MS;
}
