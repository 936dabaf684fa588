import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Touchable} from '@/components/Touchable';
import {FLOATING_SHADOW} from '@/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

interface Props {
  label: string;
  isCaution: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function FloatingChip({
  label,
  isCaution,
  onPress,
  children,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className="min-h-11 max-w-full justify-center"
      onPress={() => onPress()}>
      <View
        className={mergeClassNames(
          'min-h-[34px] flex-row items-center gap-1.5 rounded-full px-3',
          isCaution ? 'bg-caution-tint' : 'bg-surface',
        )}
        style={FLOATING_SHADOW}>
        {children}
      </View>
    </Touchable>
  );
}
