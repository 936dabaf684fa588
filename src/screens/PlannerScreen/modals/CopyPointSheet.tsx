import Clipboard from '@react-native-clipboard/clipboard';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatCoordinates} from '@/domain/coordinates/formatCoordinates';
import {isSamePosition} from '@/domain/route/routePoint';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useRouteEditor} from '@/hooks/useRouteEditor';
import {ActionSheet, type SheetAction} from '@/modals/ActionSheet';
import {showToast} from '@/utils/showToast';

interface CopyPointSheetProps {
  pointIndex: number;
  onClose: () => void;
}

/** A duplicate cannot follow its original, so it goes to either end of the route. */
export function CopyPointSheet({
  pointIndex,
  onClose,
}: CopyPointSheetProps): ReactElement {
  const {t} = useTranslation('planner');
  const {points} = useActiveRoute().route;
  const {applyEdit} = useRouteEditor();
  const point = points[pointIndex];
  const coordinates = formatCoordinates(point);

  const actions: SheetAction[] = [];
  if (!isSamePosition(point, points[points.length - 1])) {
    actions.push({
      label: t('point.repeatAtEnd'),
      icon: ListEnd,
      onPress: () => applyEdit({type: 'appendPoints', points: [point]}),
    });
  }
  if (!isSamePosition(point, points[0])) {
    actions.push({
      label: t('point.repeatAtStart'),
      icon: ListStart,
      onPress: () => applyEdit({type: 'insertPoint', index: 0, point}),
    });
  }
  actions.push({
    label: t('point.copyCoordinates'),
    description: coordinates,
    icon: ClipboardCopy,
    onPress: () => {
      Clipboard.setString(coordinates);
      showToast(t('point.copied', {coordinates}));
    },
  });
  return (
    <ActionSheet
      isVisible
      title={t('point.copy', {label: point.label})}
      actions={actions}
      onClose={onClose}
    />
  );
}
