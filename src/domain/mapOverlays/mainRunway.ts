import {getRunwayHeadingDeg} from '@/domain/aerodrome/runwayLayout';
import type {Aerodrome} from '@/generated';

export interface MainRunway {
  headingDeg: number;
  isPaved: boolean;
}

/** The longest runway whose direction is known, or `null`. */
export function getMainRunway({runways}: Aerodrome): MainRunway | null {
  const runwaysByLength = [...runways].sort(
    (first, second) => (second.lengthM ?? 0) - (first.lengthM ?? 0),
  );
  for (const runway of runwaysByLength) {
    const headingDeg = getRunwayHeadingDeg(runway);
    if (headingDeg !== null) {
      return {
        headingDeg,
        isPaved: runway.surface === 'ASPHALT' || runway.surface === 'CONCRETE',
      };
    }
  }
  return null;
}
