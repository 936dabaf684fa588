import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {toLocalMagneticDeg} from '@/domain/flightTracking';
import {useFormatters} from '@/hooks/useFormatters';

import {StripRow} from '../components/StripRow';
import type {Flight} from '../hooks/useFlight';

/** The aircraft's own values, the FIS frequency at its position, and the disclaimer. */
export function AircraftStrip({
  flight: {aircraft, lookAhead, signal, receivedMs},
}: {
  flight: Flight;
}): ReactElement {
  const {t} = useTranslation('fly');
  const {
    speedUnit,
    altitudeUnit,
    formatSpeedValue,
    formatCourseValue,
    formatAltitudeValue,
  } = useFormatters();
  const groundSpeedKt = aircraft?.groundSpeedKt ?? null;
  const altitudeFt = aircraft?.altitudeFt ?? null;
  const trackMagDeg =
    aircraft && aircraft.trackTrueDeg !== null
      ? toLocalMagneticDeg(aircraft.trackTrueDeg, aircraft.position, receivedMs)
      : null;
  const fis = lookAhead?.fisSector?.frequencies.at(0);

  return (
    <View className="gap-1 px-4 pb-1.5 pt-2.5">
      <StripRow
        isStale={signal !== 'LIVE'}
        fields={[
          {
            label: t('strip.groundSpeed'),
            value:
              groundSpeedKt === null ? null : formatSpeedValue(groundSpeedKt),
            unit: speedUnit,
          },
          {
            label: t('strip.track'),
            value: trackMagDeg === null ? null : formatCourseValue(trackMagDeg),
            unit: '°M',
          },
          {
            label: t('strip.altitude'),
            value: altitudeFt === null ? null : formatAltitudeValue(altitudeFt),
            unit: altitudeUnit,
          },
          {
            // The call sign is "KRAKOW INFORMATION".
            label: fis
              ? t('strip.fisStation', {station: fis.label.split(' ')[0]})
              : t('strip.fis'),
            value: fis?.mhz ?? null,
          },
        ]}
      />
      <Text
        maxFontSizeMultiplier={1.1}
        className="text-center text-xs text-on-panel-secondary">
        {t('disclaimer')}
      </Text>
    </View>
  );
}
