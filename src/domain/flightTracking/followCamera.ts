import {getDestination} from '@/domain/geo';
import {getNmPerPoint, type MapCamera} from '@/domain/mapOverlays';

import type {AircraftState} from './aircraftState';

export const MAP_ORIENTATIONS = ['NORTH_UP', 'TRACK_UP'] as const;
export type MapOrientation = (typeof MAP_ORIENTATIONS)[number];

/** Banners cover the top of the map, and buttons its bottom. */
const COVERED_HEIGHT_PT = 290;
/** How far below the centre the aircraft is drawn, as a fraction of the uncovered height. */
const AIRCRAFT_OFFSETS: Record<MapOrientation, number> = {
  NORTH_UP: 0.1,
  TRACK_UP: 0.3,
};

/** Keeps the zoom. Track-up also keeps the heading while the aircraft has no track. */
export function getFollowCamera(
  camera: MapCamera,
  mapHeight: number,
  {position, trackTrueDeg}: AircraftState,
  orientation: MapOrientation,
): MapCamera {
  const headingDeg =
    orientation === 'TRACK_UP' ? (trackTrueDeg ?? camera.headingDeg) : 0;
  const offsetNm =
    AIRCRAFT_OFFSETS[orientation] *
    (mapHeight - COVERED_HEIGHT_PT) *
    getNmPerPoint(camera);
  return {
    center: getDestination(position, headingDeg, offsetNm),
    zoom: camera.zoom,
    headingDeg,
  };
}
