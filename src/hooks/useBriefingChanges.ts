import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {activeRouteKeyAtom, briefingSnapshotAtom} from '@/atoms/briefing';
import {
  type BriefingChange,
  type BriefingSnapshot,
  type ChangeInput,
  findChanges,
} from '@/domain/briefing/changes';
import {buildNotamList} from '@/domain/notam/notamList';
import {ROUTE_FILTER} from '@/domain/notam/selection';
import {findRouteStations} from '@/domain/weather/routeStations';

import {useActiveRoute} from './useActiveRoute';
import {useAirspace} from './useAirspace';
import {useNotamSelection} from './useNotamSelection';
import {useNow} from './useNow';
import {useRouteAnalysis} from './useRouteAnalysis';
import {useStations} from './useStations';

export interface BriefingChanges {
  /** Null if the active route has not been briefed; `changes` is then empty. */
  snapshot: BriefingSnapshot | null;
  changes: BriefingChange[];
  /** Null without a leg, or while nothing is compared. */
  input: ChangeInput | null;
}

/** Loads the weather and compares only for a briefed route, or with `isBriefingOpen`. */
export function useBriefingChanges(isBriefingOpen = false): BriefingChanges {
  const routeKey = useAtomValue(activeRouteKeyAtom);
  const lastSnapshot = useAtomValue(briefingSnapshotAtom);
  const snapshot = lastSnapshot?.routeKey === routeKey ? lastSnapshot : null;
  const {legs} = useActiveRoute();
  const {timeline} = useAirspace();
  const analysis = useRouteAnalysis();
  const isNeeded = isBriefingOpen || snapshot !== null;
  const notamSelection = useNotamSelection(ROUTE_FILTER);
  const allStations = useStations(isNeeded).data?.stations;
  const nowMs = useNow();

  const input = useMemo(
    () =>
      isNeeded && analysis
        ? {
            analysis,
            timeline,
            notams: buildNotamList(notamSelection.items, legs, nowMs),
            stations: findRouteStations(allStations ?? [], legs).map(
              ({station}) => station,
            ),
          }
        : null,
    [isNeeded, analysis, timeline, notamSelection, allStations, legs, nowMs],
  );
  const changes = useMemo(
    () => (input && snapshot ? findChanges(input, snapshot) : []),
    [input, snapshot],
  );
  return {snapshot, changes, input};
}
