import L from 'leaflet';
import {memo, useEffect} from 'react';

import {isSamePolygon, type MapPolygon} from '@/platform/MapView';

import {getRenderer, toLatLng} from './leafletPanes';

interface Props {
  map: L.Map;
  polygon: MapPolygon;
}

function PreviewPolygonView({map, polygon}: Props): null {
  useEffect(() => {
    const rings = [polygon.outline, ...polygon.holes];
    const path = L.polygon(
      rings.map(ring => ring.map(toLatLng)),
      {
        renderer: getRenderer(map, polygon.zIndex),
        interactive: false,
        smoothFactor: 0,
        color: polygon.strokeColor,
        weight: polygon.strokeWidth,
        fillColor: polygon.fillColor,
        fillOpacity: 1,
      },
    ).addTo(map);
    return () => {
      path.remove();
    };
  }, [map, polygon]);
  return null;
}

export const PreviewPolygon = memo(
  PreviewPolygonView,
  (previous, next) =>
    previous.map === next.map && isSamePolygon(previous.polygon, next.polygon),
);
