import {type Getter, type Setter, atom} from 'jotai';
import {v4 as createUuid} from 'uuid';

import {
  type RouteHistory,
  recordRoute,
  redoEdit,
  undoEdit,
} from '@/domain/route/history';
import {createEmptyRoute, getRouteKey, routeSchema} from '@/domain/route/route';
import {
  type RouteEdit,
  type RouteEditResult,
  applyRouteEdit,
} from '@/domain/route/routeEdit';

import {fleetAtom} from './aircraft';
import {storedFlightSessionAtom} from './flightSession';
import {createPersistedAtom} from './persistedAtoms';
import {settingsAtom} from './settings';

const storedRouteAtom = createPersistedAtom(
  'activeRoute',
  routeSchema,
  createEmptyRoute(createUuid(), Date.now()),
);

/** The route survives a restart; its undo and redo stacks do not. */
const stacksAtom = atom<Omit<RouteHistory, 'present'>>({past: [], future: []});

function updateHistory(
  get: Getter,
  set: Setter,
  update: (history: RouteHistory) => RouteHistory,
): void {
  const {present, ...stacks} = update({
    ...get(stacksAtom),
    present: get(storedRouteAtom),
  });
  set(storedRouteAtom, present);
  set(stacksAtom, stacks);
}

export const plannedRouteKeyAtom = atom(get =>
  getRouteKey(get(storedRouteAtom).points),
);

/** Null once the planned route's points have changed. */
export const flightSessionAtom = atom(get => {
  const session = get(storedFlightSessionAtom);
  return session?.routeKey === get(plannedRouteKeyAtom) ? session : null;
});

export const directPathAtom = atom(get =>
  get(settingsAtom).mode === 'FLY'
    ? (get(flightSessionAtom)?.directPath ?? null)
    : null,
);

/** The planned route. In Fly mode a direct-to replaces its path, for the map, the profile and the route check alike. */
export const activeRouteAtom = atom(get => {
  const route = get(storedRouteAtom);
  const directPath = get(directPathAtom);
  return directPath ? {...route, ...directPath} : route;
});
export const canUndoAtom = atom(get => get(stacksAtom).past.length > 0);
export const canRedoAtom = atom(get => get(stacksAtom).future.length > 0);

/** The only way to change the route, so every change is validated and undoable. */
export const editRouteAtom = atom(
  null,
  (get, set, edit: RouteEdit): RouteEditResult => {
    const result = applyRouteEdit(get(storedRouteAtom), edit, {
      fleet: get(fleetAtom),
      nowMs: Date.now(),
      newRouteId: createUuid(),
    });
    if (result.ok) {
      updateHistory(get, set, history => recordRoute(history, result.route));
    }
    return result;
  },
);

export const undoRouteAtom = atom(null, (get, set) =>
  updateHistory(get, set, undoEdit),
);
export const redoRouteAtom = atom(null, (get, set) =>
  updateHistory(get, set, redoEdit),
);
