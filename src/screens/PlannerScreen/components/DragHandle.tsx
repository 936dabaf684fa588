import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReorderableDrag} from 'react-native-reorderable-list';

import {Touchable} from '@/components/Touchable';
import {useThemeColors} from '@/theme';

interface DragHandleProps {
  pointLabel: string;
  /** For screen readers, which cannot drag. */
  onMove: (indexOffset: number) => void;
}

export function DragHandle({
  pointLabel,
  onMove,
}: DragHandleProps): ReactElement {
  const {t} = useTranslation('planner');
  const colors = useThemeColors();
  const startDrag = useReorderableDrag();
  return (
    <Touchable
      testID="drag-handle"
      aria-label={t('point.reorder', {label: pointLabel})}
      accessibilityActions={[
        {name: 'moveUp', label: t('point.moveUp')},
        {name: 'moveDown', label: t('point.moveDown')},
      ]}
      onAccessibilityAction={({nativeEvent}) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      className="h-11 w-11 items-center justify-center"
      onPressIn={startDrag}>
      <GripVertical size={20} color={colors.secondary} />
    </Touchable>
  );
}
