import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {BoundingBox} from '@/domain/geo';
import {
  getCameraForBounds,
  isCameraNear,
  type EdgeInsets,
  type MapCamera,
  type Size,
  type Viewport,
} from '@/domain/mapOverlays';
import type {MapViewHandle} from '@/platform/MapView';

const FIT_DURATION_MS = 350;

/** Bounds to show inside `insets`. The map keeps them fitted through resizes until the camera is moved. */
export interface MapFit {
  bounds: BoundingBox;
  insets: EdgeInsets;
  maxZoom: number;
}

interface MapCameraState {
  mapRef: RefObject<MapViewHandle | null>;
  /** The viewport that overlays are built for; `null` before the first layout. */
  viewport: Viewport | null;
  /** The newest camera, which can be slightly ahead of `viewport`. */
  cameraRef: RefObject<MapCamera>;
  moveCamera: (changes: Partial<MapCamera>, durationMs: number) => void;
  handleCameraIdle: (camera: MapCamera) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
  releaseFit: () => void;
}

export function useMapCamera(
  initialCamera: MapCamera,
  fit: MapFit | null,
): MapCameraState {
  const mapRef = useRef<MapViewHandle>(null);
  const cameraRef = useRef(initialCamera);
  const releasedFit = useRef<MapFit | null>(null);
  const appliedFit = useRef<MapFit | null>(null);
  const [size, setSize] = useState<Size | null>(null);
  const [overlayCamera, setOverlayCamera] = useState(initialCamera);

  const handleCameraIdle = useCallback((camera: MapCamera) => {
    cameraRef.current = camera;
    setOverlayCamera(previous =>
      isCameraNear(previous, camera) ? previous : camera,
    );
  }, []);

  const releaseFit = useCallback(() => {
    releasedFit.current = appliedFit.current;
  }, []);

  // A camera that follows the aircraft never becomes idle, so the overlays go by its target.
  const setCamera = useCallback(
    (camera: MapCamera, durationMs: number) => {
      handleCameraIdle(camera);
      mapRef.current?.moveCamera(camera, durationMs);
    },
    [handleCameraIdle],
  );

  const moveCamera = useCallback(
    (changes: Partial<MapCamera>, durationMs: number) => {
      releaseFit();
      setCamera({...cameraRef.current, ...changes}, durationMs);
    },
    [releaseFit, setCamera],
  );

  const handleLayout = useCallback(
    ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      const {width, height} = layout;
      if (width === 0 || height === 0) {
        return;
      }
      if (size === null && fit) {
        // The map mounts with this camera, so that the first overlays are the right ones.
        cameraRef.current = getCameraForBounds(
          fit.bounds,
          layout,
          fit.insets,
          fit.maxZoom,
        );
        setOverlayCamera(cameraRef.current);
      }
      if (size?.width !== width || size.height !== height) {
        setSize({width, height});
      }
    },
    [size, fit],
  );

  useEffect(() => {
    if (size && fit && fit !== releasedFit.current) {
      appliedFit.current = fit;
      setCamera(
        getCameraForBounds(fit.bounds, size, fit.insets, fit.maxZoom),
        FIT_DURATION_MS,
      );
    }
  }, [fit, size, setCamera]);

  const viewport = useMemo(
    () => size && {camera: overlayCamera, size},
    [overlayCamera, size],
  );
  return {
    mapRef,
    viewport,
    cameraRef,
    moveCamera,
    handleCameraIdle,
    handleLayout,
    releaseFit,
  };
}
