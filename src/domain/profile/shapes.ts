import type {DistanceRange} from '@/domain/geo';
import type {ScreenPoint} from '@/domain/mapOverlays';
import {
  GRADIENT_FT_PER_NM,
  type LegAnalysis,
  MIN_HEIGHT_FT,
  type RouteAnalysis,
} from '@/domain/routeAnalysis';
import type {TerrainSamples} from '@/domain/terrain';

import {type ProfileScale, toX, toY} from './scale';
import {getTerrainProfile} from './terrainProfile';
import {getBlockEdges, getZoneBlocks, type ZoneBlock} from './zoneBlocks';

export type Polyline = ScreenPoint[];
export type ZoneShape = ZoneBlock & {ceiling: Polyline; floor: Polyline};
export type Span = {left: number; right: number};
export type LegBar = Span & {y: number};

/** Everything that the profile draws, in points. */
export type ProfileShapes = {
  zones: ZoneShape[];
  /** One line for each stretch with known terrain. */
  terrainLines: Polyline[];
  minHeightLines: Polyline[];
  unknownTerrain: Span[];
  msaBars: (LegBar & {msaFt: number})[];
  legBars: LegBar[];
  /** The climb after take-off and the descent before landing. */
  transitionLines: Polyline[];
  /** Stretches of the leg bars in conflict or under terrain + 500 ft. */
  dangerBars: LegBar[];
  belowMsaBars: LegBar[];
};

type TerrainRun = {firstSample: number; elevationsFt: (number | null)[]};

/** Splits the samples wherever the terrain changes between known and unknown. */
function getTerrainRuns({elevationsFt}: TerrainSamples): TerrainRun[] {
  const runs: TerrainRun[] = [];
  elevationsFt.forEach((elevationFt, sample) => {
    if (
      sample === 0 ||
      (elevationFt === null) !== (elevationsFt[sample - 1] === null)
    ) {
      runs.push({firstSample: sample, elevationsFt: []});
    }
    runs[runs.length - 1].elevationsFt.push(elevationFt);
  });
  return runs;
}

function getTerrainShapes(
  terrain: TerrainSamples,
  scale: ProfileScale,
): Pick<ProfileShapes, 'terrainLines' | 'minHeightLines' | 'unknownTerrain'> {
  const runs = getTerrainRuns(terrain);
  const toSampleX = (sample: number): number =>
    toX(scale, sample * terrain.sampleLengthNm);
  const toSpan = ({firstSample, elevationsFt}: TerrainRun): Span => ({
    left: toSampleX(firstSample),
    right: toSampleX(firstSample + elevationsFt.length),
  });
  const toLines = (heightFt: number): Polyline[] =>
    runs
      .filter(run => run.elevationsFt[0] !== null)
      .map(run => {
        const points = run.elevationsFt.map((elevationFt, index) => ({
          x: toSampleX(run.firstSample + index + 0.5),
          y: toY(scale, (elevationFt ?? 0) + heightFt),
        }));
        const {left, right} = toSpan(run);
        return [
          {x: left, y: points[0].y},
          ...points,
          {x: right, y: points[points.length - 1].y},
        ];
      });
  return {
    terrainLines: toLines(0),
    minHeightLines: toLines(MIN_HEIGHT_FT),
    unknownTerrain: runs
      .filter(run => run.elevationsFt[0] === null)
      .map(toSpan),
  };
}

function getTransitionLines(
  {legs, distanceNm}: RouteAnalysis,
  scale: ProfileScale,
): Polyline[] {
  const ends = [
    {analysis: legs[0], phase: 'CLIMB', groundNm: 0},
    {analysis: legs[legs.length - 1], phase: 'DESCENT', groundNm: distanceNm},
  ];
  return ends.flatMap(({analysis: {leg, bands}, phase, groundNm}) =>
    bands
      .filter(band => band.phase === phase && band.lowFt === -Infinity)
      .map(({entryNm, exitNm, highFt}) => {
        const lengthNm = exitNm - entryNm;
        const levelNm =
          leg.startDistanceNm + (phase === 'CLIMB' ? exitNm : entryNm);
        return [
          {
            x: toX(scale, groundNm),
            y: toY(scale, highFt - lengthNm * GRADIENT_FT_PER_NM),
          },
          {x: toX(scale, levelNm), y: toY(scale, highFt)},
        ];
      }),
  );
}

export function buildProfileShapes(
  analysis: RouteAnalysis,
  scale: ProfileScale,
): ProfileShapes {
  const terrain = getTerrainProfile(analysis);
  const {legs} = analysis;
  const toBar = (
    {leg}: LegAnalysis,
    altitudeFt: number,
    range: DistanceRange = {entryNm: 0, exitNm: leg.distanceNm},
  ): LegBar => ({
    left: toX(scale, leg.startDistanceNm + range.entryNm),
    right: toX(scale, leg.startDistanceNm + range.exitNm),
    y: toY(scale, altitudeFt),
  });
  return {
    ...getTerrainShapes(terrain, scale),
    zones: getZoneBlocks(analysis)
      .filter(({limits}) => limits.lowerFt < scale.maxAltitudeFt)
      .map(block => ({...block, ...getBlockEdges(block, terrain, scale)})),
    msaBars: legs.flatMap(leg =>
      leg.msaFt === null ? [] : {...toBar(leg, leg.msaFt), msaFt: leg.msaFt},
    ),
    legBars: legs.map(leg => toBar(leg, leg.leg.altitudeFt)),
    transitionLines: getTransitionLines(analysis, scale),
    dangerBars: legs.flatMap(leg =>
      [
        ...leg.lowRanges,
        ...leg.crossings
          .filter(({phase}) => phase === 'CRUISE')
          .flatMap(({conflictRanges}) => conflictRanges),
      ].map(range => toBar(leg, leg.leg.altitudeFt, range)),
    ),
    belowMsaBars: legs
      .filter(({leg, msaFt}) => msaFt !== null && leg.altitudeFt < msaFt)
      .map(leg => toBar(leg, leg.leg.altitudeFt)),
  };
}

/** Joins adjacent bars with vertical steps; a gap starts a new line. */
export function joinBars(bars: readonly LegBar[]): Polyline[] {
  'worklet';
  const lines: Polyline[] = [];
  for (let index = 0; index < bars.length; index++) {
    const {left, right, y} = bars[index];
    if (index === 0 || Math.abs(left - bars[index - 1].right) > 0.01) {
      lines.push([]);
    }
    lines[lines.length - 1].push({x: left, y}, {x: right, y});
  }
  return lines;
}
