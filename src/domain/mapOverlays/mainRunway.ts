import type {Aerodrome, Runway} from '@/generated';

export interface MainRunway {
  headingDeg: number;
  isPaved: boolean;
}

/** The designator is magnetic and rounded to 10°, which is close enough for a symbol. */
function getHeadingDeg(runway: Runway): number {
  return runway.trueHeadingDeg ?? Number.parseInt(runway.designator, 10) * 10;
}

/** The longest runway whose direction is known, or `null`. */
export function getMainRunway({runways}: Aerodrome): MainRunway | null {
  const runway = runways
    .filter(candidate => Number.isFinite(getHeadingDeg(candidate)))
    .sort((first, second) => (second.lengthM ?? 0) - (first.lengthM ?? 0))[0];
  return runway
    ? {
        headingDeg: getHeadingDeg(runway),
        isPaved: runway.surface === 'ASPHALT' || runway.surface === 'CONCRETE',
      }
    : null;
}
