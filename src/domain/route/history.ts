import {MAX_UNDO_COUNT} from './limits';
import type {Route} from './route';

export interface RouteHistory {
  /** Oldest first. */
  past: Route[];
  present: Route;
  /** The next redo first. */
  future: Route[];
}

export function recordRoute(history: RouteHistory, route: Route): RouteHistory {
  if (route === history.present) {
    return history;
  }
  return {
    past: [...history.past, history.present].slice(-MAX_UNDO_COUNT),
    present: route,
    future: [],
  };
}

export function undoEdit(history: RouteHistory): RouteHistory {
  const {past, present, future} = history;
  if (past.length === 0) {
    return history;
  }
  return {
    past: past.slice(0, -1),
    present: past[past.length - 1],
    future: [present, ...future],
  };
}

export function redoEdit(history: RouteHistory): RouteHistory {
  const {past, present, future} = history;
  if (future.length === 0) {
    return history;
  }
  return {
    past: [...past, present],
    present: future[0],
    future: future.slice(1),
  };
}
