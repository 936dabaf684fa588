import Fuel from 'lucide-react-native/icons/fuel';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {DataFooter} from '@/components/DataFooter';
import {ResourceView} from '@/components/ResourceView';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {SegmentedControl} from '@/components/SegmentedControl';
import {StateMessage} from '@/components/StateMessage';
import {matchesFuelFilter, type FuelFilter} from '@/domain/fuel/stations';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {useFuelStations} from './hooks/useFuelStations';
import {FilterChips} from './sections/FilterChips';
import {QueuedReportsNotice} from './sections/QueuedReportsNotice';
import {StationList} from './sections/StationList';
import {StationMap} from './sections/StationMap';

const VIEWS = ['list', 'map'] as const;
const NO_FILTER: FuelFilter = {source: null, fuel: null};

export default function FuelScreen(): ReactElement {
  const {t} = useTranslation('fuel');
  const navigation = useAppNavigation();
  const {resource, order} = useFuelStations();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [filter, setFilter] = useState(NO_FILTER);
  const stations = useMemo(
    () =>
      resource.data?.filter(station =>
        matchesFuelFilter(station.fuelPoint, filter),
      ) ?? [],
    [resource.data, filter],
  );

  function renderStations(): ReactElement {
    if (stations.length > 0) {
      return view === 'list' ? (
        <StationList
          key={`${filter.source}/${filter.fuel}`}
          stations={stations}
          order={order}
        />
      ) : (
        <StationMap stations={stations} />
      );
    }
    return (
      <ScrollContent>
        {resource.data?.length === 0 ? (
          <StateMessage
            icon={Fuel}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        ) : (
          <StateMessage
            icon={Fuel}
            title={t('noMatch.title')}
            message={t('noMatch.message')}
            action={{
              label: t('noMatch.action'),
              onPress: () => setFilter(NO_FILTER),
            }}
          />
        )}
        <DataFooter />
      </ScrollContent>
    );
  }

  return (
    <ScreenLayout
      title={t('title')}
      isFullWidth={view === 'map'}
      headerRight={
        <SegmentedControl
          className="mr-2"
          label={t('view')}
          options={VIEWS.map(value => ({value, label: t(`views.${value}`)}))}
          value={view}
          onChange={setView}
        />
      }
      footer={
        view === 'list' && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('report')}
            onPress={() => navigation.navigate('FuelReport')}
          />
        )
      }>
      <QueuedReportsNotice />
      <ResourceView resource={resource} notCheckedTitle={t('notChecked')}>
        {allStations => (
          <>
            <FilterChips
              stations={allStations}
              filter={filter}
              onChange={setFilter}
            />
            {renderStations()}
          </>
        )}
      </ResourceView>
    </ScreenLayout>
  );
}
