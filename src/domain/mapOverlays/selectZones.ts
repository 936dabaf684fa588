import {
  findZonesInBox,
  getZoneActivity,
  getZoneBoundingBox,
  isWideNotamArea,
  type ActivityState,
  type AirspaceZone,
} from '@/domain/airspace';
import {doBoundingBoxesIntersect, getPolygons} from '@/domain/geo';

import {isZoneFilteredOut} from './layerSettings';
import type {OverlayInput, ZoneOverlay} from './overlayTypes';
import {simplifyGeometry} from './simplifyGeometry';
import {getViewportBounds} from './viewport';

/** Zones this far outside the view are drawn too, so that a short pan shows no gap. */
const ZONE_MARGIN_PT = 160;

const MIN_ZOOM_BY_STATE: Record<ActivityState, number> = {
  ACTIVE: 0,
  UNKNOWN: 0,
  INFORMATION: 6.8,
  INACTIVE: 6.8,
  ADVISORY: 8,
};

/** Over the polygon limit, the highest rank is left out first. */
const RANK_BY_STATE: Record<ActivityState, number> = {
  ACTIVE: 1,
  UNKNOWN: 1,
  INFORMATION: 2,
  INACTIVE: 2,
  ADVISORY: 3,
};
const REQUIRED_RANK = 0;
const OFF_SCREEN_RANK = 4;

interface Candidate {
  zone: AirspaceZone;
  state: ActivityState;
  rank: number;
  areaSquareDeg: number;
}

interface ZoneSelection {
  /** Most important first. */
  zones: ZoneOverlay[];
  omittedZoneCount: number;
}

function findCandidates(input: OverlayInput): Candidate[] {
  const {viewport, zoneIndex, planView, layerSettings} = input;
  if (!zoneIndex) {
    return [];
  }
  const visibleBounds = getViewportBounds(viewport, 0);
  const candidates: Candidate[] = [];
  for (const zone of findZonesInBox(
    zoneIndex,
    getViewportBounds(viewport, ZONE_MARGIN_PT),
  )) {
    const isRequired =
      zone.id === input.selectedZoneId || input.conflictZoneIds.has(zone.id);
    if (
      !isRequired &&
      (isWideNotamArea(zone) || isZoneFilteredOut(zone, layerSettings))
    ) {
      continue;
    }
    const {state} = getZoneActivity(zone, planView.timeline, planView.window);
    if (
      !isRequired &&
      zone.type !== 'FIR' &&
      viewport.camera.zoom < MIN_ZOOM_BY_STATE[state]
    ) {
      continue;
    }
    const box = getZoneBoundingBox(zone);
    const visibleRank = isRequired ? REQUIRED_RANK : RANK_BY_STATE[state];
    candidates.push({
      zone,
      state,
      rank: doBoundingBoxesIntersect(box, visibleBounds)
        ? visibleRank
        : OFF_SCREEN_RANK,
      areaSquareDeg: (box.north - box.south) * (box.east - box.west),
    });
  }
  return candidates;
}

export function selectZones(
  input: OverlayInput,
  maxPolygonCount: number,
): ZoneSelection {
  const candidates = findCandidates(input).sort(
    (first, second) =>
      first.rank - second.rank || second.areaSquareDeg - first.areaSquareDeg,
  );
  const selection: ZoneSelection = {zones: [], omittedZoneCount: 0};
  let polygonCount = 0;
  for (const {zone, state, rank} of candidates) {
    polygonCount += getPolygons(zone.geometry).length;
    if (polygonCount <= maxPolygonCount) {
      selection.zones.push({
        zone,
        state,
        isSelected: zone.id === input.selectedZoneId,
        shapes: simplifyGeometry(zone.geometry, input.viewport.camera.zoom),
      });
    } else if (rank !== OFF_SCREEN_RANK) {
      selection.omittedZoneCount++;
    }
  }
  return selection;
}
