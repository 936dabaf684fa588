import {z} from 'zod';

import {getDistanceNm, type Position} from '@/domain/geo';
import {positionSchema} from '@/domain/route/route';

export const trackPointSchema = positionSchema.extend({
  /** The path from the previous point is unknown. */
  isAfterGap: z.boolean(),
});

export type TrackPoint = z.infer<typeof trackPointSchema>;

export const MAX_TRACK_POINT_COUNT = 1000;
const MIN_SPACING_NM = 0.2;

/** Drops every second point of the older half; a dropped point's gap moves to its successor. */
function thinTrack(track: readonly TrackPoint[]): TrackPoint[] {
  const isDropped = (index: number): boolean =>
    index % 2 === 1 && index < track.length / 2;
  return track.flatMap((point, index) => {
    if (isDropped(index)) {
      return [];
    }
    return isDropped(index - 1) && track[index - 1].isAfterGap
      ? {...point, isAfterGap: true}
      : point;
  });
}

/** Returns `track` itself while `position` is near its last point. */
export function extendTrack(
  track: TrackPoint[],
  position: Position,
  isContinuous: boolean,
): TrackPoint[] {
  const lastPoint = track[track.length - 1];
  if (lastPoint && getDistanceNm(lastPoint, position) < MIN_SPACING_NM) {
    return track;
  }
  const point = {
    lat: position.lat,
    lon: position.lon,
    isAfterGap: !isContinuous,
  };
  return [
    ...(track.length >= MAX_TRACK_POINT_COUNT ? thinTrack(track) : track),
    point,
  ];
}

/** The stretches that were flown with a fix. */
export function splitTrack(track: readonly TrackPoint[]): Position[][] {
  const segments: Position[][] = [];
  for (const point of track) {
    if (point.isAfterGap || segments.length === 0) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  }
  return segments.filter(segment => segment.length > 1);
}
