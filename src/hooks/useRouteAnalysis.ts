import memoizeOne from 'memoize-one';

import type {PlanTimeline, ZoneIndex} from '@/domain/airspace';
import type {Leg} from '@/domain/route/legs';
import {
  type AnalysisInput,
  analyzeRoute,
  createLegGeometryFinder,
  type RouteAnalysis,
} from '@/domain/routeAnalysis';
import type {Terrain} from '@/domain/terrain';
import type {TimeWindow} from '@/domain/time';

import {useActiveRoute} from './useActiveRoute';
import {useAirspace} from './useAirspace';
import {useArePlansOutdated} from './useArePlansOutdated';
import {useNotamAreaGap} from './useNotamAreaGap';
import {useTerrain} from './useTerrain';

// Memoised per module, so that all components share one result.
const findGeometries = createLegGeometryFinder();
const getAnalysis = memoizeOne(analyzeRoute);
const getInput = memoizeOne(
  (
    legs: readonly Leg[],
    index: ZoneIndex | null,
    terrain: Terrain,
    timeline: PlanTimeline,
    areNotamsMissing: boolean,
    arePlansOutdated: boolean,
    supersededPlan: TimeWindow | null,
  ): AnalysisInput | null =>
    legs.length === 0
      ? null
      : {
          legs,
          geometries: findGeometries(legs, index, terrain),
          index,
          timeline,
          areNotamsMissing,
          arePlansOutdated,
          supersededPlan,
        },
);

/** For `analyzeRoute` with other altitudes or times on the same geometry. Null without a leg. */
export function useAnalysisInput(): AnalysisInput | null {
  const {index, timeline, selectedOption} = useAirspace();
  return getInput(
    useActiveRoute().legs,
    index,
    useTerrain(),
    timeline,
    useNotamAreaGap() !== null,
    useArePlansOutdated(),
    selectedOption.isSuperseded ? selectedOption : null,
  );
}

/** The airspace and terrain check of the active route. Null without a leg. */
export function useRouteAnalysis(): RouteAnalysis | null {
  const input = useAnalysisInput();
  return input && getAnalysis(input);
}
