import Fuel from 'lucide-react-native/icons/fuel';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useFuelPoints} from '@/api/useFuelPoints';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {Button} from '../Button';
import {DataFooter} from '../DataFooter';
import {ResourceView} from '../ResourceView';
import {StateMessage} from '../StateMessage';
import {FuelStationCard} from './FuelStationCard';

/** Has its own margins, states and footer; place it in a scroll view. */
export function AerodromeFuelPanel({
  aerodromeId,
}: {
  aerodromeId: string;
}): ReactElement {
  const {t} = useTranslation('fuel');
  const navigation = useAppNavigation();
  const resource = useFuelPoints();
  const fuelPoints =
    resource.data?.fuelPoints.filter(
      point => point.aerodromeId === aerodromeId,
    ) ?? [];

  return (
    <ResourceView resource={resource} notCheckedTitle={t('notChecked')}>
      {() => (
        <View className="grow gap-3 p-4">
          {fuelPoints.map(fuelPoint => (
            <FuelStationCard key={fuelPoint.id} fuelPoint={fuelPoint} />
          ))}
          {fuelPoints.length === 0 && (
            <StateMessage
              icon={Fuel}
              tone="neutral"
              title={t('noneAtAerodrome.title')}
              message={t('noneAtAerodrome.message')}
            />
          )}
          <Button
            variant="secondary"
            size="small"
            icon={Plus}
            label={t('report')}
            onPress={() => navigation.navigate('FuelReport', {aerodromeId})}
          />
          <DataFooter />
        </View>
      )}
    </ResourceView>
  );
}
