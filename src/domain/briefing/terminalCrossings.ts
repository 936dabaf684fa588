import {startsAtSurface} from '@/domain/airspace';
import type {Crossing, LegAnalysis} from '@/domain/routeAnalysis';

export type RouteEnd = 'TAKE_OFF' | 'LANDING';

const TOLERANCE_NM = 0.01;

/**
 * The end of the route from which the flight stays in a band that starts at the surface. No
 * altitude avoids such a crossing. Null for an en-route crossing.
 */
export function getTerminalEnd(
  {zone, volume, legIndex, entryNm, exitNm}: Crossing,
  legs: readonly LegAnalysis[],
): RouteEnd | null {
  if (!startsAtSurface(volume?.limits ?? zone)) {
    return null;
  }
  const isInsideZone = ({leg, crossings}: LegAnalysis): boolean =>
    crossings.some(
      other =>
        other.zone.id === zone.id &&
        other.exitNm - other.entryNm > leg.distanceNm - TOLERANCE_NM,
    );
  if (entryNm < TOLERANCE_NM && legs.slice(0, legIndex).every(isInsideZone)) {
    return 'TAKE_OFF';
  }
  return exitNm > legs[legIndex].leg.distanceNm - TOLERANCE_NM &&
    legs.slice(legIndex + 1).every(isInsideZone)
    ? 'LANDING'
    : null;
}

/** In flight order. */
export function listConflicts(legs: readonly LegAnalysis[]): Crossing[] {
  return legs.flatMap(({crossings}) =>
    crossings.filter(crossing => crossing.severity === 'CONFLICT'),
  );
}
