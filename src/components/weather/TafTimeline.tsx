import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';

import {Text} from '@/components/Text';
import {getUtcClock, HOUR_MS, type TimeWindow} from '@/domain/time';
import type {
  ForecastCategories,
  ForecastSegment,
} from '@/domain/weather/forecast';

import {CategoryFill} from './CategoryFill';
import {useWeatherLocale} from './useWeatherLocale';

interface TafTimelineProps {
  /** Not empty. */
  segments: ForecastSegment[];
  outlinedWindow: TimeWindow | null;
}

/** Evenly spaced whole hours from the start to the end of `validity`. */
function listTickTimesMs({fromMs, toMs}: TimeWindow): number[] {
  const intervalCount =
    [4, 3, 5, 2].find(count => (toMs - fromMs) % (count * HOUR_MS) === 0) ?? 1;
  return Array.from(
    {length: intervalCount + 1},
    (_, index) => fromMs + ((toMs - fromMs) * index) / intervalCount,
  );
}

function getSpanStyle(window: TimeWindow, validity: TimeWindow): ViewStyle {
  const percentPerMs = 100 / (validity.toMs - validity.fromMs);
  return {
    left: `${Math.max(0, window.fromMs - validity.fromMs) * percentPerMs}%`,
    right: `${Math.max(0, validity.toMs - window.toMs) * percentPerMs}%`,
  };
}

export function TafTimeline({
  segments,
  outlinedWindow,
}: TafTimelineProps): ReactElement {
  const {t, formatters} = useWeatherLocale();
  const validity = {
    fromMs: segments[0].fromMs,
    toMs: segments[segments.length - 1].toMs,
  };

  function describeCategories({
    prevailingCategory,
    temporaryCategory,
  }: ForecastCategories): string {
    return temporaryCategory
      ? t('taf.atTimes', {category: t(`category.${temporaryCategory}`)})
      : t(`category.${prevailingCategory}`);
  }
  const legendEntries = Array.from(
    new Map(segments.map(segment => [describeCategories(segment), segment])),
  );
  const label = segments
    .map(
      segment =>
        `${formatters.formatUtcRange(segment.fromMs, segment.toMs)} ${describeCategories(segment)}`,
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={label} className="gap-1">
      <View className="h-[22px]">
        {segments.map(segment => (
          <View
            key={segment.fromMs}
            className="absolute top-1 mx-px h-3.5 overflow-hidden rounded"
            style={getSpanStyle(segment, validity)}>
            <CategoryFill {...segment} />
          </View>
        ))}
        {outlinedWindow && (
          <View
            className="absolute h-full min-w-2 rounded-badge border-2 border-foreground"
            style={getSpanStyle(outlinedWindow, validity)}
          />
        )}
      </View>
      <View className="flex-row justify-between">
        {listTickTimesMs(validity).map(timeMs => (
          <Text key={timeMs} isTabular className="text-xs text-secondary">
            {getUtcClock(timeMs).format('HH[Z]')}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        {legendEntries.map(([name, segment]) => (
          <View key={name} className="flex-row items-center gap-1">
            <View className="h-2.5 w-3.5 overflow-hidden rounded-sm">
              <CategoryFill {...segment} />
            </View>
            <Text className="text-xs text-secondary">{name}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
