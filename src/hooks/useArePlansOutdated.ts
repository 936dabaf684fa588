import {useUsePlans} from '@/api/useUsePlans';
import {arePlansCurrent} from '@/domain/airspace';

import {useNow} from './useNow';

/** True when use plans are shown that the server has not confirmed recently. */
export function useArePlansOutdated(): boolean {
  const {data, asOfMs} = useUsePlans();
  const nowMs = useNow();
  return data !== undefined && !arePlansCurrent(asOfMs, nowMs);
}
