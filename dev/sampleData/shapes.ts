import {formatCoordinates} from '@/domain/coordinates/formatCoordinates';
import {getDestination} from '@/domain/geo';
import type {Geometry} from '@/generated';

export type LatLon = readonly [lat: number, lon: number];

/** Deterministic value in [0, 1) for `seed`, so the sample is the same in every run. */
export function hashToFraction(seed: string): number {
  let hash = 7;
  for (const character of seed) {
    hash = (hash * 31 + character.charCodeAt(0)) % 1_000_003;
  }
  const value = Math.sin(hash) * 10_000;
  return value - Math.floor(value);
}

export function offsetPoint(
  [lat, lon]: LatLon,
  bearingDeg: number,
  distanceNm: number,
): LatLon {
  const end = getDestination({lat, lon}, bearingDeg, distanceNm);
  return [Number(end.lat.toFixed(5)), Number(end.lon.toFixed(5))];
}

export function createPolygon(...rings: (readonly LatLon[])[]): Geometry {
  return {
    type: 'Polygon',
    coordinates: rings.map(ring =>
      [...ring, ring[0]].map(([lat, lon]) => [lon, lat]),
    ),
  };
}

export function createCircleRing(center: LatLon, radiusNm: number): LatLon[] {
  return Array.from({length: 36}, (_, index) =>
    offsetPoint(center, index * 10, radiusNm),
  );
}

/** A rectangle with rounded ends along `axisDeg`: the usual outline of a control zone. */
export function createStadiumRing(
  center: LatLon,
  axisDeg: number,
  halfLengthNm: number,
  radiusNm: number,
): LatLon[] {
  return [axisDeg, axisDeg + 180].flatMap(endDeg => {
    const endCenter = offsetPoint(center, endDeg, halfLengthNm - radiusNm);
    return [-90, -60, -30, 0, 30, 60, 90].map(angleDeg =>
      offsetPoint(endCenter, endDeg + angleDeg, radiusNm),
    );
  });
}

/** Five to seven vertices at 75 to 115 % of `radiusNm`; one `seed` gives one outline. */
export function createIrregularRing(
  center: LatLon,
  radiusNm: number,
  seed: string,
): LatLon[] {
  const vertexCount = 5 + Math.floor(hashToFraction(seed) * 3);
  return Array.from({length: vertexCount}, (_, index) =>
    offsetPoint(
      center,
      ((index + hashToFraction(`${seed}b${index}`) * 0.5) * 360) / vertexCount,
      radiusNm * (0.75 + hashToFraction(`${seed}r${index}`) * 0.4),
    ),
  );
}

/** A rectangle 2 NM wide from `start`: one segment of a military route. */
export function createCorridorRing(
  start: LatLon,
  bearingDeg: number,
  lengthNm: number,
): LatLon[] {
  const end = offsetPoint(start, bearingDeg, lengthNm);
  return [
    offsetPoint(start, bearingDeg - 90, 1),
    offsetPoint(end, bearingDeg - 90, 1),
    offsetPoint(end, bearingDeg + 90, 1),
    offsetPoint(start, bearingDeg + 90, 1),
  ];
}

export function formatDms([lat, lon]: LatLon): string {
  return formatCoordinates({lat, lon});
}
