import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {mapCameraAtom} from '@/atoms/mapCamera';
import {getBoundingBoxCenter} from '@/domain/geo';
import {POLAND_BOUNDS} from '@/domain/mapOverlays';
import type {TimeWindow} from '@/domain/time';
import {findRouteStations} from '@/domain/weather/routeStations';
import {findNearestStations, type Station} from '@/domain/weather/stations';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useCurrentPosition} from '@/hooks/useCurrentPosition';

const NEAREST_STATION_COUNT = 3;

interface FeaturedStations {
  source: 'onRoute' | 'nearPilot' | 'nearMap';
  entries: Array<{station: Station; passingWindow?: TimeWindow}>;
}

/** The route's stations, else those nearest to the pilot, else those nearest to the centre of the map. */
export function useFeaturedStations(stations: Station[]): FeaturedStations {
  const {legs} = useActiveRoute();

  const mapCenter = useAtomValue(mapCameraAtom)?.center;
  const pilotPosition = useCurrentPosition(legs.length === 0);

  return useMemo(() => {
    if (legs.length > 0) {
      return {source: 'onRoute', entries: findRouteStations(stations, legs)};
    }
    const position =
      pilotPosition ?? mapCenter ?? getBoundingBoxCenter(POLAND_BOUNDS);
    return {
      source: pilotPosition ? 'nearPilot' : 'nearMap',
      entries: findNearestStations(stations, position, NEAREST_STATION_COUNT),
    };
  }, [stations, legs, pilotPosition, mapCenter]);
}
