import {useEffect, useState} from 'react';

import type {Position} from '@/domain/geo';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

/** One fix, without a permission prompt. Null until it arrives, and when there is none. */
export function useCurrentPosition(isEnabled: boolean): Position | null {
  const {location} = usePlatformServices();
  const [position, setPosition] = useState<Position | null>(null);

  useEffect(() => {
    if (isEnabled) {
      void location.getCurrentFix().then(setPosition);
    }
  }, [isEnabled, location]);

  return position;
}
