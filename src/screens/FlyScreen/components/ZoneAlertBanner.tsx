import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useZoneText} from '@/components/airspace/useZoneText';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import type {ZoneAlert} from '@/domain/flightTracking';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

import {Banner, BANNER_MAX_FONT_SCALE} from './Banner';

interface Props {
  alert: ZoneAlert;
  onAcknowledge: () => void;
}

export function ZoneAlertBanner({
  alert: {zone, volume, vertical, timeToEntryMin},
  onAcknowledge,
}: Props): ReactElement {
  const {t} = useTranslation(['fly', 'airspace']);
  const {formatMinutes, formatAltitude, formatLimits} = useFormatters();
  const {describeVolume} = useZoneText();
  const nowMs = useNow();
  const frequency = zone.frequencies.at(0);

  function getTitle(): string {
    if (timeToEntryMin > 0) {
      return t(timeToEntryMin < 1 ? 'alert.imminent' : 'alert.ahead', {
        zone: zone.name,
        // Rounded down, so that the zone is never nearer than announced.
        time: formatMinutes(Math.floor(timeToEntryMin)),
      });
    }
    const isCertain =
      vertical?.relation === 'INSIDE' && volume.reason !== 'NOTAM_APPROXIMATE';
    const uncertainKey = vertical?.isNear ? 'alert.near' : 'alert.possible';
    return t(isCertain ? 'alert.inside' : uncertainKey, {
      zone: zone.name,
    });
  }

  function describeVertical(): string | null {
    if (vertical === null) {
      return t('alert.noAltitude');
    }
    if (vertical.relation === 'ABOVE' || vertical.relation === 'BELOW') {
      return t(`alert.${vertical.relation}`, {
        margin: formatAltitude(vertical.marginFt ?? 0),
      });
    }
    return vertical.relation === 'UNKNOWN'
      ? t('airspace:relation.UNKNOWN')
      : null;
  }

  const details = [
    formatLimits(volume.limits),
    // The band is named first, so the volume is described as if it were the whole zone.
    describeVolume({...volume, limits: zone}, zone, nowMs),
    describeVertical(),
  ];
  return (
    <Banner
      tone="alert"
      icon={frequency ? undefined : TriangleAlert}
      title={getTitle()}
      detail={details.filter(Boolean).join(' · ')}>
      <View className="flex-row items-center">
        {frequency && (
          <Text
            isTabular
            maxFontSizeMultiplier={BANNER_MAX_FONT_SCALE}
            className="font-bold text-xl text-on-alert">
            {frequency.mhz}
          </Text>
        )}
        <IconButton
          icon={Check}
          size="large"
          color="onAlert"
          label={t('alert.acknowledge', {zone: zone.name})}
          onPress={onAcknowledge}
        />
      </View>
    </Banner>
  );
}
