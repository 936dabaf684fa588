import {Group, Path} from '@shopify/react-native-skia';
import {memo, type ReactElement} from 'react';

import {getZoneOutline, isZoneInUse, type ZoneShape} from '@/domain/profile';
import type {ThemeColors} from '@/theme';

import {applyOpacity, getZoneStyle, type ZoneStyle} from '../../maps/zoneStyle';
import {toPathData} from '../paths';

const CONFLICT_STROKE_WIDTH = 1.8;
const CONFLICT_FILL_OPACITY = 0.13;

function getShapeStyle(
  {zone, state, isConflict}: ZoneShape,
  colors: ThemeColors,
): ZoneStyle {
  const style = getZoneStyle(zone.type, state, colors);
  return isConflict
    ? {
        ...style,
        strokeColor: style.color,
        strokeWidth: CONFLICT_STROKE_WIDTH,
        fillColor: applyOpacity(style.color, CONFLICT_FILL_OPACITY),
      }
    : style;
}

/** One path per style, because a long route has hundreds of blocks. Conflicts are drawn last. */
export const ZoneLayer = memo(function ZoneLayerContent({
  zones,
  colors,
}: {
  zones: ZoneShape[];
  colors: ThemeColors;
}): ReactElement {
  const getRank = (zone: ZoneShape): number =>
    Number(isZoneInUse(zone)) + Number(zone.isConflict);
  const groups = new Map<string, {style: ZoneStyle; shapes: ZoneShape[]}>();
  for (const shape of [...zones].sort(
    (first, second) => getRank(first) - getRank(second),
  )) {
    const key = `${shape.zone.type} ${shape.state} ${shape.isConflict}`;
    const group = groups.get(key) ?? {
      style: getShapeStyle(shape, colors),
      shapes: [],
    };
    group.shapes.push(shape);
    groups.set(key, group);
  }

  return (
    <>
      {[...groups].map(([key, {style, shapes}]) => {
        const path = toPathData(shapes.map(getZoneOutline), true);
        return (
          <Group key={key}>
            <Path path={path} color={style.fillColor} />
            <Path
              path={path}
              style="stroke"
              strokeJoin="round"
              strokeWidth={style.strokeWidth}
              color={style.strokeColor}
            />
          </Group>
        );
      })}
    </>
  );
});
