import type {ReactElement} from 'react';
import {Circle, Path} from 'react-native-svg';

import {useThemeColors} from '@/theme';

import {SymbolCanvas} from './SymbolCanvas';

export function LegHandleSymbol(): ReactElement {
  const colors = useThemeColors();
  return (
    <SymbolCanvas>
      <Circle
        r={6.8}
        fill={colors.route}
        stroke={colors.mapHalo}
        strokeWidth={1.4}
      />
      <Path
        d="M-3 0H3M0 -3V3"
        stroke={colors.mapHalo}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </SymbolCanvas>
  );
}
