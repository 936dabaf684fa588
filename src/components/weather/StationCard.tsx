import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '@/components/Card';
import {Text} from '@/components/Text';
import type {TimeWindow} from '@/domain/time';
import type {Station} from '@/domain/weather/stations';

import {MetarSection} from './MetarSection';
import {ObservationBadges} from './ObservationBadges';
import {TafSection} from './TafSection';

interface StationCardProps {
  station: Station;
  hasTafData: boolean;
  /** For a station on the route. */
  passingWindow?: TimeWindow;
}

export function StationCard({
  station,
  hasTafData,
  passingWindow,
}: StationCardProps): ReactElement {
  const {t} = useTranslation('weather');
  return (
    <Card role="article" aria-label={station.icao} className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <Text role="heading" className="font-bold text-lg">
          {station.icao}
        </Text>
        <Text numberOfLines={1} className="flex-1 text-secondary">
          {station.name}
        </Text>
        <ObservationBadges station={station} />
      </View>
      <MetarSection metar={station.metar} />
      {station.taf ? (
        <TafSection taf={station.taf} passingWindow={passingWindow} />
      ) : (
        <Text className="border-t border-border pt-3 text-sm text-secondary">
          {t(hasTafData ? 'taf.missing' : 'taf.notChecked')}
        </Text>
      )}
    </Card>
  );
}
