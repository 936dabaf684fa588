import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DataFooter} from '@/components/DataFooter';
import {Text} from '@/components/Text';
import type {FuelStation} from '@/domain/fuel/stations';

import {StationCard} from '../components/StationCard';
import type {StationOrder} from '../hooks/useFuelStations';

export function StationList({
  stations,
  order,
}: {
  stations: FuelStation[];
  order: StationOrder;
}): ReactElement {
  const {t} = useTranslation('fuel');

  return (
    <FlashList
      data={stations}
      keyExtractor={station => station.fuelPoint.id}
      // A new pending report is inserted at the top, and must not be scrolled out of view.
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={({item}) => (
        <View className="px-4 pb-3">
          <StationCard station={item} />
        </View>
      )}
      ListHeaderComponent={
        <Text className="px-5 pb-2 text-sm text-secondary">{`${t('stationCount', {count: stations.length})} · ${t(`order.${order}`)}`}</Text>
      }
      ListFooterComponent={
        <View className="px-6">
          <Text className="text-center text-xs text-secondary">
            {t('callAhead')}
          </Text>
          <DataFooter />
        </View>
      }
    />
  );
}
