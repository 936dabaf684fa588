import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Satellite from 'lucide-react-native/icons/satellite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {usePlatformServices} from '@/platform/PlatformServicesContext';

import type {Gps} from '../hooks/useGps';
import {Banner} from './Banner';
import {BannerAction} from './BannerAction';

/** Says why there is no position. The strip itself shows "No GPS". */
export function LocationBanner({
  permission,
  signal,
}: Pick<Gps, 'permission' | 'signal'>): ReactElement {
  const {t} = useTranslation('fly');
  const {openSystemSettings} = usePlatformServices();

  if (permission === 'DENIED' || permission === 'APPROXIMATE') {
    return (
      <Banner
        tone="danger"
        icon={MapPinOff}
        title={t(
          permission === 'DENIED' ? 'location.off' : 'location.approximate',
        )}
        detail={t('location.notChecked')}>
        <BannerAction
          role="link"
          label={t('location.settings')}
          onPress={openSystemSettings}
        />
      </Banner>
    );
  }
  return signal === 'LOST' ? (
    <Banner tone="danger" icon={Satellite} title={t('location.notChecked')} />
  ) : (
    <Banner
      tone="neutral"
      icon={Satellite}
      title={t('location.acquiring')}
      detail={t('location.notChecked')}
    />
  );
}
