import type {Geometry} from '@/generated';

/** A weather badge on the aerodrome with this ICAO code. */
export interface StationOverlay {
  icao: string;
  label: string;
  tone: 'success' | 'caution' | 'danger' | 'neutral';
}

/** A labelled area that is not a zone, such as a SIGMET. */
export interface AreaOverlay {
  key: string;
  geometry: Geometry;
  label: string;
}
