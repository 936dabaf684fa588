import {atom} from 'jotai';

import {
  type Leg,
  type RouteTotals,
  calculateLegs,
  calculateTotals,
} from '@/domain/route/legs';
import {
  type RoutePerformance,
  resolvePerformance,
} from '@/domain/route/performance';
import type {Route} from '@/domain/route/route';
import {type TakeOff, resolveTakeOff} from '@/domain/route/takeOff';

import {fleetAtom} from './aircraft';
import {nowMsAtom} from './now';
import {activeRouteAtom} from './route';

export interface ActiveFlight extends RoutePerformance {
  route: Route;
  takeOff: TakeOff;
  /** Empty while the route has fewer than two points. */
  legs: Leg[];
  totals: RouteTotals;
}

// Atoms of primitives: a clock tick recalculates nothing while the take-off time is planned.
const takeOffAtom = atom(get =>
  resolveTakeOff(get(activeRouteAtom).takeOffMs, get(nowMsAtom)),
);
const takeOffTimeMsAtom = atom(get => get(takeOffAtom).timeMs);
const takeOffKindAtom = atom(get => get(takeOffAtom).kind);

export const activeFlightAtom = atom((get): ActiveFlight => {
  const route = get(activeRouteAtom);
  const performance = resolvePerformance(route, get(fleetAtom));
  const takeOff = {timeMs: get(takeOffTimeMsAtom), kind: get(takeOffKindAtom)};
  const legs = calculateLegs(route, performance.cruiseKt, takeOff.timeMs);
  return {...performance, route, takeOff, legs, totals: calculateTotals(legs)};
});
