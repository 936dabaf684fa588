import L from 'leaflet';
import {useEffect} from 'react';

import {isInBoundingBox} from '@/domain/geo';
import {
  CollisionGrid,
  createProjection,
  doesPathCrossRect,
  getAnchoredRect,
  getViewportBounds,
  type Viewport,
} from '@/domain/mapOverlays';
import type {BaseMapColors} from '@/platform/baseMapColors';
import type {MapLayer} from '@/platform/MapView';

import {BASE_MAP, type City} from './baseMapData';
import {toLatLng} from './leafletPanes';

const LARGE_CITY_POPULATION = 200_000;
const CHARACTER_WIDTH_PT = 6.5;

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
  const paths = layers
    .flatMap(layer => layer.polylines)
    .map(polyline => polyline.positions.map(project));
  return BASE_MAP.cities.filter(city => {
    if (city.population < minPopulation || !isInBoundingBox(city, bounds)) {
      return false;
    }
    const width = city.name.length * CHARACTER_WIDTH_PT + 8;
    const rect = getAnchoredRect(project(city), {width, height: 18});
    const isFree =
      grid.isFree(rect) && !paths.some(path => doesPathCrossRect(path, rect));
    if (isFree) {
      grid.add(rect);
    }
    return isFree;
  });
}

function createLabel(city: City, colors: BaseMapColors): L.Marker {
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
    interactive: false,
    keyboard: false,
  });
}

/** Names the towns that fit between the markers of `layers`. */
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
      selectCities(viewport, layers).map(city => createLabel(city, colors)),
    ).addTo(map);
    return () => {
      group.remove();
    };
  }, [map, viewport, layers, colors]);
}
