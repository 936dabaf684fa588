import type {TFunction} from 'i18next';
import {match} from 'ts-pattern';

import type {MarkerOverlay} from '@/domain/mapOverlays';
import type {MapLayer, MapMarker} from '@/platform/MapView';

import {OverlayMarkerView} from './markers/OverlayMarkerView';
import {MARKER_Z_INDICES} from './zIndices';

export interface MarkerLayerOptions {
  t: TFunction<['map', 'search']>;
  isDark: boolean;
  cameraHeadingDeg: number;
  areAerodromesPressable: boolean;
  arePointsPressable: boolean;
  isRouteEditable: boolean;
  /** A dropped marker stays where the finger left it, so each drag gives the draggable markers new keys. */
  dragCount: number;
}

function getAccessibilityLabel(
  marker: MarkerOverlay,
  t: TFunction<['map', 'search']>,
): string {
  return match(marker)
    .with({kind: 'aerodrome'}, ({aerodrome, station, hasFuel}) =>
      [
        aerodrome.icao,
        aerodrome.name,
        station?.label,
        hasFuel && t('markers.fuel'),
      ]
        .filter(Boolean)
        .join(', '),
    )
    .with(
      {kind: 'navPoint'},
      ({navPoint, label}) =>
        `${t(`search:pointKind.${navPoint.kind}`)} ${label}`,
    )
    .with({kind: 'routePoint'}, ({pointIndex, label}) =>
      t('markers.routePoint', {number: pointIndex + 1, label}),
    )
    .with({kind: 'legHandle'}, ({legIndex}) =>
      t('markers.legHandle', {number: legIndex + 1}),
    )
    .with({kind: 'areaLabel'}, ({lines}) => lines.join(', '))
    .exhaustive();
}

/** What decides the marker's look beyond its label text and layout. */
function getSymbolKey(marker: MarkerOverlay, cameraHeadingDeg: number): string {
  return match(marker)
    .with(
      {kind: 'aerodrome'},
      ({aerodrome, station}) =>
        `${aerodrome.kind} ${station?.tone} ${cameraHeadingDeg}`,
    )
    .with(
      {kind: 'navPoint'},
      ({navPoint}) => `${navPoint.compulsory} ${navPoint.navaidType}`,
    )
    .with({kind: 'areaLabel'}, ({isInactive}) => `${isInactive}`)
    .otherwise(() => '');
}

function createMarker(
  marker: MarkerOverlay,
  options: MarkerLayerOptions,
): MapMarker {
  const {size, anchor, labelFrame} = marker.layout;
  const accessibilityLabel = getAccessibilityLabel(marker, options.t);
  const isDraggable =
    options.isRouteEditable &&
    (marker.kind === 'routePoint' || marker.kind === 'legHandle');
  return {
    key: isDraggable ? `${marker.key}:${options.dragCount}` : marker.key,
    position: marker.position,
    content: (
      <OverlayMarkerView
        marker={marker}
        cameraHeadingDeg={options.cameraHeadingDeg}
      />
    ),
    contentKey: [
      accessibilityLabel,
      getSymbolKey(marker, options.cameraHeadingDeg),
      labelFrame?.x,
      labelFrame?.y,
      options.isDark,
    ].join('|'),
    size,
    anchor,
    zIndex: MARKER_Z_INDICES[marker.kind],
    accessibilityLabel,
    isPressable:
      marker.kind === 'aerodrome'
        ? options.areAerodromesPressable
        : options.arePointsPressable && marker.kind !== 'areaLabel',
    isDraggable,
  };
}

/** The layer's markers are in the order of `markers`. */
export function createMarkerLayer(
  markers: readonly MarkerOverlay[],
  options: MarkerLayerOptions,
): MapLayer {
  return {
    key: 'markers',
    polygons: [],
    polylines: [],
    markers: markers.map(marker => createMarker(marker, options)),
  };
}
