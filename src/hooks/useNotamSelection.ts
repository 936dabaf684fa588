import memoizeOne from 'memoize-one';
import {useMemo} from 'react';

import {useAerodromes} from '@/api/useAerodromes';
import {useNotams} from '@/api/useNotams';
import {
  selectNotams,
  type NotamFilter,
  type NotamSelection,
} from '@/domain/notam/selection';

import {useActiveRoute} from './useActiveRoute';

// Memoised per module, so that components with the same filter share one result.
const getSelection = memoizeOne(selectNotams);

/** The geometric part of a NOTAM list, which the clock does not affect. `filter` must keep its identity. */
export function useNotamSelection(filter: NotamFilter): NotamSelection {
  const notams = useNotams().data?.notams;
  const aerodromes = useAerodromes().data?.aerodromes;
  const {points} = useActiveRoute().route;
  return useMemo(
    () => getSelection(notams ?? [], filter, points, aerodromes ?? []),
    [notams, filter, points, aerodromes],
  );
}
