import L from 'leaflet';
import {memo, useEffect, useState, type ReactElement} from 'react';
import {createPortal} from 'react-dom';
import {View} from 'react-native';

import {
  isSameMarker,
  type MapMarker,
  type MarkerHandlers,
} from '@/platform/MapView';

import {toLatLng} from './leafletPanes';

/** Leaflet adds a marker's y coordinate to its z-index. */
const Z_INDEX_STEP = 10_000;

interface Props {
  map: L.Map;
  marker: MapMarker;
  handlers: MarkerHandlers;
}

function PreviewMarkerView({map, marker, handlers}: Props): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const {anchor, size, isPressable = false, isDraggable = false} = marker;
  const isInteractive = isPressable || isDraggable;

  useEffect(() => {
    const leafletMarker = L.marker(toLatLng(marker.position), {
      icon: L.divIcon({html: element, className: '', iconSize: [0, 0]}),
      zIndexOffset: marker.zIndex * Z_INDEX_STEP,
      interactive: isInteractive,
      draggable: isDraggable,
      keyboard: false,
    }).addTo(map);
    leafletMarker.on('dragend', () => {
      const {lat, lng} = leafletMarker.getLatLng();
      handlers.onDragEnd(marker, {lat, lon: lng});
    });
    leafletMarker.on('click', () => handlers.onPress(marker));
    return () => {
      leafletMarker.remove();
    };
  }, [map, element, marker, handlers, isInteractive, isDraggable]);

  const rotation =
    marker.rotationDeg === undefined
      ? 'var(--map-heading)'
      : `${marker.rotationDeg}deg`;
  return createPortal(
    <div
      data-marker={marker.key}
      role={isPressable ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      aria-hidden={marker.accessibilityLabel === undefined}
      style={{
        position: 'absolute',
        left: -anchor.x,
        top: -anchor.y,
        transformOrigin: `${anchor.x}px ${anchor.y}px`,
        transform: `rotate(${rotation})`,
        pointerEvents: isInteractive ? 'auto' : 'none',
      }}>
      <View style={[size, {pointerEvents: 'none'}]}>{marker.content}</View>
    </div>,
    element,
  );
}

export const PreviewMarker = memo(
  PreviewMarkerView,
  (previous, next) =>
    previous.map === next.map && isSameMarker(previous.marker, next.marker),
);
