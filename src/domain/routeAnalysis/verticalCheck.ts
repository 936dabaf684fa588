import {
  dependsOnTerrain,
  getVerticalPosition,
  type VerticalLimits,
  type VerticalPosition,
} from '@/domain/airspace';
import {type DistanceRange, mergeRanges} from '@/domain/geo';
import {getSampleIndex, type TerrainSamples} from '@/domain/terrain';

import type {FlightBand, FlightPhase} from './flightBands';

export type VerticalCheck = {
  /** The worst position anywhere in the crossing. */
  position: VerticalPosition;
  /** CRUISE whenever the leg's own altitude is as bad as any climb or descent. */
  phase: FlightPhase;
  insideRanges: DistanceRange[];
};

/** Larger is worse: inside, unknown, near, then a smaller margin. */
export function rankPosition({
  relation,
  marginFt,
  isNear,
}: VerticalPosition): number {
  if (marginFt === null) {
    return relation === 'INSIDE' ? 3 : 2;
  }
  return (isNear ? 1 : 0) + 1 / (2 + marginFt);
}

/** Tests `limits` against each of `bands` where it overlaps `crossing`. The first band is the cruise. */
export function checkVertically(
  limits: VerticalLimits,
  crossing: DistanceRange,
  bands: readonly FlightBand[],
  terrain: TerrainSamples,
): VerticalCheck {
  const followsTerrain = dependsOnTerrain(limits);
  const insideRanges: DistanceRange[] = [];
  let worst = getVerticalPosition(limits, bands[0], 0);
  let worstRank = -1;
  let phase = bands[0].phase;
  for (let bandIndex = 0; bandIndex < bands.length; bandIndex++) {
    const band = bands[bandIndex];
    if (band.entryNm >= crossing.exitNm || band.exitNm <= crossing.entryNm) {
      continue;
    }
    const entryNm = Math.max(band.entryNm, crossing.entryNm);
    const exitNm = Math.min(band.exitNm, crossing.exitNm);
    // Limits that ignore the terrain need a single test.
    const first = followsTerrain ? getSampleIndex(terrain, entryNm) : 0;
    const last = followsTerrain ? getSampleIndex(terrain, exitNm) : 0;
    for (let sample = first; sample <= last; sample++) {
      const position = getVerticalPosition(
        limits,
        band,
        terrain.elevationsFt[sample],
      );
      const rank = rankPosition(position);
      if (rank > worstRank) {
        worst = position;
        worstRank = rank;
        phase = band.phase;
      }
      if (position.relation === 'INSIDE') {
        insideRanges.push({
          entryNm: sample === first ? entryNm : sample * terrain.sampleLengthNm,
          exitNm:
            sample === last ? exitNm : (sample + 1) * terrain.sampleLengthNm,
        });
      }
    }
  }
  return {
    position: worst,
    phase,
    insideRanges:
      insideRanges.length > 1 ? mergeRanges(insideRanges) : insideRanges,
  };
}
