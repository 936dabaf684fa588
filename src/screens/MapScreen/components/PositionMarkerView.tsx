import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {useThemeColors} from '@/theme';

export const POSITION_MARKER_SIZE = 44;

export type PositionMarkerKind =
  'ownPosition' | 'selectedPosition' | 'profilePosition' | 'highlight';

const CROSSHAIR_PATH = 'M0 -11V-4M0 4V11M-11 0H-4M4 0H11';

export function PositionMarkerView({
  kind,
}: {
  kind: PositionMarkerKind;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <Svg
      width={POSITION_MARKER_SIZE}
      height={POSITION_MARKER_SIZE}
      viewBox="-22 -22 44 44">
      {kind === 'ownPosition' && (
        <>
          <Circle r={20} fill={colors.brand} opacity={0.18} />
          <Circle
            r={7.5}
            fill={colors.brand}
            stroke={colors.mapHalo}
            strokeWidth={3}
          />
        </>
      )}
      {kind === 'highlight' && (
        <Circle
          r={20}
          fill={colors.brand}
          fillOpacity={0.14}
          stroke={colors.brand}
          strokeWidth={2.5}
        />
      )}
      {kind === 'profilePosition' && (
        <Circle
          r={6.5}
          fill={colors.foreground}
          stroke={colors.mapHalo}
          strokeWidth={2.5}
        />
      )}
      {kind === 'selectedPosition' && (
        <>
          <Path
            d={CROSSHAIR_PATH}
            stroke={colors.mapHalo}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Path
            d={CROSSHAIR_PATH}
            stroke={colors.foreground}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </>
      )}
    </Svg>
  );
}
