import type {ReactElement} from 'react';

import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {mergeClassNames} from '@/utils/mergeClassNames';

interface SettingTileProps {
  label: string;
  value: string;
  /** Marks a value that overrides the aircraft's. */
  isOverridden?: boolean;
  onPress: () => void;
}

export function SettingTile({
  label,
  value,
  isOverridden = false,
  onPress,
}: SettingTileProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      className="min-h-12 max-w-full grow justify-center rounded-control border border-outline px-2 py-1.5"
      onPress={() => onPress()}>
      <Text className="text-xs text-secondary">{label}</Text>
      <Text
        isTabular
        numberOfLines={1}
        className={mergeClassNames(
          'font-semibold',
          isOverridden && 'text-brand',
        )}>
        {value}
      </Text>
    </Touchable>
  );
}
