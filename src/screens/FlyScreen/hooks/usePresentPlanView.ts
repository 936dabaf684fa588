import {useMemo} from 'react';

import type {PlanView} from '@/domain/airspace';
import {MINUTE_MS, toInstant} from '@/domain/time';
import {useAirspace} from '@/hooks/useAirspace';
import {useNow} from '@/hooks/useNow';

/** Activity in the present minute, also while tomorrow's plan is selected for planning. */
export function usePresentPlanView(): PlanView {
  const {timeline} = useAirspace();
  const minuteMs = Math.floor(useNow() / MINUTE_MS) * MINUTE_MS;
  return useMemo(
    () => ({timeline, window: toInstant(minuteMs)}),
    [timeline, minuteMs],
  );
}
