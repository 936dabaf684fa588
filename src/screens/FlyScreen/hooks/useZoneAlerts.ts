import {atom, useAtomValue, useStore} from 'jotai';
import {useEffect} from 'react';
import {Vibration} from 'react-native';

import {
  acknowledgeAlert,
  type AlertHistory,
  type LookAhead,
  recordAlerts,
  selectBannerAlerts,
  type ZoneAlert,
} from '@/domain/flightTracking';

interface ZoneAlerts {
  bannerAlerts: ZoneAlert[];
  acknowledgeZone: (alert: ZoneAlert) => void;
}

const VIBRATION_DURATION_MS = 600;

const alertHistoryAtom = atom<AlertHistory>(new Map());

/** Vibrates once when a zone enters the look-ahead. */
export function useZoneAlerts(lookAhead: LookAhead | null): ZoneAlerts {
  const store = useStore();
  const alertHistory = useAtomValue(alertHistoryAtom);

  useEffect(() => {
    if (lookAhead === null || lookAhead.alerts.length === 0) {
      return;
    }
    const {history, hasNewAlert} = recordAlerts(
      store.get(alertHistoryAtom),
      lookAhead.alerts,
      Date.now(),
    );
    store.set(alertHistoryAtom, history);
    if (hasNewAlert) {
      Vibration.vibrate(VIBRATION_DURATION_MS);
    }
  }, [lookAhead, store]);

  return {
    bannerAlerts: selectBannerAlerts(lookAhead?.alerts ?? [], alertHistory),
    acknowledgeZone: alert =>
      store.set(alertHistoryAtom, history =>
        acknowledgeAlert(history, alert, Date.now()),
      ),
  };
}
