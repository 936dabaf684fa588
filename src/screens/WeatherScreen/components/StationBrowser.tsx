import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAerodromes} from '@/api/useAerodromes';
import {AerodromePicker} from '@/components/AerodromePicker';
import {DataFooter} from '@/components/DataFooter';
import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {ScrollContent} from '@/components/ScrollContent';
import {Text} from '@/components/Text';
import {NearestStationCard} from '@/components/weather/NearestStationCard';
import {ObservationBadges} from '@/components/weather/ObservationBadges';
import {StationCard} from '@/components/weather/StationCard';
import type {Aerodrome} from '@/generated';
import type {StationList} from '@/hooks/useStations';

import {useFeaturedStations} from '../hooks/useFeaturedStations';

export function StationBrowser({
  stationList,
}: {
  stationList: StationList;
}): ReactElement {
  const {t} = useTranslation('weather');
  const {stations, hasTafData} = stationList;
  const aerodromes = useAerodromes().data?.aerodromes;
  const {source, entries} = useFeaturedStations(stations);
  const [selectedAerodrome, setSelectedAerodrome] = useState<Aerodrome | null>(
    null,
  );
  // Remounting returns the list to its top and empties the search field.
  const [resetCount, setResetCount] = useState(0);
  const otherStations = stations.filter(station =>
    entries.every(entry => entry.station !== station),
  );

  function showStation(icao: string): void {
    setSelectedAerodrome(
      aerodromes?.find(aerodrome => aerodrome.icao === icao) ?? null,
    );
    setResetCount(resetCount + 1);
  }

  return (
    <ScrollContent key={resetCount}>
      <AerodromePicker
        label={t('stations.search')}
        value={selectedAerodrome}
        onChange={setSelectedAerodrome}
        onClear={() => setSelectedAerodrome(null)}
        isLabelHidden
      />
      {selectedAerodrome ? (
        <NearestStationCard
          aerodrome={selectedAerodrome}
          stationList={stationList}
        />
      ) : (
        <>
          <Text
            role="heading"
            className="-mb-1 px-1 font-semibold text-sm text-secondary">
            {t(`stations.${source}`)}
          </Text>
          {entries.map(({station, passingWindow}) => (
            <StationCard
              key={station.icao}
              station={station}
              hasTafData={hasTafData}
              passingWindow={passingWindow}
            />
          ))}
          {otherStations.length > 0 && (
            <RowGroup title={t('stations.others')}>
              {otherStations.map(station => (
                <ListRow
                  key={station.icao}
                  title={station.icao}
                  subtitle={station.name}
                  trailing={<ObservationBadges station={station} />}
                  onPress={() => showStation(station.icao)}
                />
              ))}
            </RowGroup>
          )}
        </>
      )}
      <DataFooter />
    </ScrollContent>
  );
}
