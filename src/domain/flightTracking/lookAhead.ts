import memoizeOne from 'memoize-one';

import {
  type AirspaceZone,
  dependsOnTerrain,
  findZoneCrossings,
  FL095_FT,
  getVerticalPosition,
  getZoneActivity,
  isInformationZone,
  type PlanTimeline,
  type VerticalLimits,
  type VerticalPosition,
  type ZoneCrossing,
  type ZoneFilter,
  type ZoneIndex,
  type ZoneVolume,
} from '@/domain/airspace';
import {type DistanceRange, getDestination} from '@/domain/geo';
import {getElevationFt, type Terrain} from '@/domain/terrain';
import {HOUR_MS, MINUTE_MS} from '@/domain/time';

import type {AircraftState} from './aircraftState';

export interface ZoneAlert {
  zone: AirspaceZone;
  volume: ZoneVolume;
  /** 0: the aircraft is there now. */
  timeToEntryMin: number;
  /** INSIDE, UNKNOWN, or near a limit. null without an altitude. */
  vertical: VerticalPosition | null;
}

/** Why the look-ahead is incomplete. */
export type CoverageGap =
  'NO_ZONES' | 'OUTSIDE_FIR' | 'LEAVING_FIR' | 'ABOVE_FL095';

export interface LookAhead {
  /** One per zone, soonest first. Empty when stationary. */
  alerts: ZoneAlert[];
  fisSector: AirspaceZone | null;
  /** Only without a gap does an empty `alerts` mean that nothing is ahead. */
  gap: CoverageGap | null;
}

export interface LookAheadSources {
  index: ZoneIndex | null;
  timeline: PlanTimeline;
  terrain: Terrain;
}

interface Projection extends LookAheadSources {
  aircraft: AircraftState;
  trackTrueDeg: number;
  msPerNm: number;
  nowMs: number;
}

export const LOOK_AHEAD_MIN = 5;
const TERRAIN_STEP_NM = 0.125;
/** A stationary aircraft needs a segment too, to find the FIR and the FIS sector. */
const STATIONARY_SEGMENT_NM = 0.001;
const RANGE_TOLERANCE_NM = 1e-4;

/** Skips the geometry of zones that are inactive throughout every look-ahead that starts in `minute`. */
const getZoneFilter = memoizeOne(
  (timeline: PlanTimeline, minute: number): ZoneFilter => {
    const window = {
      fromMs: minute * MINUTE_MS,
      toMs: (minute + 1 + LOOK_AHEAD_MIN) * MINUTE_MS,
    };
    const resultsByZone = new Map<AirspaceZone, boolean>();
    return zone => {
      let isRelevant = resultsByZone.get(zone);
      if (isRelevant === undefined) {
        isRelevant =
          isInformationZone(zone) ||
          getZoneActivity(zone, timeline, window).volumes.length > 0;
        resultsByZone.set(zone, isRelevant);
      }
      return isRelevant;
    };
  },
);

/** The alert is only for passing close above or below the zone. */
export function isOutsideLimits({vertical}: ZoneAlert): boolean {
  return vertical?.isNear ?? false;
}

function needsAlert({relation, isNear}: VerticalPosition): boolean {
  return relation === 'INSIDE' || relation === 'UNKNOWN' || isNear;
}

/** The first distance in `range` at which the present altitude is in or near `limits`. */
function findVerticalEntry(
  limits: VerticalLimits,
  range: DistanceRange,
  {aircraft: {position, altitudeFt}, trackTrueDeg, terrain}: Projection,
): {distanceNm: number; vertical: VerticalPosition | null} | null {
  if (altitudeFt === null) {
    return {distanceNm: range.entryNm, vertical: null};
  }
  const band = {lowFt: altitudeFt, highFt: altitudeFt};
  const followsTerrain = dependsOnTerrain(limits);
  const lastNm = followsTerrain ? range.exitNm : range.entryNm;
  for (
    let distanceNm = range.entryNm;
    distanceNm <= lastNm;
    distanceNm += TERRAIN_STEP_NM
  ) {
    const terrainFt = followsTerrain
      ? getElevationFt(
          terrain,
          getDestination(position, trackTrueDeg, distanceNm),
        )
      : 0;
    const vertical = getVerticalPosition(limits, band, terrainFt);
    if (needsAlert(vertical)) {
      return {distanceNm, vertical};
    }
  }
  return null;
}

