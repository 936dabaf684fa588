import L from 'leaflet';
import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';

import {MAX_ZOOM, MIN_ZOOM, type MapCamera} from '@/domain/mapOverlays';
import type {MapViewHandle} from '@/platform/MapView';

import {toLatLng} from './leafletPanes';

interface LeafletMap extends MapViewHandle {
  /** `null` until the element is mounted. */
  map: L.Map | null;
  /** The camera at the end of the last movement. */
  idleCamera: MapCamera;
  getCamera: () => MapCamera;
}

export function useLeafletMap(
  element: RefObject<HTMLDivElement | null>,
  initialCamera: MapCamera,
): LeafletMap {
  const [map, setMap] = useState<L.Map | null>(null);
  const [idleCamera, setIdleCamera] = useState(initialCamera);
  const mountedMap = useRef<L.Map | null>(null);
  const requestedCamera = useRef(initialCamera);

  const getCamera = useCallback((): MapCamera => {
    if (!mountedMap.current) {
      return requestedCamera.current;
    }
    const {lat, lng} = mountedMap.current.getCenter();
    return {
      center: {lat, lon: lng},
      zoom: mountedMap.current.getZoom(),
      headingDeg: requestedCamera.current.headingDeg,
    };
  }, []);

  const moveCamera = useCallback((camera: MapCamera, durationMs: number) => {
    const leafletMap = mountedMap.current;
    const isSameHeading =
      requestedCamera.current.headingDeg === camera.headingDeg;
    requestedCamera.current = camera;
    // Leaflet animates pans only; a zoom or a rotation is applied at once.
    const animate =
      durationMs > 0 && isSameHeading && leafletMap?.getZoom() === camera.zoom;
    leafletMap?.setView(toLatLng(camera.center), camera.zoom, {
      animate,
      duration: durationMs / 1000,
      easeLinearity: 1,
    });
    if (camera.headingDeg === 0) {
      leafletMap?.dragging.enable();
    } else {
      leafletMap?.dragging.disable();
    }
  }, []);

  useEffect(() => {
    if (!element.current) {
      return;
    }
    const leafletMap = L.map(element.current, {
      attributionControl: false,
      zoomControl: false,
      doubleClickZoom: false,
      fadeAnimation: false,
      keyboard: false,
      tapHold: false,
      trackResize: false,
      zoomSnap: 0,
      wheelPxPerZoomLevel: 40,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
    });
    mountedMap.current = leafletMap;
    moveCamera(requestedCamera.current, 0);
    leafletMap.on('moveend', () => setIdleCamera(getCamera()));
    setMap(leafletMap);
    return () => {
      mountedMap.current = null;
      leafletMap.stop();
      // Leaflet's canvas can have an uncancellable redraw queued, which throws once the map is removed.
      requestAnimationFrame(() => leafletMap.remove());
    };
  }, [element, getCamera, moveCamera]);

  return {map, idleCamera, getCamera, moveCamera};
}
