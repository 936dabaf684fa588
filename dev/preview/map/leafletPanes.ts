import L from 'leaflet';

import type {Position} from '@/domain/geo';

/** The base map lies under the app's paths, whose z-indices are positive. */
export const BASE_Z_INDEX = -3;
export const RELIEF_Z_INDEX = -2;
export const CITY_LABEL_Z_INDEX = -1;

const OVERLAY_PANE_Z_INDEX = 400;
const renderersByPane = new WeakMap<object, L.Canvas>();

/** Leaflet paths have no z-index, so each value gets its own pane. */
export function getPaneName(map: L.Map, zIndex: number): string {
  const name = `level${zIndex}`;
  if (!map.getPane(name)) {
    const {style} = map.createPane(name);
    style.zIndex = String(OVERLAY_PANE_Z_INDEX + zIndex);
    style.pointerEvents = 'none';
  }
  return name;
}

export function getRenderer(map: L.Map, zIndex: number): L.Canvas {
  const name = getPaneName(map, zIndex);
  const pane = map.getPanes()[name];
  const renderer =
    renderersByPane.get(pane) ?? L.canvas({pane: name, padding: 0.25});
  renderersByPane.set(pane, renderer);
  return renderer;
}

export function toLatLng({lat, lon}: Position): L.LatLngTuple {
  return [lat, lon];
}
