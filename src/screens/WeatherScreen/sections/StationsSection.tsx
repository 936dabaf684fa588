import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Resource} from '@/api/useResource';
import {NotCheckedMessage} from '@/components/NotCheckedMessage';
import {ResourceView} from '@/components/ResourceView';
import type {StationList} from '@/hooks/useStations';

import {StationBrowser} from '../components/StationBrowser';

export function StationsSection({
  resource,
}: {
  resource: Resource<StationList>;
}): ReactElement {
  const {t} = useTranslation('weather');
  return (
    <ResourceView
      resource={resource}
      notCheckedTitle={t('stations.notChecked')}>
      {stationList =>
        stationList.stations.length === 0 ? (
          <NotCheckedMessage
            title={t('stations.notChecked')}
            message={t('stations.emptyMessage')}
            onRetry={resource.refetch}
          />
        ) : (
          <StationBrowser stationList={stationList} />
        )
      }
    </ResourceView>
  );
}
