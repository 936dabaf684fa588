import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '@/hooks/useFormatters';

import type {WeatherLocale} from './describeGroup';

export function useWeatherLocale(): WeatherLocale {
  const {t} = useTranslation('weather');
  const formatters = useFormatters();
  return useMemo(() => ({t, formatters}), [t, formatters]);
}
