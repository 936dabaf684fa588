import {densifyLeg, type BoundingBox, type Position} from '@/domain/geo';

import {
  CollisionGrid,
  doRectsOverlap,
  getAnchoredRect,
  type Rect,
} from './collisionGrid';
import {LineMask} from './lineMask';
import {
  createSymbolLayout,
  getLabelRect,
  type LabelSide,
  type MarkerLayout,
} from './markerLayout';
import type {MarkerOverlay} from './overlayTypes';
import type {Vertex} from './simplifyGeometry';
import {
  createProjection,
  createWorldProjection,
  getViewportBounds,
  type Projection,
  type ScreenPoint,
  type Size,
  type Viewport,
} from './viewport';

/** Markers this far outside the view are placed too. */
export const MARKER_MARGIN_PT = 48;

const ROUTE_STEP_NM = 20;
const LABEL_SPACING_PT = 2;

function inflateRect(rect: Rect, marginPt: number): Rect {
  return {
    left: rect.left - marginPt,
    top: rect.top - marginPt,
    right: rect.right + marginPt,
    bottom: rect.bottom + marginPt,
  };
}

/** Collects markers in order of importance, and tracks the screen space that they and the lines take. */
export class MarkerPlacer {
  readonly markers: MarkerOverlay[] = [];
  readonly project: Projection;
  readonly bounds: BoundingBox;
  readonly screen: Rect;
  private readonly area: Rect;
  private readonly occupied = new CollisionGrid();
  private readonly routeLines: LineMask;
  private readonly edgeLines: LineMask;

  constructor(
    readonly viewport: Viewport,
    private readonly maxMarkerCount: number,
    routePositions: readonly Position[],
    edges: readonly Vertex[][],
  ) {
    this.project = createProjection(viewport);
    this.bounds = getViewportBounds(viewport, MARKER_MARGIN_PT);
    this.screen = {
      left: 0,
      top: 0,
      right: viewport.size.width,
      bottom: viewport.size.height,
    };
    this.area = inflateRect(this.screen, MARKER_MARGIN_PT);
    this.routeLines = new LineMask(this.area);
    this.edgeLines = new LineMask(this.area);
    routePositions
      .slice(1)
      .forEach((to, index) =>
        this.routeLines.addPath(
          densifyLeg(routePositions[index], to, ROUTE_STEP_NM).map(
            this.project,
          ),
        ),
      );
    const projectVertex = createWorldProjection(viewport);
    edges.forEach(ring => this.edgeLines.addPath(ring.map(projectVertex)));
  }

  get isFull(): boolean {
    return this.markers.length >= this.maxMarkerCount;
  }

  isInArea(point: ScreenPoint): boolean {
    return doRectsOverlap(getSymbolRect(point, 1), this.area);
  }

  canPlaceSymbol(point: ScreenPoint, radius: number): boolean {
    return (
      !this.isFull &&
      this.isInArea(point) &&
      this.occupied.isFree(getSymbolRect(point, radius))
    );
  }

  reserveSymbol(point: ScreenPoint, radius: number): void {
    this.occupied.add(getSymbolRect(point, radius));
  }

  /** Whether `rect` is clear of symbols, labels and the route. */
  canPlaceLabel(rect: Rect): boolean {
    return this.occupied.isFree(rect) && this.routeLines.isFree(rect);
  }

  crossesEdge(rect: Rect): boolean {
    return !this.edgeLines.isFree(rect);
  }

  reserveLabel(rect: Rect): void {
    this.occupied.add(inflateRect(rect, LABEL_SPACING_PT));
  }

  /**
   * Reserves the first of `sides` that is free, preferring one that is on the screen and, unless
   * the label is opaque, crosses no zone edge. The layout has no label if every side is taken.
   */
  placeLabel(
    point: ScreenPoint,
    symbolRadius: number,
    size: Size,
    sides: readonly LabelSide[],
    isOpaque = false,
  ): MarkerLayout {
    const freeOptions = sides
      // The gap keeps a label off its own symbol, which may be reserved already.
      .map(side => ({
        side,
        rect: getLabelRect(point, symbolRadius + 1, size, side),
      }))
      .filter(({rect}) => this.canPlaceLabel(rect));
    const unclippedOptions = freeOptions.filter(
      ({rect}) => rect.left >= 0 && rect.right <= this.screen.right,
    );
    const option =
      unclippedOptions.find(({rect}) => isOpaque || !this.crossesEdge(rect)) ??
      unclippedOptions[0] ??
      freeOptions[0];
    if (!option) {
      return createSymbolLayout(symbolRadius, null);
    }
    this.reserveLabel(option.rect);
    return createSymbolLayout(symbolRadius + 1, {size, side: option.side});
  }
}

function getSymbolRect(point: ScreenPoint, radius: number): Rect {
  return getAnchoredRect(point, {width: 2 * radius, height: 2 * radius});
}
