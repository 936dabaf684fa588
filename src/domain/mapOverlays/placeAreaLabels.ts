import {getZoneBoundingBox, type ActivityState} from '@/domain/airspace';
import {
  getGeometryBoundingBox,
  isInGeometry,
  type AreaGeometry,
  type BoundingBox,
} from '@/domain/geo';

import {doRectsOverlap, getAnchoredRect, type Rect} from './collisionGrid';
import {isEquipmentZone} from './equipmentZones';
import {getTextLabelSize, truncateLabel} from './labelMetrics';
import {createLabelLayout} from './markerLayout';
import type {MarkerPlacer} from './markerPlacer';
import type {AreaLabelMarker, OverlayInput, ZoneOverlay} from './overlayTypes';
import {
  getPositionAt,
  type EdgeInsets,
  type ScreenPoint,
  type Size,
} from './viewport';

const MIN_ZOOM_BY_STATE: Record<ActivityState, number> = {
  ACTIVE: 7,
  UNKNOWN: 7,
  INACTIVE: 9.2,
  ADVISORY: 10,
  INFORMATION: Infinity,
};

/** From this zoom, a zone too small to hold its label is labelled from outside. */
const MIN_OUTSIDE_LABEL_ZOOM = 8.4;
const OUTSIDE_LABEL_GAP_PT = 5;
const MIN_LABELLED_SIZE_PT = 8;
/** A name over the shortest limits. */
const MIN_ZONE_LABEL_SIZE = getTextLabelSize(['', 'GND–0']);
const MAX_ZONE_LABEL_COUNT = 24;

const FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8, 0.05, 0.95];
/** Relative positions to try inside a zone's rectangle, nearest to its centre first. */
const CANDIDATE_FRACTIONS = FRACTIONS.flatMap(x =>
  FRACTIONS.map(y => ({x, y})),
).sort(
  (first, second) =>
    Math.hypot(first.x - 0.5, first.y - 0.5) -
    Math.hypot(second.x - 0.5, second.y - 0.5),
);

/** Matches the designator of "EPP30 LOTOS TERMINALE". */
const LEADING_DESIGNATOR_PATTERN = /^[A-Z]{3,5}\d+[A-Z]?(?= )/;

type LabelContent = Pick<
  AreaLabelMarker,
  'key' | 'zoneType' | 'isInactive' | 'lines'
>;

function projectBoundingBox(
  placer: MarkerPlacer,
  {south, west, north, east}: BoundingBox,
): Rect {
  const first = placer.project({lat: south, lon: west});
  const second = placer.project({lat: south, lon: east});
  const third = placer.project({lat: north, lon: east});
  const fourth = placer.project({lat: north, lon: west});
  return {
    left: Math.min(first.x, second.x, third.x, fourth.x),
    top: Math.min(first.y, second.y, third.y, fourth.y),
    right: Math.max(first.x, second.x, third.x, fourth.x),
    bottom: Math.max(first.y, second.y, third.y, fourth.y),
  };
}

function isClear(
  placer: MarkerPlacer,
  point: ScreenPoint,
  size: Size,
): boolean {
  const rect = getAnchoredRect(point, size);
  return !placer.crossesEdge(rect) && placer.canPlaceLabel(rect);
}

function findInsidePoint(
  placer: MarkerPlacer,
  insets: EdgeInsets,
  geometry: AreaGeometry,
  rect: Rect,
  size: Size,
): ScreenPoint | undefined {
  const left = Math.max(rect.left, insets.left) + size.width / 2;
  const top = Math.max(rect.top, insets.top) + size.height / 2;
  const width =
    Math.min(rect.right, placer.screen.right - insets.right) -
    size.width / 2 -
    left;
  const height =
    Math.min(rect.bottom, placer.screen.bottom - insets.bottom) -
    size.height / 2 -
    top;
  if (width < 0 || height < 0) {
    return undefined;
  }
  for (const {x, y} of CANDIDATE_FRACTIONS) {
    const point = {x: left + x * width, y: top + y * height};
    if (
      isClear(placer, point, size) &&
      isInGeometry(getPositionAt(placer.viewport, point), geometry)
    ) {
      return point;
    }
  }
  return undefined;
}

