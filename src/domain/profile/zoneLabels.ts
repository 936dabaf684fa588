import type {Rect, ScreenPoint} from '@/domain/mapOverlays';

import {type LabelPlacer, PROFILE_LINE_HEIGHT} from './labelPlacer';
import type {Polyline, ZoneShape} from './shapes';

const PADDING = 3;
const COLUMN_FRACTIONS = [0, 0.5, 1];
const MAX_ROW_COUNT = 8;

export function isZoneInUse({state}: ZoneShape): boolean {
  return state === 'ACTIVE' || state === 'UNKNOWN';
}

export function getZoneOutline({ceiling, floor}: ZoneShape): Polyline {
  return [...ceiling, ...[...floor].reverse(), ceiling[0]];
}

function getInnerRect({ceiling, floor}: ZoneShape): Rect {
  return {
    left: ceiling[0].x + PADDING,
    right: ceiling[ceiling.length - 1].x - PADDING,
    top: Math.max(0, ...ceiling.map(({y}) => y)) + 2,
    bottom: Math.min(...floor.map(({y}) => y)) - 2,
  };
}

/** Top-left corners for a label whose left edge is one of `lefts`, from the top of `rect` down. */
function getCorners(
  rect: Rect,
  lefts: number[],
  labelHeight: number,
): ScreenPoint[] {
  const spareHeight = rect.bottom - rect.top - labelHeight;
  const rowCount = Math.min(MAX_ROW_COUNT, Math.floor(spareHeight / 6) + 1);
  return Array.from(
    {length: Math.max(0, rowCount)},
    (_, row) => rect.top + (spareHeight * row) / Math.max(1, rowCount - 1),
  ).flatMap(y => lefts.map(x => ({x, y})));
}

export interface ZoneLabelObstacles {
  /** Never crossed: the terrain, the MSA and the flight. */
  lines: Polyline[];
  /** Crossed only by the name of a conflict that fits nowhere else. */
  zoneEdges: Polyline[];
  /** The y of the highest terrain + 500 ft between two x positions. */
  getGroundY(left: number, right: number): number;
}

/** Places as many of `lines` as fit inside the block. The name of a conflict may also stand beside it. */
export function placeZoneLabel(
  placer: LabelPlacer,
  shape: ZoneShape,
  lines: string[],
  obstacles: ZoneLabelObstacles,
): void {
  const rect = getInnerRect(shape);
  rect.bottom = Math.min(
    rect.bottom,
    obstacles.getGroundY(rect.left, rect.right),
  );
  const allObstacles = [...obstacles.zoneEdges, ...obstacles.lines];
  const placeLines = (
    lineCount: number,
    isBeside: boolean,
    avoidedLines: Polyline[],
  ): boolean => {
    const shownLines = lines.slice(0, lineCount);
    const width = placer.measureWidth(shownLines);
    const spareWidth = rect.right - rect.left - width;
    if (spareWidth < 0 && !isBeside) {
      return false;
    }
    const lefts = isBeside
      ? [rect.right + 2 * PADDING, rect.left - 2 * PADDING - width]
      : COLUMN_FRACTIONS.map(fraction => rect.left + spareWidth * fraction);
    return placer.placeLabel(
      shape.zone.type,
      shownLines,
      getCorners(rect, lefts, lineCount * PROFILE_LINE_HEIGHT),
      avoidedLines,
    );
  };
  const lineCounts = lines.map((_, index) => lines.length - index);
  if (
    lineCounts.some(lineCount => placeLines(lineCount, false, allObstacles)) ||
    !shape.isConflict
  ) {
    return;
  }
  if (
    !lineCounts.some(lineCount => placeLines(lineCount, true, allObstacles)) &&
    !placeLines(1, false, obstacles.lines)
  ) {
    placeLines(1, true, obstacles.lines);
  }
}
