import {useMemo} from 'react';

import {useNotams} from '@/api/useNotams';
import type {Resource} from '@/api/useResource';
import {findNotamGap, type NotamGap} from '@/domain/notam/coverage';
import {buildNotamList, type ListedNotam} from '@/domain/notam/notamList';
import type {NotamFilter} from '@/domain/notam/selection';
import type {NotamsResponse} from '@/generated';

import {useActiveRoute} from './useActiveRoute';
import {useNotamSelection} from './useNotamSelection';
import {useNow} from './useNow';
import {useRouteAnalysis} from './useRouteAnalysis';

export interface NotamList {
  resource: Resource<NotamsResponse>;
  items: ListedNotam[];
  /** Unless this is null, an empty `items` does not mean that there is no NOTAM. */
  gap: NotamGap | null;
}

/** The unexpired NOTAMs that pass `filter`, which must keep its identity. */
export function useNotamList(filter: NotamFilter): NotamList {
  const resource = useNotams();
  const selection = useNotamSelection(filter);
  const {legs} = useActiveRoute();
  const routeLeavesFir =
    useRouteAnalysis()?.legs.some(leg => leg.leavesFir) ?? false;
  const nowMs = useNow();

  const items = useMemo(
    () => buildNotamList(selection.items, legs, nowMs),
    [selection, legs, nowMs],
  );
  const leavesFir =
    routeLeavesFir &&
    (filter.kind === 'ROUTE' || filter.kind === 'ROUTE_AREAS');
  return {
    resource,
    items,
    gap: findNotamGap(
      resource.data,
      {icaoCodes: selection.icaoCodes, leavesFir},
      nowMs,
    ),
  };
}
