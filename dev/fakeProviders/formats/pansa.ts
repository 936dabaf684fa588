import {DAY_MS} from '@/domain/time';
import type {Activation, AltitudeReference, UsePlan, Zone} from '@/generated';

import {getPlanUpdateMs} from '../../sampleData/plans';
import {formatIso, getPlanStartMs} from '../../sampleData/time';
import type {PlanClock} from '../ProviderData';

function encodeAltitude(
  ft: number | null,
  ref: AltitudeReference | null,
): string {
  return ft
    ? (ref === 'FL' ? 'F' : 'A') + String(Math.round(ft / 100)).padStart(3, '0')
    : 'GND';
}

function encodeReservation(activation: Activation): object {
  return {
    startDate: activation.fromUtc,
    endDate: activation.toUtc,
    lowerAltitude: encodeAltitude(activation.lowerFt, activation.lowerRef),
    upperAltitude: encodeAltitude(activation.upperFt, activation.upperRef),
    altitudeUnit: 'FL',
    unit: activation.unit,
    remarks: activation.remarks ?? '',
    reservationStatus: activation.status,
  };
}

export function encodePlan(plan: UsePlan, zones: Zone[]): object[] {
  const designators = new Set(
    plan.activations.map(({designator}) => designator),
  );
  return [...designators].map(designator => {
    const zone = [...plan.zones, ...zones].find(
      candidate => candidate.designator === designator,
    );
    return {
      type: 'Feature',
      geometry: zone?.geometry ?? null,
      properties: {
        designator,
        airspaceElementType: zone?.type ?? 'TRA',
        activeH24: false,
        section: 'BRAVO',
        airspaceReservations: plan.activations
          .filter(activation => activation.designator === designator)
          .map(encodeReservation),
      },
    };
  });
}

function formatPlanTime(timeMs: number): string {
  return formatIso(timeMs).slice(0, 16).replace('T', ' ');
}

export function encodeConfiguration({
  sampleTimeMs,
  amendedAtMs,
}: PlanClock): object {
  const startMs = getPlanStartMs(sampleTimeMs);
  const [start, end, nextEnd] = [0, 1, 2].map(dayCount =>
    formatPlanTime(startMs + dayCount * DAY_MS),
  );
  return {
    lastUpdate: formatPlanTime(getPlanUpdateMs(sampleTimeMs, amendedAtMs)),
    dates: {aup: [start, end], uup: [start, end], aupNext: [end, nextEnd]},
  };
}
