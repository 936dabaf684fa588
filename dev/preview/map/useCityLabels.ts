import L from 'leaflet';
import {useEffect} from 'react';

import {isInBoundingBox} from '@/domain/geo';
import {
  CollisionGrid,
  createProjection,
  getAnchoredRect,
  getViewportBounds,
  LineMask,
  type Viewport,
} from '@/domain/mapOverlays';
import type {BaseMapColors} from '@/platform/baseMapColors';
import type {MapLayer} from '@/platform/MapView';

import {BASE_MAP, type City} from './baseMapData';
import {CITY_LABEL_Z_INDEX, getPaneName, toLatLng} from './leafletPanes';

const LARGE_CITY_POPULATION = 200_000;
const CHARACTER_WIDTH_PT = 6;
const MAX_FAINT_STROKE_WIDTH = 1;

function getMinPopulation(zoom: number): number {
  return 250_000 / 3.4 ** (zoom - 5.5);
}

function selectCities(viewport: Viewport, layers: readonly MapLayer[]): City[] {
  const project = createProjection(viewport);
  const bounds = getViewportBounds(viewport, 60);
  const minPopulation = getMinPopulation(viewport.camera.zoom);
  const grid = new CollisionGrid();
  for (const marker of layers.flatMap(layer => layer.markers)) {
    grid.add(
      getAnchoredRect(project(marker.position), marker.size, marker.anchor),
    );
  }
  const lines = new LineMask({
    left: 0,
    top: 0,
    right: viewport.size.width,
    bottom: viewport.size.height,
  });
  for (const {polygons, polylines} of layers) {
    polylines.forEach(({positions}) => lines.addPath(positions.map(project)));
    polygons
      .filter(({strokeWidth}) => strokeWidth > MAX_FAINT_STROKE_WIDTH)
      .forEach(({outline}) => lines.addPath(outline.map(project)));
  }
  return BASE_MAP.cities.filter(city => {
    if (city.population < minPopulation || !isInBoundingBox(city, bounds)) {
      return false;
    }
    const width = city.name.length * CHARACTER_WIDTH_PT + 8;
    const rect = getAnchoredRect(project(city), {width, height: 14});
    const isFree = grid.isFree(rect) && lines.isFree(rect);
    if (isFree) {
      grid.add(rect);
    }
    return isFree;
  });
}

function createLabel(
  city: City,
  colors: BaseMapColors,
  pane: string,
): L.Marker {
  const element = document.createElement('span');
  element.textContent = city.name;
  element.className = 'preview-map-city';
  element.ariaHidden = 'true';
  element.style.color = colors.label;
  element.style.webkitTextStrokeColor = colors.land;
  element.style.fontSize =
    city.population >= LARGE_CITY_POPULATION ? '12px' : '11px';
  return L.marker(toLatLng(city), {
    icon: L.divIcon({html: element, className: '', iconSize: [0, 0]}),
    pane,
    interactive: false,
    keyboard: false,
  });
}

/** Names the towns that fit between the markers and lines of `layers`. */
export function useCityLabels(
  map: L.Map | null,
  viewport: Viewport,
  layers: readonly MapLayer[],
  colors: BaseMapColors,
): void {
  useEffect(() => {
    if (!map) {
      return;
    }
    const group = L.layerGroup(
      selectCities(viewport, layers).map(city =>
        createLabel(city, colors, getPaneName(map, CITY_LABEL_Z_INDEX)),
      ),
    ).addTo(map);
    return () => {
      group.remove();
    };
  }, [map, viewport, layers, colors]);
}
