import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/Badge';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useThemeColors} from '@/theme';

interface FirWideToggleProps {
  itemCount: number;
  newCount?: number;
  isExpanded: boolean;
  onPress: () => void;
}

/** The header of the collapsed group of FIR-wide NOTAMs. */
export function FirWideToggle({
  itemCount,
  newCount = 0,
  isExpanded,
  onPress,
}: FirWideToggleProps): ReactElement {
  const {t} = useTranslation('notam');
  const colors = useThemeColors();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-2 rounded-card bg-surface px-4">
      <Text className="flex-1 font-semibold">
        {t('firWide', {total: itemCount})}
      </Text>
      {newCount > 0 && (
        <Badge label={t('firWideUnread', {total: newCount})} tone="brand" />
      )}
      <Chevron size={20} color={colors.secondary} />
    </Touchable>
  );
}
