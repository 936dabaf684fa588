import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useThemeColors} from '@/theme';

import {Text} from './Text';

export function ValidityLine({text}: {text: string}): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Clock size={14} color={colors.secondary} />
      </View>
      <Text className="flex-1 text-sm text-secondary">{text}</Text>
    </View>
  );
}
