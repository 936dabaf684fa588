import {
  DashPathEffect,
  LinearGradient,
  Path,
  Rect,
} from '@shopify/react-native-skia';
import {memo, type ReactElement} from 'react';

import {
  joinBars,
  NAV_POINT_SIZE,
  type Polyline,
  PROFILE_LINE_HEIGHT,
  toX,
} from '@/domain/profile';
import type {ThemeColors} from '@/theme';

import {MIN_HEIGHT_DASHES, MSA_DASHES, toPathData} from '../paths';
import type {ProfileLayout} from '../useProfileLayout';

const UNKNOWN_TERRAIN_HEIGHT = PROFILE_LINE_HEIGHT + 3;

/** The terrain, the +500 ft and MSA lines, and the navigation points along the route. */
export const TerrainLayer = memo(function TerrainLayerContent({
  layout,
  colors,
}: {
  layout: ProfileLayout;
  colors: ThemeColors;
}): ReactElement {
  const {shapes, scale, pointsOnRoute} = layout;
  const {height} = scale;
  const areas = shapes.terrainLines.map(line => [
    {x: line[0].x, y: height},
    ...line,
    {x: line[line.length - 1].x, y: height},
  ]);
  const getTriangles = (isVfr: boolean): Polyline[] =>
    pointsOnRoute
      .filter(({navPoint}) => (navPoint.kind === 'VFR') === isVfr)
      .map(({routeNm}) => {
        const x = toX(scale, routeNm);
        const y = height - 3.5;
        return [
          {x: x - NAV_POINT_SIZE / 2, y},
          {x, y: y - NAV_POINT_SIZE},
          {x: x + NAV_POINT_SIZE / 2, y},
        ];
      });

  return (
    <>
      <Path path={toPathData(areas, true)}>
        <LinearGradient
          start={{x: 0, y: height * 0.45}}
          end={{x: 0, y: height}}
          colors={[colors.profileTerrainHigh, colors.profileTerrainLow]}
        />
      </Path>
      {shapes.unknownTerrain.map(({left, right}) => (
        <Rect
          key={left}
          x={left}
          y={height - UNKNOWN_TERRAIN_HEIGHT}
          width={right - left}
          height={UNKNOWN_TERRAIN_HEIGHT}
          color={colors.cautionTint}
        />
      ))}
      <Path
        path={toPathData(shapes.minHeightLines)}
        style="stroke"
        strokeWidth={1}
        color={colors.profileMinHeight}>
        <DashPathEffect intervals={MIN_HEIGHT_DASHES} />
      </Path>
      <Path
        path={toPathData(joinBars(shapes.msaBars))}
        style="stroke"
        strokeWidth={1.4}
        color={colors.profileMsa}>
        <DashPathEffect intervals={MSA_DASHES} />
      </Path>
      <Path
        path={toPathData(getTriangles(true), true)}
        color={colors.foreground}
      />
      <Path
        path={toPathData(getTriangles(false), true)}
        style="stroke"
        strokeWidth={1}
        color={colors.foreground}
      />
    </>
  );
});
