import {MINUTE_MS} from '@/domain/time';
import {
  getBearingDeg,
  getDistanceNm,
  interpolatePosition,
  toMagneticDeg,
} from '@/domain/geo';

import type {RoutePath, RoutePoint} from './route';

/** Values are unrounded and have no wind correction. */
export interface Leg {
  index: number;
  from: RoutePoint;
  to: RoutePoint;
  distanceNm: number;
  courseTrueDeg: number;
  courseMagDeg: number;
  altitudeFt: number;
  timeMin: number;
  /** Distance from the first point of the route to `from`. */
  startDistanceNm: number;
  startMs: number;
  endMs: number;
}

export interface RouteTotals {
  distanceNm: number;
  timeMin: number;
}

export function calculateLegs(
  {points, legAltitudesFt}: RoutePath,
  cruiseKt: number,
  takeOffMs: number,
): Leg[] {
  const legs: Leg[] = [];
  let startDistanceNm = 0;
  let startMs = takeOffMs;
  for (let index = 0; index < points.length - 1; index++) {
    const from = points[index];
    const to = points[index + 1];
    const distanceNm = getDistanceNm(from, to);
    const courseTrueDeg = getBearingDeg(from, to);
    const midpoint = interpolatePosition(from, to, 0.5);
    const timeMin = (distanceNm / cruiseKt) * 60;
    const endMs = startMs + timeMin * MINUTE_MS;
    legs.push({
      index,
      from,
      to,
      distanceNm,
      courseTrueDeg,
      courseMagDeg: toMagneticDeg(courseTrueDeg, midpoint, takeOffMs),
      altitudeFt: legAltitudesFt[index],
      timeMin,
      startDistanceNm,
      startMs,
      endMs,
    });
    startDistanceNm += distanceNm;
    startMs = endMs;
  }
  return legs;
}

export function listLegPoints(legs: readonly Leg[]): RoutePoint[] {
  return [...legs.slice(0, 1).map(leg => leg.from), ...legs.map(leg => leg.to)];
}

export function calculateTotals(legs: readonly Leg[]): RouteTotals {
  return {
    distanceNm: legs.reduce((sum, leg) => sum + leg.distanceNm, 0),
    timeMin: legs.reduce((sum, leg) => sum + leg.timeMin, 0),
  };
}

/** Such as "EPKA → EPNT". */
export function getLegTitle({from, to}: Leg): string {
  return `${from.label} → ${to.label}`;
}
