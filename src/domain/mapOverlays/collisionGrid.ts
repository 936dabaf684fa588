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
