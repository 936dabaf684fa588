import {groupBy} from '@/domain/collections/groupBy';
import {
  DAY_MS,
  HOUR_MS,
  overlapsWindow,
  type TimeWindow,
  toInstant,
} from '@/domain/time';
import type {Activation, PlanType, UsePlan, Zone} from '@/generated';

export type Reservation = Activation & TimeWindow;

/** A use plan with parsed times; the window is its validity. */
export type Plan = TimeWindow & {
  isUpdate: boolean;
  updatedMs: number;
  /** Sorted by start. */
  reservationsByZoneId: Map<string, Reservation[]>;
  zones: Zone[];
};

/** One entry of the plan selector. Without a plan, the window is the plan day. */
export type PlanOption = TimeWindow & {
  planType: PlanType;
  /** null: not published, or not received by this phone. */
  plan: Plan | null;
  /** An AUP for whose day a UUP is in force. */
  isSuperseded: boolean;
};

/** Which plan decides when: sorted, without overlaps; a gap is unknown. */
export type PlanTimeline = (TimeWindow & {plan: Plan})[];

const PLAN_DAY_START_MS = 6 * HOUR_MS;
/** An older copy of the use plans can miss a UUP. */
const MAXIMUM_PLAN_AGE_MS = 2 * HOUR_MS;

/** `asOfMs` is the server's last successful fetch from the provider, or null if there was none. */
export function arePlansCurrent(asOfMs: number | null, nowMs: number): boolean {
  return asOfMs !== null && nowMs - asOfMs <= MAXIMUM_PLAN_AGE_MS;
}

/** The 06:00Z to 06:00Z day that contains `timeMs`. */
export function getPlanDay(timeMs: number): TimeWindow {
  const fromMs =
    Math.floor((timeMs - PLAN_DAY_START_MS) / DAY_MS) * DAY_MS +
    PLAN_DAY_START_MS;
  return {fromMs, toMs: fromMs + DAY_MS};
}

function parsePlan(usePlan: UsePlan): Plan {
  const reservations = usePlan.activations
    .map(activation => ({
      ...activation,
      fromMs: Date.parse(activation.fromUtc),
      toMs: Date.parse(activation.toUtc),
    }))
    .sort((first, second) => first.fromMs - second.fromMs);
  return {
    fromMs: Date.parse(usePlan.validFromUtc),
    toMs: Date.parse(usePlan.validToUtc),
    isUpdate: usePlan.planType === 'UUP',
    updatedMs: Date.parse(usePlan.updatedUtc),
    reservationsByZoneId: groupBy(reservations, ({zoneId}) => zoneId),
    zones: usePlan.zones,
  };
}

/** Returns the plans newest first. A UUP is newer than any AUP, whose day it updates. */
export function parsePlans(usePlans: readonly UsePlan[]): Plan[] {
  return usePlans
    .map(parsePlan)
    .sort(
      (first, second) =>
        Number(second.isUpdate) - Number(first.isUpdate) ||
        second.updatedMs - first.updatedMs,
    );
}

function coversTime(plan: Plan | null, timeMs: number): boolean {
  return plan !== null && overlapsWindow(plan, toInstant(timeMs));
}

/** AUP, UUP and Next AUP at `nowMs`, by validity: yesterday's Next AUP is today's AUP. */
export function getPlanOptions(
  plans: readonly Plan[],
  nowMs: number,
): PlanOption[] {
  const createOption = (planType: PlanType, day: TimeWindow): PlanOption => {
    const plan =
      plans.find(
        candidate =>
          candidate.isUpdate === (planType === 'UUP') &&
          candidate.fromMs < day.toMs &&
          candidate.toMs > Math.max(nowMs, day.fromMs),
      ) ?? null;
    const {fromMs, toMs} = plan ?? day;
    return {planType, plan, fromMs, toMs, isSuperseded: false};
  };
  const today = getPlanDay(nowMs);
  const aup = createOption('AUP', today);
  const uup = createOption('UUP', today);
  return [
    {...aup, isSuperseded: aup.plan !== null && coversTime(uup.plan, nowMs)},
    uup,
    createOption('NEXT_AUP', getPlanDay(today.toMs)),
  ];
}

