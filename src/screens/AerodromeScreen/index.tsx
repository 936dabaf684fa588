import Flag from 'lucide-react-native/icons/flag';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAerodromes} from '@/api/useAerodromes';
import {IconButton} from '@/components/IconButton';
import {ResourceView} from '@/components/ResourceView';
import {ScreenLayout} from '@/components/ScreenLayout';
import {StateMessage} from '@/components/StateMessage';
import type {ScreenProps} from '@/navigation/screenParams';

import {AerodromeDetails} from './sections/AerodromeDetails';

export default function AerodromeScreen({
  route,
  navigation,
}: ScreenProps<'Aerodrome'>): ReactElement {
  const {t} = useTranslation('aerodrome');
  const {aerodromeId} = route.params;
  const resource = useAerodromes();
  const aerodrome = resource.data?.aerodromes.find(
    ({id}) => id === aerodromeId,
  );

  if (aerodrome === undefined) {
    return (
      <ScreenLayout title={t('title')}>
        <ResourceView resource={resource}>
          {() => (
            <StateMessage
              icon={SearchX}
              tone="neutral"
              title={t('notFoundTitle')}
              message={t('notFoundMessage')}
            />
          )}
        </ResourceView>
      </ScreenLayout>
    );
  }
  const reportError = (): void =>
    navigation.navigate('ErrorReport', {aerodromeId});
  return (
    <ScreenLayout
      title={aerodrome.icao ?? aerodrome.name}
      headerRight={
        <IconButton
          icon={Flag}
          label={t('reportError')}
          onPress={reportError}
        />
      }>
      <AerodromeDetails aerodrome={aerodrome} onReportError={reportError} />
    </ScreenLayout>
  );
}
