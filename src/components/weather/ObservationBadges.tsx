import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {getObservationStatus, type Station} from '@/domain/weather/stations';
import {useNow} from '@/hooks/useNow';

import {CategoryBadge} from './CategoryBadge';
import {useWeatherLocale} from './useWeatherLocale';

/** The age of a station's METAR, and its category while it is current. */
export function ObservationBadges({station}: {station: Station}): ReactElement {
  const {t, formatters} = useWeatherLocale();
  const {ageMs, isOutdated, category} = getObservationStatus(station, useNow());
  return (
    <View className="flex-row gap-1.5">
      {ageMs !== null && (
        <Badge
          label={formatters.formatAge(ageMs)}
          tone={isOutdated ? 'caution' : 'neutral'}
        />
      )}
      {isOutdated ? (
        <Badge label={t('metar.outdated')} />
      ) : (
        <CategoryBadge category={category} />
      )}
    </View>
  );
}
