import type {ReactElement} from 'react';

import {Notice} from '@/components/Notice';
import {findNearestStations} from '@/domain/weather/stations';
import type {Aerodrome} from '@/generated';
import type {StationList} from '@/hooks/useStations';

import {StationCard} from './StationCard';
import {useWeatherLocale} from './useWeatherLocale';

/** The aerodrome's own station, or else the nearest one with its distance. */
export function NearestStationCard({
  aerodrome,
  stationList,
}: {
  aerodrome: Aerodrome;
  stationList: StationList;
}): ReactElement {
  const {t, formatters} = useWeatherLocale();
  const [nearest] = findNearestStations(stationList.stations, aerodrome, 1);
  if (!nearest) {
    return <Notice message={t('stations.emptyMessage')} />;
  }
  const {station, distanceNm} = nearest;
  return (
    <>
      {station.icao !== aerodrome.icao && (
        <Notice
          tone="brand"
          message={t('stations.nearest', {
            aerodrome: aerodrome.icao ?? aerodrome.name,
            station: station.icao,
            distance: formatters.formatDistance(distanceNm),
          })}
        />
      )}
      <StationCard station={station} hasTafData={stationList.hasTafData} />
    </>
  );
}
