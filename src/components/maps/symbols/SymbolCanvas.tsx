import type {ReactElement, ReactNode} from 'react';
import Svg from 'react-native-svg';

import {SYMBOL_SIZE} from '@/domain/mapOverlays';

/** A 24 pt square whose origin is its centre. */
export function SymbolCanvas({children}: {children: ReactNode}): ReactElement {
  return (
    <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} viewBox="-12 -12 24 24">
      {children}
    </Svg>
  );
}
