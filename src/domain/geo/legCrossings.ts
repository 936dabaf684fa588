import {type AreaGeometry, getPolygons, type Ring} from './geometry';
import {getBearingDeg, getDestination, getDistanceNm} from './greatCircle';
import {EARTH_RADIUS_NM, type Position, toRadians} from './position';

/** A stretch of a leg or route, in NM from its start. */
export type DistanceRange = {entryNm: number; exitNm: number};

type Vector = {x: number; y: number; z: number};

/** Consecutive ring vertices on the unit sphere, within `radius` of the centre. */
type EdgeChunk = Vector & {radius: number; vertices: Vector[]};

/** The chunks of each polygon, holes included. */
export type PreparedGeometry = EdgeChunk[][];

/** A leg as an orthonormal basis: its start, its direction there, and its plane's normal. */
export type PreparedLeg = {
  distanceNm: number;
  start: Vector;
  direction: Vector;
  normal: Vector;
};

/** A ring edge is straight in degrees; over this span it is within 2 m of a great circle. */
const MAX_EDGE_DEG = 0.08;

function toVector(lat: number, lon: number): Vector {
  const latRad = toRadians(lat);
  const lonRad = toRadians(lon);
  const cosLat = Math.cos(latRad);
  return {
    x: cosLat * Math.cos(lonRad),
    y: cosLat * Math.sin(lonRad),
    z: Math.sin(latRad),
  };
}

function dot(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

function toDenseVertices(ring: Ring): Vector[] {
  const vertices: Vector[] = [];
  ring.forEach((end, index) => {
    const start = ring[Math.max(0, index - 1)];
    const deltaLon = end[0] - start[0];
    const deltaLat = end[1] - start[1];
    const stepCount = Math.ceil(Math.hypot(deltaLon, deltaLat) / MAX_EDGE_DEG);
    for (let step = 1; step < stepCount; step++) {
      const fraction = step / stepCount;
      vertices.push(
        toVector(
          start[1] + deltaLat * fraction,
          start[0] + deltaLon * fraction,
        ),
      );
    }
    vertices.push(toVector(end[1], end[0]));
  });
  return vertices;
}

function toChunks(ring: Ring): EdgeChunk[] {
  const ringVertices = toDenseVertices(ring);
  // A leg tests every chunk and scans about three, so this size makes both costs equal.
  const edgesPerChunk = Math.ceil(Math.sqrt(ringVertices.length / 3));
  const chunks: EdgeChunk[] = [];
  for (let first = 0; first < ringVertices.length - 1; first += edgesPerChunk) {
    const vertices = ringVertices.slice(first, first + edgesPerChunk + 1);
    const {x, y, z} = vertices[Math.floor(vertices.length / 2)];
    const distances = vertices.map(vertex =>
      Math.hypot(vertex.x - x, vertex.y - y, vertex.z - z),
    );
    // The tolerance keeps rounding from skipping a chunk that touches the plane.
    chunks.push({x, y, z, radius: Math.max(...distances) + 1e-12, vertices});
  }
  return chunks;
}

export function prepareGeometry(geometry: AreaGeometry): PreparedGeometry {
  return getPolygons(geometry).map(rings => rings.flatMap(toChunks));
}

export function prepareLeg(from: Position, to: Position): PreparedLeg {
  const bearingDeg = getBearingDeg(from, to);
  const getAxis = (turnDeg: number): Vector => {
    const quarterCircleNm = (EARTH_RADIUS_NM * Math.PI) / 2;
    const axis = getDestination(from, bearingDeg + turnDeg, quarterCircleNm);
    return toVector(axis.lat, axis.lon);
  };
  return {
    distanceNm: getDistanceNm(from, to),
    start: toVector(from.lat, from.lon),
    direction: getAxis(0),
    normal: getAxis(90),
  };
}

/** Distances from the leg's start at which its whole great circle crosses an edge. */
function findEdgeCrossingsNm(leg: PreparedLeg, chunks: EdgeChunk[]): number[] {
  const {x, y, z} = leg.normal;
  const crossingsNm: number[] = [];
  for (let chunkIndex = 0; chunkIndex < chunks.length; chunkIndex++) {
    const chunk = chunks[chunkIndex];
    const offset = x * chunk.x + y * chunk.y + z * chunk.z;
    if (offset > chunk.radius || offset < -chunk.radius) {
      continue;
    }
    const {vertices} = chunk;
    let previousSide = 0;
    for (let index = 0; index < vertices.length; index++) {
      const vertex = vertices[index];
      const side = x * vertex.x + y * vertex.y + z * vertex.z;
      if (index > 0 && side > 0 !== previousSide > 0) {
        const previous = vertices[index - 1];
        const weight = previousSide / (previousSide - side);
        const along =
          dot(previous, leg.direction) * (1 - weight) +
          dot(vertex, leg.direction) * weight;
        const radial =
          dot(previous, leg.start) * (1 - weight) +
          dot(vertex, leg.start) * weight;
        crossingsNm.push(EARTH_RADIUS_NM * Math.atan2(along, radial));
      }
      previousSide = side;
    }
  }
  return crossingsNm;
}

/** Sorts `ranges` and joins those that overlap or touch. */
export function mergeRanges(ranges: readonly DistanceRange[]): DistanceRange[] {
  const merged: DistanceRange[] = [];
  const sorted = [...ranges].sort((a, b) => a.entryNm - b.entryNm);
  for (const {entryNm, exitNm} of sorted) {
    const previous = merged[merged.length - 1];
    if (previous && entryNm <= previous.exitNm + 1e-6) {
      previous.exitNm = Math.max(previous.exitNm, exitNm);
    } else {
      merged.push({entryNm, exitNm});
    }
  }
  return merged;
}

/**
 * The stretches of the leg inside the geometry, in order. The great circle
 * enters and leaves a polygon alternately, so no point-in-polygon test is needed.
 */
export function findRangesInGeometry(
  leg: PreparedLeg,
  geometry: PreparedGeometry,
): DistanceRange[] {
  const ranges: DistanceRange[] = [];
  for (let polygonIndex = 0; polygonIndex < geometry.length; polygonIndex++) {
    const crossingsNm = findEdgeCrossingsNm(leg, geometry[polygonIndex]);
    if (crossingsNm.length > 0) {
      crossingsNm.sort(compareNumbers);
    }
    for (let index = 1; index < crossingsNm.length; index += 2) {
      const entryNm = Math.max(0, crossingsNm[index - 1]);
      const exitNm = Math.min(leg.distanceNm, crossingsNm[index]);
      if (entryNm < exitNm) {
        ranges.push({entryNm, exitNm});
      }
    }
  }
  return ranges.length > 1 ? mergeRanges(ranges) : ranges;
}

function compareNumbers(first: number, second: number): number {
  return first - second;
}
