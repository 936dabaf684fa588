import {NM_PER_DEGREE, type Position, toRadians} from './position';

/** Degrees. A box never spans the antimeridian. */
export type BoundingBox = {
  south: number;
  west: number;
  north: number;
  east: number;
};

/** Changes `box` so that it contains the position. */
export function extendBoundingBox(
  box: BoundingBox,
  lat: number,
  lon: number,
): void {
  box.south = lat < box.south ? lat : box.south;
  box.west = lon < box.west ? lon : box.west;
  box.north = lat > box.north ? lat : box.north;
  box.east = lon > box.east ? lon : box.east;
}

/** The box of no positions is inverted, so it contains and intersects nothing. */
export function getBoundingBox(positions: readonly Position[]): BoundingBox {
  const box = {
    south: Infinity,
    west: Infinity,
    north: -Infinity,
    east: -Infinity,
  };
  positions.forEach(({lat, lon}) => extendBoundingBox(box, lat, lon));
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
