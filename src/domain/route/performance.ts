import type {Aircraft} from '@/domain/aircraft/aircraft';

import {DEFAULT_ALTITUDE_FT, DEFAULT_CRUISE_KT} from './limits';
import type {Route} from './route';

export interface RoutePerformance {
  aircraft: Aircraft | null;
  cruiseKt: number;
  /** The altitude of a new leg. */
  defaultAltitudeFt: number;
}

/** An override takes precedence over the aircraft, and that over the default. */
export function resolvePerformance(
  route: Route,
  fleet: readonly Aircraft[],
): RoutePerformance {
  const aircraft = fleet.find(({id}) => id === route.aircraftId) ?? null;
  return {
    aircraft,
    cruiseKt: route.cruiseKtOverride ?? aircraft?.cruiseKt ?? DEFAULT_CRUISE_KT,
    defaultAltitudeFt:
      route.altitudeFtOverride ?? aircraft?.defaultAltFt ?? DEFAULT_ALTITUDE_FT,
  };
}

/** A new route has no overrides, and keeps the current route's aircraft unless that was deleted. */
export function getNewRouteDefaults(aircraft: Aircraft | null): {
  aircraftId: string | null;
  altitudeFt: number;
} {
  return aircraft && !aircraft.isDeleted
    ? {aircraftId: aircraft.id, altitudeFt: aircraft.defaultAltFt}
    : {aircraftId: null, altitudeFt: DEFAULT_ALTITUDE_FT};
}

/** The altitude that all legs share, or null when they differ. */
export function getCommonAltitudeFt(
  {legAltitudesFt}: Route,
  defaultAltitudeFt: number,
): number | null {
  const [firstFt = defaultAltitudeFt] = legAltitudesFt;
  return legAltitudesFt.every(altitudeFt => altitudeFt === firstFt)
    ? firstFt
    : null;
}
