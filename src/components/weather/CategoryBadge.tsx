import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/Badge';
import type {FlightCategory} from '@/domain/weather/flightCategory';

import {CATEGORY_TONES} from './categoryStyle';

export function CategoryBadge({
  category,
  isTemporary = false,
}: {
  category: FlightCategory;
  isTemporary?: boolean;
}): ReactElement {
  const {t} = useTranslation('weather');
  const name = t(`category.${category}`);
  return (
    <Badge
      label={isTemporary ? t('taf.atTimes', {category: name}) : name}
      tone={CATEGORY_TONES[category]}
    />
  );
}
