import {atomWithLazy} from 'jotai/utils';
import {AppState} from 'react-native';

const TICK_INTERVAL_MS = 30_000;

/** The clock for everything that depends on time. It also advances when the app returns to the foreground. */
export const nowMsAtom = atomWithLazy(() => Date.now());

nowMsAtom.onMount = setNowMs => {
  const updateNow = (): void => setNowMs(Date.now());
  updateNow();
  const timer = setInterval(updateNow, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', updateNow);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};
