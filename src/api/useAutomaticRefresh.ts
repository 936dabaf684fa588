import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {usePlatformServices} from '@/platform/PlatformServicesContext';

import {subscribeToLiveUpdates} from './liveUpdates';

// The default reachability test polls a third party's server.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Refreshes queries on a server announcement, on a change of connectivity, and on return to the foreground. */
export function useAutomaticRefresh(): void {
  const queryClient = useQueryClient();
  const {apiUrl} = usePlatformServices();

  useEffect(
    () =>
      subscribeToLiveUpdates(apiUrl, {
        onChange: dataset =>
          queryClient.invalidateQueries({queryKey: [dataset]}),
        onReconnect: () => queryClient.invalidateQueries(),
      }),
    [apiUrl, queryClient],
  );

  useEffect(
    () =>
      NetInfo.addEventListener(({isConnected}) => {
        const wasOnline = onlineManager.isOnline();
        onlineManager.setOnline(isConnected !== false);
        if (wasOnline && isConnected === false) {
          // The failing requests make open panels say that they show saved data.
          void queryClient.invalidateQueries();
        }
      }),
    [queryClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