/** Time and altitude are tested on the same volume. */
function listCrossingAlerts(
  {zone, entryNm, exitNm}: ZoneCrossing,
  projection: Projection,
): ZoneAlert[] {
  const {timeline, msPerNm, nowMs} = projection;
  const window = {
    fromMs: nowMs + entryNm * msPerNm,
    toMs: nowMs + exitNm * msPerNm,
  };
  return getZoneActivity(zone, timeline, window).volumes.flatMap(volume => {
    const {fromMs, toMs} = volume.period ?? window;
    const activeRange = {
      entryNm: fromMs > window.fromMs ? (fromMs - nowMs) / msPerNm : entryNm,
      exitNm: toMs < window.toMs ? (toMs - nowMs) / msPerNm : exitNm,
    };
    const entry = findVerticalEntry(volume.limits, activeRange, projection);
    return entry
      ? {
          zone,
          volume,
          vertical: entry.vertical,
          timeToEntryMin: (entry.distanceNm * msPerNm) / MINUTE_MS,
        }
      : [];
  });
}

function findAlerts(
  crossings: readonly ZoneCrossing[],
  projection: Projection,
): ZoneAlert[] {
  return crossings
    .filter(({zone}) => !isInformationZone(zone))
    .flatMap(crossing => listCrossingAlerts(crossing, projection))
    .sort(
      (first, second) =>
        first.timeToEntryMin - second.timeToEntryMin ||
        Number(isOutsideLimits(first)) - Number(isOutsideLimits(second)),
    )
    .filter(
      (alert, index, alerts) =>
        alerts.findIndex(({zone}) => zone === alert.zone) === index,
    );
}

function findGap(
  firRange: DistanceRange | undefined,
  rangeNm: number,
  altitudeFt: number | null,
): CoverageGap | null {
  if (firRange === undefined) {
    return 'OUTSIDE_FIR';
  }
  if (firRange.exitNm < rangeNm - RANGE_TOLERANCE_NM) {
    return 'LEAVING_FIR';
  }
  return altitudeFt !== null && altitudeFt > FL095_FT ? 'ABOVE_FL095' : null;
}

/** The active or unknown zones within `LOOK_AHEAD_MIN` at the present track, speed and altitude. */
export function calculateLookAhead(
  aircraft: AircraftState,
  sources: LookAheadSources,
  nowMs: number,
): LookAhead {
  const {index, timeline, terrain} = sources;
  if (index === null) {
    return {alerts: [], fisSector: null, gap: 'NO_ZONES'};
  }
  const {position, trackTrueDeg, groundSpeedKt, altitudeFt} = aircraft;
  const isMoving = trackTrueDeg !== null && groundSpeedKt !== null;
  const rangeNm = isMoving
    ? (groundSpeedKt * LOOK_AHEAD_MIN) / 60
    : STATIONARY_SEGMENT_NM;
  const crossings = findZoneCrossings(
    index,
    position,
    getDestination(position, trackTrueDeg ?? 0, rangeNm),
    getZoneFilter(timeline, Math.floor(nowMs / MINUTE_MS)),
  );
  const findPresent = (type: 'FIR' | 'FIS'): ZoneCrossing | undefined =>
    crossings.find(({zone, entryNm}) => zone.type === type && entryNm === 0);
  return {
    alerts: isMoving
      ? findAlerts(crossings, {
          index,
          timeline,
          terrain,
          aircraft,
          trackTrueDeg,
          msPerNm: HOUR_MS / groundSpeedKt,
          nowMs,
        })
      : [],
    fisSector: findPresent('FIS')?.zone ?? null,
    gap: findGap(findPresent('FIR'), rangeNm, altitudeFt),
  };
}
