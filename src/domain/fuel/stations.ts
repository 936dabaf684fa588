import {getDistanceNm, type Position} from '@/domain/geo';
import {findNearestLeg} from '@/domain/route/proximity';
import type {Aerodrome, FuelPoint, FuelSource, FuelType} from '@/generated';

/** `null` matches every value. */
export interface FuelFilter {
  source: FuelSource | null;
  fuel: FuelType | null;
}

export interface FuelStation {
  fuelPoint: FuelPoint;
  aerodrome: Aerodrome;
  /** `null` when there is neither a route nor a position to measure from. */
  distanceNm: number | null;
}

export function matchesFuelFilter(
  fuelPoint: FuelPoint,
  filter: FuelFilter,
): boolean {
  return (
    (filter.source === null || fuelPoint.source === filter.source) &&
    (filter.fuel === null || fuelPoint.fuels.includes(filter.fuel))
  );
}

function getDistanceToPathNm(
  position: Position,
  path: readonly Position[],
): number | null {
  return path.length === 1
    ? getDistanceNm(position, path[0])
    : (findNearestLeg(position, path)?.distanceNm ?? null);
}

function compareStations(first: FuelStation, second: FuelStation): number {
  const isPending = (station: FuelStation): number =>
    Number(station.fuelPoint.status === 'PENDING');
  return (
    isPending(second) - isPending(first) ||
    (first.distanceNm ?? 0) - (second.distanceNm ?? 0) ||
    first.aerodrome.name.localeCompare(second.aerodrome.name, 'pl')
  );
}

/**
 * Joins fuel points with their aerodromes: the pilot's pending reports first, then by distance from `path`, then by name.
 * `path` holds the route's points, the pilot's position alone, or nothing.
 */
export function listFuelStations(
  fuelPoints: readonly FuelPoint[],
  aerodromes: readonly Aerodrome[],
  path: readonly Position[],
): FuelStation[] {
  const aerodromesById = new Map(
    aerodromes.map(aerodrome => [aerodrome.id, aerodrome]),
  );
  return fuelPoints
    .flatMap(fuelPoint => {
      const aerodrome = aerodromesById.get(fuelPoint.aerodromeId);
      return aerodrome
        ? [
            {
              fuelPoint,
              aerodrome,
              distanceNm: getDistanceToPathNm(aerodrome, path),
            },
          ]
        : [];
    })
    .sort(compareStations);
}
