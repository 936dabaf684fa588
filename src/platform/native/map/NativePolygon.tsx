import {memo, useMemo, type ReactElement} from 'react';
import {Polygon} from 'react-native-maps';

import {isSamePolygon, type MapPolygon} from '@/platform/MapView';

import {toLatLng} from './conversions';

function NativePolygonView({polygon}: {polygon: MapPolygon}): ReactElement {
  const {outline, holes} = polygon;
  const coordinates = useMemo(() => outline.map(toLatLng), [outline]);
  const holeCoordinates = useMemo(
    () => holes.map(hole => hole.map(toLatLng)),
    [holes],
  );
  return (
    <Polygon
      coordinates={coordinates}
      holes={holeCoordinates}
      strokeColor={polygon.strokeColor}
      strokeWidth={polygon.strokeWidth}
      fillColor={polygon.fillColor}
      zIndex={polygon.zIndex}
      tappable={false}
    />
  );
}

export const NativePolygon = memo(NativePolygonView, (previous, next) =>
  isSamePolygon(previous.polygon, next.polygon),
);
