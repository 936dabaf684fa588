import {magvar} from 'magvar';

import {normalizeDegrees, type Position} from './position';

/** WMM2025 declination at sea level; east is positive. */
export function getDeclinationDeg(position: Position, timeMs: number): number {
  return magvar(position.lat, position.lon, 0, new Date(timeMs));
}

/** Converts a true direction at `position` to magnetic, unrounded, in [0, 360). */
export function toMagneticDeg(
  trueDeg: number,
  position: Position,
  timeMs: number,
): number {
  return normalizeDegrees(trueDeg - getDeclinationDeg(position, timeMs));
}
