import {getAnchoredRect, type Rect} from './collisionGrid';
import type {ScreenPoint, Size} from './viewport';

export type LabelSide = 'bottom' | 'top' | 'right' | 'left';

export interface MarkerLayout {
  size: Size;
  /** The symbol's centre, from the top left corner of the marker. */
  anchor: ScreenPoint;
  /** From the top left corner of the marker; `null` when no label fits. */
  labelFrame: (ScreenPoint & Size) | null;
}

const TOUCH_TARGET_PT = 44;
const ORIGIN: ScreenPoint = {x: 0, y: 0};

/** The label's rectangle beside a symbol of `symbolRadius` at `point`. */
export function getLabelRect(
  point: ScreenPoint,
  symbolRadius: number,
  size: Size,
  side: LabelSide,
): Rect {
  const anchors: Record<LabelSide, ScreenPoint> = {
    bottom: {x: size.width / 2, y: -symbolRadius},
    top: {x: size.width / 2, y: size.height + symbolRadius},
    right: {x: -symbolRadius, y: size.height / 2},
    left: {x: size.width + symbolRadius, y: size.height / 2},
  };
  return getAnchoredRect(point, size, anchors[side]);
}

/** A marker that covers the touch target around its symbol, and its label. */
export function createSymbolLayout(
  symbolRadius: number,
  label: {size: Size; side: LabelSide} | null,
): MarkerLayout {
  const target = getAnchoredRect(ORIGIN, {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
  });
  const labelRect = label
    ? getLabelRect(ORIGIN, symbolRadius, label.size, label.side)
    : target;
  const left = Math.floor(Math.min(target.left, labelRect.left));
  const top = Math.floor(Math.min(target.top, labelRect.top));
  return {
    size: {
      width: Math.ceil(Math.max(target.right, labelRect.right)) - left,
      height: Math.ceil(Math.max(target.bottom, labelRect.bottom)) - top,
    },
    anchor: {x: -left, y: -top},
    labelFrame: label && {
      x: labelRect.left - left,
      y: labelRect.top - top,
      ...label.size,
    },
  };
}

/** A marker that is a centred label and nothing else. */
export function createLabelLayout(size: Size): MarkerLayout {
  return {
    size,
    anchor: {x: size.width / 2, y: size.height / 2},
    labelFrame: {...ORIGIN, ...size},
  };
}
