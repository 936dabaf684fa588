import {useImperativeHandle, useState, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import type {MapViewProps} from '@/platform/MapView';

/**
 * Renders markers as views and reaches every camera at once. Tests read `camera` and `layers` from
 * the props of `getByTestId('map')`, and send gestures with `fireEvent(map, 'doublePress', position)`.
 */
export default function FakeMapView({
  ref,
  ...props
}: MapViewProps): ReactElement {
  const [camera, setCamera] = useState(props.initialCamera);
  const {layers, onCameraIdle, onMarkerPress} = props;

  useImperativeHandle(ref, () => ({
    moveCamera: nextCamera => {
      setCamera(nextCamera);
      onCameraIdle?.(nextCamera);
    },
  }));

  const inspectedProps = {...props, camera};
  return (
    <View testID="map" {...inspectedProps}>
      {layers
        .flatMap(layer => layer.markers)
        .map(marker => (
          <Pressable
            key={marker.key}
            testID={`marker:${marker.key}`}
            role={marker.isPressable ? 'button' : 'img'}
            aria-label={marker.accessibilityLabel}
            disabled={!marker.isPressable}
            onPress={() => onMarkerPress?.(marker.key)}>
            {marker.content}
          </Pressable>
        ))}
    </View>
  );
}
