import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useZones} from '@/api/useZones';
import {ResourceView} from '@/components/ResourceView';
import {ScreenLayout} from '@/components/ScreenLayout';
import {StateMessage} from '@/components/StateMessage';
import {useRouteAnalysis} from '@/hooks/useRouteAnalysis';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {LegList} from './sections/LegList';

export default function RouteAirspaceScreen(): ReactElement {
  const {t} = useTranslation('airspace');
  const navigation = useAppNavigation();
  const zones = useZones();
  const analysis = useRouteAnalysis();

  return (
    <ScreenLayout title={t('route.title')}>
      {analysis === null ? (
        <StateMessage
          icon={RouteIcon}
          title={t('route.noRouteTitle')}
          message={t('route.noRouteMessage')}
          action={{
            label: t('route.planFlight'),
            onPress: () => navigation.popTo('Planner'),
          }}
        />
      ) : (
        <ResourceView
          resource={zones}
          notCheckedTitle={t('route.notCheckedTitle')}>
          {() => <LegList analysis={analysis} />}
        </ResourceView>
      )}
    </ScreenLayout>
  );
}
