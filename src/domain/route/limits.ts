export const MIN_POINT_COUNT = 2;
export const MAX_POINT_COUNT = 50;
export const MIN_ALTITUDE_FT = 500;
export const MAX_ALTITUDE_FT = 19500;
export const MIN_CRUISE_KT = 40;
export const MAX_CRUISE_KT = 250;
export const MAX_NAME_LENGTH = 60;
export const MAX_UNDO_COUNT = 50;

/** Used while the route has neither an aircraft nor an override. */
export const DEFAULT_CRUISE_KT = 100;
export const DEFAULT_ALTITUDE_FT = 2000;

export function isValidAltitude(altitudeFt: number): boolean {
  return altitudeFt >= MIN_ALTITUDE_FT && altitudeFt <= MAX_ALTITUDE_FT;
}

export function isValidCruiseSpeed(cruiseKt: number): boolean {
  return cruiseKt >= MIN_CRUISE_KT && cruiseKt <= MAX_CRUISE_KT;
}

export function clampAltitudeFt(altitudeFt: number): number {
  return Math.min(MAX_ALTITUDE_FT, Math.max(MIN_ALTITUDE_FT, altitudeFt));
}
