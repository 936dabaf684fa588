import Pencil from 'lucide-react-native/icons/pencil';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Card} from '@/components/Card';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {getRouteTitle} from '@/domain/route/route';
import {TakeOffSheet} from '@/modals/TakeOffSheet';
import {useThemeColors} from '@/theme';

import type {Briefing} from '../hooks/useBriefing';
import {useBriefingLocale} from '../hooks/useBriefingLocale';

export function FlightHeader({briefing}: {briefing: Briefing}): ReactElement {
  const {t, formatters} = useBriefingLocale();
  const colors = useThemeColors();
  const [isEditingTime, setIsEditingTime] = useState(false);
  const {flight, analysis, daylight, nowMs} = briefing;
  const {route, takeOff, totals, aircraft, cruiseKt} = flight;

  const day =
    takeOff.kind === 'planned'
      ? formatters.formatLocalDay(takeOff.timeMs, nowMs)
      : t('header.now');
  const takeOffText = `${day} ${formatters.formatLocalAndUtcTime(takeOff.timeMs)}`;
  const figures = [
    [t('header.stillAir'), formatters.formatDuration(totals.timeMin)],
    [t('header.distance'), formatters.formatDistance(totals.distanceNm, 0)],
    [
      t('header.arrival'),
      formatters.formatLocalTimeValue(analysis.window.toMs),
    ],
    [
      t('header.sunset'),
      daylight
        ? formatters.formatLocalTimeValue(daylight.destination.sunsetMs)
        : '–',
    ],
  ];

  return (
    <Card className="gap-3 bg-panel">
      <Touchable
        aria-label={t('header.editTakeOff', {time: takeOffText})}
        onPress={() => setIsEditingTime(true)}>
        <Text className="font-bold text-2xl text-on-panel">
          {getRouteTitle(route)}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text className="shrink text-on-panel-secondary">
            {takeOffText} ·{' '}
            {aircraft?.registration ?? formatters.formatSpeed(cruiseKt)}
          </Text>
          <Pencil size={14} color={colors.onPanelSecondary} />
        </View>
        {takeOff.kind === 'expired' && (
          <Text className="text-sm text-on-panel">{t('header.expired')}</Text>
        )}
      </Touchable>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        {figures.map(([label, value]) => (
          <View key={label} accessible>
            <Text isTabular className="font-bold text-xl text-on-panel">
              {value}
            </Text>
            <Text className="text-xs text-on-panel-secondary">{label}</Text>
          </View>
        ))}
      </View>
      <TakeOffSheet
        isVisible={isEditingTime}
        onClose={() => setIsEditingTime(false)}
      />
    </Card>
  );
}
