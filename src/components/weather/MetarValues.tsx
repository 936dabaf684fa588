import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {getExactCeilingFt} from '@/domain/weather/conditions';
import type {Metar} from '@/domain/weather/decodeMetar';
import {findGroup, type Wind} from '@/domain/weather/groups';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {formatVisibility, type WeatherLocale} from './describeGroup';
import {useWeatherLocale} from './useWeatherLocale';

function formatWind(
  {directionDeg, speedKt, gustKt}: Wind,
  {t, formatters}: WeatherLocale,
): string {
  if (speedKt === 0 && gustKt === null) {
    return t('metar.calm');
  }
  const direction =
    directionDeg === null
      ? 'VRB'
      : `${formatters.formatCourseValue(directionDeg)}°`;
  const gust = gustKt === null ? '' : `G${formatters.formatSpeedValue(gustKt)}`;
  return `${direction} ${formatters.formatSpeedValue(speedKt)}${gust} ${formatters.speedUnit}`;
}

function formatCeiling(
  ceilingFt: number,
  {t, formatters}: WeatherLocale,
): string {
  return ceilingFt === Infinity
    ? t('metar.noCeiling')
    : formatters.formatAltitude(ceilingFt);
}

export function MetarValues({metar}: {metar: Metar}): ReactElement {
  const locale = useWeatherLocale();
  const {t} = locale;
  const wind = findGroup(metar.groups, 'WIND');
  const {visibilityM, ceiling} = metar.conditions;
  const ceilingFt = getExactCeilingFt(ceiling);
  const columns = [
    {label: t('metar.wind'), value: wind && formatWind(wind, locale)},
    {
      label: t('metar.visibility'),
      value:
        visibilityM === null
          ? null
          : formatVisibility(visibilityM, locale.formatters),
    },
    {
      label: t('metar.ceiling'),
      value: ceilingFt === null ? null : formatCeiling(ceilingFt, locale),
    },
    {label: t('metar.qnh'), value: findGroup(metar.groups, 'PRESSURE')?.qnhHpa},
  ];
  // With a gust, four values at full size do not fit on a small phone.
  const valueSizeClassName = wind?.gustKt ? 'text-base' : 'text-lg';

  return (
    <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
      {columns.map(({label, value}) => (
        <View key={label} accessible>
          <Text className="text-xs text-secondary">{label}</Text>
          <Text
            isTabular
            className={mergeClassNames(
              valueSizeClassName,
              value ? 'font-semibold' : 'text-secondary',
            )}>
            {value ?? t('metar.unknown')}
          </Text>
        </View>
      ))}
    </View>
  );
}
