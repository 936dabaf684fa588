import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

import {CountBadge} from './CountBadge';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TabBarProps<Value extends string> {
  tabs: ReadonlyArray<{value: Value; label: string; badgeCount?: number}>;
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs share the width, and scroll when they do not fit. */
export function TabBar<Value extends string>({
  tabs,
  value,
  onChange,
}: TabBarProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0 border-b border-border bg-surface"
      contentContainerClassName="grow px-2">
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            className={mergeClassNames(
              'min-h-11 grow flex-row items-center justify-center gap-1.5 border-b-2 px-3',
              isSelected ? 'border-foreground' : 'border-transparent',
            )}>
            <Text
              className={
                isSelected ? 'font-semibold' : 'font-medium text-secondary'
              }>
              {tab.label}
            </Text>
            <CountBadge count={tab.badgeCount ?? 0} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
