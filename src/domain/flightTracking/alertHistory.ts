import {MINUTE_MS} from '@/domain/time';

import {isOutsideLimits, type ZoneAlert} from './lookAhead';

interface AlertRecord {
  /** When the zone was last in the look-ahead. */
  lastSeenMs: number;
  isAcknowledged: boolean;
  /** So far it was announced only for passing close above or below it. */
  isOutsideLimits: boolean;
}

/** The recently announced zones, by id. */
export type AlertHistory = ReadonlyMap<string, AlertRecord>;

/** Longer than a full turn, during which a zone leaves and re-enters the look-ahead. */
const RETENTION_MS = 3 * MINUTE_MS;

function createRecord(
  alert: ZoneAlert,
  isAcknowledged: boolean,
  nowMs: number,
): AlertRecord {
  return {
    lastSeenMs: nowMs,
    isAcknowledged,
    isOutsideLimits: isOutsideLimits(alert),
  };
}

/** An alert is new for a zone without a record, and again when the altitude comes within the zone's limits. */
export function recordAlerts(
  history: AlertHistory,
  alerts: readonly ZoneAlert[],
  nowMs: number,
): {history: AlertHistory; hasNewAlert: boolean} {
  const records = new Map(
    [...history].filter(
      ([, record]) => nowMs - record.lastSeenMs <= RETENTION_MS,
    ),
  );
  let hasNewAlert = false;
  for (const alert of alerts) {
    const record = records.get(alert.zone.id);
    if (
      record === undefined ||
      (record.isOutsideLimits && !isOutsideLimits(alert))
    ) {
      hasNewAlert = true;
      records.set(alert.zone.id, createRecord(alert, false, nowMs));
    } else {
      records.set(alert.zone.id, {...record, lastSeenMs: nowMs});
    }
  }
  return {history: records, hasNewAlert};
}

export function acknowledgeAlert(
  history: AlertHistory,
  alert: ZoneAlert,
  nowMs: number,
): AlertHistory {
  return new Map(history).set(alert.zone.id, createRecord(alert, true, nowMs));
}

/** One zone that the aircraft is in and the next zone ahead, so that neither hides the other. */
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
