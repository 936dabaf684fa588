import {
  Canvas,
  Group,
  Line,
  Path,
  Rect,
  type SkFont,
} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {type SharedValue, useDerivedValue} from 'react-native-reanimated';

import {AXIS_HEIGHT, toX} from '@/domain/profile';
import {useThemeColors} from '@/theme';

import {AircraftMarker, type ProfileAircraft} from './layers/AircraftMarker';
import {FlightLayer} from './layers/FlightLayer';
import {LabelLayer} from './layers/LabelLayer';
import {TerrainLayer} from './layers/TerrainLayer';
import {ZoneLayer} from './layers/ZoneLayer';
import type {LegDrag} from './LegHandle';
import {toBarLine, toPathData} from './paths';
import type {ProfileLayout} from './useProfileLayout';
import type {ProfileViewport} from './useProfileViewport';

interface ProfileCanvasProps {
  layout: ProfileLayout;
  viewport: ProfileViewport;
  drag: SharedValue<LegDrag | null>;
  font: SkFont;
  aircraft?: ProfileAircraft;
  markedNm: number | null;
}

/** Draws the whole route at the laid-out zoom; scrolling and pinching only transform it. */
export function ProfileCanvas({
  layout,
  viewport,
  drag,
  font,
  aircraft,
  markedNm,
}: ProfileCanvasProps): ReactElement {
  // React context does not reach a Canvas's children, so they take the colours as a prop.
  const colors = useThemeColors();
  const {scale, shapes, labels, altitudeTicks} = layout;
  const {width, height} = scale;
  const {zoom, liveZoom, startFraction} = viewport;
  const transform = useDerivedValue(() => [
    {scaleX: liveZoom.get() / zoom},
    {translateX: -startFraction.get() * width},
  ]);
  const gridLines = [
    ...altitudeTicks.map(({y}) => toBarLine({left: 0, right: width, y})),
    ...shapes.legBars.slice(1).map(({left: x}) => [
      {x, y: 0},
      {x, y: height},
    ]),
  ];

  return (
    <Canvas style={{width: width / zoom, height: height + AXIS_HEIGHT}}>
      <Group transform={transform}>
        <Group clip={{x: 0, y: 0, width, height}}>
          <Rect
            x={0}
            y={0}
            width={width}
            height={height}
            color={colors.profileSky}
          />
          <Path
            path={toPathData(gridLines)}
            style="stroke"
            strokeWidth={0.7}
            color={colors.outline}
          />
          <ZoneLayer zones={shapes.zones} colors={colors} />
          <TerrainLayer layout={layout} colors={colors} />
          <FlightLayer layout={layout} drag={drag} colors={colors} />
        </Group>
        <LabelLayer labels={labels} font={font} colors={colors} />
        {markedNm !== null && (
          <Line
            p1={{x: toX(scale, markedNm), y: 0}}
            p2={{x: toX(scale, markedNm), y: height}}
            strokeWidth={1.5}
            color={colors.foreground}
          />
        )}
        {aircraft && (
          <AircraftMarker aircraft={aircraft} scale={scale} colors={colors} />
        )}
      </Group>
    </Canvas>
  );
}
