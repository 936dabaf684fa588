import {useIsFocused} from '@react-navigation/native';
import {useAtomValue, useSetAtom} from 'jotai';
import {useCallback, useEffect} from 'react';

import {activeRouteKeyAtom, briefingSnapshotAtom} from '@/atoms/briefing';
import {type BriefingChange, createSnapshot} from '@/domain/briefing/changes';
import {useBriefingChanges} from '@/hooks/useBriefingChanges';

interface ChangeReview {
  changes: BriefingChange[];
  briefedMs: number | null;
  markAsRead: () => void;
}

/** Records the briefing while it is on screen. Changes stay listed until `markAsRead`. */
export function useChangeReview(isFetching: boolean): ChangeReview {
  const {snapshot, changes, input} = useBriefingChanges(true);
  const routeKey = useAtomValue(activeRouteKeyAtom);
  const setSnapshot = useSetAtom(briefingSnapshotAtom);
  const canRecord = useIsFocused() && !isFetching && changes.length === 0;

  const markAsRead = useCallback(() => {
    if (input !== null) {
      setSnapshot(createSnapshot(input, routeKey, Date.now()));
    }
  }, [input, routeKey, setSnapshot]);

  useEffect(() => {
    if (canRecord) {
      markAsRead();
    }
  }, [canRecord, markAsRead]);

  return {changes, briefedMs: snapshot?.briefedMs ?? null, markAsRead};
}
