import type L from 'leaflet';
import {useRef, type DOMAttributes, type PointerEvent} from 'react';

import {
  getPositionAt,
  rotatePoint,
  type ScreenPoint,
  type Viewport,
} from '@/domain/mapOverlays';
import type {MapViewProps} from '@/platform/MapView';
import {usePressRecognizer} from '@/platform/usePressRecognizer';

const LONG_PRESS_DURATION_MS = 500;
const PAN_THRESHOLD_PT = 6;

interface Gesture {
  start: ScreenPoint;
  startTimeMs: number;
  previous: ScreenPoint;
  state: 'PRESSED' | 'PANNING' | 'HANDLED';
  isOnMarker: boolean;
  longPressTimer: ReturnType<typeof setTimeout>;
}

function getPoint(event: PointerEvent<HTMLElement>): ScreenPoint {
  const {left, top} = event.currentTarget.getBoundingClientRect();
  return {x: event.clientX - left, y: event.clientY - top};
}

/** Leaflet's own hit positions and dragging are wrong inside a rotated element. */
export function usePointerGestures(
  map: L.Map | null,
  getViewport: () => Viewport,
  props: MapViewProps,
): DOMAttributes<HTMLDivElement> {
  const gesture = useRef<Gesture | null>(null);
  const isClickSuppressed = useRef(false);
  const recognizePress = usePressRecognizer(props);

  function endGesture(): Gesture | null {
    const ended = gesture.current;
    clearTimeout(ended?.longPressTimer);
    gesture.current = null;
    return ended;
  }

  function reportLongPress(current: Gesture): void {
    current.state = 'HANDLED';
    props.onLongPress?.(getPositionAt(getViewport(), current.start));
  }

  return {
    onPointerDownCapture: event => {
      endGesture();
      isClickSuppressed.current = false;
      const target = event.target as Element;
      if (!event.isPrimary || target.closest('.leaflet-marker-draggable')) {
        return;
      }
      const start = getPoint(event);
      const current: Gesture = {
        start,
        startTimeMs: event.timeStamp,
        previous: start,
        state: 'PRESSED',
        isOnMarker: target.closest('[data-marker]') !== null,
        longPressTimer: setTimeout(
          () => reportLongPress(current),
          LONG_PRESS_DURATION_MS,
        ),
      };
      gesture.current = current;
    },
    onPointerMoveCapture: event => {
      const current = gesture.current;
      if (!current) {
        return;
      }
      const point = getPoint(event);
      const {start, previous} = current;
      if (
        current.state !== 'PANNING' &&
        Math.hypot(point.x - start.x, point.y - start.y) > PAN_THRESHOLD_PT
      ) {
        clearTimeout(current.longPressTimer);
        current.state = 'PANNING';
        props.onUserPan?.();
      }
      const {headingDeg} = getViewport().camera;
      if (current.state === 'PANNING' && headingDeg !== 0) {
        const {x, y} = rotatePoint(
          {x: previous.x - point.x, y: previous.y - point.y},
          headingDeg,
        );
        map?.panBy([x, y], {animate: false});
      }
      current.previous = point;
    },
    onPointerUpCapture: event => {
      const ended = endGesture();
      // A busy page delivers input events before its overdue timers.
      if (
        ended?.state === 'PRESSED' &&
        event.timeStamp - ended.startTimeMs >= LONG_PRESS_DURATION_MS
      ) {
        reportLongPress(ended);
      }
      isClickSuppressed.current = ended !== null && ended.state !== 'PRESSED';
      if (ended?.state === 'PRESSED' && !ended.isOnMarker) {
        recognizePress(getPositionAt(getViewport(), ended.start), ended.start);
      }
    },
    onClickCapture: event => {
      if (isClickSuppressed.current) {
        event.stopPropagation();
      }
    },
    onWheelCapture: () => props.onUserPan?.(),
    onPointerCancel: endGesture,
    onPointerLeave: endGesture,
    onContextMenu: event => event.preventDefault(),
  };
}
