import {
  getAngleDifferenceDeg,
  getBoundingBox,
  NM_PER_DEGREE,
  toDegrees,
  toRadians,
  type BoundingBox,
  type Position,
} from '@/domain/geo';

export interface Size {
  width: number;
  height: number;
}

/** In points; y grows downwards. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  center: Position;
  /** Web Mercator zoom: the world is 256 × 2^zoom points wide. */
  zoom: number;
  /** The true direction at the top of the screen. */
  headingDeg: number;
}

export interface Viewport {
  camera: MapCamera;
  size: Size;
}

export const MIN_ZOOM = 4.5;
export const MAX_ZOOM = 15;
export const NO_INSETS: EdgeInsets = {top: 0, right: 0, bottom: 0, left: 0};

export const POLAND_BOUNDS: BoundingBox = {
  south: 49,
  west: 14,
  north: 54.9,
  east: 24.2,
};
export const POLAND_CAMERA: MapCamera = {
  center: {lat: 52, lon: 19.1},
  zoom: 5.7,
  headingDeg: 0,
};

export const WORLD_SIZE_PT = 256;
const MIN_FIT_SIZE_PT = 80;

/** Web Mercator coordinates at zoom 0; multiply by 2^zoom to get points. */
export function toWorldPoint({lat, lon}: Position): ScreenPoint {
  const mercatorY = Math.log(Math.tan(Math.PI / 4 + toRadians(lat) / 2));
  return {
    x: WORLD_SIZE_PT * (0.5 + lon / 360),
    y: WORLD_SIZE_PT * (0.5 - mercatorY / (2 * Math.PI)),
  };
}

export function fromWorldPoint({x, y}: ScreenPoint): Position {
  const mercatorY = (0.5 - y / WORLD_SIZE_PT) * 2 * Math.PI;
  return {
    lat: toDegrees(Math.atan(Math.sinh(mercatorY))),
    lon: (x / WORLD_SIZE_PT - 0.5) * 360,
  };
}

/** Rotates clockwise on the screen. */
export function rotatePoint(
  {x, y}: ScreenPoint,
  angleDeg: number,
): ScreenPoint {
  const sin = Math.sin(toRadians(angleDeg));
  const cos = Math.cos(toRadians(angleDeg));
  return {x: x * cos - y * sin, y: x * sin + y * cos};
}

export type Projection = (position: Position) => ScreenPoint;

/** Maps Web Mercator coordinates at zoom 0 to points from the top left corner of the view. */
export function createWorldProjection({
  camera,
  size,
}: Viewport): (worldPoint: ScreenPoint) => ScreenPoint {
  const center = toWorldPoint(camera.center);
  const xAxis = rotatePoint({x: 2 ** camera.zoom, y: 0}, -camera.headingDeg);
  return worldPoint => {
    const x = worldPoint.x - center.x;
    const y = worldPoint.y - center.y;
    return {
      x: size.width / 2 + x * xAxis.x - y * xAxis.y,
      y: size.height / 2 + x * xAxis.y + y * xAxis.x,
    };
  };
}

export function createProjection(viewport: Viewport): Projection {
  const projectWorldPoint = createWorldProjection(viewport);
  return position => projectWorldPoint(toWorldPoint(position));
}

export function getPositionAt(
  {camera, size}: Viewport,
  point: ScreenPoint,
): Position {
  const center = toWorldPoint(camera.center);
  const offset = rotatePoint(
    {x: point.x - size.width / 2, y: point.y - size.height / 2},
    camera.headingDeg,
  );
  const scale = 2 ** camera.zoom;
  return fromWorldPoint({
    x: center.x + offset.x / scale,
    y: center.y + offset.y / scale,
  });
}

export function getViewportBounds(
  viewport: Viewport,
  marginPt: number,
): BoundingBox {
  const right = viewport.size.width + marginPt;
  const bottom = viewport.size.height + marginPt;
  const corners = [
    {x: -marginPt, y: -marginPt},
    {x: right, y: -marginPt},
    {x: right, y: bottom},
    {x: -marginPt, y: bottom},
  ];
  return getBoundingBox(corners.map(corner => getPositionAt(viewport, corner)));
}

/** The size of `bounds` at zoom 0. */
function getWorldSize(bounds: BoundingBox): Size {
  const topLeft = toWorldPoint({lat: bounds.north, lon: bounds.west});
  const bottomRight = toWorldPoint({lat: bounds.south, lon: bounds.east});
  return {width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y};
}

/** A north-up camera that centres `bounds` in the part of the view inside `insets`. */
export function getCameraForBounds(
  bounds: BoundingBox,
  size: Size,
  insets: EdgeInsets,
  maxZoom: number,
): MapCamera {
  const topLeft = toWorldPoint({lat: bounds.north, lon: bounds.west});
  const worldSize = getWorldSize(bounds);
  const width = size.width - insets.left - insets.right;
  const height = size.height - insets.top - insets.bottom;
  const fitScale = Math.min(
    Math.max(width, MIN_FIT_SIZE_PT) / worldSize.width,
    Math.max(height, MIN_FIT_SIZE_PT) / worldSize.height,
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, Math.log2(fitScale)));
  const scale = 2 ** zoom;
  const center = fromWorldPoint({
    x: topLeft.x + (worldSize.width + (insets.right - insets.left) / scale) / 2,
    y:
      topLeft.y + (worldSize.height + (insets.bottom - insets.top) / scale) / 2,
  });
  return {center, zoom, headingDeg: 0};
}

/** The ground distance that one point of the screen covers at the camera's centre. */
export function getNmPerPoint({center, zoom}: MapCamera): number {
  return (
    (360 * NM_PER_DEGREE * Math.cos(toRadians(center.lat))) /
    (WORLD_SIZE_PT * 2 ** zoom)
  );
}

const MAX_DRIFT_PT = 32;
const MAX_ZOOM_DRIFT = 0.02;
const MAX_HEADING_DRIFT_DEG = 12;

/** Whether overlays built for `builtCamera` still fit `camera`, as after one second of flight. */
export function isCameraNear(
  builtCamera: MapCamera,
  camera: MapCamera,
): boolean {
  const built = toWorldPoint(builtCamera.center);
  const current = toWorldPoint(camera.center);
  const driftPt =
    Math.hypot(current.x - built.x, current.y - built.y) * 2 ** camera.zoom;
  return (
    driftPt <= MAX_DRIFT_PT &&
    Math.abs(camera.zoom - builtCamera.zoom) <= MAX_ZOOM_DRIFT &&
    Math.abs(
      getAngleDifferenceDeg(builtCamera.headingDeg, camera.headingDeg),
    ) <= MAX_HEADING_DRIFT_DEG
  );
}
