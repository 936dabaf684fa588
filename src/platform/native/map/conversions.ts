import type {Camera, LatLng} from 'react-native-maps';

import type {Position} from '@/domain/geo';
import type {MapCamera} from '@/domain/mapOverlays';

export function toLatLng({lat, lon}: Position): LatLng {
  return {latitude: lat, longitude: lon};
}

export function fromLatLng({latitude, longitude}: LatLng): Position {
  return {lat: latitude, lon: longitude};
}

export function toNativeCamera({center, zoom, headingDeg}: MapCamera): Camera {
  return {center: toLatLng(center), zoom, heading: headingDeg, pitch: 0};
}

/** `zoom` is optional in the library's type only because Apple Maps reports `altitude` instead. */
export function fromNativeCamera({
  center,
  zoom = 0,
  heading,
}: Camera): MapCamera {
  return {center: fromLatLng(center), zoom, headingDeg: heading};
}
