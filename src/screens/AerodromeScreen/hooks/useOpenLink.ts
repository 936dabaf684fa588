import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {showToast} from '@/utils/showToast';

export function useOpenLink(): (url: string) => void {
  const {t} = useTranslation('aerodrome');
  return url => {
    Linking.openURL(url).catch(() => showToast(t('linkFailed')));
  };
}
