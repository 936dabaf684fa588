import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';

export function RawMessage({text}: {text: string}): ReactElement {
  return (
    <View className="rounded-lg bg-background px-3 py-2">
      <Text selectable className="font-mono text-sm">
        {text.trim()}
      </Text>
    </View>
  );
}
