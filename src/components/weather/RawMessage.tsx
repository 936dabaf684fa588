import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';

const WORD_JOINER = '\u2060';

/** A line break after the minus sign would turn light rain (`-RA`) into moderate rain. */
function joinIntensitySigns(text: string): string {
  return text.replace(/ -(?=[A-Z]{2})/g, ` -${WORD_JOINER}`);
}

export function RawMessage({text}: {text: string}): ReactElement {
  return (
    <View className="rounded-lg bg-background px-3 py-2">
      <Text selectable className="font-mono text-sm">
        {joinIntensitySigns(text.trim())}
      </Text>
    </View>
  );
}
