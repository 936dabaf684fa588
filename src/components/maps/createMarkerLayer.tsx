import type {TFunction} from 'i18next';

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
  switch (marker.kind) {
    case 'aerodrome':
      return [
        marker.aerodrome.icao,
        marker.aerodrome.name,
        marker.station?.label,
        marker.hasFuel && t('markers.fuel'),
      ]
        .filter(Boolean)
        .join(', ');
    case 'navPoint':
      return `${t(`search:pointKind.${marker.navPoint.kind}`)} ${marker.label}`;
    case 'routePoint':
      return t('markers.routePoint', {
        number: marker.pointIndex + 1,
        label: marker.label,
      });
    case 'legHandle':
      return t('markers.legHandle', {number: marker.legIndex + 1});
    case 'areaLabel':
      return marker.lines.join(', ');
  }
}

/** What decides the marker's look beyond its label text and layout. */
function getSymbolKey(marker: MarkerOverlay, cameraHeadingDeg: number): string {
  switch (marker.kind) {
    case 'aerodrome':
      return `${marker.aerodrome.kind} ${marker.station?.tone} ${cameraHeadingDeg}`;
    case 'navPoint':
      return `${marker.navPoint.compulsory} ${marker.navPoint.navaidType}`;
    case 'areaLabel':
      return `${marker.isInactive}`;
    default:
      return '';
  }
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
