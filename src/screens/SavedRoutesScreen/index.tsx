import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import RouteIcon from 'lucide-react-native/icons/route';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {activeRouteAtom} from '@/atoms/route';
import {savedRoutesAtom} from '@/atoms/savedRoutes';
import {ScreenLayout} from '@/components/ScreenLayout';
import {StateMessage} from '@/components/StateMessage';
import type {Route} from '@/domain/route/route';
import {useRouteEditor} from '@/hooks/useRouteEditor';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import type {ScreenProps} from '@/navigation/screenParams';
import {showToast} from '@/utils/showToast';

import {SavedRouteCard} from './components/SavedRouteCard';
import {
  type SavedRouteSheet,
  SavedRouteSheets,
} from './modals/SavedRouteSheets';

export default function SavedRoutesScreen({
  navigation,
}: ScreenProps<'SavedRoutes'>): ReactElement {
  const {t} = useTranslation('planner');
  const savedRoutes = useAtomValue(savedRoutesAtom);
  const activeRoute = useAtomValue(activeRouteAtom);
  const {applyEdit} = useRouteEditor();
  const showOnMap = useShowOnMap();
  const [sheet, setSheet] = useState<SavedRouteSheet | null>(null);

  function loadRoute(route: Route): void {
    if (
      applyEdit({type: 'openRoute', route}) &&
      activeRoute.points.length > 0
    ) {
      showToast(t('saved.opened', {name: route.name}));
    }
  }

  return (
    <ScreenLayout title={t('saved.title')}>
      {savedRoutes.length === 0 ? (
        <StateMessage
          icon={RouteIcon}
          title={t('saved.emptyTitle')}
          message={t('saved.emptyMessage')}
          action={{
            label: t('title'),
            onPress: () => navigation.popTo('Planner'),
          }}
        />
      ) : (
        <FlashList
          data={savedRoutes}
          keyExtractor={route => route.id}
          contentContainerStyle={{padding: 16}}
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item: route}) => (
            <SavedRouteCard
              route={route}
              onPress={() => {
                loadRoute(route);
                navigation.popTo('Planner');
              }}
              onOptionsPress={() => setSheet({name: 'options', route})}
            />
          )}
        />
      )}
      {sheet && (
        <SavedRouteSheets
          sheet={sheet}
          setSheet={setSheet}
          onShowOnMap={() => {
            loadRoute(sheet.route);
            showOnMap({kind: 'route'});
          }}
        />
      )}
    </ScreenLayout>
  );
}
