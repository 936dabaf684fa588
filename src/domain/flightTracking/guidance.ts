import memoizeOne from 'memoize-one';

import {
  getBearingDeg,
  getDeclinationDeg,
  getDistanceNm,
  getTrackOffset,
  normalizeDegrees,
  type Position,
} from '@/domain/geo';
import type {Leg} from '@/domain/route/legs';
import {DAY_MS} from '@/domain/time';

import {type AircraftState, getTimeToCoverMin} from './aircraftState';

/** Times are null when stationary. */
export interface Guidance {
  distanceNm: number;
  bearingMagDeg: number;
  eteMin: number | null;
  /** Positive to the right of the leg. */
  crossTrackNm: number;
  isOffCourse: boolean;
  destinationEteMin: number | null;
  /** The aircraft's projection on the active leg, from the first point of the route. */
  routeDistanceNm: number;
}

const OFF_COURSE_LIMIT_NM = 2;
/** The declination changes by about 0.02° across a cell, and the model costs more than the rest of a fix. */
const DECLINATION_CELL_DEG = 0.1;

const getCellDeclinationDeg = memoizeOne(
  (row: number, column: number, day: number) =>
    getDeclinationDeg(
      {lat: row * DECLINATION_CELL_DEG, lon: column * DECLINATION_CELL_DEG},
      day * DAY_MS,
    ),
);

/** `toMagneticDeg` for values that are recalculated on every fix. */
export function toLocalMagneticDeg(
  trueDeg: number,
  {lat, lon}: Position,
  nowMs: number,
): number {
  const declinationDeg = getCellDeclinationDeg(
    Math.round(lat / DECLINATION_CELL_DEG),
    Math.round(lon / DECLINATION_CELL_DEG),
    Math.floor(nowMs / DAY_MS),
  );
  return normalizeDegrees(trueDeg - declinationDeg);
}

export function getMagneticBearingDeg(
  from: Position,
  to: Position,
  nowMs: number,
): number {
  return toLocalMagneticDeg(getBearingDeg(from, to), from, nowMs);
}

export function calculateGuidance(
  legs: readonly Leg[],
  legIndex: number,
  aircraft: AircraftState,
  nowMs: number,
): Guidance {
  const {position} = aircraft;
  const leg = legs[legIndex];
  const lastLeg = legs[legs.length - 1];
  const distanceNm = getDistanceNm(position, leg.to);
  const {alongTrackNm, crossTrackNm} = getTrackOffset(
    position,
    leg.from,
    leg.to,
  );
  const laterLegsNm =
    lastLeg.startDistanceNm +
    lastLeg.distanceNm -
    leg.startDistanceNm -
    leg.distanceNm;
  return {
    distanceNm,
    bearingMagDeg: getMagneticBearingDeg(position, leg.to, nowMs),
    eteMin: getTimeToCoverMin(aircraft, distanceNm),
    crossTrackNm,
    isOffCourse: Math.abs(crossTrackNm) > OFF_COURSE_LIMIT_NM,
    destinationEteMin: getTimeToCoverMin(aircraft, distanceNm + laterLegsNm),
    routeDistanceNm:
      leg.startDistanceNm + Math.max(0, Math.min(leg.distanceNm, alongTrackNm)),
  };
}
