import {
  type BoundingBox,
  expandBoundingBox,
  getBoundingBox,
} from './boundingBox';
import {
  EARTH_RADIUS_NM,
  getAngleDifferenceDeg,
  normalizeDegrees,
  type Position,
  toDegrees,
  toRadians,
} from './position';

/** A great circle stays within `MAX_CHORD_OFFSET_NM` of a chord this long, up to 70° latitude. */
const CHORD_LENGTH_NM = 50;
const MAX_CHORD_OFFSET_NM = 0.3;

/** Great-circle distance (haversine). */
export function getDistanceNm(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial true bearing in [0, 360); 0 for identical positions. */
export function getBearingDeg(from: Position, to: Position): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const deltaLon = toRadians(to.lon - from.lon);
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}

/** The position `distanceNm` from `from` on the initial true bearing `bearingDeg`. */
export function getDestination(
  from: Position,
  bearingDeg: number,
  distanceNm: number,
): Position {
  const angle = distanceNm / EARTH_RADIUS_NM;
  const bearing = toRadians(bearingDeg);
  const fromLat = toRadians(from.lat);
  const sinLat =
    Math.sin(fromLat) * Math.cos(angle) +
    Math.cos(fromLat) * Math.sin(angle) * Math.cos(bearing);
  const deltaLon = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(fromLat),
    Math.cos(angle) - Math.sin(fromLat) * sinLat,
  );
  return {
    lat: toDegrees(Math.asin(sinLat)),
    lon: getAngleDifferenceDeg(0, from.lon + toDegrees(deltaLon)),
  };
}

/** The position on the great circle at `fraction` (0 is `from`, 1 is `to`). */
export function interpolatePosition(
  from: Position,
  to: Position,
  fraction: number,
): Position {
  return getDestination(
    from,
    getBearingDeg(from, to),
    getDistanceNm(from, to) * fraction,
  );
}

export type TrackOffset = {
  /** From the leg's start; negative before it, above the leg's length past its end. */
  alongTrackNm: number;
  /** Positive to the right of the track. */
  crossTrackNm: number;
};

export function getTrackOffset(
  position: Position,
  from: Position,
  to: Position,
): TrackOffset {
  const angle = getDistanceNm(from, position) / EARTH_RADIUS_NM;
  const relativeBearing = toRadians(
    getBearingDeg(from, position) - getBearingDeg(from, to),
  );
  return {
    alongTrackNm:
      EARTH_RADIUS_NM *
      Math.atan2(Math.sin(angle) * Math.cos(relativeBearing), Math.cos(angle)),
    crossTrackNm:
      EARTH_RADIUS_NM * Math.asin(Math.sin(angle) * Math.sin(relativeBearing)),
  };
}

/** Distance to the nearest point of the leg, its ends included. */
export function getDistanceToLegNm(
  position: Position,
  from: Position,
  to: Position,
): number {
  const {alongTrackNm, crossTrackNm} = getTrackOffset(position, from, to);
  if (alongTrackNm <= 0) {
    return getDistanceNm(position, from);
  }
  if (alongTrackNm >= getDistanceNm(from, to)) {
    return getDistanceNm(position, to);
  }
  return Math.abs(crossTrackNm);
}

/** Positions along the great circle, both ends included, at most `maxStepNm` apart. */
export function densifyLeg(
  from: Position,
  to: Position,
  maxStepNm: number,
): Position[] {
  const distanceNm = getDistanceNm(from, to);
  const bearingDeg = getBearingDeg(from, to);
  const stepCount = Math.max(1, Math.ceil(distanceNm / maxStepNm));
  const positions = [from];
  for (let step = 1; step < stepCount; step++) {
    positions.push(
      getDestination(from, bearingDeg, (distanceNm * step) / stepCount),
    );
  }
  positions.push(to);
  return positions;
}

/** Contains everything within `marginNm` of the great circle `from`–`to`. */
export function getLegBoundingBox(
  from: Position,
  to: Position,
  marginNm = 0,
): BoundingBox {
  return expandBoundingBox(
    getBoundingBox(densifyLeg(from, to, CHORD_LENGTH_NM)),
    marginNm + MAX_CHORD_OFFSET_NM,
  );
}
