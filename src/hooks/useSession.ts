import {useAtom, useAtomValue, useStore} from 'jotai';
import {useEffect, useLayoutEffect} from 'react';

import {useApiClient} from '@/api/apiClient';
import {attachSession} from '@/api/session/attachSession';
import {isSignInPromptDueAtom} from '@/api/session/credentials';
import {settingsAtom} from '@/atoms/settings';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

/** Authorises the API client, and opens sign-in when the session ends. In Fly mode that waits for Plan mode. */
export function useSession(): void {
  const client = useApiClient();
  const store = useStore();
  const navigation = useAppNavigation();
  const {keychain} = usePlatformServices();
  const {mode} = useAtomValue(settingsAtom);
  const [isSignInPromptDue, setIsSignInPromptDue] = useAtom(
    isSignInPromptDueAtom,
  );

  // A layout effect runs before the first query starts.
  useLayoutEffect(
    () => attachSession(client, store, keychain),
    [client, store, keychain],
  );

  useEffect(() => {
    if (isSignInPromptDue && mode === 'PLAN') {
      setIsSignInPromptDue(false);
      navigation.navigate('SignIn');
    }
  }, [isSignInPromptDue, setIsSignInPromptDue, mode, navigation]);
}
