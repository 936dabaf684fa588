import {Group, Path} from '@shopify/react-native-skia';
import {memo, type ReactElement} from 'react';

import {groupBy} from '@/domain/collections/groupBy';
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
  const groups = groupBy(
    [...zones].sort((first, second) => getRank(first) - getRank(second)),
    ({zone, state, isConflict}) => `${zone.type} ${state} ${isConflict}`,
  );

  return (
    <>
      {[...groups].map(([key, shapes]) => {
        const style = getShapeStyle(shapes[0], colors);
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
