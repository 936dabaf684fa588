import L from 'leaflet';
import {useEffect} from 'react';

import {METERS_PER_NM} from '@/domain/geo';
import type {BaseMapColors} from '@/platform/baseMapColors';

import {BASE_MAP, type Line} from './baseMapData';
import {BASE_Z_INDEX, getRenderer, toLatLng} from './leafletPanes';

const MIN_TOWN_POPULATION = 30_000;
const INHABITANTS_PER_SQUARE_NM = 14_000;

function toLatLngs(line: Line): L.LatLngTuple[] {
  return Array.from({length: line.length / 2}, (_, index) => [
    line[2 * index],
    line[2 * index + 1],
  ]);
}

function getTownRadiusM(population: number): number {
  const areaSquareNm = population / INHABITANTS_PER_SQUARE_NM;
  return Math.sqrt(areaSquareNm / Math.PI) * METERS_PER_NM;
}

/** Draws land, towns, water and borders without a tile server. */
export function useBaseMap(map: L.Map | null, colors: BaseMapColors): void {
  useEffect(() => {
    if (!map) {
      return;
    }
    const path = {renderer: getRenderer(map, BASE_Z_INDEX), interactive: false};
    const area = {...path, fillOpacity: 1, weight: 1};
    const group = L.layerGroup([
      ...BASE_MAP.land.map(ring =>
        L.polygon(toLatLngs(ring), {...area, color: colors.land}),
      ),
      ...BASE_MAP.cities
        .filter(city => city.population >= MIN_TOWN_POPULATION)
        .map(city =>
          L.circle(toLatLng(city), {
            ...area,
            stroke: false,
            color: colors.town,
            radius: getTownRadiusM(city.population),
          }),
        ),
      ...BASE_MAP.lakes.map(ring =>
        L.polygon(toLatLngs(ring), {...area, color: colors.water}),
      ),
      L.polyline(BASE_MAP.rivers.map(toLatLngs), {
        ...path,
        color: colors.water,
        weight: 2,
      }),
      L.polyline(BASE_MAP.borders.map(toLatLngs), {
        ...path,
        color: colors.border,
        weight: 1.2,
      }),
    ]).addTo(map);
    return () => {
      group.remove();
    };
  }, [map, colors]);
}
