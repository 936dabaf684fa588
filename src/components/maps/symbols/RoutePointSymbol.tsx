import type {ReactElement} from 'react';
import {Circle} from 'react-native-svg';

import {useThemeColors} from '@/theme';

import {SymbolCanvas} from './SymbolCanvas';

export function RoutePointSymbol(): ReactElement {
  const colors = useThemeColors();
  return (
    <SymbolCanvas>
      <Circle r={9.5} fill={colors.mapHalo} />
      <Circle r={6.3} fill="none" stroke={colors.route} strokeWidth={3.4} />
    </SymbolCanvas>
  );
}
