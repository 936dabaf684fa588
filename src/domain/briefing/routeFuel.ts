import {type FuelStation, listFuelStations} from '@/domain/fuel/stations';
import type {Position} from '@/domain/geo';
import {parseQCode} from '@/domain/notam/qCode';
import type {RelevantNotam} from '@/domain/notam/relevance';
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

/** The ICAO codes of the `stations` whose fuel is the subject of one of `notams`. */
export function listFuelNotamCodes(
  stations: readonly FuelStation[],
  notams: readonly RelevantNotam[],
): string[] {
  const codes = notams
    .filter(({notam}) => parseQCode(notam.qCode).subject === 'FU')
    .flatMap(({notam}) => notam.locations);
  return [...new Set(codes)].filter(code =>
    stations.some(({aerodrome}) => aerodrome.icao === code),
  );
}
