import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {
  Circle,
  G,
  Line,
  Path,
  Rect,
  Text as SvgText,
} from 'react-native-svg';

import type {RunwayShape} from '@/domain/aerodrome/runwayLayout';
import type {RunwaySurface} from '@/generated';
import {FONT_FAMILIES, useThemeColors, type ColorToken} from '@/theme';

const SIZE = 140;
const RADIUS = SIZE / 2;
const MAX_HALF_LENGTH = 42;
const RUNWAY_WIDTH = 10;
const PARALLEL_SPACING = 21;
const LABEL_GAP = 12;

const SURFACE_COLORS: Record<RunwaySurface, ColorToken> = {
  ASPHALT: 'secondary',
  CONCRETE: 'secondary',
  GRASS: 'success',
  GRAVEL: 'caution',
  EARTH: 'caution',
  SAND: 'caution',
  WATER: 'brand',
  UNKNOWN: 'disabled',
};

/** North is up. Each designator stands at its threshold, as it is painted. */
export function RunwayDiagram({shapes}: {shapes: RunwayShape[]}): ReactElement {
  const {t} = useTranslation('aerodrome');
  const colors = useThemeColors();
  const labelProps = {
    fill: colors.foreground,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 10,
    textAnchor: 'middle',
  } as const;

  return (
    <Svg
      role="img"
      aria-label={t('info.diagram')}
      width={SIZE}
      height={SIZE}
      viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}>
      <Circle r={RADIUS - 5} fill={colors.background} stroke={colors.outline} />
      <Path d={`M0 ${-RADIUS} l4 9 h-8 z`} fill={colors.secondary} />
      {shapes.map(
        ({runway, headingDeg, lengthFraction, lateralOffset}, index) => {
          const halfLength = MAX_HALF_LENGTH * lengthFraction;
          return (
            <G
              key={index}
              transform={`rotate(${headingDeg}) translate(${lateralOffset * PARALLEL_SPACING} 0)`}>
              <Rect
                x={-RUNWAY_WIDTH / 2}
                y={-halfLength}
                width={RUNWAY_WIDTH}
                height={2 * halfLength}
                rx={1.5}
                fill={colors[SURFACE_COLORS[runway.surface]]}
              />
              <Line
                y1={4 - halfLength}
                y2={halfLength - 4}
                stroke={colors.background}
                strokeDasharray="4 4"
              />
              {runway.designator.split('/').map((designator, endIndex) => (
                <SvgText
                  key={endIndex}
                  {...labelProps}
                  transform={`rotate(${endIndex * 180})`}
                  y={halfLength + LABEL_GAP}>
                  {designator}
                </SvgText>
              ))}
            </G>
          );
        },
      )}
    </Svg>
  );
}
