import {
  expandBoundingBox,
  getBoundingBox,
  densifyLeg,
  getDistanceNm,
  getTrackOffset,
  interpolatePosition,
  isInBoundingBox,
  type Position,
} from '@/domain/geo';
import {
  type Crossing,
  type LegAnalysis,
  type RouteAnalysis,
  sortBySeverity,
} from '@/domain/routeAnalysis';
import {getSampleIndex} from '@/domain/terrain';
import type {NavPoint} from '@/generated';

export type PointOnRoute = {navPoint: NavPoint; routeNm: number};

export type RouteLocation = {
  leg: LegAnalysis;
  position: Position;
  terrainFt: number | null;
  /** Worst first. */
  crossings: Crossing[];
};

const MAX_OFFSET_NM = 2;
const BOX_STEP_NM = 20;

/** The VFR points, IFR points and navaids that the route passes within 2 NM. */
export function findPointsAlongRoute(
  navPoints: readonly NavPoint[],
  routePoints: readonly Position[],
): PointOnRoute[] {
  const points: PointOnRoute[] = [];
  let startNm = 0;
  routePoints.slice(1).forEach((to, legIndex) => {
    const from = routePoints[legIndex];
    const lengthNm = getDistanceNm(from, to);
    const box = expandBoundingBox(
      getBoundingBox(densifyLeg(from, to, BOX_STEP_NM)),
      MAX_OFFSET_NM,
    );
    for (const navPoint of navPoints.filter(point =>
      isInBoundingBox(point, box),
    )) {
      const {alongTrackNm, crossTrackNm} = getTrackOffset(navPoint, from, to);
      if (
        Math.abs(crossTrackNm) <= MAX_OFFSET_NM &&
        alongTrackNm >= 0 &&
        alongTrackNm <= lengthNm
      ) {
        points.push({navPoint, routeNm: startNm + alongTrackNm});
      }
    }
    startNm += lengthNm;
  });
  return points;
}

/** The place `routeNm` from take-off, and the zones within `toleranceNm` of it, each once. */
export function getRouteLocation(
  {legs}: RouteAnalysis,
  routeNm: number,
  toleranceNm: number,
): RouteLocation {
  const analysis =
    legs.find(({leg}) => routeNm <= leg.startDistanceNm + leg.distanceNm) ??
    legs[legs.length - 1];
  const {leg, terrain} = analysis;
  const legNm = Math.min(leg.distanceNm, routeNm - leg.startDistanceNm);
  const crossings = sortBySeverity(
    legs.flatMap(other => {
      const otherNm = routeNm - other.leg.startDistanceNm;
      return other.crossings.filter(
        ({entryNm, exitNm}) =>
          entryNm - toleranceNm <= otherNm && otherNm <= exitNm + toleranceNm,
      );
    }),
  );
  return {
    leg: analysis,
    position: interpolatePosition(leg.from, leg.to, legNm / leg.distanceNm),
    terrainFt: terrain.elevationsFt[getSampleIndex(terrain, legNm)],
    crossings: crossings.filter(
      (crossing, index) =>
        crossings.findIndex(({zone}) => zone === crossing.zone) === index,
    ),
  };
}
