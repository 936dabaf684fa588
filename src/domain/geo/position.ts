/** WGS84 degrees; north and east are positive. */
export type Position = {lat: number; lon: number};

export const EARTH_RADIUS_NM = 3440.065;
export const NM_PER_DEGREE = (EARTH_RADIUS_NM * Math.PI) / 180;
export const METERS_PER_NM = 1852;
export const METERS_PER_FOOT = 0.3048;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Maps any angle to [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Signed turn from `fromDeg` to `toDeg` in [-180, 180); positive is clockwise. */
export function getAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}
