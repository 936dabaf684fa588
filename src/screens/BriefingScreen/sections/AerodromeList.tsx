import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import type {Aerodrome} from '@/generated';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function AerodromeList({
  aerodromes,
}: {
  aerodromes: Aerodrome[];
}): ReactElement | null {
  const {t} = useTranslation('briefing');
  const navigation = useAppNavigation();

  if (aerodromes.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('source.aerodromes')}>
      {aerodromes.map(({id, icao, name, charts}) => (
        <ListRow
          key={id}
          title={icao === null ? name : `${icao} ${name}`}
          value={
            charts.length > 0
              ? t('chartCount', {count: charts.length})
              : undefined
          }
          onPress={() => navigation.navigate('Aerodrome', {aerodromeId: id})}
        />
      ))}
    </RowGroup>
  );
}
