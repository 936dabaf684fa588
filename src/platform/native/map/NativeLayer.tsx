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
  return (
    <>
      {layer.polygons.map(polygon => (
        <NativePolygon key={polygon.key} polygon={polygon} />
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
