import {AccessibilityInfo, Keyboard} from 'react-native';
import Toast from 'react-native-root-toast';

import {FONT_FAMILIES, LIGHT_COLORS} from '@/theme';

const DURATION_MS = 3500;
/** Clears a screen's footer and the home bar. */
const BOTTOM_OFFSET = 120;
/** Clears a screen's header. */
const TOP_OFFSET = 64;

let visibleToast: ReturnType<typeof Toast.show> | undefined;

export function showToast(message: string): void {
  if (visibleToast !== undefined) {
    Toast.hide(visibleToast);
  }
  AccessibilityInfo.announceForAccessibility(message);
  visibleToast = Toast.show(message, {
    duration: DURATION_MS,
    // The library avoids only a keyboard that opens after the toast.
    position: Keyboard.isVisible() ? TOP_OFFSET : -BOTTOM_OFFSET,
    opacity: 1,
    shadow: false,
    backgroundColor: LIGHT_COLORS.panel,
    containerStyle: {
      borderRadius: 12,
      borderWidth: 1,
      borderColor: LIGHT_COLORS.secondary,
      paddingHorizontal: 16,
      paddingVertical: 12,
      pointerEvents: 'none',
    },
    textStyle: {fontFamily: FONT_FAMILIES.medium, fontSize: 15},
  });
}
