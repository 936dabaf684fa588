import {
  type ActivityState,
  type AirspaceZone,
  dependsOnTerrain,
  getCeilingFt,
  getFloorFt,
  isWideNotamArea,
  type VerticalLimits,
} from '@/domain/airspace';
import type {DistanceRange} from '@/domain/geo';
import type {ScreenPoint} from '@/domain/mapOverlays';
import type {Crossing, RouteAnalysis} from '@/domain/routeAnalysis';
import {getSampleIndex, type TerrainSamples} from '@/domain/terrain';
import type {TimeWindow} from '@/domain/time';

import {type ProfileScale, toX, toY} from './scale';

/** A zone, or one activation's band inside it. Distances are from take-off. */
export type ZoneBlock = DistanceRange & {
  zone: AirspaceZone;
  limits: VerticalLimits;
  period: TimeWindow | null;
  state: ActivityState;
  isConflict: boolean;
};

const JOIN_TOLERANCE_NM = 0.01;

function getCrossingBlocks(
  {zone, activity, volume, severity, entryNm, exitNm}: Crossing,
  legStartNm: number,
): ZoneBlock[] {
  if (isWideNotamArea(zone)) {
    return [];
  }
  const base = {
    zone,
    entryNm: legStartNm + entryNm,
    exitNm: legStartNm + exitNm,
  };
  const volumeBlocks = activity.volumes.map(other => ({
    ...base,
    limits: other.limits,
    period: other.period,
    state: other.state,
    isConflict: severity === 'CONFLICT' && other === volume,
  }));
  if (volumeBlocks.some(block => block.limits === zone)) {
    return volumeBlocks;
  }
  const state = activity.state === 'ADVISORY' ? 'ADVISORY' : 'INACTIVE';
  return [
    {...base, limits: zone, period: null, state, isConflict: false},
    ...volumeBlocks,
  ];
}

/** A block that continues unchanged on the next leg is one block. */
export function getZoneBlocks({legs}: RouteAnalysis): ZoneBlock[] {
  const blocksByZoneId = new Map<string, ZoneBlock[]>();
  for (const block of legs.flatMap(({leg, crossings}) =>
    crossings.flatMap(crossing =>
      getCrossingBlocks(crossing, leg.startDistanceNm),
    ),
  )) {
    const blocks = blocksByZoneId.get(block.zone.id) ?? [];
    const previous = blocks.find(
      other =>
        other.state === block.state &&
        other.period === block.period &&
        Math.abs(other.exitNm - block.entryNm) < JOIN_TOLERANCE_NM,
    );
    if (previous) {
      previous.exitNm = block.exitNm;
      previous.isConflict ||= block.isConflict;
    } else {
      blocksByZoneId.set(block.zone.id, [...blocks, block]);
    }
  }
  return [...blocksByZoneId.values()].flat();
}

/** The block's ceiling and floor, both from left to right. An AGL limit follows the terrain, or sea level where that is unknown. */
export function getBlockEdges(
  {limits, entryNm, exitNm}: ZoneBlock,
  terrain: TerrainSamples,
  scale: ProfileScale,
): {ceiling: ScreenPoint[]; floor: ScreenPoint[]} {
  const distancesNm = [entryNm];
  if (dependsOnTerrain(limits)) {
    for (
      let sample = Math.ceil(entryNm / terrain.sampleLengthNm - 0.5);
      (sample + 0.5) * terrain.sampleLengthNm < exitNm;
      sample++
    ) {
      distancesNm.push((sample + 0.5) * terrain.sampleLengthNm);
    }
  }
  distancesNm.push(exitNm);
  const [ceiling, floor] = [getCeilingFt, getFloorFt].map(getLimitFt =>
    distancesNm.map(routeNm => ({
      x: toX(scale, routeNm),
      y: toY(
        scale,
        getLimitFt(
          limits,
          terrain.elevationsFt[getSampleIndex(terrain, routeNm)] ?? 0,
        ),
      ),
    })),
  );
  return {ceiling, floor};
}
