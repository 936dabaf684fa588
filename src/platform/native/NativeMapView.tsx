import {useImperativeHandle, useRef, useState, type ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
import MapView, {PROVIDER_GOOGLE, type MapPressEvent} from 'react-native-maps';

import {MAX_ZOOM, MIN_ZOOM} from '@/domain/mapOverlays';
import type {MapViewProps} from '@/platform/MapView';
import {useMarkerHandlers} from '@/platform/useMarkerHandlers';
import {usePressRecognizer} from '@/platform/usePressRecognizer';

import {fromLatLng, fromNativeCamera, toNativeCamera} from './map/conversions';
import {DARK_MAP_STYLE, LIGHT_MAP_STYLE} from './map/googleMapStyles';
import {NativeLayer} from './map/NativeLayer';

const DOUBLE_TAP_ZOOM_DURATION_MS = 400;
const RESTORE_DURATION_MS = 200;

export default function NativeMapView({
  ref,
  ...props
}: MapViewProps): ReactElement {
  const {attributionInset = 0} = props;
  const [initialCamera] = useState(props.initialCamera);
  const map = useRef<MapView>(null);
  const isReady = useRef(false);
  /** The camera that was last requested, or where a movement last ended. */
  const targetCamera = useRef(initialCamera);
  const isUndoingZoom = useRef(false);
  const markerHandlers = useMarkerHandlers(props);
  const recognizePress = usePressRecognizer(props);

  function applyTargetCamera(durationMs: number): void {
    const camera = toNativeCamera(targetCamera.current);
    if (durationMs === 0) {
      map.current?.setCamera(camera);
    } else {
      map.current?.animateCamera(camera, {duration: durationMs});
    }
  }

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) => {
      targetCamera.current = camera;
      if (isReady.current && !isUndoingZoom.current) {
        applyTargetCamera(durationMs);
      }
    },
  }));

  async function handleCameraIdle(): Promise<void> {
    const previousTarget = targetCamera.current;
    // The event's region has no heading or zoom. The request rejects if the view unmounts first.
    const camera = await map.current?.getCamera().catch(() => null);
    const isSuperseded =
      !isReady.current ||
      isUndoingZoom.current ||
      targetCamera.current !== previousTarget;
    if (camera && !isSuperseded) {
      targetCamera.current = fromNativeCamera(camera);
      props.onCameraIdle?.(targetCamera.current);
    }
  }

  function handlePress({nativeEvent}: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') {
      return;
    }
    const position = fromLatLng(nativeEvent.coordinate);
    if (Platform.OS === 'ios') {
      // Google Maps on iOS has no onDoublePress; with zoomTapEnabled off it reports both taps.
      recognizePress(position, nativeEvent.position);
    } else {
      props.onPress?.(position);
    }
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={props.accessibilityLabel}
      initialCamera={toNativeCamera(initialCamera)}
      customMapStyle={props.isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      userInterfaceStyle={props.isDark ? 'dark' : 'light'}
      // Equal top and bottom padding keeps the camera's centre in the centre of the view.
      mapPadding={{
        top: attributionInset,
        bottom: attributionInset,
        left: 0,
        right: 0,
      }}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      zoomTapEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsCompass={false}
      showsBuildings={false}
      showsIndoors={false}
      onMapReady={() => {
        // Android detaches a covered screen's map, and on return restores the camera saved at that time.
        isReady.current = true;
        applyTargetCamera(0);
      }}
      onRegionChangeStart={(_region, {isGesture}) => {
        if (isGesture && !isUndoingZoom.current) {
          props.onUserPan?.();
        }
      }}
      onRegionChangeComplete={handleCameraIdle}
      onPress={handlePress}
      onDoublePress={({nativeEvent}) => {
        // Android ignores zoomTapEnabled, so its double-tap zoom is undone afterwards.
        isUndoingZoom.current = true;
        setTimeout(() => {
          isUndoingZoom.current = false;
          applyTargetCamera(RESTORE_DURATION_MS);
        }, DOUBLE_TAP_ZOOM_DURATION_MS);
        props.onDoublePress?.(fromLatLng(nativeEvent.coordinate));
      }}
      onLongPress={({nativeEvent}) =>
        props.onLongPress?.(fromLatLng(nativeEvent.coordinate))
      }>
      {props.layers.map(layer => (
        <NativeLayer key={layer.key} layer={layer} handlers={markerHandlers} />
      ))}
    </MapView>
  );
}
