import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useThemeColors} from '@/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {Text} from './Text';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  className,
}: ListRowProps): ReactElement {
  const colors = useThemeColors();
  const rowClassName = mergeClassNames(
    'min-h-[52px] flex-row items-center gap-3 py-3',
    className,
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text
          className={mergeClassNames(
            'font-semibold',
            isDestructive && 'text-danger',
          )}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text className="text-sm text-secondary">{subtitle}</Text>
        )}
      </View>
      {value !== undefined && (
        <Text className="max-w-[50%] text-right text-secondary">{value}</Text>
      )}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.secondary} />}
    </>
  );

  return onPress === undefined ? (
    <View className={rowClassName}>{content}</View>
  ) : (
    <Touchable className={rowClassName} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
