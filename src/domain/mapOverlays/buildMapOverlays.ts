import {getZoneBoundingBox} from '@/domain/airspace';
import {doBoundingBoxesIntersect, getGeometryBoundingBox} from '@/domain/geo';

import {isEquipmentZone} from './equipmentZones';
import {SYMBOL_SIZE} from './labelMetrics';
import {MARKER_MARGIN_PT, MarkerPlacer} from './markerPlacer';
import type {
  AreaShapes,
  MapOverlays,
  MarkerOverlay,
  OverlayInput,
  ZoneOverlay,
} from './overlayTypes';
import {placeAreaLabels, placeZoneLabels} from './placeAreaLabels';
import {
  placeAerodromes,
  placeNavPoints,
  selectAerodromes,
} from './placePointMarkers';
import {placeLegHandles, placeRoutePoints} from './placeRouteMarkers';
import {selectZones} from './selectZones';
import {simplifyGeometry} from './simplifyGeometry';
import {getViewportBounds} from './viewport';

/** Each polygon and marker is one native view; beyond these counts a phone's map stutters. */
export const MAX_POLYGON_COUNT = 450;
export const MAX_MARKER_COUNT = 150;

/** Left free for the markers that screens add: the aircraft, a selected position. */
const RESERVED_MARKER_COUNT = 10;
const MAX_AREA_POLYGON_COUNT = 50;

function selectAreas({
  areas,
  highlightedGeometry,
  viewport,
}: OverlayInput): AreaShapes[] {
  const bounds = getViewportBounds(viewport, viewport.size.width);
  const highlightedAreas = highlightedGeometry
    ? [{key: 'highlight', geometry: highlightedGeometry}]
    : [];
  let polygonCount = 0;
  return [...highlightedAreas, ...areas]
    .filter(({geometry}) =>
      doBoundingBoxesIntersect(getGeometryBoundingBox(geometry), bounds),
    )
    .map(({key, geometry}) => ({
      key,
      isHighlighted: geometry === highlightedGeometry,
      shapes: simplifyGeometry(geometry, viewport.camera.zoom),
    }))
    .filter(
      ({shapes}) => (polygonCount += shapes.length) <= MAX_AREA_POLYGON_COUNT,
    );
}

/** The order of placement decides which marker wins a collision and which the limit leaves out. */
function placeMarkers(
  input: OverlayInput,
  zones: ZoneOverlay[],
  areas: AreaShapes[],
): MarkerOverlay[] {
  const bounds = getViewportBounds(input.viewport, MARKER_MARGIN_PT);
  // The faint edges of inactive zones are too many to avoid, and text stays legible over them.
  const strongEdges = [
    ...zones.filter(
      ({zone, state, isSelected}) =>
        (isSelected || state === 'ACTIVE' || state === 'UNKNOWN') &&
        doBoundingBoxesIntersect(getZoneBoundingBox(zone), bounds),
    ),
    ...areas,
  ].flatMap(({shapes}) =>
    shapes.flatMap(({outline, holes}) => [outline, ...holes]),
  );
  const placer = new MarkerPlacer(
    input.viewport,
    MAX_MARKER_COUNT - RESERVED_MARKER_COUNT,
    input.routePoints,
    strongEdges,
  );
  const aerodromes = selectAerodromes(placer, input);

  placeRoutePoints(placer, input.routePoints);

  placeNavPoints(placer, input, ['USER']);
  placeAerodromes(
    placer,
    input,
    aerodromes.filter(
      ({id, icao}) => icao !== null || input.pinnedAerodromeIds.has(id),
    ),
  );
  placeNavPoints(placer, input, ['VFR']);
  if (input.isRouteEditable) {
    placeLegHandles(placer, input.routePoints);
  }
  if (input.selectedPosition) {
    placer.reserveSymbol(
      placer.project(input.selectedPosition),
      SYMBOL_SIZE / 2,
    );
  }
  placeAreaLabels(placer, input);
  placeZoneLabels(
    placer,
    input,
    zones.filter(({zone}) => !isEquipmentZone(zone.type)),
  );
  placeZoneLabels(
    placer,
    input,
    zones.filter(({zone}) => isEquipmentZone(zone.type)),
  );
  placeAerodromes(
    placer,
    input,
    aerodromes.filter(
      ({id, icao}) => icao === null && !input.pinnedAerodromeIds.has(id),
    ),
  );
  placeNavPoints(placer, input, ['NAVAID', 'IFR']);
  return placer.markers;
}

/** Describes what the map draws for one viewport: culled, simplified, within the limits and without label collisions. */
export function buildMapOverlays(input: OverlayInput): MapOverlays {
  const areas = selectAreas(input);
  const areaPolygonCount = areas.reduce(
    (count, {shapes}) => count + shapes.length,
    0,
  );
  const {zones, omittedZoneCount} = selectZones(
    input,
    MAX_POLYGON_COUNT - areaPolygonCount,
  );
  return {
    zones,
    areas,
    markers: placeMarkers(input, zones, areas),
    omittedZoneCount,
  };
}
