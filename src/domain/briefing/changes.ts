import {z} from 'zod';

import {
  type AirspaceZone,
  getReservations,
  type PlanTimeline,
  type Reservation,
  type ZoneVolume,
} from '@/domain/airspace';
import type {ListedNotam} from '@/domain/notam/notamList';
import {groupCrossings, type RouteAnalysis} from '@/domain/routeAnalysis';
import type {Station} from '@/domain/weather/stations';
import type {Notam} from '@/generated';

/**
 * What the pilot had at the last briefing. It covers every time and level, so that another
 * take-off time or altitude is not reported as new data.
 */
export const briefingSnapshotSchema = z.object({
  routeKey: z.string(),
  briefedMs: z.number(),
  /** By zone id. */
  activations: z.record(z.string(), z.array(z.string())),
  /** By NOTAM id. */
  notams: z.record(z.string(), z.string()),
  /** Raw text by ICAO code. */
  tafs: z.record(z.string(), z.string()),
});
export type BriefingSnapshot = z.infer<typeof briefingSnapshotSchema>;

export type ChangeInput = {
  analysis: RouteAnalysis;
  timeline: PlanTimeline;
  /** The NOTAMs and stations on the route. */
  notams: readonly ListedNotam[];
  stations: readonly Station[];
};

export type BriefingChange = {key: string; isNew: boolean} & (
  | {kind: 'ACTIVATION'; zone: AirspaceZone; volume: ZoneVolume}
  | {kind: 'NOTAM'; notam: Notam}
  | {kind: 'TAF'; station: Station}
);

const ALL_TIMES = {fromMs: -Infinity, toMs: Infinity};

/** Without the plan type and status, which change while the reservation stays the same. */
function getReservationVersion(reservation: Reservation): string {
  const {fromMs, toMs, lowerFt, lowerRef, upperFt, upperRef} = reservation;
  return [fromMs, toMs, lowerFt, lowerRef, upperFt, upperRef].join('/');
}

function getNotamVersion({fromUtc, toUtc, schedule, text}: Notam): string {
  return [fromUtc, toUtc, schedule, text].join('/');
}

function listZoneVersions(timeline: PlanTimeline, zoneId: string): string[] {
  return getReservations(timeline, zoneId, ALL_TIMES).map(
    getReservationVersion,
  );
}

export function createSnapshot(
  {analysis, timeline, notams, stations}: ChangeInput,
  routeKey: string,
  briefedMs: number,
): BriefingSnapshot {
  return {
    routeKey,
    briefedMs,
    activations: Object.fromEntries(
      analysis.legs
        .flatMap(leg => leg.crossings)
        .map(({zone}) => [zone.id, listZoneVersions(timeline, zone.id)]),
    ),
    notams: Object.fromEntries(
      notams.map(({notam}) => [notam.id, getNotamVersion(notam)]),
    ),
    tafs: Object.fromEntries(
      stations.flatMap(({icao, taf}) => (taf ? [[icao, taf.raw]] : [])),
    ),
  };
}

function findActivationChanges(
  {analysis, timeline}: ChangeInput,
  snapshot: BriefingSnapshot,
): BriefingChange[] {
  const {relevant} = groupCrossings(
    analysis.legs.flatMap(leg => leg.crossings),
  );
  const changesByKey = new Map<string, BriefingChange>();
  for (const {zone, activity, volume: decidingVolume} of relevant) {
    const knownVersions = snapshot.activations[zone.id] ?? [];
    for (const volume of [decidingVolume, ...activity.volumes]) {
      const version =
        volume?.reservation && getReservationVersion(volume.reservation);
      if (volume && version && !knownVersions.includes(version)) {
        const key = `${zone.id}/${version}`;
        const currentVersions = listZoneVersions(timeline, zone.id);
        const isNew = knownVersions.every(known =>
          currentVersions.includes(known),
        );
        changesByKey.set(key, {kind: 'ACTIVATION', key, isNew, zone, volume});
      }
    }
  }
  return [...changesByKey.values()];
}

/** The activations, NOTAMs and TAFs that affect the flight and are not in `snapshot`. */
export function findChanges(
  input: ChangeInput,
  snapshot: BriefingSnapshot,
): BriefingChange[] {
  const notamChanges = input.notams
    .filter(
      ({notam, isDuringFlight}) =>
        isDuringFlight && snapshot.notams[notam.id] !== getNotamVersion(notam),
    )
    .map(({notam}): BriefingChange => ({
      kind: 'NOTAM',
      key: notam.id,
      isNew: !(notam.id in snapshot.notams),
      notam,
    }));
  const tafChanges = input.stations
    .filter(({icao, taf}) => taf !== null && snapshot.tafs[icao] !== taf.raw)
    .map((station): BriefingChange => ({
      kind: 'TAF',
      key: station.icao,
      isNew: !(station.icao in snapshot.tafs),
      station,
    }));
  return [
    ...findActivationChanges(input, snapshot),
    ...notamChanges,
    ...tafChanges,
  ];
}
