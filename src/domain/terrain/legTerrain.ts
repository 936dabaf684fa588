import {densifyLeg, getDistanceNm, type Position} from '@/domain/geo';

import {calculateMsaFt} from './corridor';
import {getMaxElevationFt, type Terrain} from './terrain';

export type TerrainSamples = {
  sampleLengthNm: number;
  /** The highest terrain under each stretch of `sampleLengthNm`; null if unknown. */
  elevationsFt: (number | null)[];
};

export type LegTerrain = TerrainSamples & {msaFt: number | null};

export const MAX_SAMPLE_LENGTH_NM = 0.5;
/** Samples are interpolated linearly between great-circle positions this far apart. */
const SAMPLES_PER_CHORD = 16;

function sampleLeg(
  terrain: Terrain,
  from: Position,
  to: Position,
): TerrainSamples {
  const anchors = densifyLeg(
    from,
    to,
    MAX_SAMPLE_LENGTH_NM * SAMPLES_PER_CHORD,
  );
  const chordCount = anchors.length - 1;
  const chordNm = getDistanceNm(from, to) / chordCount;
  const samplesPerChord = Math.max(
    1,
    Math.ceil(chordNm / MAX_SAMPLE_LENGTH_NM),
  );
  const elevationsFt: (number | null)[] = [];
  for (let chord = 0; chord < chordCount; chord++) {
    const start = anchors[chord];
    const latStep = (anchors[chord + 1].lat - start.lat) / samplesPerChord;
    const lonStep = (anchors[chord + 1].lon - start.lon) / samplesPerChord;
    const height = Math.abs(latStep);
    const width = Math.abs(lonStep);
    for (let sample = 0; sample < samplesPerChord; sample++) {
      const south = start.lat + latStep * (latStep < 0 ? sample + 1 : sample);
      const west = start.lon + lonStep * (lonStep < 0 ? sample + 1 : sample);
      const box = {south, west, north: south + height, east: west + width};
      elevationsFt.push(getMaxElevationFt(terrain, box));
    }
  }
  return {sampleLengthNm: chordNm / samplesPerChord, elevationsFt};
}

export function calculateLegTerrain(
  terrain: Terrain,
  from: Position,
  to: Position,
): LegTerrain {
  return {
    ...sampleLeg(terrain, from, to),
    msaFt: calculateMsaFt(terrain, from, to),
  };
}

/** The index of the sample at `distanceNm` from the start, clamped to the samples. */
export function getSampleIndex(
  {sampleLengthNm, elevationsFt}: TerrainSamples,
  distanceNm: number,
): number {
  const index = Math.floor(distanceNm / sampleLengthNm) || 0;
  return Math.max(0, Math.min(elevationsFt.length - 1, index));
}
