import type {RouteAnalysis} from '@/domain/routeAnalysis';
import {MAX_SAMPLE_LENGTH_NM, type TerrainSamples} from '@/domain/terrain';

const MAX_SAMPLE_COUNT = 300;
const TOLERANCE = 1e-6;

/** The terrain to draw: every 0.5 NM, at most 300 samples, reduced by maximum. A partly unknown sample is unknown. */
export function getTerrainProfile({
  legs,
  distanceNm,
}: RouteAnalysis): TerrainSamples {
  const sampleCount = Math.min(
    MAX_SAMPLE_COUNT,
    Math.ceil(distanceNm / MAX_SAMPLE_LENGTH_NM),
  );
  const sampleLengthNm = distanceNm / sampleCount;
  const elevationsFt = new Array<number | null>(sampleCount).fill(-Infinity);
  for (const {leg, terrain} of legs) {
    terrain.elevationsFt.forEach((elevationFt, index) => {
      const start =
        (leg.startDistanceNm + index * terrain.sampleLengthNm) / sampleLengthNm;
      const end = Math.min(
        sampleCount,
        start + terrain.sampleLengthNm / sampleLengthNm - TOLERANCE,
      );
      for (let sample = Math.floor(start + TOLERANCE); sample < end; sample++) {
        const currentFt = elevationsFt[sample];
        elevationsFt[sample] =
          currentFt === null || elevationFt === null
            ? null
            : Math.max(currentFt, elevationFt);
      }
    });
  }
  return {sampleLengthNm, elevationsFt};
}
