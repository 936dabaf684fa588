import 'leaflet/dist/leaflet.css';
import './previewMap.css';

import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';

import type {MapCamera, Size} from '@/domain/mapOverlays';
import {
  DARK_BASE_MAP_COLORS,
  LIGHT_BASE_MAP_COLORS,
} from '@/platform/baseMapColors';
import type {MapViewProps} from '@/platform/MapView';
import {useMarkerHandlers} from '@/platform/useMarkerHandlers';

import {MOVE_CAMERA_EVENT} from './mapElement';
import {PreviewLayer} from './PreviewLayer';
import {Relief} from './Relief';
import {useBaseMap} from './useBaseMap';
import {useCityLabels} from './useCityLabels';
import {useLeafletMap} from './useLeafletMap';
import {usePointerGestures} from './usePointerGestures';

/** Stands in for Google Maps in the browser. A heading rotates a Leaflet map that is larger than the view. */
export default function PreviewMapView({
  ref,
  ...props
}: MapViewProps): ReactElement {
  const viewElement = useRef<HTMLDivElement>(null);
  const leafletElement = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const {map, idleCamera, getCamera, moveCamera} = useLeafletMap(
    leafletElement,
    props.initialCamera,
  );
  const colors = props.isDark ? DARK_BASE_MAP_COLORS : LIGHT_BASE_MAP_COLORS;
  const viewport = useMemo(
    () => ({camera: idleCamera, size}),
    [idleCamera, size],
  );
  const markerHandlers = useMarkerHandlers(props);
  const pointerHandlers = usePointerGestures(
    map,
    () => ({camera: getCamera(), size}),
    props,
  );
  useBaseMap(map, colors);
  useCityLabels(map, viewport, props.layers, colors);
  useImperativeHandle(ref, () => ({moveCamera}), [moveCamera]);

  const reportIdleCamera = useEffectEvent((camera: MapCamera) =>
    props.onCameraIdle?.(camera),
  );
  const reportUserPan = useEffectEvent(() => props.onUserPan?.());
  useEffect(() => reportIdleCamera(idleCamera), [idleCamera]);

  useEffect(() => {
    const element = viewElement.current;
    if (!element) {
      return;
    }
    const observer = new ResizeObserver(([{contentRect}]) => {
      // A screen under another one has `display: none`; a native map keeps its size.
      if (contentRect.width > 0) {
        setSize({width: contentRect.width, height: contentRect.height});
      }
    });
    const handleMoveCamera = (event: Event): void => {
      reportUserPan();
      moveCamera((event as CustomEvent<MapCamera>).detail, 0);
    };
    observer.observe(element);
    element.addEventListener(MOVE_CAMERA_EVENT, handleMoveCamera);
    return () => {
      observer.disconnect();
      element.removeEventListener(MOVE_CAMERA_EVENT, handleMoveCamera);
    };
  }, [moveCamera]);

  const diagonal = Math.ceil(Math.hypot(size.width, size.height));
  const {width, height} =
    idleCamera.headingDeg === 0 ? size : {width: diagonal, height: diagonal};
  useEffect(() => {
    const camera = getCamera();
    if (map && map.getContainer().clientWidth > 0) {
      map.invalidateSize({pan: false});
      moveCamera(camera, 0);
    }
  }, [map, width, height, getCamera, moveCamera]);

  const viewStyle = {
    background: colors.water,
    '--map-heading': `${idleCamera.headingDeg}deg`,
  } as CSSProperties;
  return (
    <div
      ref={viewElement}
      className="preview-map"
      role="region"
      aria-label={props.accessibilityLabel}
      data-camera={JSON.stringify(idleCamera)}
      style={viewStyle}
      {...pointerHandlers}>
      <div className="preview-map-rotation" style={{width, height}}>
        <div ref={leafletElement} />
      </div>
      {map && <Relief map={map} isDark={props.isDark} />}
      {map &&
        props.layers.map(layer => (
          <PreviewLayer
            key={layer.key}
            map={map}
            layer={layer}
            handlers={markerHandlers}
          />
        ))}
    </div>
  );
}
