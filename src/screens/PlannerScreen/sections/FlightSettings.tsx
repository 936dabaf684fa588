import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {getCommonAltitudeFt} from '@/domain/route/performance';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

import {SettingTile} from '../components/SettingTile';
import type {OpenSheet} from '../plannerSheet';

export function FlightSettings({
  openSheet,
}: {
  openSheet: OpenSheet;
}): ReactElement {
  const {t} = useTranslation('planner');
  const {
    formatSpeed,
    formatAltitude,
    formatLocalTime,
    formatLocalAndUtcTime,
    formatLocalDay,
  } = useFormatters();
  const {route, aircraft, cruiseKt, defaultAltitudeFt, takeOff} =
    useActiveRoute();
  const nowMs = useNow();
  const commonAltitudeFt = getCommonAltitudeFt(route, defaultAltitudeFt);

  return (
    <View className="gap-2 px-4 pb-2">
      <View className="flex-row flex-wrap gap-1.5">
        <SettingTile
          label={t('settings.aircraft')}
          value={aircraft?.registration ?? t('settings.noAircraft')}
          onPress={() => openSheet({name: 'aircraft'})}
        />
        <SettingTile
          label={t('settings.speed')}
          value={formatSpeed(cruiseKt)}
          isOverridden={route.cruiseKtOverride !== null}
          onPress={() => openSheet({name: 'overrides'})}
        />
        <SettingTile
          label={t('settings.allLegs')}
          value={
            commonAltitudeFt === null
              ? t('settings.mixed')
              : formatAltitude(commonAltitudeFt)
          }
          onPress={() => openSheet({name: 'altitude', legIndex: null})}
        />
        <SettingTile
          label={t('takeOff.title')}
          value={
            takeOff.kind === 'planned'
              ? formatLocalTime(takeOff.timeMs)
              : t('takeOff.now')
          }
          onPress={() => openSheet({name: 'takeOff'})}
        />
      </View>
      {aircraft === null && (
        <Text className="text-sm text-secondary">
          {t('defaultsNotice', {
            speed: formatSpeed(cruiseKt),
            altitude: formatAltitude(defaultAltitudeFt),
          })}
        </Text>
      )}
      {takeOff.kind === 'planned' && (
        <Text className="text-sm text-secondary">
          {t('takeOff.planned', {
            day: formatLocalDay(takeOff.timeMs, nowMs),
            time: formatLocalAndUtcTime(takeOff.timeMs),
          })}
        </Text>
      )}
      {takeOff.kind === 'expired' && (
        <Notice
          message={t('takeOff.expired')}
          action={{
            label: t('takeOff.change'),
            onPress: () => openSheet({name: 'takeOff'}),
          }}
        />
      )}
    </View>
  );
}
