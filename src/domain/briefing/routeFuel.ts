import {type FuelStation, listFuelStations} from '@/domain/fuel/stations';
import type {Position} from '@/domain/geo';
import type {Aerodrome, FuelPoint} from '@/generated';

export const FUEL_CORRIDOR_NM = 10;

/** The approved stations within `FUEL_CORRIDOR_NM` of the route, nearest first. */
export function listRouteFuelStations(
  fuelPoints: readonly FuelPoint[],
  aerodromes: readonly Aerodrome[],
  points: readonly Position[],
): FuelStation[] {
  return listFuelStations(
    fuelPoints.filter(fuelPoint => fuelPoint.status === 'APPROVED'),
    aerodromes,
    points,
  ).filter(
    ({distanceNm}) => distanceNm !== null && distanceNm <= FUEL_CORRIDOR_NM,
  );
}
