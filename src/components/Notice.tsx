import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useToneColors, type Tone} from '@/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {Text} from './Text';
import {Touchable} from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
  className?: string;
}

/** A tinted line of status above or between content. */
export function Notice({
  message,
  tone = 'caution',
  icon: Icon = Info,
  action,
  className,
}: NoticeProps): ReactElement {
  const {content, tint} = useToneColors(tone);

  return (
    <View
      role="status"
      className={mergeClassNames(
        'flex-row items-center gap-2.5 rounded-control px-3',
        className,
      )}
      style={{backgroundColor: tint}}>
      <Icon size={18} color={content} />
      <Text
        className="flex-1 py-2.5 font-medium text-sm"
        style={{color: content}}>
        {message}
      </Text>
      {action && (
        <Touchable
          className="min-h-11 min-w-11 items-center justify-center"
          onPress={() => action.onPress()}>
          <Text className="font-bold text-sm" style={{color: content}}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
