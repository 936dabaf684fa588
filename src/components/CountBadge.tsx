import type {ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

import {Text} from './Text';

const MAX_SHOWN_COUNT = 99;

function formatCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

/** Renders nothing for 0, and a question mark for null, an unknown count. */
export function CountBadge({
  count,
  className,
}: {
  count: number | null;
  className?: string;
}): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View
      className={mergeClassNames(
        'min-h-[18px] min-w-[18px] items-center justify-center rounded-full px-[5px]',
        count === null ? 'bg-caution' : 'bg-danger',
        className,
      )}>
      <Text
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        className="font-bold text-xs text-surface">
        {count === null ? '?' : formatCount(count)}
      </Text>
    </View>
  );
}
