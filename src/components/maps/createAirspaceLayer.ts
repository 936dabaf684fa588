import {
  isEquipmentZone,
  type MapOverlays,
  type PolygonShape,
  type ZoneOverlay,
} from '@/domain/mapOverlays';
import type {MapLayer, MapPolygon} from '@/platform/MapView';
import type {ThemeColors} from '@/theme';

import {PATH_Z_INDICES} from './zIndices';
import {getAreaStyle, getZoneStyle, type ZoneStyle} from './zoneStyle';

/** In the country view, edges of full width would cover the zones that they enclose. */
const MIN_FULL_STROKE_ZOOM = 6.8;
const COUNTRY_STROKE_SCALE = 0.55;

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

function getZIndex({zone, state, isSelected}: ZoneOverlay): number {
  if (isSelected) {
    return PATH_Z_INDICES.selectedZone;
  }
  return (state === 'ACTIVE' || state === 'UNKNOWN') &&
    !isEquipmentZone(zone.type)
    ? PATH_Z_INDICES.zone
    : PATH_Z_INDICES.faintZone;
}

export function createAirspaceLayer(
  {zones, areas}: MapOverlays,
  zoom: number,
  colors: ThemeColors,
): MapLayer {
  const strokeScale = zoom < MIN_FULL_STROKE_ZOOM ? COUNTRY_STROKE_SCALE : 1;
  const zonePolygons = zones.flatMap(overlay => {
    const {zone, state, isSelected, shapes} = overlay;
    const style = getZoneStyle(zone.type, state, colors, isSelected);
    return createPolygons(
      `zone:${zone.id}`,
      shapes,
      {...style, strokeWidth: style.strokeWidth * strokeScale},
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
