import {
  createLegCache,
  getDistanceNm,
  getLegBoundingBox,
  getTrackOffset,
  interpolatePosition,
  isInBoundingBox,
  type LegEnds,
  listLegEnds,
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

/** `routeNm` is from the start of the leg. */
function findPointsAlongLeg(
  navPoints: readonly NavPoint[],
  {from, to}: LegEnds,
): PointOnRoute[] {
  const lengthNm = getDistanceNm(from, to);
  const box = getLegBoundingBox(from, to, MAX_OFFSET_NM);
  return navPoints
    .filter(navPoint => isInBoundingBox(navPoint, box))
    .flatMap(navPoint => {
      const {alongTrackNm, crossTrackNm} = getTrackOffset(navPoint, from, to);
      return Math.abs(crossTrackNm) <= MAX_OFFSET_NM &&
        alongTrackNm >= 0 &&
        alongTrackNm <= lengthNm
        ? {navPoint, routeNm: alongTrackNm}
        : [];
    });
}

const getPointsByLeg = createLegCache(findPointsAlongLeg);

/** The VFR points, IFR points and navaids that the route passes within 2 NM. */
export function findPointsAlongRoute(
  navPoints: readonly NavPoint[],
  routePoints: readonly Position[],
): PointOnRoute[] {
  const legs = listLegEnds(routePoints);
  const points: PointOnRoute[] = [];
  let startNm = 0;
  getPointsByLeg(navPoints, legs).forEach((legPoints, legIndex) => {
    legPoints.forEach(({navPoint, routeNm}) =>
      points.push({navPoint, routeNm: startNm + routeNm}),
    );
    startNm += getDistanceNm(legs[legIndex].from, legs[legIndex].to);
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
