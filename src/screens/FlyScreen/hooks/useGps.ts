import {useAtomValue, useStore} from 'jotai';
import {useEffect, useState} from 'react';

import {
  receiveFixAtom,
  receiverAtom,
  startTrackingAtom,
} from '@/atoms/flightTracking';
import {
  type AircraftState,
  getSignalStatus,
  INITIAL_RECEIVER_STATE,
  type SignalStatus,
} from '@/domain/flightTracking';
import type {LocationPermission} from '@/platform/LocationService';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

import {watchLocation} from './watchLocation';

export interface Gps {
  /** null until it is known. */
  permission: LocationPermission | null;
  signal: SignalStatus;
  /** null once the signal is lost. */
  aircraft: AircraftState | null;
  /** Outlasts the signal, for the grey marker. */
  lastAircraft: AircraftState | null;
  /** When `lastAircraft` was received; 0 without it. */
  receivedMs: number;
}

const SIGNAL_CHECK_INTERVAL_MS = 500;

/** Runs the receiver and keeps the screen on for as long as the caller is mounted. */
export function useGps(): Gps {
  const {location, setKeepAwake} = usePlatformServices();
  const store = useStore();
  const {accepted} = useAtomValue(receiverAtom);
  const [permission, setPermission] = useState<LocationPermission | null>(null);
  const [signal, setSignal] = useState<SignalStatus>('ACQUIRING');

  useEffect(() => {
    setKeepAwake(true);
    return () => setKeepAwake(false);
  }, [setKeepAwake]);

  useEffect(() => {
    const startedMs = Date.now();
    let lastSignal: SignalStatus | null = null;
    const updateSignal = (): void => {
      const status = getSignalStatus(
        store.get(receiverAtom),
        startedMs,
        Date.now(),
      );
      if (status !== lastSignal) {
        lastSignal = status;
        setSignal(status);
      }
    };
    store.set(startTrackingAtom);
    const signalTimer = setInterval(updateSignal, SIGNAL_CHECK_INTERVAL_MS);
    const stopWatch = watchLocation(
      location,
      fix => {
        store.set(receiveFixAtom, fix);
        updateSignal();
      },
      setPermission,
    );
    return () => {
      stopWatch();
      clearInterval(signalTimer);
      store.set(receiverAtom, INITIAL_RECEIVER_STATE);
    };
  }, [location, store]);

  const lastAircraft = accepted?.aircraft ?? null;
  return {
    permission,
    signal,
    aircraft:
      signal === 'LOST' || permission === 'DENIED' ? null : lastAircraft,
    lastAircraft,
    receivedMs: accepted?.receivedMs ?? 0,
  };
}
