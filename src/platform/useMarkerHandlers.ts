import {useEffect, useMemo, useRef} from 'react';

import type {MapViewProps, MarkerHandlers} from './MapView';

/** The result keeps its identity, so new callback props render no layer again. */
export function useMarkerHandlers(props: MapViewProps): MarkerHandlers {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  return useMemo(
    () => ({
      onPress: marker => {
        if (marker.isPressable) {
          latestProps.current.onMarkerPress?.(marker.key);
        } else {
          // Android reports a press on every marker, whatever its `tappable` prop.
          latestProps.current.onPress?.(marker.position);
        }
      },
      onDragEnd: (marker, position) =>
        latestProps.current.onMarkerDragEnd?.(marker.key, position),
    }),
    [],
  );
}
