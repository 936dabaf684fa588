import {NM_PER_DEGREE, type Position, toRadians} from './position';

/** Degrees. A box never spans the antimeridian. */
export type BoundingBox = {
  south: number;
  west: number;
  north: number;
  east: number;
};

/** The box of no positions is inverted, so it contains and intersects nothing. */
export function getBoundingBox(positions: readonly Position[]): BoundingBox {
  const box = {
    south: Infinity,
    west: Infinity,
    north: -Infinity,
    east: -Infinity,
  };
  for (const {lat, lon} of positions) {
    box.south = Math.min(box.south, lat);
    box.west = Math.min(box.west, lon);
    box.north = Math.max(box.north, lat);
    box.east = Math.max(box.east, lon);
  }
  return box;
}

/** Grows `box` by at least `marginNm` on every side. */
export function expandBoundingBox(
  box: BoundingBox,
  marginNm: number,
): BoundingBox {
  const latMargin = marginNm / NM_PER_DEGREE;
  const south = Math.max(-90, box.south - latMargin);
  const north = Math.min(90, box.north + latMargin);
  const lonMargin = Math.min(
    180,
    latMargin / Math.cos(toRadians(Math.max(-south, north))),
  );
  return {south, west: box.west - lonMargin, north, east: box.east + lonMargin};
}

export function getBoundingBoxCenter(box: BoundingBox): Position {
  return {lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2};
}

export function isInBoundingBox(position: Position, box: BoundingBox): boolean {
  return (
    position.lat >= box.south &&
    position.lat <= box.north &&
    position.lon >= box.west &&
    position.lon <= box.east
  );
}

export function doBoundingBoxesIntersect(
  first: BoundingBox,
  second: BoundingBox,
): boolean {
  return (
    first.south <= second.north &&
    first.north >= second.south &&
    first.west <= second.east &&
    first.east >= second.west
  );
}
