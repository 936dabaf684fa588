import {getDistanceToLegNm, getTrackOffset} from '@/domain/geo';
import type {Position} from '@/domain/geo';
import type {TimeWindow} from '@/domain/time';

import type {Leg} from './legs';

export type LegProximity = {legIndex: number; distanceNm: number};

/** From take-off to landing; null without legs. */
export function getFlightWindow(legs: readonly Leg[]): TimeWindow | null {
  return legs.length === 0
    ? null
    : {fromMs: legs[0].startMs, toMs: legs[legs.length - 1].endMs};
}

/** The earliest of the legs between `points` that are nearest to `position`; null without legs. */
export function findNearestLeg(
  position: Position,
  points: readonly Position[],
): LegProximity | null {
  let nearest: LegProximity | null = null;
  for (let legIndex = 0; legIndex < points.length - 1; legIndex++) {
    const distanceNm = getDistanceToLegNm(
      position,
      points[legIndex],
      points[legIndex + 1],
    );
    if (!nearest || distanceNm < nearest.distanceNm) {
      nearest = {legIndex, distanceNm};
    }
  }
  return nearest;
}

/** When the aircraft is at the point of `leg` nearest to `position`. */
export function getPassingTimeMs(position: Position, leg: Leg): number {
  const {alongTrackNm} = getTrackOffset(position, leg.from, leg.to);
  const fraction = Math.min(1, Math.max(0, alongTrackNm / leg.distanceNm || 0));
  return leg.startMs + fraction * (leg.endMs - leg.startMs);
}
