import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconTile} from '@/components/IconTile';
import {Text} from '@/components/Text';

export function StepHeading({
  icon,
  title,
  message,
}: {
  icon: LucideIcon;
  title: string;
  message: string;
}): ReactElement {
  return (
    <View className="gap-2 py-2">
      <IconTile icon={icon} tone="brand" size={48} />
      <Text role="heading" className="mt-1 font-bold text-2xl">
        {title}
      </Text>
      <Text className="text-secondary">{message}</Text>
    </View>
  );
}
