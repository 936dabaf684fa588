import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

export const MAX_FONT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  /** Gives every digit the same width, for numbers that change or stand in a column. */
  isTabular?: boolean;
}

export function Text({
  className,
  style,
  isTabular = false,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames(
        'font-regular text-base text-foreground',
        className,
      )}
      style={isTabular ? [{fontVariant: ['tabular-nums']}, style] : style}
      {...props}
    />
  );
}
