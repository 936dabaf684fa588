import simplify from 'simplify-js';

import {
  getPolygons,
  type AreaGeometry,
  type Position,
  type Ring,
  toRadians,
} from '@/domain/geo';

import {toWorldPoint, type ScreenPoint, WORLD_SIZE_PT} from './viewport';

/** A position with its Web Mercator coordinates at zoom 0. */
export type Vertex = Position & ScreenPoint;

export interface PolygonShape {
  outline: Vertex[];
  holes: Vertex[][];
}

const TOLERANCE_PT = 0.5;
/** Three corners and the closing vertex. */
const MIN_RING_LENGTH = 4;

const shapesByGeometry = new WeakMap<AreaGeometry, PolygonShape[][]>();

function toVertex({lat, lon}: Position): Vertex {
  const {x, y} = toWorldPoint({lat, lon});
  return {lat, lon, x, y};
}

/** Simplifies in degrees of longitude, with the Mercator scale of the first vertex, and projects only what remains. */
function simplifyRing(ring: Ring, toleranceDeg: number): Vertex[] {
  const latScale = 1 / Math.cos(toRadians(ring[0]?.[1] ?? 0));
  const points = ring.map(vertex => ({
    lat: vertex[1],
    lon: vertex[0],
    x: vertex[0],
    y: vertex[1] * latScale,
  }));
  // simplify-js returns a subset of the objects that it receives.
  const simplified = simplify(points, toleranceDeg) as typeof points;
  return (simplified.length < MIN_RING_LENGTH ? points : simplified).map(
    toVertex,
  );
}

/** The result keeps its identity for one geometry within one whole zoom level. */
export function simplifyGeometry(
  geometry: AreaGeometry,
  zoom: number,
): PolygonShape[] {
  const level = Math.ceil(zoom);
  const shapesByLevel = shapesByGeometry.get(geometry) ?? [];
  if (!shapesByLevel[level]) {
    const toleranceDeg = (TOLERANCE_PT * 360) / (WORLD_SIZE_PT * 2 ** level);
    shapesByLevel[level] = getPolygons(geometry).map(rings => {
      const [outline, ...holes] = rings.map(ring =>
        simplifyRing(ring, toleranceDeg),
      );
      return {outline, holes};
    });
    shapesByGeometry.set(geometry, shapesByLevel);
  }
  return shapesByLevel[level];
}
