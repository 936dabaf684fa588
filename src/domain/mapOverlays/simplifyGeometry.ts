import simplify from 'simplify-js';

import {
  getPolygons,
  type AreaGeometry,
  type Position,
  type Ring,
} from '@/domain/geo';

import {toWorldPoint, type ScreenPoint} from './viewport';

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

function toVertex([lon, lat]: number[]): Vertex {
  const {x, y} = toWorldPoint({lat, lon});
  return {lat, lon, x, y};
}

function simplifyRing(ring: Ring, tolerance: number): Vertex[] {
  const vertices = ring.map(toVertex);
  // simplify-js returns a subset of the objects that it receives.
  const simplified = simplify(vertices, tolerance) as Vertex[];
  return simplified.length < MIN_RING_LENGTH ? vertices : simplified;
}

/** The result keeps its identity for one geometry within one whole zoom level. */
export function simplifyGeometry(
  geometry: AreaGeometry,
  zoom: number,
): PolygonShape[] {
  const level = Math.ceil(zoom);
  const shapesByLevel = shapesByGeometry.get(geometry) ?? [];
  if (!shapesByLevel[level]) {
    const tolerance = TOLERANCE_PT / 2 ** level;
    shapesByLevel[level] = getPolygons(geometry).map(rings => {
      const [outline, ...holes] = rings.map(ring =>
        simplifyRing(ring, tolerance),
      );
      return {outline, holes};
    });
    shapesByGeometry.set(geometry, shapesByLevel);
  }
  return shapesByLevel[level];
}
