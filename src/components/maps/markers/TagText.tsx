import type {ReactElement} from 'react';
import Svg, {Rect, Text} from 'react-native-svg';

import type {Size} from '@/domain/mapOverlays';
import {FONT_FAMILIES} from '@/theme';

/** Half the height of a capital letter, in em. */
const BASELINE_OFFSET_EM = 0.355;

interface Props {
  text: string;
  size: Size;
  fontSize: number;
  color: string;
  backgroundColor: string;
  borderColor?: string;
}

/** Text on a rounded rectangle of a size that the label layout has fixed. */
export function TagText({
  text,
  size,
  fontSize,
  color,
  backgroundColor,
  borderColor = backgroundColor,
}: Props): ReactElement {
  return (
    <Svg {...size}>
      <Rect
        x={0.5}
        y={0.5}
        width={size.width - 1}
        height={size.height - 1}
        rx={size.height * 0.28}
        fill={backgroundColor}
        stroke={borderColor}
      />
      <Text
        x={size.width / 2}
        y={size.height / 2 + fontSize * BASELINE_OFFSET_EM}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.semibold}
        fontSize={fontSize}
        fill={color}>
        {text}
      </Text>
    </Svg>
  );
}
