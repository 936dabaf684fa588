import {overlapsWindow, type TimeWindow} from '@/domain/time';
import type {Zone, ZoneType} from '@/generated';

import {
  getReservations,
  isCoveredByPlans,
  type PlanTimeline,
  type Reservation,
} from './plans';
import type {VerticalLimits} from './verticalLimits';
import {type AirspaceZone, isInformationZone, isWideNotamArea} from './zone';

export type ActivityState =
  'ACTIVE' | 'UNKNOWN' | 'INACTIVE' | 'ADVISORY' | 'INFORMATION';

export type ActivityReason =
  | 'ALWAYS_ACTIVE'
  | 'RESERVED'
  | 'NOT_RESERVED'
  /** No plan on this phone covers the time. */
  | 'NO_PLAN'
  /** An unreserved D zone can have published hours instead. */
  | 'PUBLISHED_HOURS'
  | 'OUTSIDE_VALIDITY'
  | 'NOTAM_IN_EFFECT'
  | 'NOTAM_NOT_IN_EFFECT'
  /** In effect somewhere in the NOTAM's Q-line circle. */
  | 'NOTAM_APPROXIMATE'
  | 'ADVISORY'
  | 'INFORMATION';

export type ZoneValidity = 'VALID' | 'ENDED' | 'NOT_STARTED';

/** An altitude band of a zone that is, or may be, in use. */
export type ZoneVolume = {
  limits: VerticalLimits;
  state: 'ACTIVE' | 'UNKNOWN';
  reason: ActivityReason;
  /** null: for the whole window. */
  period: TimeWindow | null;
  reservation: Reservation | null;
};

export type ZoneActivity = {
  state: ActivityState;
  reason: ActivityReason;
  validity: ZoneValidity;
  /** Empty unless the state is ACTIVE or UNKNOWN. */
  volumes: ZoneVolume[];
};

const ALWAYS_ACTIVE_TYPES: ReadonlySet<ZoneType> = new Set<ZoneType>([
  'CTR',
  'MATZ',
  'TMA',
  'P',
  'R',
  'RMZ',
  'TMZ',
  'ADIZ',
]);

function getValidity(zone: Zone, window: TimeWindow): ZoneValidity {
  if (zone.activeUntilUtc && Date.parse(zone.activeUntilUtc) < window.fromMs) {
    return 'ENDED';
  }
  if (zone.activeFromUtc && Date.parse(zone.activeFromUtc) > window.toMs) {
    return 'NOT_STARTED';
  }
  return 'VALID';
}

/** A reservation without a band takes the zone's limits. */
export function getReservationLimits(
  reservation: Reservation,
  zoneLimits: VerticalLimits,
): VerticalLimits {
  const {lowerFt, lowerRef, upperFt, upperRef} = reservation;
  return {
    lowerFt: lowerFt ?? zoneLimits.lowerFt,
    lowerRef: lowerFt === null ? zoneLimits.lowerRef : (lowerRef ?? 'AMSL'),
    upperFt: upperFt ?? zoneLimits.upperFt,
    upperRef: upperFt === null ? zoneLimits.upperRef : (upperRef ?? 'AMSL'),
  };
}

function createWholeZoneVolume(
  zone: Zone,
  state: ZoneVolume['state'],
  reason: ActivityReason,
): ZoneVolume {
  return {limits: zone, state, reason, period: null, reservation: null};
}

/** What applies to the whole zone whatever its reservations are. */
function getUnreservedVolume(
  zone: Zone,
  validity: ZoneValidity,
  timeline: PlanTimeline,
  window: TimeWindow,
): ZoneVolume | null {
  if (ALWAYS_ACTIVE_TYPES.has(zone.type)) {
    return validity === 'VALID'
      ? createWholeZoneVolume(zone, 'ACTIVE', 'ALWAYS_ACTIVE')
      : createWholeZoneVolume(zone, 'UNKNOWN', 'OUTSIDE_VALIDITY');
  }
  if (zone.type !== 'OTHER' && !isCoveredByPlans(timeline, window)) {
    return createWholeZoneVolume(zone, 'UNKNOWN', 'NO_PLAN');
  }
  return zone.type === 'D'
    ? createWholeZoneVolume(zone, 'UNKNOWN', 'PUBLISHED_HOURS')
    : null;
}

function getNotamVolumes(zone: AirspaceZone, window: TimeWindow): ZoneVolume[] {
  const {notam, announcements = []} = zone;
  const activations = notam?.periods
    ? [{limits: zone, periods: notam.periods}]
    : announcements;
  const isApproximate = notam?.outline === 'APPROXIMATE';
  return activations.flatMap(({limits, periods}) =>
    periods
      .filter(period => overlapsWindow(period, window))
      .map(period => ({
        limits,
        state: isApproximate ? 'UNKNOWN' : 'ACTIVE',
        reason: isApproximate ? 'NOTAM_APPROXIMATE' : 'NOTAM_IN_EFFECT',
        period,
        reservation: null,
      })),
  );
}

/** The bands that a reservation or a NOTAM period activates during `window`. */
export function getScheduledVolumes(
  zone: AirspaceZone,
  timeline: PlanTimeline,
  window: TimeWindow,
): ZoneVolume[] {
  const volumes = getReservations(timeline, zone.id, window).map(
    (reservation): ZoneVolume => ({
      limits: getReservationLimits(reservation, zone),
      state: 'ACTIVE',
      reason: 'RESERVED',
      period: reservation,
      reservation,
    }),
  );
  return (zone.notam || zone.announcements) && !isWideNotamArea(zone)
    ? [...volumes, ...getNotamVolumes(zone, window)]
    : volumes;
}

/** Whether, why and at which levels `zone` is in use at any time of `window`. Needs no geometry. */
export function getZoneActivity(
  zone: AirspaceZone,
  timeline: PlanTimeline,
  window: TimeWindow,
): ZoneActivity {
  const validity = getValidity(zone, window);
  if (isInformationZone(zone)) {
    return {state: 'INFORMATION', reason: 'INFORMATION', validity, volumes: []};
  }
  const volumes = getScheduledVolumes(zone, timeline, window);
  const notamPeriods = zone.notam?.periods;
  const unreserved = notamPeriods
    ? null
    : getUnreservedVolume(zone, validity, timeline, window);
  if (unreserved?.state === 'ACTIVE') {
    volumes.unshift(unreserved);
  } else if (unreserved) {
    volumes.push(unreserved);
  }
  if (volumes.length > 0) {
    const {state, reason} = volumes[0];
    return {state, reason, validity, volumes};
  }
  if (notamPeriods) {
    // Only a wide area has no volume while its NOTAM is in effect.
    return notamPeriods.some(period => overlapsWindow(period, window))
      ? {state: 'ADVISORY', reason: 'NOTAM_APPROXIMATE', validity, volumes}
      : {state: 'INACTIVE', reason: 'NOTAM_NOT_IN_EFFECT', validity, volumes};
  }
  return zone.type === 'OTHER'
    ? {state: 'ADVISORY', reason: 'ADVISORY', validity, volumes}
    : {state: 'INACTIVE', reason: 'NOT_RESERVED', validity, volumes};
}
