import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import type {TimeWindow} from '@/domain/time';
import type {Taf} from '@/domain/weather/decodeTaf';
import {getForecastInWindow} from '@/domain/weather/forecast';

import {CategoryBadge} from './CategoryBadge';
import {useWeatherLocale} from './useWeatherLocale';

export function PassingForecast({
  taf,
  passingWindow,
}: {
  taf: Taf;
  passingWindow: TimeWindow;
}): ReactElement {
  const {t, formatters} = useWeatherLocale();
  const {prevailingCategory, temporaryCategory, isCovered} =
    getForecastInWindow(taf, passingWindow);
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <Text className="font-semibold text-sm">
        {t('taf.whenPassing')} (
        {formatters.formatUtcRange(passingWindow.fromMs, passingWindow.toMs)})
      </Text>
      <CategoryBadge category={prevailingCategory} />
      {temporaryCategory && (
        <CategoryBadge category={temporaryCategory} isTemporary />
      )}
      {!isCovered && (
        <Text className="text-sm text-caution">{t('taf.notCovered')}</Text>
      )}
    </View>
  );
}
