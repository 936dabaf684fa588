import {type DistanceRange, mergeRanges} from '@/domain/geo';
import type {Leg} from '@/domain/route/legs';
import type {LegTerrain} from '@/domain/terrain';

/** TOO_LOW is under terrain + 500 ft. UNKNOWN: terrain is missing near the leg. */
export type Clearance = 'TOO_LOW' | 'BELOW_MSA' | 'UNKNOWN' | 'AT_OR_ABOVE_MSA';

export const MIN_HEIGHT_FT = 500;
/** Around take-off and landing, where every flight is low. */
const EXEMPT_DISTANCE_NM = 3;

/** Where the leg is under terrain + `MIN_HEIGHT_FT`, in NM from its start. */
export function findLowRanges(
  leg: Leg,
  {elevationsFt, sampleLengthNm}: LegTerrain,
  routeDistanceNm: number,
): DistanceRange[] {
  const firstNm = EXEMPT_DISTANCE_NM - leg.startDistanceNm;
  const lastNm = routeDistanceNm - EXEMPT_DISTANCE_NM - leg.startDistanceNm;
  const ranges: DistanceRange[] = [];
  for (let sample = 0; sample < elevationsFt.length; sample++) {
    const elevationFt = elevationsFt[sample];
    if (elevationFt !== null && leg.altitudeFt < elevationFt + MIN_HEIGHT_FT) {
      const entryNm = Math.max(firstNm, sample * sampleLengthNm);
      const exitNm = Math.min(lastNm, (sample + 1) * sampleLengthNm);
      if (entryNm < exitNm) {
        ranges.push({entryNm, exitNm});
      }
    }
  }
  return mergeRanges(ranges);
}

export function getClearance(
  altitudeFt: number,
  msaFt: number | null,
  lowRanges: readonly DistanceRange[],
): Clearance {
  if (lowRanges.length > 0) {
    return 'TOO_LOW';
  }
  if (msaFt === null) {
    return 'UNKNOWN';
  }
  return altitudeFt < msaFt ? 'BELOW_MSA' : 'AT_OR_ABOVE_MSA';
}
