import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useRouteEditor} from '@/hooks/useRouteEditor';
import {useRouteExport} from '@/hooks/useRouteExport';
import {ActionSheet, type SheetAction} from '@/modals/ActionSheet';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function RouteMenuSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation('planner');
  const navigation = useAppNavigation();
  const {route, legs} = useActiveRoute();
  const {applyEdit} = useRouteEditor();
  const {t: translateFlightPlan} = useTranslation('flightPlan');
  const shareRoute = useRouteExport();

  const actions: SheetAction[] = [
    {
      label: t('menu.savedRoutes'),
      icon: Bookmark,
      onPress: () => navigation.navigate('SavedRoutes'),
    },
    {
      label: t('menu.import'),
      icon: FileUp,
      onPress: () => navigation.navigate('Import'),
    },
  ];
  if (legs.length > 0) {
    actions.push(
      {
        label: t('menu.reverse'),
        icon: ArrowUpDown,
        onPress: () => applyEdit({type: 'reverse'}),
      },
      {
        label: translateFlightPlan('exportGpx'),
        icon: Share,
        onPress: () => shareRoute(route, 'GPX'),
      },
      {
        label: translateFlightPlan('exportFpl'),
        icon: Share,
        onPress: () => shareRoute(route, 'FPL'),
      },
    );
  }
  if (route.points.length > 0) {
    actions.push({
      label: t('menu.clear'),
      description: t('menu.clearDescription'),
      icon: FilePlus,
      onPress: () => applyEdit({type: 'clear'}),
    });
  }
  return (
    <ActionSheet
      isVisible
      title={t('menu.title')}
      actions={actions}
      onClose={onClose}
    />
  );
}
