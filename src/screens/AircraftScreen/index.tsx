import {useAtomValue} from 'jotai';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {aircraftListAtom} from '@/atoms/aircraft';
import {AircraftTile} from '@/components/AircraftTile';
import {Button} from '@/components/Button';
import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {StateMessage} from '@/components/StateMessage';
import {useAircraftDescription} from '@/hooks/useAircraftDescription';
import type {ScreenProps} from '@/navigation/screenParams';

export default function AircraftScreen({
  navigation,
}: ScreenProps<'Aircraft'>): ReactElement {
  const {t} = useTranslation('aircraft');
  const aircraftList = useAtomValue(aircraftListAtom);
  const describeAircraft = useAircraftDescription();
  return (
    <ScreenLayout
      title={t('title')}
      footer={
        <Button
          icon={Plus}
          label={t('add')}
          onPress={() => navigation.navigate('AircraftEditor')}
        />
      }>
      <ScrollContent>
        {aircraftList.length === 0 ? (
          <StateMessage
            icon={Plane}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        ) : (
          <RowGroup>
            {aircraftList.map(aircraft => (
              <ListRow
                key={aircraft.id}
                title={aircraft.registration}
                subtitle={describeAircraft(aircraft)}
                leading={<AircraftTile silhouette={aircraft.silhouette} />}
                onPress={() =>
                  navigation.navigate('AircraftEditor', {
                    aircraftId: aircraft.id,
                  })
                }
              />
            ))}
          </RowGroup>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
