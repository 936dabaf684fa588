import {createStore} from 'jotai';

import {getDestination} from '@/domain/geo';
import {HOUR_MS} from '@/domain/time';
import {userStorage} from '@/utils/storage';

import {createFix, createPath} from '../../test/fixtures/flight';
import {
  cancelDirectAtom,
  flownTrackAtom,
  flyDirectAtom,
  nextPointIndexAtom,
  receiveFixAtom,
  startTrackingAtom,
  stepNextPointAtom,
} from './flightTracking';
import {activeRouteAtom, editRouteAtom} from './route';
import {settingsAtom} from './settings';

type Store = ReturnType<typeof createStore>;

const {points: POINTS} = createPath(
  [18, 19, 20, 21].map(lon => ({lat: 52, lon})),
);

/** A new store reads MMKV again, as after a restart. */
function enterFlyMode(): Store {
  const store = createStore();
  store.set(settingsAtom, {mode: 'FLY'});
  store.set(startTrackingAtom);
  return store;
}

/** On the leg B–C. */
function startFlight(): Store {
  const store = enterFlyMode();
  store.set(editRouteAtom, {type: 'appendPoints', points: POINTS});
  store.set(receiveFixAtom, createFix({lat: 52, lon: 19.5}, 0));
  return store;
}

function getLabels(store: Store): string {
  return store
    .get(activeRouteAtom)
    .points.map(point => point.label)
    .join(' ');
}

afterEach(() => jest.restoreAllMocks());

it('restores the active leg and the track after a restart', () => {
  startFlight().set(stepNextPointAtom, 1);
  const store = enterFlyMode();
  expect([
    store.get(nextPointIndexAtom),
    store.get(flownTrackAtom).length,
  ]).toEqual([3, 1]);
});

it('restores a direct-to after a restart', () => {
  startFlight().set(flyDirectAtom, POINTS[2], 'here');
  expect(getLabels(enterFlyMode())).toBe('here C D');
});

it('starts a new flight after more than an hour', () => {
  startFlight().set(flyDirectAtom, POINTS[2], 'here');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * HOUR_MS);
  const store = enterFlyMode();
  expect([getLabels(store), store.get(flownTrackAtom)]).toEqual([
    'A B C D',
    [],
  ]);
});

it('leaves the planned route intact after a direct-to', () => {
  const store = startFlight();
  store.set(flyDirectAtom, POINTS[3], 'here');
  store.set(settingsAtom, {mode: 'PLAN'});
  expect(getLabels(store)).toBe('A B C D');
});

it('rejoins the nearest planned leg when a direct-to is cancelled', () => {
  const store = startFlight();
  store.set(flyDirectAtom, POINTS[3], 'here');
  store.set(cancelDirectAtom);
  store.set(receiveFixAtom, createFix({lat: 52, lon: 19.5}, 1000));
  expect([getLabels(store), store.get(nextPointIndexAtom)]).toEqual([
    'A B C D',
    2,
  ]);
});

it('forgets the active leg when the planned route changes', () => {
  const store = startFlight();
  store.set(stepNextPointAtom, 1);
  store.set(editRouteAtom, {type: 'deletePoint', index: 3});
  expect(store.get(nextPointIndexAtom)).toBe(1);
});

it('stores less than 80 kB at any time in six hours of fixes', () => {
  const store = startFlight();
  let maxLength = 0;
  for (let second = 1; second <= 6 * 3600; second++) {
    store.set(
      receiveFixAtom,
      createFix(
        getDestination({lat: 52, lon: 19.5}, second / 20, second / 1000),
        second * 1000,
      ),
    );
    const lengths = userStorage
      .getAllKeys()
      .map(key => userStorage.getString(key)!.length);
    maxLength = Math.max(
      maxLength,
      lengths.reduce((sum, length) => sum + length),
    );
  }
  expect(maxLength).toBeGreaterThan(50_000);
  expect(maxLength).toBeLessThan(80_000);
});
