import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {notamReadStateAtom} from '@/atoms/notams';
import {countUnread} from '@/domain/notam/readState';

import {useDefaultNotamFilter} from './useDefaultNotamFilter';
import {useNotamSelection} from './useNotamSelection';
import {useNow} from './useNow';

/** The sum of the three tabs' badges, as the NOTAM screen opens. */
export function useUnreadNotamCount(): number {
  const {items} = useNotamSelection(useDefaultNotamFilter());
  const readState = useAtomValue(notamReadStateAtom);
  const nowMs = useNow();
  return useMemo(
    () => countUnread(readState, items, nowMs),
    [items, readState, nowMs],
  );
}
