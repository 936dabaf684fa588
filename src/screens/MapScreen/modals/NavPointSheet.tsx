import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatCoordinates} from '@/domain/coordinates/formatCoordinates';
import {getLegTitle} from '@/domain/route/legs';
import {createNavPoint} from '@/domain/route/routePoint';
import type {NavPoint} from '@/generated';
import {ActionSheet, type SheetAction} from '@/modals/ActionSheet';

import type {MapEditing} from '../hooks/useMapEditing';
import type {MapSheets} from '../hooks/useMapSheets';

interface Props {
  navPoint: NavPoint;
  sheets: MapSheets;
  editing: MapEditing;
}

export function NavPointSheet({
  navPoint,
  sheets,
  editing,
}: Props): ReactElement {
  const {t} = useTranslation(['map', 'search']);
  const point = createNavPoint(navPoint);
  const leg = editing.findLeg(navPoint);
  const details = [
    navPoint.navaidType ?? t(`search:pointKind.${navPoint.kind}`),
    navPoint.frequency,
    formatCoordinates(navPoint),
  ];

  const actions: SheetAction[] = [
    {
      label: t('actions.addToRoute'),
      icon: Plus,
      onPress: () => editing.appendPoint(point),
    },
  ];
  if (leg) {
    actions.push({
      label: t('actions.insertIntoLeg'),
      description: getLegTitle(leg),
      icon: GitCommitHorizontal,
      onPress: () => editing.insertPoint(point, leg.index),
    });
  }
  actions.push({
    label: t('actions.showAirspace'),
    icon: Radar,
    onPress: () => sheets.openZoneSheet(navPoint),
  });
  if (navPoint.kind === 'USER') {
    actions.push(
      {
        label: t('actions.rename'),
        icon: Pencil,
        onPress: () => sheets.openSheet({kind: 'renameUserPoint', navPoint}),
      },
      {
        label: t('actions.deletePoint'),
        icon: Trash,
        isDestructive: true,
        onPress: () => sheets.openSheet({kind: 'deleteUserPoint', navPoint}),
      },
    );
  }

  return (
    <ActionSheet
      isVisible
      title={[point.label, point.name].filter(Boolean).join(' ')}
      subtitle={details.filter(Boolean).join(' · ')}
      actions={actions}
      onClose={sheets.closeSheet}
    />
  );
}
