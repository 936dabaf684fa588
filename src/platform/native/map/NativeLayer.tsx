import {memo, type ReactElement} from 'react';

import type {MapLayer, MarkerHandlers} from '@/platform/MapView';

import {NativeMarker} from './NativeMarker';
import {NativePolygon} from './NativePolygon';
import {NativePolyline} from './NativePolyline';

interface Props {
  layer: MapLayer;
  handlers: MarkerHandlers;
}

function NativeLayerView({layer, handlers}: Props): ReactElement {
  // On iOS, a polygon that changes its index among its siblings loses its path and is never drawn
  // again. Siblings are ordered by zIndex, so the order is fixed and a new zIndex remounts.
  const polygons = [...layer.polygons].sort((first, second) =>
    first.key < second.key ? -1 : 1,
  );
  return (
    <>
      {polygons.map(polygon => (
        <NativePolygon
          key={`${polygon.key}:${polygon.zIndex}`}
          polygon={polygon}
        />
      ))}
      {layer.polylines.map(polyline => (
        <NativePolyline key={polyline.key} polyline={polyline} />
      ))}
      {layer.markers.map(marker => (
        <NativeMarker key={marker.key} marker={marker} handlers={handlers} />
      ))}
    </>
  );
}

export const NativeLayer = memo(NativeLayerView);
