import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {useAerodromes} from '@/api/useAerodromes';
import {notamAerodromeIdAtom} from '@/atoms/notams';
import {ROUTE_FILTER, type NotamFilter} from '@/domain/notam/selection';

import {useActiveRoute} from './useActiveRoute';

/** The route if one exists, else the aerodrome that the pilot chose, else every NOTAM. */
export function useDefaultNotamFilter(): NotamFilter {
  const hasRoute = useActiveRoute().legs.length > 0;
  const aerodromeId = useAtomValue(notamAerodromeIdAtom);
  const aerodromes = useAerodromes().data?.aerodromes;

  return useMemo(() => {
    if (hasRoute) {
      return ROUTE_FILTER;
    }
    const aerodrome = aerodromes?.find(({id}) => id === aerodromeId);
    return aerodrome ? {kind: 'AERODROME', aerodrome} : {kind: 'ALL'};
  }, [hasRoute, aerodromeId, aerodromes]);
}
