import {
  densifyLeg,
  getBearingDeg,
  getBoundingBox,
  getDestination,
  getLegBoundingBox,
  listLegEnds,
  type Position,
} from '@/domain/geo';

import {
  getRowMaximumM,
  getTileKeysInBox,
  type Terrain,
  toElevationFt,
  VOID_ELEVATION,
} from './terrain';

const MSA_RADIUS_NM = 5;
const MSA_CLEARANCE_FT = 1000;
const MSA_STEP_FT = 100;

const SECTION_LENGTH_NM = 20;
const CAP_EDGE_COUNT = 12;
/** Keeps the straight edges of a section and of a cap outside `MSA_RADIUS_NM`. */
const OUTLINE_RADIUS_NM = MSA_RADIUS_NM + 0.06;

function getCap(center: Position, outwardDeg: number): Position[] {
  return Array.from({length: CAP_EDGE_COUNT + 1}, (_, index) =>
    getDestination(
      center,
      outwardDeg - 90 + (180 * index) / CAP_EDGE_COUNT,
      OUTLINE_RADIUS_NM,
    ),
  );
}

/** Convex polygons that together cover everything within `MSA_RADIUS_NM` of the leg. */
function getCorridorSections(from: Position, to: Position): Position[][] {
  const centers = densifyLeg(from, to, SECTION_LENGTH_NM);
  const lastIndex = centers.length - 1;
  const startDeg = getBearingDeg(from, to);
  const crossSections = centers.map((center, index) => {
    if (index === 0) {
      return getCap(from, startDeg + 180).reverse();
    }
    const isDegenerate = center.lat === from.lat && center.lon === from.lon;
    const trackDeg = isDegenerate
      ? startDeg
      : getBearingDeg(center, from) + 180;
    return index === lastIndex
      ? getCap(to, trackDeg)
      : [-90, 90].map(turnDeg =>
          getDestination(center, trackDeg + turnDeg, OUTLINE_RADIUS_NM),
        );
  });
  // Each cross-section runs from the left side to the right side.
  return crossSections
    .slice(1)
    .map((end, index) => [...[...crossSections[index]].reverse(), ...end]);
}

/** The maximum in metres of the cells that touch a convex polygon; null if a tile is missing. */
function getPolygonMaximumM(
  terrain: Terrain,
  polygon: Position[],
): number | null {
  const {cellsPerDegree} = terrain;
  const box = getBoundingBox(polygon);
  const firstRow = Math.floor(box.south * cellsPerDegree);
  const rowCount = Math.floor(box.north * cellsPerDegree) - firstRow + 1;
  const westEdges = new Array<number>(rowCount).fill(Infinity);
  const eastEdges = new Array<number>(rowCount).fill(-Infinity);
  const extendRow = (rowIndex: number, x: number): void => {
    if (x < westEdges[rowIndex]) {
      westEdges[rowIndex] = x;
    }
    if (x > eastEdges[rowIndex]) {
      eastEdges[rowIndex] = x;
    }
  };
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const x = start.lon * cellsPerDegree;
    const y = start.lat * cellsPerDegree - firstRow;
    const endY = end.lat * cellsPerDegree - firstRow;
    const slope = (end.lon - start.lon) / (end.lat - start.lat);
    extendRow(Math.floor(y), x);
    const lastBorder = Math.max(y, endY);
    for (
      let border = Math.floor(Math.min(y, endY)) + 1;
      border <= lastBorder;
      border++
    ) {
      const borderX = x + (border - y) * slope;
      extendRow(border - 1, borderX);
      extendRow(border, borderX);
    }
  });
  let maximumM = VOID_ELEVATION;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const rowMaximumM = getRowMaximumM(
      terrain,
      firstRow + rowIndex,
      Math.floor(westEdges[rowIndex]),
      Math.floor(eastEdges[rowIndex]),
    );
    if (rowMaximumM === null) {
      return null;
    }
    if (rowMaximumM > maximumM) {
      maximumM = rowMaximumM;
    }
  }
  return maximumM;
}

/** The highest terrain plus 1,000 ft, rounded up to 100 ft. */
export function toMsaFt(highestTerrainFt: number): number {
  return (
    Math.ceil((highestTerrainFt + MSA_CLEARANCE_FT) / MSA_STEP_FT) * MSA_STEP_FT
  );
}

/** From every cell within `MSA_RADIUS_NM` of the leg, end caps included; null if a tile is missing. */
export function calculateMsaFt(
  terrain: Terrain,
  from: Position,
  to: Position,
): number | null {
  let maximumM = VOID_ELEVATION;
  for (const section of getCorridorSections(from, to)) {
    const sectionMaximumM = getPolygonMaximumM(terrain, section);
    if (sectionMaximumM === null) {
      return null;
    }
    maximumM = Math.max(maximumM, sectionMaximumM);
  }
  const highestFt = toElevationFt(maximumM);
  return highestFt === null ? null : toMsaFt(highestFt);
}

/** The tiles that the route's MSA and profile can read. */
export function getRouteTileKeys(points: readonly Position[]): number[] {
  const keys = listLegEnds(points)
    .flatMap(({from, to}) =>
      listLegEnds(densifyLeg(from, to, SECTION_LENGTH_NM)),
    )
    .flatMap(({from, to}) =>
      getTileKeysInBox(getLegBoundingBox(from, to, OUTLINE_RADIUS_NM)),
    );
  return [...new Set(keys)];
}
