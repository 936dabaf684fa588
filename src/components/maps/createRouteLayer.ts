import type {Position} from '@/domain/geo';
import type {MapLayer, MapPolyline} from '@/platform/MapView';
import type {ThemeColors} from '@/theme';

import {PATH_Z_INDICES} from './zIndices';
import {applyOpacity} from './zoneStyle';

const ROUTE_WIDTH = 3.5;
const ACTIVE_LEG_WIDTH = 5.5;
const CASING_WIDTH = 3;
const OTHER_LEG_OPACITY = 0.5;

function createCasedLine(
  key: string,
  positions: readonly Position[],
  color: string,
  width: number,
  colors: ThemeColors,
): MapPolyline[] {
  return [
    {
      key: `${key}:casing`,
      positions,
      color: colors.mapHalo,
      width: width + CASING_WIDTH,
      zIndex: PATH_Z_INDICES.routeCasing,
    },
    {key, positions, color, width, zIndex: PATH_Z_INDICES.route},
  ];
}

/** With an `activeLegIndex`, that leg is heavy and the others are pale. */
export function createRouteLayer(
  positions: readonly Position[],
  activeLegIndex: number | null,
  colors: ThemeColors,
): MapLayer {
  const polylines: MapPolyline[] = [];
  if (positions.length >= 2) {
    const activeLeg =
      activeLegIndex === null
        ? []
        : positions.slice(activeLegIndex, activeLegIndex + 2);
    const hasActiveLeg = activeLeg.length === 2;
    const color = hasActiveLeg
      ? applyOpacity(colors.route, OTHER_LEG_OPACITY)
      : colors.route;
    polylines.push(
      ...createCasedLine('route', positions, color, ROUTE_WIDTH, colors),
    );
    if (hasActiveLeg) {
      polylines.push(
        ...createCasedLine(
          'activeLeg',
          activeLeg,
          colors.route,
          ACTIVE_LEG_WIDTH,
          colors,
        ),
      );
    }
  }
  return {key: 'route', polygons: [], polylines, markers: []};
}
