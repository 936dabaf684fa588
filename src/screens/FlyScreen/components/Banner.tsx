import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {type ColorToken, FLOATING_SHADOW, useThemeColors} from '@/theme';

const TONE_TOKENS = {
  alert: {background: 'alert', content: 'onAlert'},
  caution: {background: 'cautionTint', content: 'caution'},
  danger: {background: 'dangerTint', content: 'danger'},
  neutral: {background: 'surface', content: 'foreground'},
} satisfies Record<string, {background: ColorToken; content: ColorToken}>;

export const BANNER_MAX_FONT_SCALE = 1.15;

interface Props {
  tone: keyof typeof TONE_TOKENS;
  icon?: LucideIcon;
  title: string;
  detail?: string;
  /** At the end of the row. */
  children?: ReactNode;
}

/** A message over the map. */
export function Banner({
  tone,
  icon: Icon,
  title,
  detail,
  children,
}: Props): ReactElement {
  const colors = useThemeColors();
  const color = colors[TONE_TOKENS[tone].content];
  return (
    <View
      role="alert"
      className="flex-row items-center gap-2 rounded-card pl-3"
      style={[
        FLOATING_SHADOW,
        {backgroundColor: colors[TONE_TOKENS[tone].background]},
      ]}>
      {Icon && <Icon size={22} color={color} />}
      <View className="flex-1 py-2">
        <Text
          maxFontSizeMultiplier={BANNER_MAX_FONT_SCALE}
          className="font-bold text-lg"
          style={{color}}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            maxFontSizeMultiplier={BANNER_MAX_FONT_SCALE}
            className="font-medium text-sm"
            style={{color}}>
            {detail}
          </Text>
        )}
      </View>
      {children ?? <View />}
    </View>
  );
}
