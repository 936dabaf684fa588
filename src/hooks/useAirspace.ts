import {atom, useAtomValue} from 'jotai';
import memoizeOne from 'memoize-one';

import {useNotams} from '@/api/useNotams';
import {useUsePlans} from '@/api/useUsePlans';
import {useZones} from '@/api/useZones';
import {settingsAtom} from '@/atoms/settings';
import {
  buildPlanTimeline,
  createZoneIndex,
  getLastPlanChangeMs,
  getPlanOptions,
  mergeZones,
  parsePlans,
  type Plan,
  type PlanOption,
  type PlanTimeline,
  selectPlanOption,
  type ZoneIndex,
} from '@/domain/airspace';
import {addNotamZones} from '@/domain/notam/notamZones';
import type {Notam, PlanType, UsePlan, Zone} from '@/generated';

import {useNow} from './useNow';

export interface Airspace {
  /** Published zones, plan-only zones and NOTAM areas; null until the zones have loaded once. */
  index: ZoneIndex | null;
  /** AUP, UUP and Next AUP. */
  planOptions: PlanOption[];
  selectedOption: PlanOption;
  /** For checks: the selected plan where it applies, else the newest. */
  timeline: PlanTimeline;
}

const chosenPlanTypeAtom = atom(get => get(settingsAtom).selectedPlan);

// Memoised per module, so that all components share one result.
const getPlans = memoizeOne((usePlans: UsePlan[] | undefined) =>
  parsePlans(usePlans ?? []),
);

const getAirspace = memoizeOne(
  (
    zones: Zone[] | undefined,
    notams: Notam[] | undefined,
    plans: Plan[],
    chosenPlanType: PlanType | null,
    timeMs: number,
  ): Airspace => {
    const planOptions = getPlanOptions(plans, timeMs);
    const selectedOption = selectPlanOption(
      planOptions,
      chosenPlanType,
      timeMs,
    );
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
  },
);

export function useAirspace(): Airspace {
  const zones = useZones();
  const plans = getPlans(useUsePlans().data);
  return getAirspace(
    zones.asOfMs === null ? undefined : zones.data?.zones,
    useNotams().data?.notams,
    plans,
    useAtomValue(chosenPlanTypeAtom),
    getLastPlanChangeMs(plans, useNow()),
  );
}
