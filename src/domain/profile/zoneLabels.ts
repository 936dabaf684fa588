import type {CollisionGrid, Rect, ScreenPoint} from '@/domain/mapOverlays';

import {type LabelPlacer, PROFILE_LINE_HEIGHT} from './labelPlacer';
import type {Obstacles} from './obstacles';
import type {ZoneShape} from './shapes';

const PADDING = 3;
const COLUMN_FRACTIONS = [0, 0.5, 1];
const MAX_ROW_COUNT = 5;
const MIN_LABELLED_WIDTH = 34;

/** Rules out most blocks of a long route before their text is formatted and measured. */
export function isWideEnoughForLabel({ceiling}: ZoneShape): boolean {
  return ceiling[ceiling.length - 1].x - ceiling[0].x >= MIN_LABELLED_WIDTH;
}

function getInnerRect({ceiling, floor}: ZoneShape, plotHeight: number): Rect {
  return {
    left: ceiling[0].x + PADDING,
    right: ceiling[ceiling.length - 1].x - PADDING,
    top: Math.max(0, ...ceiling.map(({y}) => y)) + 2,
    bottom: Math.min(plotHeight, ...floor.map(({y}) => y)) - 2,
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
  const corners: ScreenPoint[] = [];
  for (let row = 0; row < rowCount; row++) {
    const y = rect.top + (spareHeight * row) / Math.max(1, rowCount - 1);
    lefts.forEach(x => corners.push({x, y}));
  }
  return corners;
}

export interface ZoneLabelRequest {
  shape: ZoneShape;
  lines: string[];
  /** For a conflict: its name may stand beside the block and cross zone edges at once. */
  isRequired: boolean;
}

/** Places as many of the request's lines as fit. Only a conflict's label may stand beside its block, or cross another zone's edge. */
export function placeZoneLabel(
  placer: LabelPlacer,
  {shape, lines, isRequired}: ZoneLabelRequest,
  obstacles: Obstacles,
  plotHeight: number,
): void {
  const rect = getInnerRect(shape, plotHeight);
  const placeLines = (
    lineCount: number,
    side: 'inside' | 'beside',
    avoided: CollisionGrid[],
  ): boolean => {
    const shownLines = lines.slice(0, lineCount);
    const width = placer.measureWidth(shownLines);
    const spareWidth = rect.right - rect.left - width;
    if (spareWidth < 0 && side === 'inside') {
      return false;
    }
    const lefts =
      side === 'inside'
        ? COLUMN_FRACTIONS.map(fraction => rect.left + spareWidth * fraction)
        : [rect.right + 2 * PADDING, rect.left - 2 * PADDING - width];
    return placer.placeLabel(
      shape.zone.type,
      shownLines,
      getCorners(rect, lefts, lineCount * PROFILE_LINE_HEIGHT),
      avoided,
    );
  };
  const placeWithoutCrossing = (side: 'inside' | 'beside'): boolean =>
    lines.some((_, index) =>
      placeLines(lines.length - index, side, [
        obstacles.zoneEdges,
        obstacles.lines,
      ]),
    );

  if (
    placeWithoutCrossing('inside') ||
    !shape.isConflict ||
    placeLines(1, 'inside', [obstacles.lines])
  ) {
    return;
  }
  if (!placeWithoutCrossing('beside') && isRequired) {
    placeLines(1, 'beside', [obstacles.lines]);
  }
}
