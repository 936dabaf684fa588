import type {ViewStyle} from 'react-native';

/** For controls and cards that float over the map. The ring outlines them on the dark map. */
export const FLOATING_SHADOW: ViewStyle = {
  boxShadow:
    '0px 0px 0px 1px rgba(152, 162, 179, 0.24), 0px 2px 8px rgba(12, 16, 21, 0.18)',
};
