import {useNavigation} from '@react-navigation/native';

import type {AppNavigation} from './screenParams';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
