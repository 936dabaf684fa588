import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useToneColors, type Tone} from '@/theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon: Icon,
  tone = 'neutral',
  size = 38,
}: IconTileProps): ReactElement {
  const {content, tint} = useToneColors(tone);

  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: tint,
      }}>
      <Icon size={Math.round(size * 0.52)} color={content} />
    </View>
  );
}
