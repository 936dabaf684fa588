import L from 'leaflet';
import {useEffect} from 'react';

import {densifyLeg} from '@/domain/geo';
import type {MapPolyline} from '@/platform/MapView';

import {getRenderer, toLatLng} from './leafletPanes';

const GREAT_CIRCLE_STEP_NM = 10;

interface Props {
  map: L.Map;
  polyline: MapPolyline;
}

export function PreviewPolyline({map, polyline}: Props): null {
  const {positions, color, width, zIndex} = polyline;
  useEffect(() => {
    const vertices = positions
      .slice(1)
      .flatMap((to, index) =>
        densifyLeg(positions[index], to, GREAT_CIRCLE_STEP_NM),
      );
    const path = L.polyline(vertices.map(toLatLng), {
      renderer: getRenderer(map, zIndex),
      interactive: false,
      color,
      weight: width,
    }).addTo(map);
    return () => {
      path.remove();
    };
  }, [map, positions, color, width, zIndex]);
  return null;
}
