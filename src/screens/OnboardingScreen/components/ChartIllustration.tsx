import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {applyOpacity, getZoneStyle} from '@/components/maps/zoneStyle';
import type {ActivityState} from '@/domain/airspace';
import type {ZoneType} from '@/generated';
import {
  DARK_BASE_MAP_COLORS,
  LIGHT_BASE_MAP_COLORS,
} from '@/platform/baseMapColors';
import {useIsDarkTheme, useThemeColors} from '@/theme';

const ZONES: {type: ZoneType; state: ActivityState; path: string}[] = [
  {type: 'TRA', state: 'INACTIVE', path: 'M-10 70L96 44L128 112L30 150Z'},
  {type: 'MRT', state: 'INACTIVE', path: 'M72 -80L90 -80L420 214L408 230Z'},
  {type: 'TSA', state: 'INACTIVE', path: 'M330 190L420 170L420 300L310 270Z'},
  {type: 'D', state: 'ACTIVE', path: 'M22 -28L70 -46L98 -10L66 22L28 10Z'},
  {
    type: 'TMA',
    state: 'ACTIVE',
    path: 'M168 78L236 30L366 26L420 84L396 160L262 176L180 140Z',
  },
  {
    type: 'CTR',
    state: 'ACTIVE',
    path: 'M258 84L300 62L352 66L368 98L330 122L272 118Z',
  },
  {
    type: 'TSA',
    state: 'ACTIVE',
    path: 'M214 214L276 198L300 240L268 276L208 262Z',
  },
  {
    type: 'ATZ',
    state: 'ACTIVE',
    path: 'M34 214a32 32 0 1 0 64 0a32 32 0 1 0 -64 0Z',
  },
  {
    type: 'P',
    state: 'ACTIVE',
    path: 'M108 86a13 13 0 1 0 26 0a13 13 0 1 0 -26 0Z',
  },
];
const FOREST_PATH =
  'M-20 10Q60 -20 110 20T60 110T-20 120ZM90 290Q130 220 190 270T330 320Q400 340 380 400H60Q60 330 90 290ZM330 130Q400 110 420 150V210Q350 210 330 130Z';
const RIVER_PATH =
  'M-10 176C50 150 80 176 128 150S190 96 214 60S230 10 262 -10S300 -50 310 -80';
const ROUTE_POINTS = [
  {x: 66, y: 214},
  {x: 196, y: 172},
  {x: 312, y: 92},
];
const ROUTE_PATH = `M${ROUTE_POINTS.map(({x, y}) => `${x} ${y}`).join('L')}`;

/** An invented corner of a chart, in the styles of the real map. It fills its parent. */
export function ChartIllustration({
  showsPosition,
}: {
  showsPosition: boolean;
}): ReactElement {
  const colors = useThemeColors();
  const baseColors = useIsDarkTheme()
    ? DARK_BASE_MAP_COLORS
    : LIGHT_BASE_MAP_COLORS;
  return (
    <Svg
      aria-hidden
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 -70 390 450"
      preserveAspectRatio="xMidYMid slice">
      <Rect y={-70} width={390} height={450} fill={baseColors.land} />
      <Path d={FOREST_PATH} fill={baseColors.forest} />
      <Path
        d={RIVER_PATH}
        fill="none"
        stroke={baseColors.water}
        strokeWidth={5}
      />
      {ZONES.map(({type, state, path}) => {
        const style = getZoneStyle(type, state, colors);
        return (
          <Path
            key={path}
            d={path}
            fill={style.fillColor}
            stroke={style.strokeColor}
            strokeWidth={style.strokeWidth}
            strokeLinejoin="round"
          />
        );
      })}
      <Path
        d={ROUTE_PATH}
        fill="none"
        stroke={colors.mapHalo}
        strokeWidth={7}
      />
      <Path
        d={ROUTE_PATH}
        fill="none"
        stroke={colors.route}
        strokeWidth={3.5}
      />
      {ROUTE_POINTS.map(({x, y}) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={6.5}
          fill={colors.mapHalo}
          stroke={colors.route}
          strokeWidth={3.4}
        />
      ))}
      {showsPosition && (
        <G transform="translate(137 191)">
          <Circle r={30} fill={applyOpacity(colors.brand, 0.18)} />
          <Circle
            r={9}
            fill={colors.brand}
            stroke={colors.mapHalo}
            strokeWidth={3}
          />
        </G>
      )}
    </Svg>
  );
}