/** The pilot's choice; with `chosenPlanType` null, the newest plan that covers `nowMs`. */
export function selectPlanOption(
  options: readonly PlanOption[],
  chosenPlanType: PlanType | null,
  nowMs: number,
): PlanOption {
  const [aup, uup] = options;
  return (
    options.find(option => option.planType === chosenPlanType) ??
    (coversTime(uup.plan, nowMs) ? uup : aup)
  );
}

/** `selectedPlan` for the time that it covers, else the first of `plans` that covers the time. */
export function buildPlanTimeline(
  plans: readonly Plan[],
  selectedPlan: Plan | null,
): PlanTimeline {
  const plansByPriority = selectedPlan ? [selectedPlan, ...plans] : plans;
  const boundariesMs = [
    ...new Set(plansByPriority.flatMap(plan => [plan.fromMs, plan.toMs])),
  ].sort((first, second) => first - second);
  const timeline: PlanTimeline = [];
  boundariesMs.slice(1).forEach((toMs, index) => {
    const fromMs = boundariesMs[index];
    const plan = plansByPriority.find(other => coversTime(other, fromMs));
    const previous = timeline[timeline.length - 1];
    if (plan && previous?.plan === plan) {
      previous.toMs = toMs;
    } else if (plan) {
      timeline.push({fromMs, toMs, plan});
    }
  });
  return timeline;
}

/** Whether a plan decides every instant of `window`. */
export function isCoveredByPlans(
  timeline: PlanTimeline,
  window: TimeWindow,
): boolean {
  let coveredUntilMs = window.fromMs;
  for (const segment of timeline) {
    if (segment.fromMs <= coveredUntilMs && segment.toMs > coveredUntilMs) {
      coveredUntilMs = segment.toMs;
      if (coveredUntilMs >= window.toMs) {
        return true;
      }
    }
  }
  return false;
}

/** The zone's reservations in `window`, each from the plan that decides its time. */
export function getReservations(
  timeline: PlanTimeline,
  zoneId: string,
  window: TimeWindow,
): Reservation[] {
  const reservations: Reservation[] = [];
  for (let index = 0; index < timeline.length; index++) {
    const segment = timeline[index];
    const candidates = segment.plan.reservationsByZoneId.get(zoneId);
    if (!candidates || !overlapsWindow(segment, window)) {
      continue;
    }
    for (const reservation of candidates) {
      if (
        overlapsWindow(reservation, window) &&
        reservation.fromMs < segment.toMs &&
        reservation.toMs > segment.fromMs
      ) {
        reservations.push(reservation);
      }
    }
  }
  return reservations;
}

/** The inputs of `getZoneActivity` for the map and the zone sheet. */
export type PlanView = {timeline: PlanTimeline; window: TimeWindow};

/** The selected plan alone: during `window` if the plan covers any of it, else over its whole validity. */
export function getPlanView(option: PlanOption, window: TimeWindow): PlanView {
  const timeline = buildPlanTimeline([], option.plan);
  if (!overlapsWindow(option, window)) {
    return {timeline, window: {fromMs: option.fromMs, toMs: option.toMs - 1}};
  }
  return {
    timeline,
    window: {
      fromMs: Math.max(window.fromMs, option.fromMs),
      toMs: Math.min(window.toMs, option.toMs - 1),
    },
  };
}

/** The latest time up to `nowMs` at which the plan options changed; they are the same for both times. */
export function getLastPlanChangeMs(
  plans: readonly Plan[],
  nowMs: number,
): number {
  const boundariesMs = plans.flatMap(plan => [plan.fromMs, plan.toMs]);
  return Math.max(
    getPlanDay(nowMs).fromMs,
    ...boundariesMs.filter(timeMs => timeMs <= nowMs),
  );
}
