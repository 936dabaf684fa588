import {DAY_MS, HOUR_MS, MINUTE_MS} from '@/domain/time';
import type {Activation, PlanType, UsePlan, Zone} from '@/generated';

import {SCENARIO} from './scenario';
import {hashToFraction} from './shapes';
import {floorTime, formatIso, getPlanStartMs} from './time';
import type {LimitText} from './zoneRows';
import {createLimitFields, PLAN_ONLY_ZONE, ZONES} from './zones';

type Limits = ReturnType<typeof createLimitFields>;

interface Reservation {
  designator: string;
  fromMs: number;
  toMs: number;
  limits: Limits;
  unit: string;
  remarks: string | null;
}

const RESERVABLE_TYPES: Zone['type'][] = ['TSA', 'TRA', 'MRT', 'ATZ', 'D'];
const SCENARIO_DESIGNATORS = [
  SCENARIO.designator,
  `ATZ ${SCENARIO.departure}`,
  `ATZ ${SCENARIO.destination}`,
];

function createReservation(
  designator: string,
  fromMs: number,
  toMs: number,
  lower: LimitText,
  upper: LimitText,
): Reservation {
  return {
    designator,
    fromMs,
    toMs,
    limits: createLimitFields(lower, upper),
    unit: 'MIL',
    remarks: null,
  };
}

/** A plan gives levels as GND, AMSL or FL, never above ground. */
function getPlanLimits({lowerFt, lowerRef, upperFt, upperRef}: Zone): Limits {
  return {
    lowerFt: lowerRef === 'AGL' ? 0 : lowerFt,
    lowerRef,
    upperFt: upperRef === 'AGL' ? upperFt + 1000 : upperFt,
    upperRef: upperRef === 'AGL' ? 'AMSL' : upperRef,
  };
}

/** About half of the zones each day, a third of those for 24 hours, so the night has activity too. */
function createRoutineReservations(
  planStartMs: number,
  seed: string,
): Reservation[] {
  return ZONES.flatMap(zone => {
    const {designator, type} = zone;
    const fraction = hashToFraction(`${seed}${designator}`);
    if (
      !designator ||
      !RESERVABLE_TYPES.includes(type) ||
      SCENARIO_DESIGNATORS.includes(designator) ||
      fraction > 0.54
    ) {
      return [];
    }
    const isAllDay = fraction < 0.18;
    const fromMs =
      planStartMs + (isAllDay ? 0 : Math.floor(fraction * 1000) % 10) * HOUR_MS;
    const toMs =
      fromMs + (isAllDay ? 24 : 3 + (Math.floor(fraction * 100) % 6)) * HOUR_MS;
    const holder =
      type === 'ATZ'
        ? {unit: designator.slice(4), remarks: 'GLD PJE'}
        : {unit: 'MIL', remarks: isAllDay ? 'BSP/UAV' : 'F16'};
    return [{designator, fromMs, toMs, limits: getPlanLimits(zone), ...holder}];
  });
}

function createScenarioReservation(
  nowMs: number,
  isAmended: boolean,
): Reservation {
  const baseMs = floorTime(nowMs, 15 * MINUTE_MS);
  const fromMs = baseMs - HOUR_MS;
  return isAmended
    ? createReservation(
        SCENARIO.designator,
        fromMs,
        baseMs + 8 * HOUR_MS,
        'GND',
        'FL095',
      )
    : createReservation(
        SCENARIO.designator,
        fromMs,
        baseMs + 2.5 * HOUR_MS,
        'GND',
        SCENARIO.upperFt,
      );
}

function createReservations(
  planType: PlanType,
  nowMs: number,
  isAmended: boolean,
): Reservation[] {
  const todayMs = getPlanStartMs(nowMs);
  const tomorrowMs = todayMs + DAY_MS;
  // The scenario reservation can span 06:00Z, so the next AUP carries its remainder.
  const scenario = createScenarioReservation(
    nowMs,
    isAmended && planType !== 'AUP',
  );
  if (planType === 'NEXT_AUP') {
    return [
      scenario,
      createReservation(
        SCENARIO.designator,
        tomorrowMs + 9 * HOUR_MS,
        tomorrowMs + 12 * HOUR_MS,
        5500,
        'FL095',
      ),
      ...createRoutineReservations(tomorrowMs, 'next'),
    ];
  }
  const routine = createRoutineReservations(todayMs, 'current');
  return [
    scenario,
    createReservation(
      PLAN_ONLY_ZONE.name,
      todayMs,
      tomorrowMs,
      'GND',
      PLAN_ONLY_ZONE.upperFt,
    ),
    // A reservation without geometry, above the levels of most VFR flights.
    createReservation('EPTR902', todayMs, tomorrowMs, 'FL145', 'FL245'),
    ...(planType === 'UUP'
      ? routine.filter((_, index) => index % 6 !== 0)
      : routine),
  ];
}

export function getPlanUpdateMs(
  nowMs: number,
  amendedAtMs: number | null,
): number {
  return (
    amendedAtMs ??
    Math.max(
      getPlanStartMs(nowMs),
      floorTime(nowMs, 15 * MINUTE_MS) - 15 * MINUTE_MS,
    )
  );
}

/**
 * `amendedAtMs` is the publication time of a UUP that raises the scenario reservation to FL095 and
 * extends it to eight hours; null if there is none.
 */
export function createPlan(
  planType: PlanType,
  nowMs: number,
  amendedAtMs: number | null = null,
): UsePlan {
  const todayMs = getPlanStartMs(nowMs);
  const validFromMs = planType === 'NEXT_AUP' ? todayMs + DAY_MS : todayMs;
  const validToMs = validFromMs + DAY_MS;
  const activations = createReservations(planType, nowMs, amendedAtMs !== null)
    .filter(({fromMs, toMs}) => fromMs < validToMs && toMs > validFromMs)
    .map(({designator, fromMs, toMs, limits, unit, remarks}): Activation => ({
      zoneId:
        ZONES.find(zone => zone.designator === designator)?.id ??
        designator.toLowerCase(),
      designator,
      planType,
      fromUtc: formatIso(Math.max(fromMs, validFromMs)),
      toUtc: formatIso(Math.min(toMs, validToMs)),
      ...limits,
      status:
        planType === 'UUP' && fromMs <= nowMs && nowMs < toMs
          ? 'ACTIVATED'
          : 'PLANNED',
      unit,
      remarks,
    }));
  const updatedMs = getPlanUpdateMs(nowMs, amendedAtMs);
  return {
    planType,
    validFromUtc: formatIso(validFromMs),
    validToUtc: formatIso(validToMs),
    updatedUtc: formatIso(
      planType === 'AUP' ? todayMs - 15 * HOUR_MS : updatedMs,
    ),
    activations,
    zones: planType === 'NEXT_AUP' ? [] : [PLAN_ONLY_ZONE],
  };
}
