import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {mapFocusAtom} from '@/atoms/mapFocus';
import {usePlatformServices} from '@/platform/PlatformServicesContext';
import {showToast} from '@/utils/showToast';

interface LocateAction {
  status: 'IDLE' | 'LOCATING' | 'DENIED';
  showOwnPosition: () => Promise<void>;
  resetStatus: () => void;
}

export function useLocateAction(): LocateAction {
  const {t} = useTranslation('map');
  const {location} = usePlatformServices();
  const setFocus = useSetAtom(mapFocusAtom);
  const [status, setStatus] = useState<LocateAction['status']>('IDLE');

  async function showOwnPosition(): Promise<void> {
    if ((await location.requestPermission()) === 'DENIED') {
      setStatus('DENIED');
      return;
    }
    setStatus('LOCATING');
    const fix = await location.getCurrentFix();
    setStatus('IDLE');
    if (fix) {
      setFocus({kind: 'ownPosition', position: fix});
    } else {
      showToast(t('locate.noFix'));
    }
  }

  return {status, showOwnPosition, resetStatus: () => setStatus('IDLE')};
}
