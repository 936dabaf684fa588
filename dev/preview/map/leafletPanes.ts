import L from 'leaflet';

import type {Position} from '@/domain/geo';

const OVERLAY_PANE_Z_INDEX = 400;
const renderersByPane = new WeakMap<HTMLElement, L.Canvas>();

/** Leaflet paths have no z-index, so each value gets its own canvas. */
export function getRenderer(map: L.Map, zIndex: number): L.Canvas {
  const name = `paths${zIndex}`;
  const pane = map.getPane(name) ?? map.createPane(name);
  pane.style.zIndex = String(OVERLAY_PANE_Z_INDEX + zIndex);
  pane.style.pointerEvents = 'none';
  const renderer =
    renderersByPane.get(pane) ?? L.canvas({pane: name, padding: 0.25});
  renderersByPane.set(pane, renderer);
  return renderer;
}

export function toLatLng({lat, lon}: Position): L.LatLngTuple {
  return [lat, lon];
}
