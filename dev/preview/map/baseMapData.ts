import data from './baseMap.json';

/** Alternating latitudes and longitudes. */
export type Line = number[];

export interface City {
  name: string;
  lat: number;
  lon: number;
  population: number;
}

export interface BaseMap {
  land: Line[];
  borders: Line[];
  lakes: Line[];
  rivers: Line[];
  /** Largest first. */
  cities: City[];
}

export const BASE_MAP: BaseMap = data;
