import {Group, Line, Path} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';

import {type ProfileScale, toX, toY} from '@/domain/profile';
import type {ThemeColors} from '@/theme';

export interface ProfileAircraft {
  /** From the first point of the route. */
  distanceNm: number;
  /** Without an altitude, only the position along the route is marked. */
  altitudeFt: number | null;
}

/** A side view, nose to the right, centred on the origin. */
const SILHOUETTE =
  'M-12 -7H-9L-5.5 -2L1 -2.5L3 -5H7L9 -2Q13 -1.5 13 0.5Q13 3 8 3H0L-11 0Z';

export function AircraftMarker({
  aircraft,
  scale,
  colors,
}: {
  aircraft: ProfileAircraft;
  scale: ProfileScale;
  colors: ThemeColors;
}): ReactElement {
  const x = Math.min(scale.width, Math.max(0, toX(scale, aircraft.distanceNm)));

  return (
    <>
      <Line
        p1={{x, y: 0}}
        p2={{x, y: scale.height}}
        strokeWidth={1}
        color={colors.foreground}
        opacity={0.5}
      />
      {aircraft.altitudeFt !== null && (
        <Group
          transform={[
            {translateX: x},
            {translateY: toY(scale, aircraft.altitudeFt)},
          ]}>
          <Path
            path={SILHOUETTE}
            style="stroke"
            strokeWidth={4}
            strokeJoin="round"
            color={colors.surface}
          />
          <Path path={SILHOUETTE} color={colors.foreground} />
        </Group>
      )}
    </>
  );
}
