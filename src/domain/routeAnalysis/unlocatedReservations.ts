import {
  getReservations,
  type PlanTimeline,
  type Reservation,
  type ZoneIndex,
} from '@/domain/airspace';
import type {Leg} from '@/domain/route/legs';
import {overlapsWindow, type TimeWindow} from '@/domain/time';

/** Reservations without geometry whose time and levels overlap the flight. */
export function findUnlocatedReservations(
  legs: readonly Pick<Leg, 'altitudeFt'>[],
  window: TimeWindow,
  index: ZoneIndex,
  timeline: PlanTimeline,
): Reservation[] {
  // The flight starts at the surface, so it passes every level up to its highest leg.
  const highestFt = Math.max(...legs.map(leg => leg.altitudeFt));
  const zoneIds = new Set<string>();
  for (const segment of timeline.filter(other =>
    overlapsWindow(other, window),
  )) {
    segment.plan.reservationsByZoneId.forEach((_, zoneId) => {
      if (!index.zonesById.has(zoneId)) {
        zoneIds.add(zoneId);
      }
    });
  }
  return [...zoneIds]
    .flatMap(zoneId => getReservations(timeline, zoneId, window))
    .filter(reservation => (reservation.lowerFt ?? 0) <= highestFt);
}
