import {useMemo} from 'react';

import {
  analyzeRoute,
  type RouteAnalysis,
  shiftLegs,
} from '@/domain/routeAnalysis';
import {MINUTE_MS} from '@/domain/time';
import {useNow} from '@/hooks/useNow';
import {useAnalysisInput, useRouteAnalysis} from '@/hooks/useRouteAnalysis';

/** The planned analysis; in flight, with the times moved so that the aircraft is at `aircraftNm` now. */
export function useProfileAnalysis(
  aircraftNm: number | undefined,
): RouteAnalysis | null {
  const input = useAnalysisInput();
  const planned = useRouteAnalysis();
  const nowMs = useNow();
  let offsetMs = 0;
  if (planned && aircraftNm !== undefined) {
    const {fromMs, toMs} = planned.window;
    const plannedMs =
      fromMs + ((toMs - fromMs) * aircraftNm) / planned.distanceNm;
    // Whole minutes, so that most position fixes change nothing.
    offsetMs = Math.round((nowMs - plannedMs) / MINUTE_MS) * MINUTE_MS;
  }

  return useMemo(
    () =>
      input && offsetMs !== 0
        ? analyzeRoute({...input, legs: shiftLegs(input.legs, offsetMs)})
        : planned,
    [input, planned, offsetMs],
  );
}
