import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useFormatters} from '@/hooks/useFormatters';

import {Text} from '../Text';
import type {ProfileLayout} from './useProfileLayout';

export const ALTITUDE_AXIS_WIDTH = 40;
const LINE_HEIGHT = 12;

export function AltitudeAxis({
  layout: {altitudeTicks, scale},
}: {
  layout: ProfileLayout;
}): ReactElement {
  const {altitudeUnit} = useFormatters();

  return (
    <View aria-hidden style={{width: ALTITUDE_AXIS_WIDTH}}>
      {[
        ...altitudeTicks,
        {y: scale.height - LINE_HEIGHT / 2, text: altitudeUnit},
      ].map(({y, text}) => (
        <Text
          key={text}
          isTabular
          maxFontSizeMultiplier={1}
          className="absolute right-1 text-[10px] text-secondary"
          style={{top: y - LINE_HEIGHT / 2, lineHeight: LINE_HEIGHT}}>
          {text}
        </Text>
      ))}
    </View>
  );
}
