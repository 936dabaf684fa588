import type {ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: ReadonlyArray<{value: Value; label: string}>;
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames(
        'flex-row rounded-control bg-neutral-tint',
        className,
      )}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-16 grow p-[3px]">
            <View
              className={mergeClassNames(
                'grow items-center justify-center rounded-[9px] border px-2',
                isSelected ? 'border-outline bg-surface' : 'border-transparent',
              )}>
              <Text
                className={
                  isSelected ? 'font-semibold' : 'font-medium text-secondary'
                }>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
