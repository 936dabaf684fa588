import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconTile} from './IconTile';
import {Text} from './Text';

interface StatementProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function Statement({icon, title, text}: StatementProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <IconTile icon={icon} tone="brand" />
      <View className="flex-1">
        <Text className="font-semibold">{title}</Text>
        <Text className="text-sm text-secondary">{text}</Text>
      </View>
    </View>
  );
}
