import {CollisionGrid, type Rect, type ScreenPoint} from '@/domain/mapOverlays';
import type {ZoneType} from '@/generated';

export const PROFILE_FONT_SIZE = 10;
export const PROFILE_LINE_HEIGHT = 12;

export type LabelKind =
  'routePoint' | 'distance' | 'msa' | 'navPoint' | 'note' | ZoneType;
export type ProfileLabel = Rect & {kind: LabelKind; lines: string[]};
export type TextMeasurer = (text: string) => number;

export interface LabelPlacer {
  labels: ProfileLabel[];
  measureWidth(lines: readonly string[]): number;
  /** Keeps every later label out of `rect`. */
  reserveRect(rect: Rect): void;
  /** Adds the label at the first top-left corner where it touches no label and nothing in `obstacles`. */
  placeLabel(
    kind: LabelKind,
    lines: string[],
    corners: readonly ScreenPoint[],
    obstacles?: readonly CollisionGrid[],
  ): boolean;
}

const LABEL_GAP = 3;

/** Labels stay between x = 0 and `width`. */
export function createLabelPlacer(
  width: number,
  measureText: TextMeasurer,
): LabelPlacer {
  const grid = new CollisionGrid();
  const placer: LabelPlacer = {
    labels: [],
    measureWidth: lines => Math.max(...lines.map(measureText)),
    reserveRect: rect => grid.add(rect),
    placeLabel(kind, lines, corners, obstacles = []) {
      const labelWidth = placer.measureWidth(lines);
      for (const {x, y} of labelWidth <= width ? corners : []) {
        const left = Math.max(0, Math.min(width - labelWidth, x));
        const rect = {
          left,
          top: y,
          right: left + labelWidth,
          bottom: y + lines.length * PROFILE_LINE_HEIGHT,
        };
        if (grid.isFree(rect) && obstacles.every(other => other.isFree(rect))) {
          grid.add({
            ...rect,
            left: rect.left - LABEL_GAP,
            right: rect.right + LABEL_GAP,
          });
          placer.labels.push({...rect, kind, lines});
          return true;
        }
      }
      return false;
    },
  };
  return placer;
}
