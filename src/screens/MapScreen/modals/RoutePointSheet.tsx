import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import TowerControl from 'lucide-react-native/icons/tower-control';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useUserPoints} from '@/hooks/useUserPoints';
import {ActionSheet, type SheetAction} from '@/modals/ActionSheet';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import type {MapEditing} from '../hooks/useMapEditing';
import type {MapSheets} from '../hooks/useMapSheets';

interface Props {
  pointIndex: number;
  sheets: MapSheets;
  editing: MapEditing;
}

export function RoutePointSheet({
  pointIndex,
  sheets,
  editing,
}: Props): ReactElement | null {
  const {t} = useTranslation('map');
  const navigation = useAppNavigation();
  const {points} = useActiveRoute().route;
  const {userPoints} = useUserPoints();
  const point = points.at(pointIndex);
  if (!point) {
    return null;
  }
  const {refKind, refId} = point;
  const userPoint = userPoints.find(({id}) => id === refId);

  const actions: SheetAction[] = [];
  if (refKind === 'AERODROME' && refId !== null) {
    actions.push({
      label: t('actions.openAerodrome'),
      icon: TowerControl,
      onPress: () => navigation.navigate('Aerodrome', {aerodromeId: refId}),
    });
  }
  actions.push({
    label: t('actions.showAirspace'),
    icon: Radar,
    onPress: () => sheets.openZoneSheet(point),
  });
  if (pointIndex < points.length - 1) {
    actions.push({
      label: t('actions.addAgain'),
      icon: Plus,
      onPress: () => editing.appendPoint(point),
    });
  }
  if (refKind === 'COORD') {
    actions.push({
      label: t('actions.savePoint'),
      icon: MapPinPlus,
      onPress: () => sheets.openSheet({kind: 'saveUserPoint', position: point}),
    });
  }
  if (userPoint) {
    actions.push({
      label: t('actions.editUserPoint'),
      icon: Pencil,
      onPress: () => sheets.openSheet({kind: 'navPoint', navPoint: userPoint}),
    });
  }
  actions.push({
    label: t('actions.removeFromRoute'),
    icon: Trash,
    isDestructive: true,
    onPress: () => editing.removePoint(pointIndex),
  });

  return (
    <ActionSheet
      isVisible
      title={[point.label, point.name].filter(Boolean).join(' ')}
      subtitle={t('actions.routePoint', {
        number: pointIndex + 1,
        total: points.length,
      })}
      actions={actions}
      onClose={sheets.closeSheet}
    />
  );
}
