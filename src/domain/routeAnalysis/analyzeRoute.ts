import {
  FL095_FT,
  isCoveredByPlans,
  isWideNotamArea,
  type PlanTimeline,
  type Reservation,
  type ZoneCrossing,
  type ZoneIndex,
} from '@/domain/airspace';
import type {DistanceRange} from '@/domain/geo';
import type {Leg} from '@/domain/route/legs';
import type {LegTerrain} from '@/domain/terrain';
import {overlapsWindow, type TimeWindow} from '@/domain/time';

import {assessCrossing, type Crossing, type Severity} from './assessCrossing';
import {type FlightBand, getLegBands, getTransitionBands} from './flightBands';
import type {LegGeometry} from './legGeometry';
import {type Clearance, findLowRanges, getClearance} from './terrainClearance';
import {findUnlocatedReservations} from './unlocatedReservations';

export type LegAnalysis = {
  leg: Leg;
  /** In flight order, without FIR and FIS sectors. */
  crossings: Crossing[];
  fisCrossings: ZoneCrossing[];
  leavesFir: boolean;
  /** Controlled airspace, which the zone data does not describe. */
  isAboveFl095: boolean;
  /** The cruise band, then the climbs and descents. */
  bands: FlightBand[];
  terrain: LegTerrain;
  msaFt: number | null;
  clearance: Clearance;
  lowRanges: DistanceRange[];
};

/** Why the airspace check is incomplete. */
export type CheckGap =
  | 'NO_ZONES'
  | 'NO_PLAN'
  | 'OUTDATED_PLAN'
  | 'SUPERSEDED_PLAN'
  | 'NO_NOTAMS'
  /** A restriction lies somewhere in a wide Q-line circle that the flight crosses. */
  | 'WIDE_NOTAM_AREAS'
  | 'OUTSIDE_FIR'
  | 'ABOVE_FL095'
  | 'UNKNOWN_ZONES'
  | 'UNLOCATED_RESERVATIONS';

export type RouteAnalysis = {
  legs: LegAnalysis[];
  distanceNm: number;
  /** From take-off to landing. */
  window: TimeWindow;
  conflictZoneIds: ReadonlySet<string>;
  /** Zones with a crossing of that severity and no worse one. */
  unknownZoneIds: ReadonlySet<string>;
  cautionZoneIds: ReadonlySet<string>;
  unlocatedReservations: Reservation[];
  /** Only with no gap does an empty `conflictZoneIds` mean that there is no conflict. */
  gaps: CheckGap[];
};

export type AirspaceResult = Pick<
  RouteAnalysis,
  'conflictZoneIds' | 'unknownZoneIds' | 'cautionZoneIds' | 'gaps'
>;

export type AnalysisInput = {
  /** At least one. */
  legs: readonly Leg[];
  /** One per leg, from a `LegGeometryFinder`. */
  geometries: readonly LegGeometry[];
  index: ZoneIndex | null;
  timeline: PlanTimeline;
  /** The NOTAM areas in `index` are absent or out of date. */
  areNotamsMissing?: boolean;
  /** The plans in `timeline` are too old to rule out a newer UUP. */
  arePlansOutdated?: boolean;
  /** The validity of a plan in `timeline` that a UUP has replaced. */
  supersededPlan?: TimeWindow | null;
};

/** An unknown elevation counts as sea level, which gives the longest climb and descent. */
export function getTransitions({
  legs,
  geometries,
}: AnalysisInput): FlightBand[] {
  const lastIndex = legs.length - 1;
  const lastElevationsFt = geometries[lastIndex].terrain.elevationsFt;
  return getTransitionBands(
    legs,
    legs[0].from.elevationFt ?? geometries[0].terrain.elevationsFt[0] ?? 0,
    legs[lastIndex].to.elevationFt ??
      lastElevationsFt[lastElevationsFt.length - 1] ??
      0,
  );
}

function isInWideRestriction({zone, severity}: Crossing): boolean {
  return (
    severity === 'ADVISORY' && isWideNotamArea(zone) && zone.type !== 'OTHER'
  );
}

function collectZoneIds(
  crossings: readonly Crossing[],
  severity: Severity,
  ...excludedSets: ReadonlySet<string>[]
): Set<string> {
  return new Set(
    crossings
      .filter(crossing => crossing.severity === severity)
      .map(crossing => crossing.zone.id)
      .filter(zoneId => !excludedSets.some(set => set.has(zoneId))),
  );
}

/** Calculates no geometry, so it can be repeated for other altitudes and take-off times. */
export function analyzeRoute(input: AnalysisInput): RouteAnalysis {
  const {
    legs,
    geometries,
    index,
    timeline,
    areNotamsMissing = false,
    arePlansOutdated = false,
    supersededPlan = null,
  } = input;
  const lastLeg = legs[legs.length - 1];
  const distanceNm = lastLeg.startDistanceNm + lastLeg.distanceNm;
  const window = {fromMs: legs[0].startMs, toMs: lastLeg.endMs};
  const transitions = getTransitions(input);
  const legAnalyses = legs.map((leg, legIndex): LegAnalysis => {
    const {airspace, terrain} = geometries[legIndex];
    const bands = getLegBands(leg, transitions);
    const context = {leg, bands, terrain, timeline};
    const lowRanges = findLowRanges(leg, terrain, distanceNm);
    return {
      leg,
      crossings:
        airspace?.crossings.map(crossing =>
          assessCrossing(crossing, context),
        ) ?? [],
      fisCrossings: airspace?.fisCrossings ?? [],
      leavesFir: airspace?.leavesFir ?? false,
      isAboveFl095: leg.altitudeFt > FL095_FT,
      bands,
      terrain,
      msaFt: terrain.msaFt,
      clearance: getClearance(leg.altitudeFt, terrain.msaFt, lowRanges),
      lowRanges,
    };
  });
  const crossings = legAnalyses.flatMap(analysis => analysis.crossings);
  const conflictZoneIds = collectZoneIds(crossings, 'CONFLICT');
  const unknownZoneIds = collectZoneIds(crossings, 'UNKNOWN', conflictZoneIds);
  const unlocatedReservations = index
    ? findUnlocatedReservations(legs, window, index, timeline)
    : [];
  const isCovered = isCoveredByPlans(timeline, window);
  const gapConditions: [CheckGap, boolean][] = [
    ['NO_ZONES', index === null],
    ['NO_PLAN', !isCovered],
    ['OUTDATED_PLAN', isCovered && arePlansOutdated],
    [
      'SUPERSEDED_PLAN',
      supersededPlan !== null && overlapsWindow(supersededPlan, window),
    ],
    ['NO_NOTAMS', areNotamsMissing],
    ['WIDE_NOTAM_AREAS', crossings.some(isInWideRestriction)],
    ['OUTSIDE_FIR', legAnalyses.some(analysis => analysis.leavesFir)],
    ['ABOVE_FL095', legAnalyses.some(analysis => analysis.isAboveFl095)],
    ['UNKNOWN_ZONES', unknownZoneIds.size > 0],
    ['UNLOCATED_RESERVATIONS', unlocatedReservations.length > 0],
  ];
  return {
    legs: legAnalyses,
    distanceNm,
    window,
    conflictZoneIds,
    unknownZoneIds,
    cautionZoneIds: collectZoneIds(
      crossings,
      'CAUTION',
      conflictZoneIds,
      unknownZoneIds,
    ),
    unlocatedReservations,
    gaps: gapConditions.filter(([, applies]) => applies).map(([gap]) => gap),
  };
}
