import {
  type AirspaceZone,
  getScheduledVolumes,
  getZoneActivity,
  type PlanTimeline,
  type VerticalPosition,
  type ZoneActivity,
  type ZoneCrossing,
  type ZoneVolume,
} from '@/domain/airspace';
import {type DistanceRange, mergeRanges} from '@/domain/geo';
import type {Leg} from '@/domain/route/legs';
import type {TerrainSamples} from '@/domain/terrain';
import {MINUTE_MS, overlapsWindow, type TimeWindow} from '@/domain/time';

import type {FlightBand, FlightPhase} from './flightBands';
import {
  checkVertically,
  rankPosition,
  type VerticalCheck,
} from './verticalCheck';

/** Worst first. UNKNOWN: the activity or the vertical position could not be checked. */
export const SEVERITIES = [
  'CONFLICT',
  'UNKNOWN',
  'CAUTION',
  'ADVISORY',
  'CLEAR',
] as const;
export type Severity = (typeof SEVERITIES)[number];

/** Distances are from the start of the leg. */
export type Crossing = DistanceRange & {
  zone: AirspaceZone;
  legIndex: number;
  entryMs: number;
  exitMs: number;
  severity: Severity;
  /** During the leg's ETA window. */
  activity: ZoneActivity;
  /** The band that decided `severity`; null if the zone is not in use. */
  volume: ZoneVolume | null;
  /** `volume` is active within 30 min of the leg's ETA window, but not during it. */
  isNearInTime: boolean;
  /** Relative to `volume`, else to the zone's limits. */
  position: VerticalPosition;
  phase: FlightPhase;
  /** Where the flight is inside an active band. */
  conflictRanges: DistanceRange[];
};

export type LegContext = {
  leg: Leg;
  bands: readonly FlightBand[];
  terrain: TerrainSamples;
  timeline: PlanTimeline;
};

type Finding = {
  severity: Severity;
  volume: ZoneVolume | null;
  isNearInTime: boolean;
  check: VerticalCheck;
};

const TIME_MARGIN_MS = 30 * MINUTE_MS;

export function compareSeverities(first: Severity, second: Severity): number {
  return SEVERITIES.indexOf(first) - SEVERITIES.indexOf(second);
}

function getSeverity(
  volume: ZoneVolume,
  {relation, isNear}: VerticalPosition,
  isNearInTime: boolean,
): Severity {
  if (relation === 'ABOVE' || relation === 'BELOW') {
    return isNear ? 'CAUTION' : 'CLEAR';
  }
  if (isNearInTime) {
    return 'CAUTION';
  }
  return relation === 'INSIDE' && volume.state === 'ACTIVE'
    ? 'CONFLICT'
    : 'UNKNOWN';
}

function compareFindings(first: Finding, second: Finding): number {
  return (
    compareSeverities(first.severity, second.severity) ||
    rankPosition(second.check.position) - rankPosition(first.check.position)
  );
}

function getVolumesNearInTime(
  zone: AirspaceZone,
  timeline: PlanTimeline,
  window: TimeWindow,
): ZoneVolume[] {
  return getScheduledVolumes(zone, timeline, {
    // One more millisecond, because a period excludes its end and the margin is inclusive.
    fromMs: window.fromMs - TIME_MARGIN_MS - 1,
    toMs: window.toMs + TIME_MARGIN_MS,
  }).filter(({period}) => period && !overlapsWindow(period, window));
}

/** Tests time and altitude on the same activation, and keeps the worst result. Needs no geometry. */
export function assessCrossing(
  crossing: ZoneCrossing,
  {leg, bands, terrain, timeline}: LegContext,
): Crossing {
  const {zone, entryNm, exitNm} = crossing;
  const window = {fromMs: leg.startMs, toMs: leg.endMs};
  const activity = getZoneActivity(zone, timeline, window);
  const findings: Finding[] = [];
  const conflictRanges: DistanceRange[] = [];
  const addFinding = (volume: ZoneVolume, isNearInTime: boolean): void => {
    const check = checkVertically(volume.limits, crossing, bands, terrain);
    const severity = getSeverity(volume, check.position, isNearInTime);
    if (severity === 'CONFLICT') {
      conflictRanges.push(...check.insideRanges);
    }
    if (!isNearInTime || severity !== 'CLEAR') {
      findings.push({severity, volume, isNearInTime, check});
    }
  };
  activity.volumes.forEach(volume => addFinding(volume, false));
  getVolumesNearInTime(zone, timeline, window).forEach(volume =>
    addFinding(volume, true),
  );
  if (findings.length === 0) {
    const check = checkVertically(zone, crossing, bands, terrain);
    const isAdvisory =
      activity.state === 'ADVISORY' && check.position.marginFt === null;
    findings.push({
      severity: isAdvisory ? 'ADVISORY' : 'CLEAR',
      volume: null,
      isNearInTime: false,
      check,
    });
  }
  const {severity, volume, isNearInTime, check} =
    findings.length > 1 ? findings.sort(compareFindings)[0] : findings[0];
  const msPerNm = (leg.endMs - leg.startMs) / leg.distanceNm;
  return {
    zone,
    legIndex: leg.index,
    entryNm,
    exitNm,
    entryMs: leg.startMs + entryNm * msPerNm,
    exitMs: leg.startMs + exitNm * msPerNm,
    severity,
    activity,
    volume,
    isNearInTime,
    position: check.position,
    phase: check.phase,
    conflictRanges:
      conflictRanges.length > 1 ? mergeRanges(conflictRanges) : conflictRanges,
  };
}
