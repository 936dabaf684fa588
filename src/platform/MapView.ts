import type {ComponentType, ReactElement, Ref} from 'react';

import type {Position} from '@/domain/geo';
import type {MapCamera, ScreenPoint, Size} from '@/domain/mapOverlays';

export interface MapPolygon {
  key: string;
  /** Compared by identity: keep the array while the shape is unchanged. */
  outline: readonly Position[];
  holes: readonly (readonly Position[])[];
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
  zIndex: number;
}

/** Each segment is drawn as a great circle. */
export interface MapPolyline {
  key: string;
  /** Compared by identity: keep the array while the shape is unchanged. */
  positions: readonly Position[];
  color: string;
  width: number;
  zIndex: number;
}

export interface MapMarker {
  key: string;
  position: Position;
  /** The phone rasterizes `content`, so it must be static and fit in `size`. */
  content: ReactElement;
  /** Identifies the appearance of `content`, which is redrawn only when this value changes. */
  contentKey: string;
  size: Size;
  /** The point of `content` that lies on `position`, in points from its top left corner. */
  anchor: ScreenPoint;
  /** Degrees clockwise from true north. Without it the marker stays upright on the screen. */
  rotationDeg?: number;
  zIndex: number;
  accessibilityLabel?: string;
  /** A press on a marker without this flag is reported as a press on the map. */
  isPressable?: boolean;
  isDraggable?: boolean;
}

/** A layer is rendered again only when its identity changes. */
export interface MapLayer {
  key: string;
  polygons: readonly MapPolygon[];
  polylines: readonly MapPolyline[];
  markers: readonly MapMarker[];
}

export interface MapViewHandle {
  /** A `durationMs` of 0 moves without animation. */
  moveCamera(camera: MapCamera, durationMs: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Read once, on mount. */
  initialCamera: MapCamera;
  layers: readonly MapLayer[];
  isDark: boolean;
  accessibilityLabel: string;
  /** Height in points at the bottom edge that other views cover; the provider's logo stays above it. */
  attributionInset?: number;
  /** Called when the camera stops, after a gesture or `moveCamera`. */
  onCameraIdle?: (camera: MapCamera) => void;
  /** Called when a gesture starts to move the camera. */
  onUserPan?: () => void;
  /** Not called for the presses of a double press. */
  onPress?: (position: Position) => void;
  onDoublePress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  onMarkerPress?: (markerKey: string) => void;
  onMarkerDragEnd?: (markerKey: string, position: Position) => void;
}

/** Fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;

export function isSamePolygon(first: MapPolygon, second: MapPolygon): boolean {
  return (
    first.outline === second.outline &&
    first.holes === second.holes &&
    first.strokeColor === second.strokeColor &&
    first.strokeWidth === second.strokeWidth &&
    first.fillColor === second.fillColor &&
    first.zIndex === second.zIndex
  );
}

export function isSameMarker(first: MapMarker, second: MapMarker): boolean {
  return (
    first.contentKey === second.contentKey &&
    first.position.lat === second.position.lat &&
    first.position.lon === second.position.lon &&
    first.rotationDeg === second.rotationDeg &&
    first.zIndex === second.zIndex &&
    first.accessibilityLabel === second.accessibilityLabel &&
    first.isPressable === second.isPressable &&
    first.isDraggable === second.isDraggable
  );
}

/** The marker callbacks of one map, as an adapter passes them to its marker views. */
export interface MarkerHandlers {
  onPress(marker: MapMarker): void;
  onDragEnd(marker: MapMarker, position: Position): void;
}
