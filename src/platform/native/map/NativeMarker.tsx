import {memo, useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Marker} from 'react-native-maps';

import {
  isSameMarker,
  type MapMarker,
  type MarkerHandlers,
} from '@/platform/MapView';

import {fromLatLng, toLatLng} from './conversions';

/** Time for SVG content to draw before the marker's bitmap is frozen. */
const VIEW_TRACKING_DURATION_MS = 400;

interface Props {
  marker: MapMarker;
  handlers: MarkerHandlers;
}

function NativeMarkerView({marker, handlers}: Props): ReactElement {
  const {anchor, contentKey, size} = marker;
  const [drawnContentKey, setDrawnContentKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setDrawnContentKey(contentKey),
      VIEW_TRACKING_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      identifier={marker.key}
      coordinate={toLatLng(marker.position)}
      anchor={{x: anchor.x / size.width, y: anchor.y / size.height}}
      flat={marker.rotationDeg !== undefined}
      rotation={marker.rotationDeg ?? 0}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={drawnContentKey !== contentKey}
      tappable={marker.isPressable === true}
      draggable={marker.isDraggable === true}
      onPress={() => handlers.onPress(marker)}
      onDragEnd={event =>
        handlers.onDragEnd(marker, fromLatLng(event.nativeEvent.coordinate))
      }>
      <View collapsable={false} style={size}>
        {marker.content}
      </View>
    </Marker>
  );
}

export const NativeMarker = memo(
  NativeMarkerView,
  (previous, next) =>
    previous.handlers === next.handlers &&
    isSameMarker(previous.marker, next.marker),
);
