import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MAX_CONTENT_WIDTH = 720;

/** Clears the safe area and, unless `isFullWidth`, centres a column in a wide window. */
export function useColumnPadding(isFullWidth: boolean = false): {
  paddingLeft: number;
  paddingRight: number;
} {
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const margin = isFullWidth ? 0 : (width - MAX_CONTENT_WIDTH) / 2;
  return {
    paddingLeft: Math.max(insets.left, margin),
    paddingRight: Math.max(insets.right, margin),
  };
}
