import {METERS_PER_FOOT} from '@/domain/geo';

import {AERODROMES} from './aerodromes';
import type {LatLon} from './shapes';

const TERRAIN_BOUNDS = {south: 48, west: 13, north: 56, east: 25};

/** The smooth relief is computed on this many intervals per degree, then interpolated. */
const KNOT_INTERVALS = 40;

// prettier-ignore
const RIDGES: [lat: number, lon: number, heightM: number, latSpreadDeg: number, lonSpreadDeg: number][] = [
  [49.18, 20.05, 1500, 0.08, 0.35], // Tatras
  [49.57, 19.5, 850, 0.09, 0.5], [49.55, 20.2, 550, 0.05, 0.2], [49.42, 20.9, 600, 0.14, 0.55], // Beskids
  [49.12, 22.55, 850, 0.2, 0.55], // Bieszczady
  [48.8, 19.6, 700, 0.25, 1.6], // Slovak ranges
  [50.75, 15.68, 1100, 0.08, 0.35], [50.62, 16.45, 550, 0.12, 0.25], [50.17, 17.0, 950, 0.16, 0.4], // Sudetes
  [50.87, 20.98, 290, 0.05, 0.17], // Holy Cross Mountains
  [50.45, 19.6, 160, 0.25, 0.2], [50.5, 23.1, 110, 0.15, 0.5], // Jura, Roztocze
  [54.23, 18.05, 170, 0.15, 0.35], [54.22, 22.6, 100, 0.15, 0.45], // lake districts
];

/** The Baltic coast, west to east. */
// prettier-ignore
const COAST: LatLon[] = [
  [54.2, 13], [53.93, 14.25], [54.19, 15.6], [54.3, 16.15], [54.58, 16.7], [54.83, 18.0], [54.8, 18.45],
  [54.42, 18.62], [54.36, 19.1], [54.5, 19.7], [54.95, 20.0], [55.0, 20.6], [55.6, 21.1], [56.5, 21.11], [56.5, 26],
];

function getCoastLat(lon: number): number {
  const index = Math.max(
    1,
    COAST.findIndex(point => point[1] > lon),
  );
  const [[westLat, westLon], [eastLat, eastLon]] = [
    COAST[index - 1],
    COAST[index],
  ];
  return (
    westLat + ((eastLat - westLat) * (lon - westLon)) / (eastLon - westLon)
  );
}

/** Aerodrome elevations spread by inverse distance, plus ridges that fade out near an aerodrome. */
function computeSmoothElevationM(lat: number, lon: number): number {
  let weightSum = 0;
  let weightedElevationFt = 0;
  let nearestSquaredDeg = Infinity;
  for (const aerodrome of AERODROMES) {
    const squaredDeg =
      (aerodrome.lat - lat) ** 2 + ((aerodrome.lon - lon) * 0.62) ** 2;
    const weight = 1 / (squaredDeg * squaredDeg + 1e-6);
    weightSum += weight;
    weightedElevationFt += weight * (aerodrome.elevationFt ?? 0);
    nearestSquaredDeg = Math.min(nearestSquaredDeg, squaredDeg);
  }
  let ridgeM = 0;
  for (const [
    ridgeLat,
    ridgeLon,
    heightM,
    latSpreadDeg,
    lonSpreadDeg,
  ] of RIDGES) {
    ridgeM +=
      heightM *
      Math.exp(
        -(((lat - ridgeLat) / latSpreadDeg) ** 2) -
          ((lon - ridgeLon) / lonSpreadDeg) ** 2,
      );
  }
  return (
    (weightedElevationFt / weightSum) * METERS_PER_FOOT +
    ridgeM * Math.min(1, nearestSquaredDeg / 0.012)
  );
}

/**
 * Elevations in metres of the degree square with the given south-west corner: `size` × `size`
 * samples, rows north to south, edges included. The sea is 0.
 */
export function createElevationGrid(
  southLat: number,
  westLon: number,
  size: number,
): Int16Array {
  const knots = Array.from({length: KNOT_INTERVALS + 2}, (_row, row) =>
    Array.from({length: KNOT_INTERVALS + 2}, (_column, column) =>
      computeSmoothElevationM(
        southLat + 1 - row / KNOT_INTERVALS,
        westLon + column / KNOT_INTERVALS,
      ),
    ),
  );
  const grid = new Int16Array(size * size);
  for (let column = 0; column < size; column++) {
    const lon = westLon + column / (size - 1);
    const coastLat = getCoastLat(lon);
    const x = (column * KNOT_INTERVALS) / (size - 1);
    const left = Math.floor(x);
    for (let row = 0; row < size; row++) {
      const lat = southLat + 1 - row / (size - 1);
      const y = (row * KNOT_INTERVALS) / (size - 1);
      const top = Math.floor(y);
      const upperM =
        knots[top][left] +
        (knots[top][left + 1] - knots[top][left]) * (x - left);
      const lowerM =
        knots[top + 1][left] +
        (knots[top + 1][left + 1] - knots[top + 1][left]) * (x - left);
      const smoothM = upperM + (lowerM - upperM) * (y - top);
      const hillFactor =
        1 +
        0.07 * Math.sin(lat * 53 + lon * 17) * Math.sin(lon * 37 - lat * 11);
      const coastFactor = Math.min(1, Math.max(0, (coastLat - lat) / 0.12));
      grid[row * size + column] = smoothM * hillFactor * coastFactor;
    }
  }
  return grid;
}

export function listTerrainSquares(): {lat: number; lon: number}[] {
  const {south, west, north, east} = TERRAIN_BOUNDS;
  const columnCount = east - west;
  return Array.from({length: (north - south) * columnCount}, (_, index) => ({
    lat: south + Math.floor(index / columnCount),
    lon: west + (index % columnCount),
  }));
}
