import {atom} from 'jotai';
import {z} from 'zod';

import {
  canResumeFlight,
  createDirectPath,
  createProgress,
  extendTrack,
  filterFix,
  type FlightSession,
  INITIAL_RECEIVER_STATE,
  type LocationFix,
  MAP_ORIENTATIONS,
  selectNextPoint,
  trackPointSchema,
  updateProgress,
} from '@/domain/flightTracking';
import type {RoutePoint} from '@/domain/route/route';

import {flightActiveMsAtom, storedFlightSessionAtom} from './flightSession';
import {createPersistedAtom} from './persistedAtoms';
import {activeRouteAtom, flightSessionAtom, plannedRouteKeyAtom} from './route';

export const mapOrientationAtom = createPersistedAtom(
  'mapOrientation',
  z.enum(MAP_ORIENTATIONS),
  'NORTH_UP',
);

export const flownTrackAtom = createPersistedAtom(
  'flownTrack',
  z.array(trackPointSchema),
  [],
);

export const receiverAtom = atom(INITIAL_RECEIVER_STATE);

/** Index in the active route's points; 1 before the first fix. */
export const nextPointIndexAtom = atom(
  get => get(flightSessionAtom)?.progress?.nextIndex ?? 1,
);

const updateSessionAtom = atom(
  null,
  (get, set, changes: Partial<FlightSession>) => {
    set(storedFlightSessionAtom, {
      routeKey: get(plannedRouteKeyAtom),
      directPath: null,
      progress: null,
      ...get(flightSessionAtom),
      ...changes,
    });
    set(flightActiveMsAtom, Date.now());
  },
);

/** Keeps the track, the active leg and a direct-to only if the flight was active recently. */
export const startTrackingAtom = atom(null, (get, set) => {
  if (!canResumeFlight(get(flightActiveMsAtom), Date.now())) {
    set(storedFlightSessionAtom, null);
    set(flownTrackAtom, []);
  }
});

export const receiveFixAtom = atom(null, (get, set, fix: LocationFix) => {
  const previous = get(receiverAtom);
  const receiver = filterFix(previous, fix, Date.now());
  set(receiverAtom, receiver);
  const {accepted} = receiver;
  if (accepted === null || accepted === previous.accepted) {
    return;
  }
  const track = extendTrack(get(flownTrackAtom), fix, accepted.isContinuous);
  if (track !== get(flownTrackAtom)) {
    set(flownTrackAtom, track);
    set(flightActiveMsAtom, accepted.receivedMs);
  }
  const previousProgress = get(flightSessionAtom)?.progress ?? null;
  const progress = updateProgress(
    previousProgress,
    get(activeRouteAtom).points,
    accepted.aircraft,
  );
  if (progress !== previousProgress) {
    set(updateSessionAtom, {progress});
  }
});

export const stepNextPointAtom = atom(null, (get, set, step: 1 | -1) =>
  set(updateSessionAtom, {
    progress: selectNextPoint(
      get(nextPointIndexAtom) + step,
      get(activeRouteAtom).points.length,
    ),
  }),
);

export const flyDirectAtom = atom(
  null,
  (get, set, target: RoutePoint, originLabel: string) => {
    const aircraft = get(receiverAtom).accepted?.aircraft;
    const directPath =
      aircraft &&
      createDirectPath(
        get(activeRouteAtom),
        get(nextPointIndexAtom),
        target,
        aircraft,
        originLabel,
      );
    if (directPath) {
      set(updateSessionAtom, {directPath, progress: createProgress(1)});
    }
  },
);

/** The next fix chooses the leg of the planned route. */
export const cancelDirectAtom = atom(null, (_get, set) =>
  set(updateSessionAtom, {directPath: null, progress: null}),
);
