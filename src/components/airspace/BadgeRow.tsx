import type {ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

import {Badge} from '../Badge';
import type {BadgeContent} from './tones';

/** Wraps onto further lines. Badges with the same label appear once. */
export function BadgeRow({
  badges,
  className,
}: {
  badges: BadgeContent[];
  className?: string;
}): ReactElement | null {
  if (badges.length === 0) {
    return null;
  }
  return (
    <View className={mergeClassNames('flex-row flex-wrap gap-1.5', className)}>
      {badges
        .filter(
          (badge, index) =>
            badges.findIndex(other => other.label === badge.label) === index,
        )
        .map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
    </View>
  );
}
