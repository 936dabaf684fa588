import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {activeRouteKeyAtom, briefingSnapshotAtom} from '@/atoms/briefing';
import {
  type BriefingChange,
  type BriefingSnapshot,
  type ChangeInput,
  findChanges,
} from '@/domain/briefing/changes';
import {ROUTE_FILTER} from '@/domain/notam/selection';
import {findRouteStations} from '@/domain/weather/routeStations';

import {useActiveRoute} from './useActiveRoute';
import {useAirspace} from './useAirspace';
import {useNotamList} from './useNotamList';
import {useRouteAnalysis} from './useRouteAnalysis';
import {useStations} from './useStations';

export interface BriefingChanges {
  /** Null if the active route has not been briefed; `changes` is then empty. */
  snapshot: BriefingSnapshot | null;
  changes: BriefingChange[];
  /** Null without a leg. */
  input: ChangeInput | null;
}

/** The weather is loaded only for a briefed route, or with `needsWeather`. */
export function useBriefingChanges(needsWeather = false): BriefingChanges {
  const routeKey = useAtomValue(activeRouteKeyAtom);
  const lastSnapshot = useAtomValue(briefingSnapshotAtom);
  const snapshot = lastSnapshot?.routeKey === routeKey ? lastSnapshot : null;
  const {legs} = useActiveRoute();
  const {timeline} = useAirspace();
  const analysis = useRouteAnalysis();
  const notams = useNotamList(ROUTE_FILTER).items;
  const allStations = useStations(needsWeather || snapshot !== null).data
    ?.stations;

  const input = useMemo(() => {
    const stations = findRouteStations(allStations ?? [], legs).map(
      ({station}) => station,
    );
    return analysis && {analysis, timeline, notams, stations};
  }, [analysis, timeline, notams, allStations, legs]);
  const changes = useMemo(
    () => (input && snapshot ? findChanges(input, snapshot) : []),
    [input, snapshot],
  );
  return {snapshot, changes, input};
}
