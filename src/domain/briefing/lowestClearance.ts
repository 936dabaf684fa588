import type {LegAnalysis} from '@/domain/routeAnalysis';

export type LegHeight = {legIndex: number; heightFt: number};

/** The least height of a leg's altitude over the terrain under it; null if any terrain is missing. */
export function findLowestClearance(
  legs: readonly LegAnalysis[],
): LegHeight | null {
  let lowest: LegHeight | null = null;
  for (const {leg, terrain} of legs) {
    for (const elevationFt of terrain.elevationsFt) {
      if (elevationFt === null) {
        return null;
      }
      const heightFt = leg.altitudeFt - elevationFt;
      if (lowest === null || heightFt < lowest.heightFt) {
        lowest = {legIndex: leg.index, heightFt};
      }
    }
  }
  return lowest;
}
