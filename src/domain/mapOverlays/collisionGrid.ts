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
    for (
      let row = toCellIndex(rect.top);
      row * CELL_SIZE_PT <= rect.bottom;
      row++
    ) {
      for (
        let column = toCellIndex(rect.left);
        column * CELL_SIZE_PT <= rect.right;
        column++
      ) {
        const cell = this.cells.get(row * ROW_STRIDE + column);
        for (let index = 0; cell && index < cell.length; index++) {
          if (doRectsOverlap(rect, cell[index])) {
            return false;
          }
        }
      }
    }
    return true;
  }

  add(rect: Rect): void {
    for (
      let row = toCellIndex(rect.top);
      row * CELL_SIZE_PT <= rect.bottom;
      row++
    ) {
      for (
        let column = toCellIndex(rect.left);
        column * CELL_SIZE_PT <= rect.right;
        column++
      ) {
        this.getCell(row * ROW_STRIDE + column).push(rect);
      }
    }
  }

  private getCell(key: number): Rect[] {
    let cell = this.cells.get(key);
    if (!cell) {
      cell = [];
      this.cells.set(key, cell);
    }
    return cell;
  }
}

function toCellIndex(coordinatePt: number): number {
  return Math.floor(coordinatePt / CELL_SIZE_PT);
}
