import {useTranslation} from 'react-i18next';

import {useFormatters} from '@/hooks/useFormatters';

/** Returns the function that splits a time into the value and the unit of a strip field. */
export function useEteText(): (timeMin: number | null) => {
  value: string | null;
  unit: string;
} {
  const {t} = useTranslation('fly');
  const {formatNumber, formatDuration} = useFormatters();
  return timeMin =>
    timeMin !== null && Math.round(timeMin) >= 60
      ? {value: formatDuration(timeMin).split(' ')[0], unit: t('strip.hours')}
      : {
          value: timeMin === null ? null : formatNumber(timeMin),
          unit: t('strip.minutes'),
        };
}
