import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {useAerodromes} from '@/api/useAerodromes';
import {useFuelPoints} from '@/api/useFuelPoints';
import type {Resource} from '@/api/useResource';
import {activeRouteAtom} from '@/atoms/route';
import {listFuelStations, type FuelStation} from '@/domain/fuel/stations';
import {useCurrentPosition} from '@/hooks/useCurrentPosition';

export type StationOrder = 'route' | 'position' | 'name';

/** Sorted by distance from the route if there is one, else from the pilot. */
export function useFuelStations(): {
  resource: Resource<FuelStation[]>;
  order: StationOrder;
} {
  const fuel = useFuelPoints();
  const aerodromes = useAerodromes();
  const routePoints = useAtomValue(activeRouteAtom).points;
  const position = useCurrentPosition(routePoints.length === 0);

  const stations = useMemo(() => {
    const path =
      routePoints.length === 0 && position !== null ? [position] : routePoints;
    return (
      fuel.data &&
      aerodromes.data &&
      listFuelStations(fuel.data.fuelPoints, aerodromes.data.aerodromes, path)
    );
  }, [fuel.data, aerodromes.data, routePoints, position]);

  return {
    // A station cannot be shown without its aerodrome, so a missing aerodrome list supplies the loading or error state.
    resource: {
      ...(fuel.data !== undefined && aerodromes.data === undefined
        ? aerodromes
        : fuel),
      data: stations,
    },
    order:
      routePoints.length > 0
        ? 'route'
        : position === null
          ? 'name'
          : 'position',
  };
}
