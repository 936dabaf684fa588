import {useCallback, useMemo, useState} from 'react';
import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import {clamp, type SharedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

export interface ProfileViewport {
  /** The zoom that the chart is laid out for; it follows `liveZoom` when a pinch ends. */
  zoom: number;
  liveZoom: SharedValue<number>;
  /** The fraction of the route that lies left of the plot. */
  startFraction: SharedValue<number>;
  canZoomIn: boolean;
  canZoomOut: boolean;
  /** Zooms about the centre of the plot. */
  zoomBy(factor: number): void;
  /** Scrolls until `routeFraction` is near the left edge. */
  scrollToFraction(routeFraction: number): void;
  /** Pinch and pan. */
  createGesture(plotWidth: number): ComposedGesture;
}

const MAX_ZOOM = 16;
const LEADING_FRACTION = 0.2;

function clampStart(startFraction: number, zoom: number): number {
  'worklet';
  return clamp(startFraction, 0, 1 - 1 / zoom);
}

/** Changes the zoom and keeps the position at `focusFraction` of the plot's width still. */
function applyZoom(
  {
    liveZoom,
    startFraction,
  }: Pick<ProfileViewport, 'liveZoom' | 'startFraction'>,
  factor: number,
  focusFraction: number,
): void {
  'worklet';
  const zoom = clamp(liveZoom.get() * factor, 1, MAX_ZOOM);
  startFraction.set(
    clampStart(
      startFraction.get() +
        focusFraction / liveZoom.get() -
        focusFraction / zoom,
      zoom,
    ),
  );
  liveZoom.set(zoom);
}

/** Horizontal zoom and scroll. Both run on the UI thread; only the end of a pinch renders. */
export function useProfileViewport(): ProfileViewport {
  const [zoom, setZoom] = useState(1);
  const liveZoom = useSharedValue(1);
  const startFraction = useSharedValue(0);

  const scrollToFraction = useCallback(
    (routeFraction: number) =>
      startFraction.set(
        clampStart(routeFraction - LEADING_FRACTION / zoom, zoom),
      ),
    [startFraction, zoom],
  );

  return useMemo(
    () => ({
      zoom,
      liveZoom,
      startFraction,
      canZoomIn: zoom < MAX_ZOOM,
      canZoomOut: zoom > 1,
      scrollToFraction,
      zoomBy(factor) {
        applyZoom({liveZoom, startFraction}, factor, 0.5);
        setZoom(clamp(zoom * factor, 1, MAX_ZOOM));
      },
      createGesture: plotWidth =>
        Gesture.Simultaneous(
          Gesture.Pinch()
            .onChange(event =>
              applyZoom(
                {liveZoom, startFraction},
                event.scaleChange,
                event.focalX / plotWidth,
              ),
            )
            .onEnd(() => scheduleOnRN(setZoom, liveZoom.get())),
          Gesture.Pan()
            .activeOffsetX([-10, 10])
            .onChange(event =>
              startFraction.set(
                clampStart(
                  startFraction.get() -
                    event.changeX / (plotWidth * liveZoom.get()),
                  liveZoom.get(),
                ),
              ),
            ),
        ),
    }),
    [zoom, liveZoom, startFraction, scrollToFraction],
  );
}
