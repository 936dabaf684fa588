import {MINUTE_MS} from '@/domain/time';

import type {ZoneAlert} from './lookAhead';

/** When each recently announced zone was last in the look-ahead, and whether the pilot acknowledged it. By zone id. */
export type AlertHistory = ReadonlyMap<
  string,
  {lastSeenMs: number; isAcknowledged: boolean}
>;

/** Longer than a full turn, during which a zone leaves and re-enters the look-ahead. */
const RETENTION_MS = 3 * MINUTE_MS;

export function recordAlerts(
  history: AlertHistory,
  alerts: readonly ZoneAlert[],
  nowMs: number,
): {history: AlertHistory; hasNewAlert: boolean} {
  const retained = new Map(
    [...history].filter(
      ([, entry]) => nowMs - entry.lastSeenMs <= RETENTION_MS,
    ),
  );
  const hasNewAlert = alerts.some(({zone}) => !retained.has(zone.id));
  for (const {zone} of alerts) {
    retained.set(zone.id, {
      lastSeenMs: nowMs,
      isAcknowledged: retained.get(zone.id)?.isAcknowledged ?? false,
    });
  }
  return {history: retained, hasNewAlert};
}

export function acknowledgeAlert(
  history: AlertHistory,
  zoneId: string,
  nowMs: number,
): AlertHistory {
  return new Map(history).set(zoneId, {
    lastSeenMs: nowMs,
    isAcknowledged: true,
  });
}

/** The next zone ahead and one that the aircraft is in, so that neither hides the other. */
export function selectBannerAlerts(
  alerts: readonly ZoneAlert[],
  history: AlertHistory,
): ZoneAlert[] {
  const pending = alerts.filter(
    ({zone}) => !history.get(zone.id)?.isAcknowledged,
  );
  return [
    pending.find(alert => alert.timeToEntryMin === 0),
    pending.find(alert => alert.timeToEntryMin > 0),
  ].filter(alert => alert !== undefined);
}
