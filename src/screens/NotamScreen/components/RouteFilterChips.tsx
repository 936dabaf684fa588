import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAerodromes} from '@/api/useAerodromes';
import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import {listRouteIcaoCodes} from '@/domain/notam/relevance';
import {
  getFilterKey,
  ROUTE_FILTER,
  type NotamFilter,
} from '@/domain/notam/selection';
import {useActiveRoute} from '@/hooks/useActiveRoute';

export function RouteFilterChips({
  filter,
  onChange,
}: {
  filter: NotamFilter;
  onChange: (filter: NotamFilter) => void;
}): ReactElement {
  const {t} = useTranslation('notam');
  const icaoCodes = listRouteIcaoCodes(
    useActiveRoute().route.points,
    useAerodromes().data?.aerodromes ?? [],
  );
  const options: Array<{label: string; value: NotamFilter}> = [
    {label: t('filter.route'), value: ROUTE_FILTER},
    ...icaoCodes.map(icao => ({
      label: icao,
      value: {kind: 'LOCATION', icao} as const,
    })),
    {label: t('filter.areas'), value: {kind: 'ROUTE_AREAS'}},
    {label: t('filter.all'), value: {kind: 'ALL'}},
  ];

  return (
    <View className="pt-2">
      <ChipRow>
        {options.map(({label, value}) => (
          <Chip
            key={label}
            label={label}
            isSelected={getFilterKey(value) === getFilterKey(filter)}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
