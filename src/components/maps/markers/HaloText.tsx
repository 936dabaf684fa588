import type {ReactElement} from 'react';
import Svg, {G, Text} from 'react-native-svg';

import {
  getTextLabelSize,
  LABEL_FONT_SIZE,
  LABEL_LINE_HEIGHT,
} from '@/domain/mapOverlays';
import {FONT_FAMILIES, useThemeColors} from '@/theme';

const BASELINE_PT = 11;

interface Props {
  /** The first line is bolder than the others. */
  lines: readonly string[];
  color: string;
}

/** Centred text with an outline that separates it from the map. */
export function HaloText({lines, color}: Props): ReactElement {
  const colors = useThemeColors();
  const {width, height} = getTextLabelSize(lines);
  const texts = lines.map((line, index) => (
    <Text
      key={index}
      x={width / 2}
      y={BASELINE_PT + index * LABEL_LINE_HEIGHT}
      textAnchor="middle"
      fontFamily={index === 0 ? FONT_FAMILIES.semibold : FONT_FAMILIES.medium}
      fontSize={LABEL_FONT_SIZE}>
      {line}
    </Text>
  ));
  return (
    <Svg width={width} height={height}>
      <G
        fill={colors.mapHalo}
        stroke={colors.mapHalo}
        strokeWidth={3}
        strokeLinejoin="round"
        opacity={0.9}>
        {texts}
      </G>
      <G fill={color}>{texts}</G>
    </Svg>
  );
}
