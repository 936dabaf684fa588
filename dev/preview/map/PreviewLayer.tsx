import type L from 'leaflet';
import {memo, type ReactElement} from 'react';

import type {MapLayer, MarkerHandlers} from '@/platform/MapView';

import {PreviewMarker} from './PreviewMarker';
import {PreviewPolygon} from './PreviewPolygon';
import {PreviewPolyline} from './PreviewPolyline';

interface Props {
  map: L.Map;
  layer: MapLayer;
  handlers: MarkerHandlers;
}

function PreviewLayerView({map, layer, handlers}: Props): ReactElement {
  return (
    <>
      {layer.polygons.map(polygon => (
        <PreviewPolygon key={polygon.key} map={map} polygon={polygon} />
      ))}
      {layer.polylines.map(polyline => (
        <PreviewPolyline key={polyline.key} map={map} polyline={polyline} />
      ))}
      {layer.markers.map(marker => (
        <PreviewMarker
          key={marker.key}
          map={map}
          marker={marker}
          handlers={handlers}
        />
      ))}
    </>
  );
}

export const PreviewLayer = memo(PreviewLayerView);
