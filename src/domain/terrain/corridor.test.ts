import fc from 'fast-check';

import {getDestination, getDistanceToLegNm, type Position} from '@/domain/geo';

import {CELLS_PER_DEGREE, createTerrain} from '../../../test/fixtures/airspace';
import {calculateMsaFt, getRouteTileKeys, toMsaFt} from './corridor';
import {calculateLegTerrain} from './legTerrain';
import {
  decodeTile,
  getElevationFt,
  getTileKey,
  type Terrain,
  VOID_ELEVATION,
} from './terrain';

const FROM = {lat: 51.3, lon: 20.5};
const TO = {lat: 51.7, lon: 20.5};
const MIDPOINT = {lat: 51.5, lon: 20.5};
/** 2,008 ft */
const PEAK_M = 612;

/** Sea-level terrain with one cell of `elevationM`. */
function createSingleCellTerrain(
  {lat, lon}: Position,
  elevationM: number,
): Terrain {
  const terrain = createTerrain(() => 0);
  const cells = terrain.tiles.get(
    getTileKey(Math.floor(lat), 20),
  ) as Int16Array;
  const row = CELLS_PER_DEGREE - 1 - Math.floor((lat % 1) * CELLS_PER_DEGREE);
  cells[row * CELLS_PER_DEGREE + Math.floor((lon % 1) * CELLS_PER_DEGREE)] =
    elevationM;
  return terrain;
}

describe('calculateMsaFt', () => {
  it.each([
    ['4.9 NM abeam', getDestination(MIDPOINT, 90, 4.9), 3100],
    ['4.9 NM past the end', getDestination(TO, 30, 4.9), 3100],
    ['4.9 NM before the start', getDestination(FROM, 200, 4.9), 3100],
    ['5.5 NM abeam', getDestination(MIDPOINT, 270, 5.5), 1000],
    [
      '6.5 NM away, in the corner beyond the end cap',
      getDestination(TO, 45, 6.5),
      1000,
    ],
  ])('with one 2,008 ft cell %s', (_, position, expectedFt) => {
    expect(
      calculateMsaFt(createSingleCellTerrain(position, PEAK_M), FROM, TO),
    ).toBe(expectedFt);
  });

  it('gives 3,000 ft over exactly 2,000 ft', () => {
    expect(toMsaFt(2000)).toBe(3000);
  });

  it('counts every cell within 5 NM and none beyond 5.5 NM, on any course', () => {
    const position = fc
      .record({
        lat: fc.integer({min: 50_300, max: 52_700}),
        lon: fc.integer({min: 20_300, max: 20_700}),
      })
      .map(({lat, lon}) => ({lat: lat / 1000, lon: lon / 1000}));
    fc.assert(
      fc.property(
        position,
        position,
        fc.nat(100),
        fc.nat(359),
        fc.integer({min: 40, max: 65}),
        (from, to, percent, bearingDeg, tenthsNm) => {
          const center = {
            lat: from.lat + ((to.lat - from.lat) * percent) / 100,
            lon: from.lon + ((to.lon - from.lon) * percent) / 100,
          };
          const peak = getDestination(center, bearingDeg, tenthsNm / 10);
          const distanceNm = getDistanceToLegNm(peak, from, to);
          fc.pre(distanceNm <= 5 || distanceNm > 5.5);
          expect(
            calculateMsaFt(createSingleCellTerrain(peak, PEAK_M), from, to),
          ).toBe(distanceNm <= 5 ? 3100 : 1000);
        },
      ),
      {seed: 20270112, numRuns: 600},
    );
  });

  it('is unavailable when a tile within 5 NM is missing', () => {
    expect(
      calculateMsaFt(
        createTerrain(() => 500),
        {lat: 51.3, lon: 20.9},
        {lat: 51.7, lon: 20.9},
      ),
    ).toBeNull();
  });

  it('counts sea as 0 ft', () => {
    expect(
      calculateMsaFt(
        {
          cellsPerDegree: CELLS_PER_DEGREE,
          tiles: new Map([[getTileKey(51, 20), 'SEA']]),
        },
        FROM,
        TO,
      ),
    ).toBe(1000);
  });

  it('ignores a void', () => {
    expect(
      calculateMsaFt(
        createSingleCellTerrain(MIDPOINT, VOID_ELEVATION),
        FROM,
        TO,
      ),
    ).toBe(1000);
  });
});

describe('terrain samples', () => {
  it('keeps a single cell under the track at its full height', () => {
    const {elevationsFt} = calculateLegTerrain(
      createSingleCellTerrain({lat: 51.501, lon: 20.501}, PEAK_M),
      {lat: 51.301, lon: 20.301},
      {lat: 51.701, lon: 20.701},
    );
    expect(Math.max(...(elevationsFt as number[]))).toBeCloseTo(2008, 0);
  });

  it('has no elevation at a void', () => {
    expect(
      getElevationFt(
        createSingleCellTerrain(MIDPOINT, VOID_ELEVATION),
        MIDPOINT,
      ),
    ).toBeNull();
  });

  it('needs the neighbouring tile within 5 NM of the leg', () => {
    expect(
      getRouteTileKeys([
        {lat: 51.3, lon: 20.9},
        {lat: 51.7, lon: 20.9},
      ]),
    ).toEqual([getTileKey(51, 20), getTileKey(51, 21)]);
  });

  it('decodes little-endian cells from an unaligned buffer', () => {
    expect([
      ...decodeTile(new Uint8Array([9, 0x64, 0x02]).subarray(1), 1)!,
    ]).toEqual([612]);
  });

  it('rejects a truncated tile', () => {
    expect(decodeTile(new Uint8Array(6), 2)).toBeNull();
  });
});
