import {atom} from 'jotai';
import {v4 as createUuid} from 'uuid';

import {type Route, routeSchema} from '@/domain/route/route';

import {createPersistedListAtom} from './persistedAtoms';
import {activeRouteAtom, editRouteAtom} from './route';

const storedRoutesAtom = createPersistedListAtom('savedRoutes', routeSchema);

/** Most recently saved first. */
export const savedRoutesAtom = atom(get =>
  [...get(storedRoutesAtom)].sort(
    (first, second) =>
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  ),
);

/** The saved version of the route being edited, or null. */
export const savedActiveRouteAtom = atom(
  get =>
    get(storedRoutesAtom).find(({id}) => id === get(activeRouteAtom).id) ??
    null,
);

/** Adds `route`, or replaces the saved route that has its id. */
export const saveRouteAtom = atom(null, (_get, set, route: Route): void => {
  const savedRoute = {...route, updatedAt: new Date().toISOString()};
  set(storedRoutesAtom, routes =>
    routes.some(({id}) => id === route.id)
      ? routes.map(current => (current.id === route.id ? savedRoute : current))
      : [...routes, savedRoute],
  );
});

export const duplicateRouteAtom = atom(
  null,
  (_get, set, route: Route, name: string): Route => {
    const duplicate = {...route, id: createUuid(), name};
    set(saveRouteAtom, duplicate);
    return duplicate;
  },
);

/** Later saves of the route being edited go to the copy. */
export const saveActiveRouteAsCopyAtom = atom(
  null,
  (get, set, name: string): void => {
    const route = set(duplicateRouteAtom, get(activeRouteAtom), name);
    set(editRouteAtom, {type: 'openRoute', route});
  },
);

export const deleteSavedRouteAtom = atom(
  null,
  (_get, set, routeId: string): void =>
    set(storedRoutesAtom, routes => routes.filter(({id}) => id !== routeId)),
);
