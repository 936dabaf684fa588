import {getDestination, type Position} from '@/domain/geo';

import {
  extendTrack,
  MAX_TRACK_POINT_COUNT,
  splitTrack,
  type TrackPoint,
} from './flownTrack';

const START = {lat: 50, lon: 20};
const getPositionAt = (second: number): Position =>
  getDestination(START, 0, second / 30);

function recordTrack(
  secondCount: number,
  gapSecond: number = 0,
): {track: TrackPoint[]; maxPointCount: number} {
  let track: TrackPoint[] = [];
  let maxPointCount = 0;
  for (let second = 0; second < secondCount; second++) {
    const isInOutage = second < gapSecond && second > gapSecond - 60;
    track = isInOutage
      ? track
      : extendTrack(track, getPositionAt(second), second !== gapSecond);
    maxPointCount = Math.max(maxPointCount, track.length);
  }
  return {track, maxPointCount};
}

it('adds no point while the aircraft is parked', () => {
  const track = extendTrack([], START, false);
  expect(extendTrack(track, getDestination(START, 90, 0.01), true)).toBe(track);
});

it('draws no line across an outage', () => {
  expect(splitTrack(recordTrack(300, 200).track)).toHaveLength(2);
});

it('stays bounded over six hours of fixes and keeps the start', () => {
  const {track, maxPointCount} = recordTrack(6 * 3600);
  expect(maxPointCount).toBe(MAX_TRACK_POINT_COUNT);
  expect(track[0].lat).toBeCloseTo(START.lat, 6);
});

it.each([3000, 3007])(
  'keeps an outage that ended at second %d when old points are thinned',
  gapSecond => {
    expect(splitTrack(recordTrack(9000, gapSecond).track)).toHaveLength(2);
  },
);
