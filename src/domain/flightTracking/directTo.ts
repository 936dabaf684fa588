import {DEFAULT_ALTITUDE_FT} from '@/domain/route/limits';
import type {RoutePath, RoutePoint} from '@/domain/route/route';
import {createCoordinatePoint, isSamePosition} from '@/domain/route/routePoint';

import type {AircraftState} from './aircraftState';

/**
 * A path from the aircraft to `target`. If `target` is an element of `points`, or lies at one that is
 * still ahead, the points after it are kept. null if the aircraft is at `target`.
 */
export function createDirectPath(
  {points, legAltitudesFt}: RoutePath,
  nextIndex: number,
  target: RoutePoint,
  aircraft: AircraftState,
  originLabel: string,
): RoutePath | null {
  if (isSamePosition(aircraft.position, target)) {
    return null;
  }
  const origin = {
    ...createCoordinatePoint(aircraft.position, originLabel),
    // The route check starts its climb at the first point's elevation.
    elevationFt: aircraft.altitudeFt,
  };
  const matchIndex = points.includes(target)
    ? points.indexOf(target)
    : points.findIndex(
        (point, index) => index >= nextIndex && isSamePosition(point, target),
      );
  const targetIndex = matchIndex === -1 ? points.length : matchIndex;
  const altitudeFt =
    legAltitudesFt[matchIndex - 1] ??
    legAltitudesFt[nextIndex - 1] ??
    DEFAULT_ALTITUDE_FT;
  return {
    points: [origin, target, ...points.slice(targetIndex + 1)],
    legAltitudesFt: [altitudeFt, ...legAltitudesFt.slice(targetIndex)],
  };
}
