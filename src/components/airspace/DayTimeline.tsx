import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type DimensionValue, View} from 'react-native';

import {overlapsWindow, type TimeWindow, toInstant} from '@/domain/time';

import {Text} from '../Text';

interface DayTimelineProps {
  /** 06:00Z to 06:00Z. */
  day: TimeWindow;
  periods: TimeWindow[];
  color: string;
  markerMs: number;
}

const HOUR_LABELS = ['06Z', '12Z', '18Z', '00Z', '06Z'];

export function DayTimeline({
  day,
  periods,
  color,
  markerMs,
}: DayTimelineProps): ReactElement {
  const {t} = useTranslation('airspace');
  const toPercent = (durationMs: number): DimensionValue =>
    `${(100 * Math.max(0, durationMs)) / (day.toMs - day.fromMs)}%`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('timelineLabel')}
      className="mt-1 gap-1">
      <View className="h-2 rounded-full bg-neutral-tint">
        {periods.map(({fromMs, toMs}, index) => (
          <View
            key={index}
            className="absolute inset-y-0 rounded-full"
            style={{
              left: toPercent(fromMs - day.fromMs),
              right: toPercent(day.toMs - toMs),
              backgroundColor: color,
            }}
          />
        ))}
        {overlapsWindow(day, toInstant(markerMs)) && (
          <View
            className="absolute -top-[3px] h-3.5 w-0.5 rounded-full bg-foreground"
            style={{left: toPercent(markerMs - day.fromMs)}}
          />
        )}
      </View>
      <View className="flex-row justify-between">
        {HOUR_LABELS.map((label, index) => (
          <Text key={index} isTabular className="text-xs text-secondary">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
