import type {ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

import {Text} from './Text';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for 0. */
export function CountBadge({
  count,
  className,
}: {
  count: number;
  className?: string;
}): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View
      className={mergeClassNames(
        'min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-[5px]',
        className,
      )}>
      <Text
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        className="font-bold text-xs text-surface">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
