import {useMemo, type ReactElement} from 'react';
import {Polyline} from 'react-native-maps';

import type {MapPolyline} from '@/platform/MapView';

import {toLatLng} from './conversions';

export function NativePolyline({
  polyline,
}: {
  polyline: MapPolyline;
}): ReactElement {
  const {positions} = polyline;
  const coordinates = useMemo(() => positions.map(toLatLng), [positions]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={polyline.color}
      strokeWidth={polyline.width}
      zIndex={polyline.zIndex}
      lineCap="round"
      lineJoin="round"
      geodesic
      tappable={false}
    />
  );
}
