import {z} from 'zod';

import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getDistanceNm,
  getDistanceToLegNm,
  getTrackOffset,
  type Position,
} from '@/domain/geo';

import type {AircraftState} from './aircraftState';

/**
 * After a manual step, each trigger stays disarmed until its condition has been false once.
 * Otherwise a step back to a passed point would be undone by the next fix.
 */
export const progressSchema = z.object({
  /** Of the point that is flown to; at least 1. */
  nextIndex: z.int().min(1),
  isRadiusArmed: z.boolean(),
  isAbeamArmed: z.boolean(),
});

export type Progress = z.infer<typeof progressSchema>;

const ADVANCE_RADIUS_NM = 1;
/** Within this distance of the first point, the aircraft is departing, whatever its track. */
const DEPARTURE_RADIUS_NM = 3;
/** A leg flown against its direction is chosen only if it is this much nearer than any other. */
const OPPOSITE_LEG_PENALTY_NM = 5;
/** Of two legs along the same line, the earlier one wins despite rounding. */
const TIE_TOLERANCE_NM = 0.05;

export function createProgress(
  nextIndex: number,
  isArmed: boolean = true,
): Progress {
  return {nextIndex, isRadiusArmed: isArmed, isAbeamArmed: isArmed};
}

function isAlongLeg(
  trackTrueDeg: number,
  from: Position,
  to: Position,
): boolean {
  return (
    Math.abs(getAngleDifferenceDeg(trackTrueDeg, getBearingDeg(from, to))) < 90
  );
}

/** The end of the nearest leg in the direction of travel. `points` holds at least two. */
export function findInitialNextIndex(
  points: readonly Position[],
  {position, trackTrueDeg}: AircraftState,
): number {
  if (getDistanceNm(position, points[0]) <= DEPARTURE_RADIUS_NM) {
    return 1;
  }
  const costsNm = points.slice(1).map((to, legIndex) => {
    const from = points[legIndex];
    const isOpposite =
      trackTrueDeg !== null && !isAlongLeg(trackTrueDeg, from, to);
    return (
      getDistanceToLegNm(position, from, to) +
      (isOpposite ? OPPOSITE_LEG_PENALTY_NM : 0)
    );
  });
  const minCostNm = Math.min(...costsNm);
  return (
    costsNm.findIndex(costNm => costNm <= minCostNm + TIE_TOLERANCE_NM) + 1
  );
}

/** Advances by at most one point, and never past the last. Returns `progress` itself if nothing changes. */
export function advanceProgress(
  progress: Progress,
  points: readonly Position[],
  {position, trackTrueDeg}: AircraftState,
): Progress {
  const {nextIndex} = progress;
  if (nextIndex >= points.length - 1 || trackTrueDeg === null) {
    return progress;
  }
  const from = points[nextIndex - 1];
  const to = points[nextIndex];
  const legNm = getDistanceNm(from, to);
  const isInRadius = getDistanceNm(position, to) <= ADVANCE_RADIUS_NM;
  const isPastAbeam = getTrackOffset(position, from, to).alongTrackNm >= legNm;
  const isOnLegCourse = isAlongLeg(trackTrueDeg, from, to);
  // The radius would skip one of two points that lie within it, so those must be passed abeam.
  const hasCloseNeighbor =
    Math.min(legNm, getDistanceNm(to, points[nextIndex + 1])) <=
    ADVANCE_RADIUS_NM;
  const isReached =
    isInRadius && !hasCloseNeighbor && (isOnLegCourse || isPastAbeam);
  if (
    (progress.isRadiusArmed && isReached) ||
    (progress.isAbeamArmed && isPastAbeam && isOnLegCourse)
  ) {
    return createProgress(nextIndex + 1);
  }
  const isRadiusArmed = progress.isRadiusArmed || !isInRadius;
  const isAbeamArmed = progress.isAbeamArmed || !isPastAbeam;
  return isRadiusArmed === progress.isRadiusArmed &&
    isAbeamArmed === progress.isAbeamArmed
    ? progress
    : {nextIndex, isRadiusArmed, isAbeamArmed};
}

/** `progress` is null before the first fix. */
export function updateProgress(
  progress: Progress | null,
  points: readonly Position[],
  aircraft: AircraftState,
): Progress | null {
  if (points.length < 2) {
    return null;
  }
  return progress === null
    ? createProgress(findInitialNextIndex(points, aircraft))
    : advanceProgress(progress, points, aircraft);
}

/** The pilot's choice of the next point, limited to the ends of the route's legs. */
export function selectNextPoint(
  nextIndex: number,
  pointCount: number,
): Progress {
  return createProgress(
    Math.max(1, Math.min(pointCount - 1, nextIndex)),
    false,
  );
}
