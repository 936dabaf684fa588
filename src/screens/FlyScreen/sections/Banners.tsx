import {useSetAtom} from 'jotai';
import Info from 'lucide-react-native/icons/info';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {settingsAtom} from '@/atoms/settings';
import {UncheckedLayersCaption} from '@/components/maps/UncheckedLayersCaption';
import {useAirspace} from '@/hooks/useAirspace';
import {useFormatters} from '@/hooks/useFormatters';

import {Banner} from '../components/Banner';
import {BannerAction} from '../components/BannerAction';
import {LocationBanner} from '../components/LocationBanner';
import {ZoneAlertBanner} from '../components/ZoneAlertBanner';
import type {Flight} from '../hooks/useFlight';
import {useZoneAlerts} from '../hooks/useZoneAlerts';

interface Props {
  flight: Flight;
  /** The map is low: a zone alert displaces the off-course banner, which the strip repeats. */
  isCompact: boolean;
}

export function Banners({
  isCompact,
  flight: {aircraft, permission, signal, guidance, lookAhead},
}: Props): ReactElement {
  const {t} = useTranslation('fly');
  const {formatDistance} = useFormatters();
  const {selectedOption} = useAirspace();
  const updateSettings = useSetAtom(settingsAtom);
  const {bannerAlerts, acknowledgeZone} = useZoneAlerts(lookAhead);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 top-3 max-w-[520px] gap-1.5">
      {aircraft === null && (
        <LocationBanner permission={permission} signal={signal} />
      )}
      {bannerAlerts.map(alert => (
        <ZoneAlertBanner
          key={alert.zone.id}
          alert={alert}
          onAcknowledge={() => acknowledgeZone(alert)}
        />
      ))}
      {guidance?.isOffCourse && !(isCompact && bannerAlerts.length > 0) && (
        <Banner
          tone="alert"
          icon={Route}
          title={t(
            guidance.crossTrackNm < 0 ? 'offCourse.left' : 'offCourse.right',
            {
              distance: formatDistance(Math.abs(guidance.crossTrackNm)),
            },
          )}
        />
      )}
      {lookAhead?.gap && (
        <Banner tone="caution" icon={Info} title={t(`gap.${lookAhead.gap}`)} />
      )}
      {selectedOption.isSuperseded && (
        <Banner tone="caution" icon={Info} title={t('superseded.message')}>
          <BannerAction
            label={t('superseded.action')}
            onPress={() => updateSettings({selectedPlan: null})}
          />
        </Banner>
      )}
      <UncheckedLayersCaption showsWeather={false} />
    </View>
  );
}
