import type {ViewStyle} from 'react-native';

/** For controls and cards that float over the map. */
export const FLOATING_SHADOW: ViewStyle = {
  boxShadow: '0px 2px 8px rgba(12, 16, 21, 0.18)',
};
