import {getDistanceNm, type Position} from '@/domain/geo';
import type {RoutePoint} from '@/domain/route/route';
import {createAerodromePoint, createNavPoint} from '@/domain/route/routePoint';

import type {MarkerOverlay} from './overlayTypes';
import {getNmPerPoint, type MapCamera} from './viewport';

const SNAP_RADIUS_PT = 20;

function toRoutePoints(marker: MarkerOverlay): RoutePoint[] {
  if (marker.kind === 'aerodrome') {
    return [createAerodromePoint(marker.aerodrome)];
  }
  return marker.kind === 'navPoint' ? [createNavPoint(marker.navPoint)] : [];
}

/** The nearest point within a fingertip of `position`. Only drawn points count, so a snap is never a surprise. */
export function findSnapPoint(
  markers: readonly MarkerOverlay[],
  routePoints: readonly RoutePoint[],
  position: Position,
  camera: MapCamera,
): RoutePoint | null {
  const radiusNm = SNAP_RADIUS_PT * getNmPerPoint(camera);
  // A route point hides the marker of the aerodrome or point that it refers to.
  const candidates = [
    ...routePoints.filter(({refKind}) => refKind !== 'COORD'),
    ...markers.flatMap(toRoutePoints),
  ];
  const nearest = candidates
    .map(point => ({point, distanceNm: getDistanceNm(position, point)}))
    .filter(({distanceNm}) => distanceNm <= radiusNm)
    .sort((first, second) => first.distanceNm - second.distanceNm)[0];
  return nearest?.point ?? null;
}
