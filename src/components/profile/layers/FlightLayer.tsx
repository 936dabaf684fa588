import {DashPathEffect, Path, Points} from '@shopify/react-native-skia';
import {memo, type ReactElement} from 'react';
import {type SharedValue, useDerivedValue} from 'react-native-reanimated';

import {joinBars, toY} from '@/domain/profile';
import type {ThemeColors} from '@/theme';

import type {LegDrag} from '../LegHandle';
import {
  BELOW_MSA_OPACITY,
  DANGER_OPACITY,
  toBarLine,
  toPathData,
  TRANSITION_DASHES,
} from '../paths';
import type {ProfileLayout} from '../useProfileLayout';

interface FlightLayerProps {
  layout: ProfileLayout;
  drag: SharedValue<LegDrag | null>;
  colors: ThemeColors;
}

const HIGHLIGHT_WIDTH = 9;

/** The planned altitude, which follows a drag on the UI thread, over its conflict and terrain highlights. */
export const FlightLayer = memo(function FlightLayerContent({
  layout: {shapes, scale},
  drag,
  colors,
}: FlightLayerProps): ReactElement {
  const {legBars} = shapes;
  const points = useDerivedValue(() => {
    const dragged = drag.get();
    return joinBars(
      legBars.map((bar, index) =>
        index === dragged?.legIndex
          ? {
              left: bar.left,
              right: bar.right,
              y: toY(scale, dragged.altitudeFt),
            }
          : bar,
      ),
    )[0];
  });

  return (
    <>
      <Path
        path={toPathData(shapes.belowMsaBars.map(toBarLine))}
        style="stroke"
        strokeWidth={HIGHLIGHT_WIDTH}
        color={colors.profileBelowMsa}
        opacity={BELOW_MSA_OPACITY}
      />
      <Path
        path={toPathData(shapes.dangerBars.map(toBarLine))}
        style="stroke"
        strokeWidth={HIGHLIGHT_WIDTH + 2}
        color={colors.zoneRestricted}
        opacity={DANGER_OPACITY}
      />
      <Path
        path={toPathData(shapes.transitionLines)}
        style="stroke"
        strokeWidth={1.2}
        color={colors.route}>
        <DashPathEffect intervals={TRANSITION_DASHES} />
      </Path>
      <Points
        points={points}
        mode="polygon"
        style="stroke"
        strokeWidth={2.6}
        strokeCap="round"
        color={colors.route}
      />
    </>
  );
});
