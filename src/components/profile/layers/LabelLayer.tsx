import {Group, type SkFont, Text} from '@shopify/react-native-skia';
import {memo, type ReactElement} from 'react';
import {match} from 'ts-pattern';

import {
  type LabelKind,
  PROFILE_FONT_SIZE,
  PROFILE_LINE_HEIGHT,
  type ProfileLabel,
} from '@/domain/profile';
import type {ThemeColors} from '@/theme';

import {getZoneLabelColor} from '../../maps/zoneStyle';

interface LabelLayerProps {
  labels: ProfileLabel[];
  font: SkFont;
  colors: ThemeColors;
}

function getLabelColor(kind: LabelKind, colors: ThemeColors): string {
  return match(kind)
    .with('routePoint', 'navPoint', () => colors.foreground)
    .with('distance', () => colors.secondary)
    .with('msa', () => colors.profileMsa)
    .with('note', () => colors.caution)
    .otherwise(zoneType => getZoneLabelColor(zoneType, colors));
}

export const LabelLayer = memo(function LabelLayerContent({
  labels,
  font,
  colors,
}: LabelLayerProps): ReactElement {
  return (
    <>
      {labels.flatMap(({kind, lines, left, top}, labelIndex) =>
        lines.map((text, lineIndex) => {
          const textProps = {
            text,
            font,
            x: left,
            y: top + lineIndex * PROFILE_LINE_HEIGHT + PROFILE_FONT_SIZE - 0.5,
          };
          const hasHalo =
            kind !== 'routePoint' &&
            kind !== 'distance' &&
            kind !== 'note' &&
            kind !== 'navPoint';
          return (
            <Group key={`${labelIndex} ${lineIndex}`}>
              {hasHalo && (
                <Text
                  {...textProps}
                  style="stroke"
                  strokeWidth={2.5}
                  strokeJoin="round"
                  color={colors.profileSky}
                  opacity={0.8}
                />
              )}
              <Text {...textProps} color={getLabelColor(kind, colors)} />
            </Group>
          );
        }),
      )}
    </>
  );
});
