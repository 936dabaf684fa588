import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {DataFooter} from '@/components/DataFooter';
import {AirspaceMap} from '@/components/maps/AirspaceMap';
import {Text} from '@/components/Text';
import type {FuelStation} from '@/domain/fuel/stations';

import {StationCard} from '../components/StationCard';

export function StationMap({
  stations,
}: {
  stations: FuelStation[];
}): ReactElement {
  const {t} = useTranslation('fuel');
  const [selectedAerodromeId, setSelectedAerodromeId] = useState<string | null>(
    null,
  );
  const aerodromeIds = useMemo(
    () => new Set(stations.map(station => station.aerodrome.id)),
    [stations],
  );
  const selectedStations = stations.filter(
    station => station.aerodrome.id === selectedAerodromeId,
  );

  return (
    <View className="flex-1">
      <View className="flex-1">
        <AirspaceMap
          fuelAerodromeIds={aerodromeIds}
          pinnedAerodromeIds={aerodromeIds}
          onAerodromePress={aerodrome => setSelectedAerodromeId(aerodrome.id)}
        />
      </View>
      <ScrollView
        className="max-h-[45%] grow-0"
        contentContainerClassName="gap-2 px-4 pt-3">
        {selectedStations.map(station => (
          <StationCard key={station.fuelPoint.id} station={station} />
        ))}
        {selectedStations.length === 0 && (
          <Text className="text-center text-sm">{t('mapHint')}</Text>
        )}
        <DataFooter className="pb-2 pt-0" />
      </ScrollView>
    </View>
  );
}
