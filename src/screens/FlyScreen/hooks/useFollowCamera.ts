import {useAtom, useStore} from 'jotai';
import {type RefObject, useEffect, useRef, useState} from 'react';

import {flownTrackAtom, mapOrientationAtom} from '@/atoms/flightTracking';
import {activeRouteAtom} from '@/atoms/route';
import type {MapControl} from '@/components/maps/AirspaceMap';
import {
  type AircraftState,
  getFollowCamera,
  type MapOrientation,
} from '@/domain/flightTracking';
import {type MapCamera, POLAND_CAMERA} from '@/domain/mapOverlays';

export interface FollowCamera {
  mapRef: RefObject<MapControl | null>;
  initialCamera: MapCamera;
  isFollowing: boolean;
  orientation: MapOrientation;
  setIsFollowing: (isFollowing: boolean) => void;
  toggleOrientation: () => void;
}

/** About 28 NM across a phone. */
const FLIGHT_ZOOM = 9.5;
/** Shorter than the time between fixes, so that one movement ends before the next. */
const MOVE_DURATION_MS = 300;

/** A change of `mapHeight` brings the aircraft back into view without a new fix. */
export function useFollowCamera(
  aircraft: AircraftState | null,
  mapHeight: number,
): FollowCamera {
  const store = useStore();
  const mapRef = useRef<MapControl>(null);
  const [orientation, setOrientation] = useAtom(mapOrientationAtom);
  const [isFollowing, setIsFollowing] = useState(true);
  const [initialCamera] = useState((): MapCamera => {
    const {lat, lon} =
      store.get(flownTrackAtom).at(-1) ??
      store.get(activeRouteAtom).points[0] ??
      POLAND_CAMERA.center;
    return {center: {lat, lon}, zoom: FLIGHT_ZOOM, headingDeg: 0};
  });

  useEffect(() => {
    const camera = mapRef.current?.getCamera();
    if (isFollowing && aircraft && camera && mapHeight > 0) {
      mapRef.current?.moveCamera(
        getFollowCamera(camera, mapHeight, aircraft, orientation),
        MOVE_DURATION_MS,
      );
    }
  }, [aircraft, isFollowing, orientation, mapHeight]);

  return {
    mapRef,
    initialCamera,
    isFollowing,
    orientation,
    setIsFollowing,
    toggleOrientation: () =>
      setOrientation(orientation === 'NORTH_UP' ? 'TRACK_UP' : 'NORTH_UP'),
  };
}
