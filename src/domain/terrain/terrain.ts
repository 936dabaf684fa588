import {type BoundingBox, METERS_PER_FOOT, type Position} from '@/domain/geo';

/** Each cell's maximum elevation in metres; rows run north to south, columns west to east. */
export type TileCells = Int16Array | 'SEA';

export type Terrain = {
  cellsPerDegree: number;
  /** By `getTileKey`. A square that is absent is unknown. */
  tiles: ReadonlyMap<number, TileCells>;
};

export const VOID_ELEVATION = -32768;
export const EMPTY_TERRAIN: Terrain = {cellsPerDegree: 1, tiles: new Map()};

/** `lat` and `lon` are the whole degrees of the tile's south-west corner. */
export function getTileKey(lat: number, lon: number): number {
  return (lat + 90) * 1000 + lon + 180;
}

export function getTileKeysInBox(box: BoundingBox): number[] {
  const keys: number[] = [];
  for (let lat = Math.floor(box.south); lat <= box.north; lat++) {
    for (let lon = Math.floor(box.west); lon <= box.east; lon++) {
      keys.push(getTileKey(lat, lon));
    }
  }
  return keys;
}

/** Returns null unless `bytes` holds exactly `cellsPerDegree`² int16 values. */
export function decodeTile(
  bytes: Uint8Array,
  cellsPerDegree: number,
): Int16Array | null {
  if (bytes.length !== cellsPerDegree ** 2 * Int16Array.BYTES_PER_ELEMENT) {
    return null;
  }
  // The copy aligns the buffer. The file is little-endian, like every supported phone.
  return new Int16Array(new Uint8Array(bytes).buffer);
}

/**
 * The maximum in metres of one row of cells, `VOID_ELEVATION` if all are void,
 * or null if a tile is missing. `row` and the inclusive columns count cells
 * from 0°N 0°E.
 */
export function getRowMaximumM(
  {cellsPerDegree, tiles}: Terrain,
  row: number,
  firstColumn: number,
  lastColumn: number,
): number | null {
  const tileLat = Math.floor(row / cellsPerDegree);
  const rowOffset = ((tileLat + 1) * cellsPerDegree - 1 - row) * cellsPerDegree;
  let maximumM = VOID_ELEVATION;
  for (let column = firstColumn; column <= lastColumn;) {
    const tileLon = Math.floor(column / cellsPerDegree);
    const tileColumn = tileLon * cellsPerDegree;
    const endColumn = Math.min(lastColumn + 1, tileColumn + cellsPerDegree);
    const cells = tiles.get(getTileKey(tileLat, tileLon));
    if (cells === undefined) {
      return null;
    }
    if (cells === 'SEA') {
      maximumM = Math.max(maximumM, 0);
    } else {
      const end = rowOffset + endColumn - tileColumn;
      for (let index = rowOffset + column - tileColumn; index < end; index++) {
        if (cells[index] > maximumM) {
          maximumM = cells[index];
        }
      }
    }
    column = endColumn;
  }
  return maximumM;
}

export function toElevationFt(elevationM: number): number | null {
  return elevationM === VOID_ELEVATION ? null : elevationM / METERS_PER_FOOT;
}

/** The highest cell that touches `box`; null if a tile is missing or every cell is void. */
export function getMaxElevationFt(
  terrain: Terrain,
  box: BoundingBox,
): number | null {
  const {cellsPerDegree} = terrain;
  const firstColumn = Math.floor(box.west * cellsPerDegree);
  const lastColumn = Math.floor(box.east * cellsPerDegree);
  const lastRow = Math.floor(box.north * cellsPerDegree);
  let maximumM = VOID_ELEVATION;
  for (
    let row = Math.floor(box.south * cellsPerDegree);
    row <= lastRow;
    row++
  ) {
    const rowMaximumM = getRowMaximumM(terrain, row, firstColumn, lastColumn);
    if (rowMaximumM === null) {
      return null;
    }
    maximumM = Math.max(maximumM, rowMaximumM);
  }
  return toElevationFt(maximumM);
}

/** The maximum of the cell that contains `position`, in feet AMSL; null if unknown. */
export function getElevationFt(
  terrain: Terrain,
  {lat, lon}: Position,
): number | null {
  return getMaxElevationFt(terrain, {
    south: lat,
    north: lat,
    west: lon,
    east: lon,
  });
}
