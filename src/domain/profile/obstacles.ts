import {CollisionGrid} from '@/domain/mapOverlays';

import {
  joinBars,
  type Polyline,
  type ProfileShapes,
  type ZoneShape,
} from './shapes';

/** What a label in the plot must not touch. */
export interface Obstacles {
  /** The flight, the MSA, and everything under terrain + 500 ft. */
  lines: CollisionGrid;
  /** The edges of zones in use. */
  zoneEdges: CollisionGrid;
}

const POINTS_PER_GROUND_RECT = 6;
const SLOPE_SEGMENT_COUNT = 10;

export function isZoneInUse({state}: ZoneShape): boolean {
  return state === 'ACTIVE' || state === 'UNKNOWN';
}

export function getZoneOutline({ceiling, floor}: ZoneShape): Polyline {
  return [...ceiling, ...[...floor].reverse(), ceiling[0]];
}

/** Holds each segment's bounding box, which is exact for the level and vertical lines that make up most of a profile. */
function createSegmentGrid(lines: readonly Polyline[]): CollisionGrid {
  const grid = new CollisionGrid();
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const start = line[index - 1];
      const end = line[index];
      grid.add({
        left: Math.min(start.x, end.x),
        right: Math.max(start.x, end.x),
        top: Math.min(start.y, end.y),
        bottom: Math.max(start.y, end.y),
      });
    }
  }
  return grid;
}

/** One bounding box for a whole slope would cover the zones on both sides of it. */
function subdivideSlope([start, end]: Polyline): Polyline {
  return Array.from({length: SLOPE_SEGMENT_COUNT + 1}, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / SLOPE_SEGMENT_COUNT,
    y: start.y + ((end.y - start.y) * index) / SLOPE_SEGMENT_COUNT,
  }));
}

export function createObstacles(
  shapes: ProfileShapes,
  plotHeight: number,
): Obstacles {
  const lines = createSegmentGrid([
    ...joinBars(shapes.legBars),
    ...joinBars(shapes.msaBars),
    ...shapes.transitionLines.map(subdivideSlope),
  ]);
  for (const line of shapes.minHeightLines) {
    for (
      let first = 0;
      first < line.length - 1;
      first += POINTS_PER_GROUND_RECT
    ) {
      const points = line.slice(first, first + POINTS_PER_GROUND_RECT + 1);
      lines.add({
        left: points[0].x,
        right: points[points.length - 1].x,
        top: Math.min(...points.map(({y}) => y)),
        bottom: plotHeight,
      });
    }
  }
  return {
    lines,
    zoneEdges: createSegmentGrid(
      shapes.zones.filter(isZoneInUse).map(getZoneOutline),
    ),
  };
}
