import type {
  MapOverlays,
  PolygonShape,
  ZoneOverlay,
} from '@/domain/mapOverlays';
import type {MapLayer, MapPolygon} from '@/platform/MapView';
import type {ThemeColors} from '@/theme';

import {PATH_Z_INDICES} from './zIndices';
import {getAreaStyle, getZoneStyle, type ZoneStyle} from './zoneStyle';

function createPolygons(
  key: string,
  shapes: PolygonShape[],
  style: ZoneStyle,
  zIndex: number,
): MapPolygon[] {
  return shapes.map(({outline, holes}, partIndex) => ({
    key: `${key}:${partIndex}`,
    outline,
    holes,
    strokeColor: style.strokeColor,
    strokeWidth: style.strokeWidth,
    fillColor: style.fillColor,
    zIndex,
  }));
}

function getZIndex({state, isSelected}: ZoneOverlay): number {
  if (isSelected) {
    return PATH_Z_INDICES.selectedZone;
  }
  return state === 'ACTIVE' || state === 'UNKNOWN'
    ? PATH_Z_INDICES.zone
    : PATH_Z_INDICES.faintZone;
}

export function createAirspaceLayer(
  {zones, areas}: MapOverlays,
  colors: ThemeColors,
): MapLayer {
  const zonePolygons = zones.flatMap(overlay => {
    const {zone, state, isSelected, shapes} = overlay;
    return createPolygons(
      `zone:${zone.id}`,
      shapes,
      getZoneStyle(zone.type, state, colors, isSelected),
      getZIndex(overlay),
    );
  });
  const areaPolygons = areas.flatMap(({key, shapes, isHighlighted}) =>
    createPolygons(
      `area:${key}`,
      shapes,
      getAreaStyle(colors, isHighlighted),
      PATH_Z_INDICES.selectedZone,
    ),
  );
  return {
    key: 'airspace',
    polygons: [...zonePolygons, ...areaPolygons],
    polylines: [],
    markers: [],
  };
}
