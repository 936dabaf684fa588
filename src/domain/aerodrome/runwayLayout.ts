import {getAngleDifferenceDeg} from '@/domain/geo';
import type {Runway} from '@/generated';

const PARALLEL_TOLERANCE_DEG = 15;
const MIN_LENGTH_FRACTION = 0.45;
const SIDE_ORDER = ['L', 'C', '', 'R'];

export interface RunwayShape {
  runway: Runway;
  /** Of the first designator. */
  headingDeg: number;
  /** Of the longest runway. */
  lengthFraction: number;
  /** Runway widths to the right of the centre, as seen along `headingDeg`. */
  lateralOffset: number;
}

/** Without a true heading, the designator gives it to about 10°. `null` for a helipad. */
export function getRunwayHeadingDeg({
  trueHeadingDeg,
  designator,
}: Runway): number | null {
  const number = /^\d{1,2}/.exec(designator)?.[0];
  return trueHeadingDeg ?? (number === undefined ? null : Number(number) * 10);
}

function getSideIndex({designator}: Runway): number {
  return SIDE_ORDER.indexOf(/^\d+([LCR]?)/.exec(designator)?.[1] ?? '');
}

/** A schematic: the data has directions and lengths, but no runway positions. Runways without a direction are left out. */
export function layOutRunways(runways: Runway[]): RunwayShape[] {
  const maxLengthM = Math.max(1, ...runways.map(runway => runway.lengthM ?? 0));
  const directedRunways = runways
    .flatMap(runway => {
      const headingDeg = getRunwayHeadingDeg(runway);
      return headingDeg === null ? [] : [{runway, headingDeg}];
    })
    .sort(
      (first, second) =>
        getSideIndex(first.runway) - getSideIndex(second.runway),
    );

  return directedRunways.map(current => {
    const parallels = directedRunways.filter(
      other =>
        Math.abs(getAngleDifferenceDeg(current.headingDeg, other.headingDeg)) <=
        PARALLEL_TOLERANCE_DEG,
    );
    return {
      ...current,
      lengthFraction: Math.max(
        MIN_LENGTH_FRACTION,
        (current.runway.lengthM ?? maxLengthM) / maxLengthM,
      ),
      lateralOffset: parallels.indexOf(current) - (parallels.length - 1) / 2,
    };
  });
}
