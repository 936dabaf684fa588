import {atom, useAtomValue} from 'jotai';
import memoizeOne from 'memoize-one';

import {useNotams} from '@/api/useNotams';
import {useUsePlans} from '@/api/useUsePlans';
import {useZones} from '@/api/useZones';
import {settingsAtom} from '@/atoms/settings';
import {getLastPlanChangeMs, parsePlans} from '@/domain/airspace';
import {type Airspace, buildAirspace} from '@/domain/airspace/buildAirspace';
import type {UsePlan} from '@/generated';

import {useNow} from './useNow';

const chosenPlanTypeAtom = atom(get => get(settingsAtom).selectedPlan);

// Memoised per module, so that all components share one result.
const getPlans = memoizeOne((usePlans: UsePlan[] | undefined) =>
  parsePlans(usePlans ?? []),
);
const getAirspace = memoizeOne(buildAirspace);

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
