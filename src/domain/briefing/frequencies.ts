import type {RoutePoint} from '@/domain/route/route';
import type {LegAnalysis} from '@/domain/routeAnalysis';
import type {Aerodrome, Frequency} from '@/generated';

export type RouteFrequency = Frequency & {
  /** The aerodrome or zone that it belongs to. */
  owner: string;
  /** From take-off. */
  distanceNm: number;
};

function findAerodrome(
  point: RoutePoint,
  aerodromes: readonly Aerodrome[],
): Aerodrome | undefined {
  return point.refKind === 'AERODROME'
    ? aerodromes.find(({id}) => id === point.refId)
    : undefined;
}

/** The route's distinct aerodromes, in flight order. */
export function listRouteAerodromes(
  points: readonly RoutePoint[],
  aerodromes: readonly Aerodrome[],
): Aerodrome[] {
  return [
    ...new Set(points.flatMap(point => findAerodrome(point, aerodromes) ?? [])),
  ];
}

/**
 * The frequencies of the route's aerodromes, its FIS sectors and the zones that the flight enters
 * or passes closely, in flight order. One that continues from the previous entry appears once.
 */
export function listRouteFrequencies(
  legs: readonly LegAnalysis[],
  aerodromes: readonly Aerodrome[],
): RouteFrequency[] {
  const listAtPoint = (
    point: RoutePoint,
    distanceNm: number,
  ): RouteFrequency[] =>
    (findAerodrome(point, aerodromes)?.frequencies ?? []).map(frequency => ({
      ...frequency,
      owner: point.label,
      distanceNm,
    }));

  const frequencies = listAtPoint(legs[0].leg.from, 0);
  let previousZoneIds = new Set<string>();
  for (const {leg, crossings, fisCrossings} of legs) {
    const entries = [
      ...crossings.filter(crossing => crossing.severity !== 'CLEAR'),
      ...fisCrossings,
    ].sort((first, second) => first.entryNm - second.entryNm);
    for (const {zone, entryNm} of entries) {
      if (entryNm > 0 || !previousZoneIds.has(zone.id)) {
        frequencies.push(
          ...zone.frequencies.map(frequency => ({
            ...frequency,
            owner: zone.name,
            distanceNm: leg.startDistanceNm + entryNm,
          })),
        );
      }
    }
    frequencies.push(
      ...listAtPoint(leg.to, leg.startDistanceNm + leg.distanceNm),
    );
    previousZoneIds = new Set(entries.map(({zone}) => zone.id));
  }
  return frequencies.filter(
    ({mhz}, index) => mhz !== frequencies[index - 1]?.mhz,
  );
}
