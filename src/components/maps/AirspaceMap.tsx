import {useAtomValue} from 'jotai';
import {
  useDeferredValue,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {activeRouteAtom} from '@/atoms/route';
import type {Position} from '@/domain/geo';
import {
  findSnapPoint,
  MAX_ZOOM,
  NO_INSETS,
  POLAND_BOUNDS,
  POLAND_CAMERA,
  type MapCamera,
  type MarkerOverlay,
  type Viewport,
} from '@/domain/mapOverlays';
import type {Route, RoutePoint} from '@/domain/route/route';
import type {Aerodrome} from '@/generated';
import type {MapLayer, MapViewProps} from '@/platform/MapView';
import {usePlatformServices} from '@/platform/PlatformServicesContext';
import {useIsDarkTheme, useThemeColors} from '@/theme';

import {createAirspaceLayer} from './createAirspaceLayer';
import {createMarkerLayer} from './createMarkerLayer';
import {createRouteLayer} from './createRouteLayer';
import {useMapCamera, type MapFit} from './hooks/useMapCamera';
import {useMapOverlays, type OverlayOptions} from './hooks/useMapOverlays';
import {MapCaptions} from './MapCaptions';

const POLAND_FIT: MapFit = {
  bounds: POLAND_BOUNDS,
  insets: NO_INSETS,
  maxZoom: MAX_ZOOM,
};

export interface MapControl {
  moveCamera(changes: Partial<MapCamera>, durationMs: number): void;
  getCamera(): MapCamera;
  /** `null` before the first layout. */
  getViewport(): Viewport | null;
  /** The drawn aerodrome or point that lies under a finger at `position`, or `null`. */
  findSnapPoint(position: Position): RoutePoint | null;
}

export interface AirspaceMapProps
  extends
    OverlayOptions,
    Pick<
      MapViewProps,
      | 'attributionInset'
      | 'onCameraIdle'
      | 'onUserPan'
      | 'onPress'
      | 'onDoublePress'
      | 'onLongPress'
    > {
  ref?: Ref<MapControl>;
  /** Without it and without `fit`, the map shows Poland. */
  initialCamera?: MapCamera | null;
  fit?: MapFit | null;
  /** Defaults to the active route. */
  route?: Pick<Route, 'points'>;
  activeLegIndex?: number | null;
  /** Drawn on top. It may change every second: that renders no other layer again. */
  liveLayer?: MapLayer;
  onAerodromePress?: (aerodrome: Aerodrome) => void;
  /** For nav points, route points and leg handles. */
  onPointPress?: (marker: MarkerOverlay) => void;
  onMarkerDragEnd?: (marker: MarkerOverlay, position: Position) => void;
}

/** Zones, aerodromes, points and the route over the base map. It fills its parent and loads its own data. */
export function AirspaceMap({ref, ...props}: AirspaceMapProps): ReactElement {
  const {
    initialCamera,
    activeLegIndex = null,
    isRouteEditable = false,
    liveLayer,
    attributionInset = 0,
  } = props;
  const {t} = useTranslation(['map', 'search']);
  const {MapView} = usePlatformServices();
  const colors = useThemeColors();
  const isDark = useIsDarkTheme();
  const activeRoute = useAtomValue(activeRouteAtom);
  const routePoints = (props.route ?? activeRoute).points;
  const [defaultFit] = useState(initialCamera ? null : POLAND_FIT);
  const [latestDragCount, setDragCount] = useState(0);
  const camera = useMapCamera(
    initialCamera ?? POLAND_CAMERA,
    props.fit === undefined ? defaultFit : props.fit,
  );
  const {viewport, cameraRef} = camera;
  const overlays = useMapOverlays(viewport, routePoints, props);

  const areAerodromesPressable = props.onAerodromePress !== undefined;
  const arePointsPressable = props.onPointPress !== undefined;
  // Deferred like the overlays, with which they must change together.
  const dragCount = useDeferredValue(latestDragCount);
  const {zoom, headingDeg: cameraHeadingDeg} =
    useDeferredValue(viewport)?.camera ?? POLAND_CAMERA;
  const airspaceLayer = useMemo(
    () => overlays && createAirspaceLayer(overlays, zoom, colors),
    [overlays, zoom, colors],
  );
  const routeLayer = useMemo(
    () => createRouteLayer(routePoints, activeLegIndex, colors),
    [routePoints, activeLegIndex, colors],
  );
  const markerLayer = useMemo(
    () =>
      createMarkerLayer(overlays?.markers ?? [], {
        t,
        isDark,
        cameraHeadingDeg,
        areAerodromesPressable,
        arePointsPressable,
        isRouteEditable,
        dragCount,
      }),
    [
      overlays,
      t,
      isDark,
      cameraHeadingDeg,
      areAerodromesPressable,
      arePointsPressable,
      isRouteEditable,
      dragCount,
    ],
  );
  const layers = useMemo(
    () =>
      [airspaceLayer, routeLayer, markerLayer, liveLayer].filter(
        layer => !!layer,
      ),
    [airspaceLayer, routeLayer, markerLayer, liveLayer],
  );

  useImperativeHandle(ref, () => ({
    moveCamera: camera.moveCamera,
    getCamera: () => cameraRef.current,
    getViewport: () =>
      viewport && {camera: cameraRef.current, size: viewport.size},
    findSnapPoint: position =>
      findSnapPoint(
        overlays?.markers ?? [],
        routePoints,
        position,
        cameraRef.current,
      ),
  }));

  function findMarker(markerKey: string): MarkerOverlay | undefined {
    return overlays?.markers[
      markerLayer.markers.findIndex(({key}) => key === markerKey)
    ];
  }

  function handleMarkerPress(markerKey: string): void {
    const marker = findMarker(markerKey);
    if (marker?.kind === 'aerodrome') {
      props.onAerodromePress?.(marker.aerodrome);
    } else if (marker) {
      props.onPointPress?.(marker);
    }
  }

  function handleMarkerDragEnd(markerKey: string, position: Position): void {
    const marker = findMarker(markerKey);
    setDragCount(count => count + 1);
    if (marker) {
      props.onMarkerDragEnd?.(marker, position);
    }
  }

  return (
    <View
      testID="airspace-map"
      className="flex-1 overflow-hidden bg-background"
      onLayout={camera.handleLayout}>
      {viewport && (
        <MapView
          ref={camera.mapRef}
          initialCamera={viewport.camera}
          layers={layers}
          isDark={isDark}
          accessibilityLabel={t('mapLabel')}
          attributionInset={attributionInset}
          onCameraIdle={idleCamera => {
            camera.handleCameraIdle(idleCamera);
            props.onCameraIdle?.(idleCamera);
          }}
          onUserPan={() => {
            camera.releaseFit();
            props.onUserPan?.();
          }}
          onPress={props.onPress}
          onDoublePress={props.onDoublePress}
          onLongPress={props.onLongPress}
          onMarkerPress={handleMarkerPress}
          onMarkerDragEnd={handleMarkerDragEnd}
        />
      )}
      <MapCaptions
        omittedZoneCount={overlays?.omittedZoneCount ?? 0}
        bottomInset={attributionInset}
      />
    </View>
  );
}
