import {
  type BoundingBox,
  extendBoundingBox,
  getBoundingBox,
} from './boundingBox';
import {NM_PER_DEGREE, type Position, toRadians} from './position';

/** A closed GeoJSON ring of `[lon, lat]`. Its edges are straight in degrees. */
export type Ring = number[][];

export type AreaGeometry =
  | {type: 'Polygon'; coordinates: Ring[]}
  | {type: 'MultiPolygon'; coordinates: Ring[][]};

/** Each polygon is its outer ring followed by its holes. */
export function getPolygons(geometry: AreaGeometry): Ring[][] {
  return geometry.type === 'Polygon'
    ? [geometry.coordinates]
    : geometry.coordinates;
}

export function getGeometryBoundingBox(geometry: AreaGeometry): BoundingBox {
  const box = getBoundingBox([]);
  for (const [outline = []] of getPolygons(geometry)) {
    for (let index = 0; index < outline.length; index++) {
      extendBoundingBox(box, outline[index][1], outline[index][0]);
    }
  }
  return box;
}

/** Whether the edge crosses the ray that runs east from `lon`, `lat` (even-odd rule). */
function crossesEastwardRay(
  start: number[],
  end: number[],
  lon: number,
  lat: number,
): boolean {
  return (
    start[1] > lat !== end[1] > lat &&
    lon <
      start[0] + ((end[0] - start[0]) * (lat - start[1])) / (end[1] - start[1])
  );
}

function isInPolygon({lat, lon}: Position, rings: Ring[]): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      if (crossesEastwardRay(ring[index - 1], ring[index], lon, lat)) {
        isInside = !isInside;
      }
    }
  }
  return isInside;
}

export function isInGeometry(
  position: Position,
  geometry: AreaGeometry,
): boolean {
  return getPolygons(geometry).some(rings => isInPolygon(position, rings));
}

/**
 * Distance to the nearest edge, from inside or outside. It uses a plane
 * tangent at `position`, so the error is below 0.5% up to 30 NM.
 */
export function getDistanceToBoundaryNm(
  position: Position,
  geometry: AreaGeometry,
): number {
  const lonScale = Math.cos(toRadians(position.lat));
  let minSquared = Infinity;
  for (const ring of getPolygons(geometry).flat()) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1];
      const end = ring[index];
      const x = (start[0] - position.lon) * lonScale;
      const y = start[1] - position.lat;
      const dx = (end[0] - start[0]) * lonScale;
      const dy = end[1] - start[1];
      const projection = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
      const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
      const nearestX = x + dx * fraction;
      const nearestY = y + dy * fraction;
      const squared = nearestX * nearestX + nearestY * nearestY;
      if (squared < minSquared) {
        minSquared = squared;
      }
    }
  }
  return Math.sqrt(minSquared) * NM_PER_DEGREE;
}
