import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {BADGE_GAP, SYMBOL_SIZE, type MarkerLayout} from '@/domain/mapOverlays';

interface Props {
  layout: MarkerLayout;
  symbol: ReactElement;
  /** The label's parts, from left to right. */
  children?: ReactNode;
}

export function MarkerFrame({layout, symbol, children}: Props): ReactElement {
  const {anchor, labelFrame} = layout;
  return (
    <>
      <View
        style={{
          position: 'absolute',
          left: anchor.x - SYMBOL_SIZE / 2,
          top: anchor.y - SYMBOL_SIZE / 2,
        }}>
        {symbol}
      </View>
      {labelFrame && (
        <View
          style={{
            position: 'absolute',
            left: labelFrame.x,
            top: labelFrame.y,
            flexDirection: 'row',
            gap: BADGE_GAP,
          }}>
          {children}
        </View>
      )}
    </>
  );
}
