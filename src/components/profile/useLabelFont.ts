import {type SkFont, useFont} from '@shopify/react-native-skia';
import {useMemo} from 'react';

import fontAsset from '@/assets/fonts/PretendardStd-SemiBold.ttf';
import {PROFILE_FONT_SIZE} from '@/domain/profile';

/** Null while the font loads. */
export function useLabelFont(): SkFont | null {
  const font = useFont(fontAsset, PROFILE_FONT_SIZE);
  return useMemo(() => {
    // Advances rounded to whole pixels would space such small text unevenly.
    font?.setLinearMetrics(true);
    font?.setSubpixel(true);
    return font;
  }, [font]);
}
