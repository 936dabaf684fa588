import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Tone} from '@/theme';

import {Button} from './Button';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: {label: string; onPress: () => void};
}

/** An empty, error or not-checked state: what it means, and the next action. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'brand',
  action,
}: StateMessageProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <IconTile icon={icon} tone={tone} size={60} />
      <Text role="heading" className="mt-2 text-center font-semibold text-lg">
        {title}
      </Text>
      {message !== undefined && (
        <Text className="max-w-[320px] text-center text-secondary">
          {message}
        </Text>
      )}
      {action && (
        <Button
          className="mt-3 px-6"
          size="small"
          variant="secondary"
          label={action.label}
          onPress={action.onPress}
        />
      )}
    </View>
  );
}
