import {interpolatePosition} from '@/domain/geo';
import type {RoutePoint} from '@/domain/route/route';

import {getRouteLabelSize, truncateLabel} from './labelMetrics';
import {createSymbolLayout, type LabelSide} from './markerLayout';
import type {MarkerPlacer} from './markerPlacer';

const ROUTE_POINT_RADIUS = 12;
const LEG_HANDLE_RADIUS = 8;
/** On a shorter leg the handle's touch target would overlap those of the leg's points. */
const MIN_HANDLE_LEG_LENGTH_PT = 96;
/** A handle moves along its leg to keep its touch target off other symbols. */
const HANDLE_FRACTIONS = [0.5, 0.38, 0.62, 0.26, 0.74];
const HANDLE_CLEARANCE_PT = 18;
const LABEL_SIDES: LabelSide[] = ['right', 'left', 'bottom', 'top'];

/** Every route point in view is placed; its label only where it fits. */
export function placeRoutePoints(
  placer: MarkerPlacer,
  routePoints: readonly RoutePoint[],
): void {
  const visiblePoints = routePoints
    .map((routePoint, pointIndex) => ({
      routePoint,
      pointIndex,
      point: placer.project(routePoint),
    }))
    .filter(({point}) => placer.isInArea(point));
  visiblePoints.forEach(({point}) =>
    placer.reserveSymbol(point, ROUTE_POINT_RADIUS),
  );
  visiblePoints.forEach(({routePoint, pointIndex, point}) => {
    const label = truncateLabel(routePoint.label);
    const isRepeated = routePoints
      .slice(0, pointIndex)
      .some(({lat, lon}) => lat === routePoint.lat && lon === routePoint.lon);
    placer.markers.push({
      kind: 'routePoint',
      key: `routePoint:${pointIndex}`,
      position: routePoint,
      pointIndex,
      label,
      layout: placer.placeLabel(
        point,
        ROUTE_POINT_RADIUS,
        getRouteLabelSize(label),
        isRepeated ? [] : LABEL_SIDES,
        true,
      ),
    });
  });
}

export function placeLegHandles(
  placer: MarkerPlacer,
  routePoints: readonly RoutePoint[],
): void {
  routePoints.slice(1).forEach((to, legIndex) => {
    const from = routePoints[legIndex];
    const start = placer.project(from);
    const end = placer.project(to);
    if (
      Math.hypot(end.x - start.x, end.y - start.y) < MIN_HANDLE_LEG_LENGTH_PT
    ) {
      return;
    }
    const position = HANDLE_FRACTIONS.map(fraction =>
      interpolatePosition(from, to, fraction),
    ).find(candidate =>
      placer.canPlaceSymbol(placer.project(candidate), HANDLE_CLEARANCE_PT),
    );
    if (position) {
      placer.reserveSymbol(placer.project(position), LEG_HANDLE_RADIUS);
      placer.markers.push({
        kind: 'legHandle',
        key: `legHandle:${legIndex}`,
        position,
        legIndex,
        layout: createSymbolLayout(LEG_HANDLE_RADIUS, null),
      });
    }
  });
}
