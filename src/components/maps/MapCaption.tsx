import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {useToneColors, type Tone} from '@/theme';

export function MapCaption({
  text,
  tone,
}: {
  text: string;
  tone: Tone;
}): ReactElement {
  const {content, tint} = useToneColors(tone);
  return (
    <View
      role="status"
      className="rounded-full border px-2.5 py-[3px]"
      style={{backgroundColor: tint, borderColor: `${content}40`}}>
      <Text
        maxFontSizeMultiplier={1.15}
        className="text-center font-semibold text-xs"
        style={{color: content}}>
        {text}
      </Text>
    </View>
  );
}