function findOutsidePoint(
  placer: MarkerPlacer,
  rect: Rect,
  size: Size,
): ScreenPoint | undefined {
  const isSmall =
    Math.max(rect.right - rect.left, rect.bottom - rect.top) < 1.2 * size.width;
  if (!isSmall || placer.viewport.camera.zoom < MIN_OUTSIDE_LABEL_ZOOM) {
    return undefined;
  }
  const x = (rect.left + rect.right) / 2;
  const offset = size.height / 2 + OUTSIDE_LABEL_GAP_PT;
  return [
    {x, y: rect.bottom + offset},
    {x, y: rect.top - offset},
  ].find(point => isClear(placer, point, size));
}

function isLabelCandidate(placer: MarkerPlacer, rect: Rect): boolean {
  return (
    !placer.isFull &&
    rect.right - rect.left >= MIN_LABELLED_SIZE_PT &&
    doRectsOverlap(rect, placer.screen)
  );
}

/** Rules out most zones of a wide view before their text is formatted and measured. */
function canHoldZoneLabel(placer: MarkerPlacer, rect: Rect): boolean {
  return (
    placer.viewport.camera.zoom >= MIN_OUTSIDE_LABEL_ZOOM ||
    (rect.right - rect.left >= MIN_ZONE_LABEL_SIZE.width &&
      rect.bottom - rect.top >= MIN_ZONE_LABEL_SIZE.height)
  );
}

/** Returns whether a position was found that crosses no edge, route leg or other label. */
function placeLabel(
  placer: MarkerPlacer,
  insets: EdgeInsets,
  geometry: AreaGeometry,
  rect: Rect,
  content: LabelContent,
): boolean {
  const size = getTextLabelSize(content.lines);
  const point =
    findInsidePoint(placer, insets, geometry, rect, size) ??
    findOutsidePoint(placer, rect, size);
  if (point) {
    placer.reserveLabel(getAnchoredRect(point, size));
    placer.markers.push({
      kind: 'areaLabel',
      position: getPositionAt(placer.viewport, point),
      layout: createLabelLayout(size),
      ...content,
    });
  }
  return point !== undefined;
}

export function placeAreaLabels(
  placer: MarkerPlacer,
  {areas, coveredInsets}: OverlayInput,
): void {
  for (const {key, geometry, label} of areas) {
    const rect = projectBoundingBox(placer, getGeometryBoundingBox(geometry));
    if (isLabelCandidate(placer, rect)) {
      placeLabel(placer, coveredInsets, geometry, rect, {
        key: `areaLabel:${key}`,
        zoneType: null,
        isInactive: false,
        lines: [truncateLabel(label)],
      });
    }
  }
}

export function placeZoneLabels(
  placer: MarkerPlacer,
  input: OverlayInput,
  zones: readonly ZoneOverlay[],
): void {
  let labelCount = 0;
  for (const {zone, state, isSelected} of zones) {
    if (labelCount === MAX_ZONE_LABEL_COUNT) {
      return;
    }
    const minZoom =
      MIN_ZOOM_BY_STATE[isEquipmentZone(zone.type) ? 'INACTIVE' : state];
    if (!isSelected && input.viewport.camera.zoom < minZoom) {
      continue;
    }
    const rect = projectBoundingBox(placer, getZoneBoundingBox(zone));
    if (isLabelCandidate(placer, rect) && canHoldZoneLabel(placer, rect)) {
      const name = truncateLabel(
        LEADING_DESIGNATOR_PATTERN.exec(zone.name)?.[0] ?? zone.name,
      );
      const isPlaced = placeLabel(
        placer,
        input.coveredInsets,
        zone.geometry,
        rect,
        {
          key: `zoneLabel:${zone.id}`,
          zoneType: zone.type,
          isInactive: state !== 'ACTIVE' && state !== 'UNKNOWN',
          lines: [
            state === 'UNKNOWN' ? `${name} ?` : name,
            input.formatZoneLimits(zone),
          ],
        },
      );
      labelCount += Number(isPlaced);
    }
  }
}
