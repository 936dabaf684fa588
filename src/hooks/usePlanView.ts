import {atom, useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {settingsAtom} from '@/atoms/settings';
import {getPlanView, type PlanView} from '@/domain/airspace';
import {MINUTE_MS} from '@/domain/time';

import {useActiveRoute} from './useActiveRoute';
import {useAirspace} from './useAirspace';
import {useNow} from './useNow';

const isFlyingAtom = atom(get => get(settingsAtom).mode === 'FLY');

/** The selected plan during the planned flight, or now in Fly mode. Stable within a minute. */
export function usePlanView(): PlanView {
  const {selectedOption} = useAirspace();
  const {takeOff, totals} = useActiveRoute();
  const nowMs = useNow();
  const isFlying = useAtomValue(isFlyingAtom);
  const fromMs =
    Math.floor((isFlying ? nowMs : takeOff.timeMs) / MINUTE_MS) * MINUTE_MS;
  const toMs = fromMs + (isFlying ? 0 : Math.ceil(totals.timeMin) * MINUTE_MS);
  return useMemo(
    () => getPlanView(selectedOption, {fromMs, toMs}),
    [selectedOption, fromMs, toMs],
  );
}
