import type {RoutePoint} from '@/domain/route/route';
import type {Aerodrome, Notam} from '@/generated';

import {
  findAerodromeNotams,
  findRouteNotams,
  listRouteIcaoCodes,
  listUnfilteredNotams,
  POLISH_FIR_CODE,
} from './relevance';
import type {RelevantNotam} from './relevance';

export type NotamFilter =
  | {kind: 'ALL'}
  | {kind: 'ROUTE'}
  /** The items on the route that are issued for the FIR, not for an aerodrome. */
  | {kind: 'ROUTE_AREAS'}
  /** Only the items issued for this location. */
  | {kind: 'LOCATION'; icao: string}
  /** The aerodrome's own items, and the areas around it. */
  | {kind: 'AERODROME'; aerodrome: Aerodrome};

export const ROUTE_FILTER: NotamFilter = {kind: 'ROUTE'};

export type NotamSelection = {
  items: RelevantNotam[];
  /** The aerodromes whose NOTAMs the selection should hold. */
  icaoCodes: string[];
};

export function selectNotams(
  notams: readonly Notam[],
  filter: NotamFilter,
  routePoints: readonly RoutePoint[],
  aerodromes: readonly Aerodrome[],
): NotamSelection {
  switch (filter.kind) {
    case 'ALL':
      return {items: listUnfilteredNotams(notams), icaoCodes: []};
    case 'ROUTE': {
      const icaoCodes = listRouteIcaoCodes(routePoints, aerodromes);
      return {
        items: findRouteNotams(notams, routePoints, icaoCodes),
        icaoCodes,
      };
    }
    case 'ROUTE_AREAS':
      return {
        items: findRouteNotams(notams, routePoints, []).filter(({notam}) =>
          notam.locations.includes(POLISH_FIR_CODE),
        ),
        icaoCodes: [],
      };
    case 'LOCATION':
      return {
        items: filterByLocation(notams, filter.icao).map(notam => ({
          notam,
          relation: {kind: 'AERODROME'},
        })),
        icaoCodes: [filter.icao],
      };
    case 'AERODROME':
      return {
        items: findAerodromeNotams(notams, filter.aerodrome),
        icaoCodes: filter.aerodrome.icao ? [filter.aerodrome.icao] : [],
      };
  }
}

/** Equal for filters that select the same items. */
export function getFilterKey(filter: NotamFilter): string {
  if (filter.kind === 'AERODROME') {
    return filter.aerodrome.id;
  }
  return filter.kind === 'LOCATION' ? filter.icao : filter.kind;
}

function filterByLocation(notams: readonly Notam[], location: string): Notam[] {
  return notams.filter(notam => notam.locations.includes(location));
}
