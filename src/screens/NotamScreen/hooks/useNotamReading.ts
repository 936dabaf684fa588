import {useIsFocused} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {useEffect, useState} from 'react';

import {notamReadStateAtom} from '@/atoms/notams';
import type {NotamCategory} from '@/domain/notam/category';
import type {ListedNotam} from '@/domain/notam/notamList';
import {isUnread, markAsRead} from '@/domain/notam/readState';
import type {Notam} from '@/generated';
import type {NotamList} from '@/hooks/useNotamList';

interface NotamReading {
  countUnread(category: NotamCategory): number;
  /** Unread when the screen opened, so an item keeps its dot for the whole visit. */
  isNew(notam: Notam): boolean;
  /** When the open tab was read before this visit. */
  previousReadMs: number | undefined;
}

/** Marks the open tab's items as read, and records its read time. */
export function useNotamReading(
  {resource, items}: NotamList,
  category: NotamCategory,
  tabItems: ListedNotam[],
): NotamReading {
  const [readState, setReadState] = useAtom(notamReadStateAtom);
  const [initialReadState] = useState(readState);
  const isFocused = useIsFocused();
  const allNotams =
    resource.asOfMs === null ? undefined : resource.data?.notams;

  useEffect(() => {
    if (isFocused && allNotams) {
      const listedNotams = tabItems.map(item => item.notam);
      setReadState(state =>
        markAsRead(state, {
          category,
          listedNotams,
          allNotams,
          nowMs: Date.now(),
        }),
      );
    }
  }, [isFocused, category, tabItems, allNotams, setReadState]);

  return {
    countUnread: tabCategory =>
      items.filter(
        item =>
          item.category === tabCategory && isUnread(readState, item.notam),
      ).length,
    isNew: notam => isUnread(initialReadState, notam),
    previousReadMs: initialReadState.lastReadMsByCategory[category],
  };
}
