import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {mapFocusAtom, type MapFocus} from '@/atoms/mapFocus';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** The returned function goes back to the map, which centres and highlights `focus`. */
export function useShowOnMap(): (focus: MapFocus) => void {
  const setFocus = useSetAtom(mapFocusAtom);
  const navigation = useAppNavigation();
  return useCallback(
    focus => {
      setFocus({...focus});
      if (navigation.canGoBack()) {
        navigation.popToTop();
      }
    },
    [setFocus, navigation],
  );
}
