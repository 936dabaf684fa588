import {addNotamZones} from '@/domain/notam/notamZones';
import type {Notam, PlanType, Zone} from '@/generated';

import {mergeZones} from './mergeZones';
import {
  buildPlanTimeline,
  getPlanOptions,
  type Plan,
  type PlanOption,
  type PlanTimeline,
  selectPlanOption,
} from './plans';
import {createZoneIndex, type ZoneIndex} from './zoneIndex';

export interface Airspace {
  /** Published zones, plan-only zones and NOTAM areas; null until the zones have loaded once. */
  index: ZoneIndex | null;
  /** AUP, UUP and Next AUP. */
  planOptions: PlanOption[];
  selectedOption: PlanOption;
  /** For checks: the selected plan where it applies, else the newest. */
  timeline: PlanTimeline;
}

/** `zones` and `notams` are undefined until they have loaded. */
export function buildAirspace(
  zones: Zone[] | undefined,
  notams: Notam[] | undefined,
  plans: Plan[],
  chosenPlanType: PlanType | null,
  timeMs: number,
): Airspace {
  const planOptions = getPlanOptions(plans, timeMs);
  const selectedOption = selectPlanOption(planOptions, chosenPlanType, timeMs);
  const currentPlans = plans.filter(plan => plan.toMs > timeMs);
  const plansByPriority = selectedOption.plan
    ? [selectedOption.plan, ...currentPlans]
    : currentPlans;
  const allZones =
    zones &&
    addNotamZones(
      mergeZones(zones, plansByPriority),
      notams ?? [],
      plansByPriority,
      timeMs,
    );
  return {
    index: allZones ? createZoneIndex(allZones) : null,
    planOptions,
    selectedOption,
    timeline: buildPlanTimeline(plans, selectedOption.plan),
  };
}
