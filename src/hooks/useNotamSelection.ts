import {useMemo} from 'react';

import {useAerodromes} from '@/api/useAerodromes';
import {useNotams} from '@/api/useNotams';
import {
  selectNotams,
  type NotamFilter,
  type NotamSelection,
} from '@/domain/notam/selection';

import {useActiveRoute} from './useActiveRoute';

/** The geometric part of a NOTAM list, which the clock does not affect. `filter` must keep its identity. */
export function useNotamSelection(filter: NotamFilter): NotamSelection {
  const notams = useNotams().data?.notams;
  const aerodromes = useAerodromes().data?.aerodromes;
  const {points} = useActiveRoute().route;
  return useMemo(
    () => selectNotams(notams ?? [], filter, points, aerodromes ?? []),
    [notams, filter, points, aerodromes],
  );
}
