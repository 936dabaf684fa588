import type {ScreenPoint, Size} from './viewport';

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The rectangle of a view of `size` whose `anchor` lies on `point`. */
export function getAnchoredRect(
  point: ScreenPoint,
  size: Size,
  anchor: ScreenPoint = {x: size.width / 2, y: size.height / 2},
): Rect {
  const left = point.x - anchor.x;
  const top = point.y - anchor.y;
  return {left, top, right: left + size.width, bottom: top + size.height};
}

export function doRectsOverlap(first: Rect, second: Rect): boolean {
  return (
    first.left < second.right &&
    first.right > second.left &&
    first.top < second.bottom &&
    first.bottom > second.top
  );
}

export function doesSegmentCrossRect(
  start: ScreenPoint,
  end: ScreenPoint,
  rect: Rect,
): boolean {
  if (
    (start.x < rect.left && end.x < rect.left) ||
    (start.x > rect.right && end.x > rect.right) ||
    (start.y < rect.top && end.y < rect.top) ||
    (start.y > rect.bottom && end.y > rect.bottom)
  ) {
    return false;
  }
  // Separating axis test along the segment's normal.
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const centerDistance =
    dx * (rect.top + rect.bottom - 2 * start.y) -
    dy * (rect.left + rect.right - 2 * start.x);
  const extent =
    Math.abs(dx) * (rect.bottom - rect.top) +
    Math.abs(dy) * (rect.right - rect.left);
  return Math.abs(centerDistance) <= extent;
}

export function doesPathCrossRect(
  path: readonly ScreenPoint[],
  rect: Rect,
): boolean {
  for (let index = 1; index < path.length; index++) {
    if (doesSegmentCrossRect(path[index - 1], path[index], rect)) {
      return true;
    }
  }
  return false;
}

const CELL_SIZE_PT = 64;
const ROW_STRIDE = 1024;

/** The rectangles that labels already occupy. */
export class CollisionGrid {
  private readonly cells = new Map<number, Rect[]>();

  isFree(rect: Rect): boolean {
    return getCellKeys(rect).every(
      key => !this.cells.get(key)?.some(other => doRectsOverlap(rect, other)),
    );
  }

  add(rect: Rect): void {
    for (const key of getCellKeys(rect)) {
      const cell = this.cells.get(key);
      if (cell) {
        cell.push(rect);
      } else {
        this.cells.set(key, [rect]);
      }
    }
  }
}

function getCellKeys(rect: Rect): number[] {
  const keys: number[] = [];
  const firstColumn = Math.floor(rect.left / CELL_SIZE_PT);
  const firstRow = Math.floor(rect.top / CELL_SIZE_PT);
  for (let row = firstRow; row * CELL_SIZE_PT <= rect.bottom; row++) {
    for (
      let column = firstColumn;
      column * CELL_SIZE_PT <= rect.right;
      column++
    ) {
      keys.push(row * ROW_STRIDE + column);
    }
  }
  return keys;
}
