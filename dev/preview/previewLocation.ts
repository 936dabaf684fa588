import {getDefaultStore} from 'jotai';

import {activeFlightAtom} from '@/atoms/activeFlight';
import {plannedRouteKeyAtom} from '@/atoms/route';
import {
  createAircraftState,
  findInitialNextIndex,
} from '@/domain/flightTracking';
import {getRouteKey} from '@/domain/route/route';
import type {
  LocationFix,
  LocationPermission,
  LocationService,
} from '@/platform/LocationService';

import {
  createFlight,
  createSimulatedFix,
  HOME_POSITION,
  type SimulatedFlight,
  type SimulatorControls,
  stepFlight,
} from './flightSimulator';
import {simulatorSettingsSchema} from './simulatorSettings';

/** In sessionStorage, so that the flight continues after a reload. */
interface SimulatorState {
  plannedRouteKey: string;
  /** Differs from `plannedRouteKey` after a direct-to. */
  flownRouteKey: string;
  flight: SimulatedFlight;
  timeMs: number;
}

const STATE_KEY = 'preview.flightSimulator';
const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 2000;
const PERMISSIONS = {
  granted: 'GRANTED',
  'no-signal': 'GRANTED',
  approximate: 'APPROXIMATE',
  denied: 'DENIED',
} as const;

const store = getDefaultStore();
const listeners = new Set<(fix: LocationFix) => void>();
let settings = simulatorSettingsSchema.parse(
  Object.fromEntries(new URLSearchParams(window.location.search)),
);
let state: SimulatorState | null = JSON.parse(
  sessionStorage.getItem(STATE_KEY) ?? 'null',
);

function getControls(): SimulatorControls {
  return {
    speedKt: settings.speed ?? store.get(activeFlightAtom).cruiseKt,
    driftNm: settings.drift,
    turnRateDegPerSecond: settings.turnRate,
    altitudeFt: settings.altitude,
  };
}

/** A new planned route starts a new flight. A direct-to, or its end, only changes the target. */
function getCurrentState(): SimulatorState {
  const {route} = store.get(activeFlightAtom);
  const plannedRouteKey = store.get(plannedRouteKeyAtom);
  const flownRouteKey = getRouteKey(route.points);
  if (state?.plannedRouteKey !== plannedRouteKey) {
    return {
      plannedRouteKey,
      flownRouteKey,
      flight: createFlight(route),
      timeMs: Date.now(),
    };
  }
  if (state.flownRouteKey === flownRouteKey) {
    return state;
  }
  const flight = {...state.flight, hasLanded: false};
  const aircraft = createAircraftState(
    createSimulatedFix(flight, route, getControls(), 0),
    null,
  );
  const targetIndex =
    route.points.length < 2 ? 1 : findInitialNextIndex(route.points, aircraft);
  return {...state, flownRouteKey, flight: {...flight, targetIndex}};
}

function simulateSecond(isPaused: boolean): void {
  const {route} = store.get(activeFlightAtom);
  const controls = getControls();
  const current = getCurrentState();
  const flight = isPaused
    ? current.flight
    : stepFlight(current.flight, route, controls);
  state = {...current, flight, timeMs: current.timeMs + FIX_INTERVAL_MS};
  sessionStorage.setItem(STATE_KEY, JSON.stringify(state));
  const fix = createSimulatedFix(flight, route, controls, state.timeMs);
  if (settings.location === 'granted') {
    listeners.forEach(listener => listener(fix));
  } else if (settings.location === 'approximate') {
    listeners.forEach(listener =>
      listener({...fix, accuracyM: APPROXIMATE_ACCURACY_M}),
    );
  }
}

function advance(seconds: number): void {
  for (let second = 0; second < seconds; second++) {
    simulateSecond(false);
  }
}

async function getPermission(): Promise<LocationPermission> {
  return PERMISSIONS[settings.location];
}

window.flightSimulator = {
  configure(changes) {
    settings = simulatorSettingsSchema.parse({...settings, ...changes});
  },
  advance,
  isWatching: () => listeners.size > 0,
};

/** Flies the active route while Fly mode watches the location. See docs/fly-mode.md. */
export const previewLocation: LocationService = {
  getPermission,
  requestPermission: getPermission,
  async getCurrentFix() {
    if (settings.location === 'denied' || settings.location === 'no-signal') {
      return null;
    }
    const {route} = store.get(activeFlightAtom);
    const flight = {
      ...createFlight(route),
      position: state?.flight.position ?? HOME_POSITION,
    };
    return createSimulatedFix(
      flight,
      route,
      {...getControls(), speedKt: 0},
      Date.now(),
    );
  },
  watchFixes(onFix) {
    listeners.add(onFix);
    const timer = setInterval(
      () =>
        settings.rate === 0 ? simulateSecond(true) : advance(settings.rate),
      FIX_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      listeners.delete(onFix);
    };
  },
};
