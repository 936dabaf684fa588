import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useToneColors, type Tone} from '@/theme';

import {Text} from './Text';

export function Badge({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  const {content, tint} = useToneColors(tone);

  return (
    <View
      className="max-w-full shrink rounded-badge px-2 py-[3px]"
      style={{backgroundColor: tint}}>
      <Text className="font-semibold text-xs" style={{color: content}}>
        {label}
      </Text>
    </View>
  );
}
