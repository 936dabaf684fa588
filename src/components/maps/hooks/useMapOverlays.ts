import {useAtomValue} from 'jotai';
import {useDeferredValue, useMemo} from 'react';

import {useAerodromes} from '@/api/useAerodromes';
import {useNavPoints} from '@/api/useNavPoints';
import {mapLayersAtom} from '@/atoms/mapLayers';
import {userPointsAtom} from '@/atoms/userPoints';
import type {PlanView} from '@/domain/airspace';
import {
  buildMapOverlays,
  NO_INSETS,
  type MapOverlays,
  type OverlayInput,
  type Viewport,
} from '@/domain/mapOverlays';
import type {RoutePoint} from '@/domain/route/route';
import {useAirspace} from '@/hooks/useAirspace';
import {useFormatters} from '@/hooks/useFormatters';
import {usePlanView} from '@/hooks/usePlanView';
import {useRouteAnalysis} from '@/hooks/useRouteAnalysis';
import {useValueWhileFocused} from '@/hooks/useValueWhileFocused';

const NO_IDS: ReadonlySet<string> = new Set();
const NO_ITEMS: readonly never[] = [];

/** Every value must keep its identity while it is unchanged. */
export type OverlayOptions = Partial<
  Pick<
    OverlayInput,
    | 'coveredInsets'
    | 'selectedZoneId'
    | 'selectedPosition'
    | 'pinnedAerodromeIds'
    | 'fuelAerodromeIds'
    | 'stations'
    | 'areas'
    | 'highlightedGeometry'
    | 'isRouteEditable'
  >
> & {
  /** Defaults to the selected plan during the planned flight. */
  planView?: PlanView;
};

/** Keeps its identity through clock ticks and altitude edits that leave the same conflicts. */
function useConflictZoneIds(): ReadonlySet<string> {
  const idsJson = JSON.stringify([
    ...(useRouteAnalysis()?.conflictZoneIds ?? NO_IDS),
  ]);
  return useMemo(() => new Set<string>(JSON.parse(idsJson)), [idsJson]);
}

/** `null` before the first layout. */
export function useMapOverlays(
  viewport: Viewport | null,
  routePoints: readonly RoutePoint[],
  {
    coveredInsets = NO_INSETS,
    selectedZoneId = null,
    selectedPosition = null,
    pinnedAerodromeIds = NO_IDS,
    fuelAerodromeIds = NO_IDS,
    stations = NO_ITEMS,
    areas = NO_ITEMS,
    highlightedGeometry = null,
    isRouteEditable = false,
    planView: planViewOverride,
  }: OverlayOptions,
): MapOverlays | null {
  const layerSettings = useAtomValue(mapLayersAtom);
  const {index: zoneIndex} = useAirspace();
  const selectedPlanView = usePlanView();
  const planView = planViewOverride ?? selectedPlanView;
  const conflictZoneIds = useConflictZoneIds();
  const aerodromes = useAerodromes().data?.aerodromes ?? NO_ITEMS;
  const publishedPoints = useNavPoints().data?.navPoints ?? NO_ITEMS;
  const userPoints = useAtomValue(userPointsAtom);
  const navPoints = useMemo(
    () => [...userPoints, ...publishedPoints],
    [userPoints, publishedPoints],
  );
  const {formatLimits} = useFormatters();

  const latestInput = useMemo(
    (): OverlayInput | null =>
      viewport && {
        viewport,
        coveredInsets,
        layerSettings,
        zoneIndex,
        planView,
        conflictZoneIds,
        selectedZoneId,
        selectedPosition,
        aerodromes,
        pinnedAerodromeIds,
        fuelAerodromeIds,
        navPoints,
        stations,
        areas,
        highlightedGeometry,
        routePoints,
        isRouteEditable,
        // As on a chart, feet go without their unit.
        formatZoneLimits: limits => formatLimits(limits).replace(/ ft/g, ''),
      },
    [
      viewport,
      coveredInsets,
      layerSettings,
      zoneIndex,
      planView,
      conflictZoneIds,
      selectedZoneId,
      selectedPosition,
      aerodromes,
      pinnedAerodromeIds,
      fuelAerodromeIds,
      navPoints,
      stations,
      areas,
      highlightedGeometry,
      routePoints,
      isRouteEditable,
      formatLimits,
    ],
  );
  // Deferred, so that an edit shows its route line and totals first.
  const input = useDeferredValue(useValueWhileFocused(latestInput));
  return useMemo(() => input && buildMapOverlays(input), [input]);
}
