import type {ReactElement} from 'react';

import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';

import {BANNER_MAX_FONT_SCALE} from './Banner';

interface Props {
  label: string;
  role?: 'button' | 'link';
  onPress: () => void;
}

export function BannerAction({
  label,
  role = 'button',
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role={role}
      className="min-h-14 justify-center self-stretch px-3"
      onPress={() => onPress()}>
      <Text
        maxFontSizeMultiplier={BANNER_MAX_FONT_SCALE}
        className="font-bold text-lg text-brand underline">
        {label}
      </Text>
    </Touchable>
  );
}
