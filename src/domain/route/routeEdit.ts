import {match} from 'ts-pattern';

import type {Aircraft} from '@/domain/aircraft/aircraft';

import {deletePoint, insertPoint, movePoint, reversePath} from './pathEdits';
import {getNewRouteDefaults, resolvePerformance} from './performance';
import {type Route, type RoutePoint, createEmptyRoute} from './route';
import {type RouteRefusal, validateRoute} from './validateRoute';

export type RouteEdit =
  | {type: 'appendPoints'; points: RoutePoint[]}
  /** `index` is the index that the new point receives. */
  | {type: 'insertPoint'; index: number; point: RoutePoint}
  | {type: 'replacePoint'; index: number; point: RoutePoint}
  | {type: 'deletePoint'; index: number}
  | {type: 'movePoint'; fromIndex: number; toIndex: number}
  | {type: 'reverse'}
  | {type: 'clear'}
  | {type: 'setLegAltitude'; legIndex: number; altitudeFt: number}
  | {type: 'setAllAltitudes'; altitudeFt: number}
  | {type: 'setAircraft'; aircraftId: string | null}
  | {type: 'setOverrides'; cruiseKt: number | null; altitudeFt: number | null}
  | {type: 'setTakeOff'; takeOffMs: number | null}
  /** Starts a new route with the same aircraft; a null altitude is the default. */
  | {
      type: 'replaceRoute';
      name: string;
      points: RoutePoint[];
      legAltitudesFt: (number | null)[];
    }
  | {type: 'openRoute'; route: Route};

export interface RouteEditContext {
  fleet: readonly Aircraft[];
  nowMs: number;
  /** The id for an edit that starts a new route. */
  newRouteId: string;
}

export type RouteEditResult =
  {ok: true; route: Route} | {ok: false; refusal: RouteRefusal};

function startNewRoute(route: Route, context: RouteEditContext): Route {
  const aircraft = resolvePerformance(route, context.fleet).aircraft;
  return {
    ...createEmptyRoute(context.newRouteId, context.nowMs),
    aircraftId: getNewRouteDefaults(aircraft).aircraftId,
  };
}

/** The legs follow a new default altitude only while all are at the old one. */
function changePerformance(
  route: Route,
  changes: Partial<Route>,
  fleet: readonly Aircraft[],
): Route {
  const changedRoute = {...route, ...changes};
  const oldDefaultFt = resolvePerformance(route, fleet).defaultAltitudeFt;
  const newDefaultFt = resolvePerformance(
    changedRoute,
    fleet,
  ).defaultAltitudeFt;
  return route.legAltitudesFt.every(altitudeFt => altitudeFt === oldDefaultFt)
    ? {
        ...changedRoute,
        legAltitudesFt: route.legAltitudesFt.map(() => newDefaultFt),
      }
    : changedRoute;
}

function getChanges(
  route: Route,
  edit: RouteEdit,
  context: RouteEditContext,
): Partial<Route> {
  const {fleet} = context;
  const {aircraft, defaultAltitudeFt} = resolvePerformance(route, fleet);
  return match<RouteEdit, Partial<Route>>(edit)
    .with({type: 'appendPoints'}, ({points}) => {
      const allPoints = [...route.points, ...points];
      return {
        points: allPoints,
        legAltitudesFt: allPoints
          .slice(1)
          .map((_, index) => route.legAltitudesFt[index] ?? defaultAltitudeFt),
      };
    })
    .with({type: 'insertPoint'}, ({index, point}) =>
      insertPoint(route, index, point, defaultAltitudeFt),
    )
    .with({type: 'replacePoint'}, ({index, point}) => ({
      points: route.points.map((current, pointIndex) =>
        pointIndex === index ? point : current,
      ),
    }))
    .with({type: 'deletePoint'}, ({index}) => deletePoint(route, index))
    .with({type: 'movePoint'}, ({fromIndex, toIndex}) =>
      movePoint(route, fromIndex, toIndex),
    )
    .with({type: 'reverse'}, () => reversePath(route))
    .with({type: 'clear'}, () => startNewRoute(route, context))
    .with({type: 'setLegAltitude'}, ({legIndex, altitudeFt}) => ({
      legAltitudesFt: route.legAltitudesFt.map((currentFt, index) =>
        index === legIndex ? altitudeFt : currentFt,
      ),
    }))
    .with({type: 'setAllAltitudes'}, ({altitudeFt}) => ({
      altitudeFtOverride: altitudeFt,
      legAltitudesFt: route.legAltitudesFt.map(() => altitudeFt),
    }))
    .with({type: 'setAircraft'}, ({aircraftId}) =>
      changePerformance(route, {aircraftId, cruiseKtOverride: null}, fleet),
    )
    .with({type: 'setOverrides'}, ({cruiseKt, altitudeFt}) =>
      changePerformance(
        route,
        {cruiseKtOverride: cruiseKt, altitudeFtOverride: altitudeFt},
        fleet,
      ),
    )
    .with({type: 'setTakeOff'}, ({takeOffMs}) => ({takeOffMs}))
    .with({type: 'replaceRoute'}, ({name, points, legAltitudesFt}) => {
      const newRoute = startNewRoute(route, context);
      const newDefaultFt = getNewRouteDefaults(aircraft).altitudeFt;
      return {
        ...newRoute,
        name,
        points,
        takeOffMs: route.takeOffMs,
        legAltitudesFt: points
          .slice(1)
          .map((_, index) => legAltitudesFt[index] ?? newDefaultFt),
      };
    })
    .with({type: 'openRoute'}, ({route: openedRoute}) => openedRoute)
    .exhaustive();
}

/**
 * Applies `edit` whole or refuses it. An edit without effect returns the same
 * `route` object, so that it takes no undo step.
 */
export function applyRouteEdit(
  route: Route,
  edit: RouteEdit,
  context: RouteEditContext,
): RouteEditResult {
  const editedRoute = {...route, ...getChanges(route, edit, context)};
  const refusal = validateRoute(editedRoute);
  if (refusal) {
    return {ok: false, refusal};
  }
  if (JSON.stringify(editedRoute) === JSON.stringify(route)) {
    return {ok: true, route};
  }
  const updatedAt = new Date(context.nowMs).toISOString();
  return {ok: true, route: {...editedRoute, updatedAt}};
}
