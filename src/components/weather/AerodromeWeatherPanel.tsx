import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DataFooter} from '@/components/DataFooter';
import {ResourceView} from '@/components/ResourceView';
import type {Aerodrome} from '@/generated';
import {useStations} from '@/hooks/useStations';

import {NearestStationCard} from './NearestStationCard';

/** Has its own margins, states and footer. The caller provides the scrolling. */
export function AerodromeWeatherPanel({
  aerodrome,
}: {
  aerodrome: Aerodrome;
}): ReactElement {
  const {t} = useTranslation('weather');
  return (
    <ResourceView
      resource={useStations()}
      notCheckedTitle={t('stations.notChecked')}>
      {stationList => (
        <View className="gap-3 p-4">
          <NearestStationCard aerodrome={aerodrome} stationList={stationList} />
          <DataFooter />
        </View>
      )}
    </ResourceView>
  );
}
