import {useRef, type ReactElement} from 'react';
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

/** A chosen tab scrolls to this distance from the left edge, which brings the following tabs into view. */
const SELECTED_TAB_INSET = 100;

/** Tabs share the width, and scroll when they do not fit. */
export function TabBar<Value extends string>({
  tabs,
  value,
  onChange,
}: TabBarProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const tabOffsetsRef = useRef(new Map<Value, number>());

  function selectTab(tabValue: Value): void {
    const offset = tabOffsetsRef.current.get(tabValue) ?? 0;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, offset - SELECTED_TAB_INSET),
    });
    onChange(tabValue);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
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
            onPress={() => selectTab(tab.value)}
            onLayout={event =>
              tabOffsetsRef.current.set(tab.value, event.nativeEvent.layout.x)
            }
            className={mergeClassNames(
              'min-h-11 min-w-11 grow flex-row items-center justify-center gap-1.5 border-b-2 px-2',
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
