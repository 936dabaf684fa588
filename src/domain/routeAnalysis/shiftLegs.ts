import type {Leg} from '@/domain/route/legs';

/** The same legs, flown `offsetMs` later. */
export function shiftLegs(legs: readonly Leg[], offsetMs: number): Leg[] {
  return legs.map(leg => ({
    ...leg,
    startMs: leg.startMs + offsetMs,
    endMs: leg.endMs + offsetMs,
  }));
}
