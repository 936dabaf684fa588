import {fromWorldPoint} from '@/domain/mapOverlays';
import {getTileKey, type Terrain} from '@/domain/terrain';

const MAX_SAMPLE_COUNT = 128;
const MIN_SAMPLE_COUNT = 8;
const WORLD_SIZE_PT = 256;
const METERS_PER_LON_DEGREE = 68_000;
const UPLAND_START_M = 150;
const UPLAND_END_M = 1300;

export interface ReliefColors {
  /** Red, green and blue of slopes that face away from the light, of those that face it, and of high ground. */
  shadow: number[];
  light: number[];
  upland: number[];
}

/** Unknown terrain gives NaN, which draws nothing. */
function getCellM(
  {tiles, cellsPerDegree}: Terrain,
  row: number,
  column: number,
): number {
  const lat = Math.floor(row / cellsPerDegree);
  const lon = Math.floor(column / cellsPerDegree);
  const cells = tiles.get(getTileKey(lat, lon));
  if (cells === undefined || cells === 'SEA') {
    return NaN;
  }
  const rowFromNorth = (lat + 1) * cellsPerDegree - 1 - row;
  return Math.max(
    0,
    cells[rowFromNorth * cellsPerDegree + column - lon * cellsPerDegree],
  );
}

function interpolateElevationM(
  terrain: Terrain,
  lat: number,
  lon: number,
): number {
  const y = lat * terrain.cellsPerDegree - 0.5;
  const x = lon * terrain.cellsPerDegree - 0.5;
  const row = Math.floor(y);
  const column = Math.floor(x);
  const interpolateRow = (rowIndex: number): number =>
    getCellM(terrain, rowIndex, column) * (column + 1 - x) +
    getCellM(terrain, rowIndex, column + 1) * (x - column);
  return (
    interpolateRow(row) * (row + 1 - y) + interpolateRow(row + 1) * (y - row)
  );
}

/** A translucent hillshade of one Web Mercator tile, lit from the north-west. */
export function shadeRelief(
  terrain: Terrain,
  tile: {x: number; y: number; z: number},
  colors: ReliefColors,
): ImageData {
  const tileWidthDeg = 360 / 2 ** tile.z;
  const size = Math.round(
    Math.min(
      MAX_SAMPLE_COUNT,
      Math.max(MIN_SAMPLE_COUNT, 1.6 * tileWidthDeg * terrain.cellsPerDegree),
    ),
  );
  const toWorld = (origin: number, index: number): number =>
    ((origin + (index - 0.5) / size) * WORLD_SIZE_PT) / 2 ** tile.z;
  // One more sample on each side gives the edge pixels their neighbours.
  const positions = Array.from({length: size + 2}, (_, index) =>
    fromWorldPoint({x: toWorld(tile.x, index), y: toWorld(tile.y, index)}),
  );
  const elevationsM = positions.map(({lat}) =>
    positions.map(({lon}) => interpolateElevationM(terrain, lat, lon)),
  );
  const spacingM = (tileWidthDeg / size) * METERS_PER_LON_DEGREE;

  const image = new ImageData(size, size);
  for (let row = 1; row <= size; row++) {
    for (let column = 1; column <= size; column++) {
      const riseM =
        elevationsM[row + 1][column] -
        elevationsM[row - 1][column] +
        elevationsM[row][column + 1] -
        elevationsM[row][column - 1];
      // Coarse samples flatten slopes, so the exaggeration grows with their spacing.
      const illumination = Math.tanh(riseM / (3.2 * spacingM ** 0.62));
      const shadeAlpha = Math.abs(illumination) * 0.3;
      const height =
        (elevationsM[row][column] - UPLAND_START_M) /
        (UPLAND_END_M - UPLAND_START_M);
      const uplandAlpha = 0.3 * Math.min(1, Math.max(0, height)) ** 0.7;
      const shade = illumination > 0 ? colors.light : colors.shadow;
      const alpha = shadeAlpha + uplandAlpha;
      const offset = 4 * ((row - 1) * size + column - 1);
      for (let channel = 0; channel < 3; channel++) {
        image.data[offset + channel] =
          (shade[channel] * shadeAlpha + colors.upland[channel] * uplandAlpha) /
          alpha;
      }
      image.data[offset + 3] = 255 * alpha;
    }
  }
  return image;
}
