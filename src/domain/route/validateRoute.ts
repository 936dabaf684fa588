import {MAX_POINT_COUNT, isValidAltitude, isValidCruiseSpeed} from './limits';
import type {Route} from './route';
import {isSamePosition} from './routePoint';

export type RouteRefusal =
  | {code: 'tooManyPoints'}
  | {code: 'consecutiveDuplicate'; label: string}
  | {code: 'altitudeOutOfRange'}
  | {code: 'speedOutOfRange'};

/** Returns the first limit that `route` violates, or null. */
export function validateRoute(route: Route): RouteRefusal | null {
  const {points, legAltitudesFt, altitudeFtOverride, cruiseKtOverride} = route;
  if (points.length > MAX_POINT_COUNT) {
    return {code: 'tooManyPoints'};
  }
  const duplicate = points.find(
    (point, index) => index > 0 && isSamePosition(points[index - 1], point),
  );
  if (duplicate) {
    return {code: 'consecutiveDuplicate', label: duplicate.label};
  }
  if (
    !legAltitudesFt.every(isValidAltitude) ||
    (altitudeFtOverride !== null && !isValidAltitude(altitudeFtOverride))
  ) {
    return {code: 'altitudeOutOfRange'};
  }
  if (cruiseKtOverride !== null && !isValidCruiseSpeed(cruiseKtOverride)) {
    return {code: 'speedOutOfRange'};
  }
  return null;
}
