import {formatCoordinates} from '@/domain/coordinates/formatCoordinates';
import {type Position, getDistanceNm} from '@/domain/geo';
import type {Aerodrome, NavPoint} from '@/generated';

import type {RoutePoint} from './route';

/** About 22 m: above the error of coordinates rounded to whole seconds. */
const SAME_POSITION_TOLERANCE_NM = 0.012;

export function isSamePosition(first: Position, second: Position): boolean {
  return getDistanceNm(first, second) < SAME_POSITION_TOLERANCE_NM;
}

export function createAerodromePoint(aerodrome: Aerodrome): RoutePoint {
  return {
    refKind: 'AERODROME',
    refId: aerodrome.id,
    lat: aerodrome.lat,
    lon: aerodrome.lon,
    label: aerodrome.icao ?? aerodrome.name,
    name: aerodrome.icao === null ? null : aerodrome.name,
    elevationFt: aerodrome.elevationFt,
  };
}

export function createNavPoint(navPoint: NavPoint): RoutePoint {
  // A VFR point's code can be a single letter; pilots report its name.
  const label = navPoint.kind === 'VFR' ? navPoint.name : navPoint.code;
  return {
    refKind: 'NAVPOINT',
    refId: navPoint.id,
    lat: navPoint.lat,
    lon: navPoint.lon,
    label,
    name: navPoint.name === label ? null : navPoint.name,
    elevationFt: null,
  };
}

export function createCoordinatePoint(
  position: Position,
  label: string = formatCoordinates(position),
): RoutePoint {
  return {
    refKind: 'COORD',
    refId: null,
    lat: position.lat,
    lon: position.lon,
    label,
    name: null,
    elevationFt: null,
  };
}
