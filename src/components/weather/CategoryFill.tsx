import {useId, type ReactElement} from 'react';
import Svg, {Defs, Pattern, Polygon, Rect} from 'react-native-svg';

import type {ForecastCategories} from '@/domain/weather/forecast';
import {useThemeColors} from '@/theme';

import {CATEGORY_COLOR_TOKENS} from './categoryStyle';

/** Fills its parent with the prevailing category's colour, striped with the temporary one's. */
export function CategoryFill({
  prevailingCategory,
  temporaryCategory,
}: ForecastCategories): ReactElement {
  const colors = useThemeColors();
  const patternId = useId();
  const stripeColor =
    colors[CATEGORY_COLOR_TOKENS[temporaryCategory ?? prevailingCategory]];
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          width={12}
          height={12}>
          <Polygon points="0,0 6,0 0,6" fill={stripeColor} />
          <Polygon points="12,0 12,6 6,12 0,12" fill={stripeColor} />
        </Pattern>
      </Defs>
      <Rect
        width="100%"
        height="100%"
        fill={colors[CATEGORY_COLOR_TOKENS[prevailingCategory]]}
      />
      {temporaryCategory && (
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      )}
    </Svg>
  );
}
