import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';

import {SYMBOL_SIZE} from '@/domain/mapOverlays';
import {useThemeColors} from '@/theme';

export function FuelSymbol({
  size = SYMBOL_SIZE,
}: {
  size?: number;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Rect
        x={0.8}
        y={0.8}
        width={22.4}
        height={22.4}
        rx={6}
        fill={colors.mapHalo}
        stroke={colors.mapAerodrome}
        strokeOpacity={0.45}
        strokeWidth={1.5}
      />
      <Path
        d="M5.5 19V6.5Q5.5 5 7 5H12.5Q14 5 14 6.5V19ZM7.6 7.2V10.6H11.9V7.2Z"
        fill={colors.mapAerodrome}
        fillRule="evenodd"
      />
      <Path
        d="M14 13H15.6V16.6Q17.1 18.6 18.6 16.6V9.6L16.4 7.2"
        fill="none"
        stroke={colors.mapAerodrome}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
