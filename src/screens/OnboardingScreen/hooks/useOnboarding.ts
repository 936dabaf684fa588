import {useAtom, useSetAtom} from 'jotai';
import {useState} from 'react';

import {mapFocusAtom} from '@/atoms/mapFocus';
import {settingsAtom} from '@/atoms/settings';
import {isFarFromPoland} from '@/domain/coordinates/coverage';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

interface Onboarding {
  step: 'DISCLAIMER' | 'LOCATION';
  isRequestingLocation: boolean;
  acceptDisclaimer: () => void;
  requestLocation: () => Promise<void>;
  completeOnboarding: () => void;
}

export function useOnboarding(): Onboarding {
  const {location} = usePlatformServices();
  const [settings, updateSettings] = useAtom(settingsAtom);
  const setMapFocus = useSetAtom(mapFocusAtom);
  const [isRequestingLocation, setIsRequestingLocation] = useState(false);

  function completeOnboarding(): void {
    updateSettings({isOnboardingComplete: true});
  }

  async function requestLocation(): Promise<void> {
    setIsRequestingLocation(true);
    const permission = await location
      .requestPermission()
      .finally(completeOnboarding);
    // The map is already open, on Poland: a first fix can take many seconds.
    const fix = permission === 'DENIED' ? null : await location.getCurrentFix();
    if (fix && !isFarFromPoland(fix)) {
      setMapFocus(focus => focus ?? {kind: 'ownPosition', position: fix});
    }
  }

  return {
    step: settings.disclaimerAcceptedAt === null ? 'DISCLAIMER' : 'LOCATION',
    isRequestingLocation,
    acceptDisclaimer: () =>
      updateSettings({disclaimerAcceptedAt: new Date().toISOString()}),
    requestLocation,
    completeOnboarding,
  };
}
