import {useCallback, useEffect, useRef} from 'react';

import type {Position} from '@/domain/geo';
import type {ScreenPoint} from '@/domain/mapOverlays';

import type {MapViewProps} from './MapView';

const DOUBLE_PRESS_TIMEOUT_MS = 300;
const DOUBLE_PRESS_DISTANCE_PT = 32;

interface PendingPress {
  point: ScreenPoint;
  timer: ReturnType<typeof setTimeout>;
}

/** Separates single from double presses, for a map that reports every tap as a press. */
export function usePressRecognizer({
  onPress,
  onDoublePress,
}: Pick<MapViewProps, 'onPress' | 'onDoublePress'>): (
  position: Position,
  point: ScreenPoint,
) => void {
  const pendingPress = useRef<PendingPress | null>(null);

  useEffect(() => () => clearTimeout(pendingPress.current?.timer), []);

  return useCallback(
    (position, point) => {
      const previous = pendingPress.current;
      clearTimeout(previous?.timer);
      pendingPress.current = null;
      if (
        previous &&
        Math.hypot(point.x - previous.point.x, point.y - previous.point.y) <=
          DOUBLE_PRESS_DISTANCE_PT
      ) {
        onDoublePress?.(position);
        return;
      }
      const timer = setTimeout(() => {
        pendingPress.current = null;
        onPress?.(position);
      }, DOUBLE_PRESS_TIMEOUT_MS);
      pendingPress.current = {point, timer};
    },
    [onPress, onDoublePress],
  );
}
