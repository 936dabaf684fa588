import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {useAerodromes} from '@/api/useAerodromes';
import {useFuelPoints} from '@/api/useFuelPoints';
import type {Resource} from '@/api/useResource';
import {useSigmets} from '@/api/useSigmets';
import {useUsePlans} from '@/api/useUsePlans';
import {useTafs} from '@/api/useWeatherReports';
import {useZones} from '@/api/useZones';
import type {ActiveFlight} from '@/atoms/activeFlight';
import {notamReadStateAtom} from '@/atoms/notams';
import {terrainStatusAtom} from '@/atoms/terrain';
import {type Daylight, getDaylight} from '@/domain/briefing/daylight';
import {
  listRouteAerodromes,
  listRouteFrequencies,
  type RouteFrequency,
} from '@/domain/briefing/frequencies';
import {listRouteFuelStations} from '@/domain/briefing/routeFuel';
import {
  listPassingWeather,
  type PassingWeather,
} from '@/domain/briefing/routeWeather';
import type {FuelStation} from '@/domain/fuel/stations';
import type {NotamGap} from '@/domain/notam/coverage';
import type {ListedNotam} from '@/domain/notam/notamList';
import {isUnread} from '@/domain/notam/readState';
import {ROUTE_FILTER} from '@/domain/notam/selection';
import type {RouteAnalysis} from '@/domain/routeAnalysis';
import {findRouteSigmets, type RouteSigmet} from '@/domain/weather/sigmets';
import type {Aerodrome} from '@/generated';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useNotamList} from '@/hooks/useNotamList';
import {useNow} from '@/hooks/useNow';
import {useStations} from '@/hooks/useStations';

export const SOURCE_NAMES = [
  'zones',
  'plans',
  'notam',
  'metar',
  'taf',
  'sigmet',
  'fuel',
  'aerodromes',
] as const;

export interface Briefing {
  nowMs: number;
  flight: ActiveFlight;
  analysis: RouteAnalysis;
  sources: Record<(typeof SOURCE_NAMES)[number], Resource<unknown>>;

  isTerrainLoading: boolean;
  weather: PassingWeather[];
  sigmets: RouteSigmet[];
  /** In effect during the flight. */
  notams: ListedNotam[];
  unreadNotamCount: number;
  notamGap: NotamGap | null;
  fuelStations: FuelStation[];
  daylight: Daylight | null;
  frequencies: RouteFrequency[];
  aerodromes: Aerodrome[];
}

/** Everything that affects the active route, whose check is `analysis`. */
export function useBriefing(analysis: RouteAnalysis): Briefing {
  const nowMs = useNow();
  const flight = useActiveRoute();

  const notamList = useNotamList(ROUTE_FILTER);
  const readState = useAtomValue(notamReadStateAtom);
  const terrainStatus = useAtomValue(terrainStatusAtom);
  const sources = {
    zones: useZones(),
    plans: useUsePlans(),
    notam: notamList.resource,
    metar: useStations(),
    taf: useTafs(),
    sigmet: useSigmets(),
    fuel: useFuelPoints(),
    aerodromes: useAerodromes(),
  };
  const {legs} = flight;
  const {points} = flight.route;
  const stations = sources.metar.data?.stations;
  const sigmets = sources.sigmet.data?.sigmets;
  const fuelPoints = sources.fuel.data?.fuelPoints;
  const aerodromes = sources.aerodromes.data?.aerodromes;
  const notams = notamList.items.filter(item => item.isDuringFlight);

  return {
    nowMs,
    flight,
    analysis,
    sources,

    isTerrainLoading: terrainStatus === 'LOADING',
    weather: useMemo(
      () => listPassingWeather(stations ?? [], legs, nowMs),
      [stations, legs, nowMs],
    ),
    sigmets: useMemo(
      () => findRouteSigmets(sigmets ?? [], legs),
      [sigmets, legs],
    ),
    notams,
    unreadNotamCount: notams.filter(({notam}) => isUnread(readState, notam))
      .length,
    notamGap: notamList.gap,
    fuelStations: useMemo(
      () => listRouteFuelStations(fuelPoints ?? [], aerodromes ?? [], points),
      [fuelPoints, aerodromes, points],
    ),
    daylight: getDaylight(legs),
    frequencies: listRouteFrequencies(analysis.legs, aerodromes ?? []),
    aerodromes: listRouteAerodromes(points, aerodromes ?? []),
  };
}
