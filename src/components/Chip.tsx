import type {ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({label, isSelected, onPress}: ChipProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 justify-center">
      <View
        className={mergeClassNames(
          'min-h-[34px] min-w-11 items-center justify-center rounded-full border px-3.5',
          isSelected
            ? 'border-foreground bg-foreground'
            : 'border-border bg-surface',
        )}>
        <Text
          className={mergeClassNames(
            'font-medium text-sm',
            isSelected && 'text-surface',
          )}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
