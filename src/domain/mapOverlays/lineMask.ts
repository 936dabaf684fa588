import type {Rect} from './collisionGrid';
import type {ScreenPoint} from './viewport';

const CELL_SIZE_PT = 4;

/** A coarse bitmap of the lines drawn in `area`, so that a label is tested without visiting any edge. */
export class LineMask {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly cells: Uint8Array;

  constructor(private readonly area: Rect) {
    this.columnCount = Math.ceil((area.right - area.left) / CELL_SIZE_PT);
    this.rowCount = Math.ceil((area.bottom - area.top) / CELL_SIZE_PT);
    this.cells = new Uint8Array(this.columnCount * this.rowCount);
  }

  addPath(path: readonly ScreenPoint[]): void {
    const {left, top, right, bottom} = this.area;
    for (let index = 1; index < path.length; index++) {
      const start = path[index - 1];
      const end = path[index];
      const isOutside =
        (start.x < left && end.x < left) ||
        (start.x > right && end.x > right) ||
        (start.y < top && end.y < top) ||
        (start.y > bottom && end.y > bottom);
      if (!isOutside) {
        this.addSegment(start, end);
      }
    }
  }

  isFree(rect: Rect): boolean {
    const {area, cells, columnCount, rowCount} = this;
    const firstColumn = Math.max(
      0,
      Math.floor((rect.left - area.left) / CELL_SIZE_PT),
    );
    const endColumn = Math.min(
      columnCount,
      (rect.right - area.left) / CELL_SIZE_PT,
    );
    const firstRow = Math.max(
      0,
      Math.floor((rect.top - area.top) / CELL_SIZE_PT),
    );
    const endRow = Math.min(rowCount, (rect.bottom - area.top) / CELL_SIZE_PT);
    for (let row = firstRow; row < endRow; row++) {
      const end = row * columnCount + endColumn;
      for (let index = row * columnCount + firstColumn; index < end; index++) {
        if (cells[index] === 1) {
          return false;
        }
      }
    }
    return true;
  }

  private addSegment(start: ScreenPoint, end: ScreenPoint): void {
    const {area, cells, columnCount, rowCount} = this;
    const x = (start.x - area.left) / CELL_SIZE_PT;
    const y = (start.y - area.top) / CELL_SIZE_PT;
    const dx = (end.x - start.x) / CELL_SIZE_PT || Number.EPSILON;
    const dy = (end.y - start.y) / CELL_SIZE_PT || Number.EPSILON;
    // Liang-Barsky clipping: at a high zoom most of a segment is far outside the area.
    const from = Math.max(
      0,
      ((dx > 0 ? 0 : columnCount) - x) / dx,
      ((dy > 0 ? 0 : rowCount) - y) / dy,
    );
    const to = Math.min(
      1,
      ((dx > 0 ? columnCount : 0) - x) / dx,
      ((dy > 0 ? rowCount : 0) - y) / dy,
    );
    const step = 1 / Math.max(Math.abs(dx), Math.abs(dy));
    for (let fraction = from; fraction <= to; fraction += step) {
      const column = Math.trunc(x + dx * fraction);
      if (column < columnCount) {
        cells[Math.trunc(y + dy * fraction) * columnCount + column] = 1;
      }
    }
  }
}
