import type {LayoutChangeEvent, ViewStyle} from 'react-native';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';

const MAXIMUM_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface ImageZoom {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  onLayout(event: LayoutChangeEvent): void;
  zoomBy(factor: number): void;
}

/** Pinch, pan and double tap for content that fills its viewport at scale 1. */
export function useImageZoom(): ImageZoom {
  const viewport = useSharedValue({width: 0, height: 0});
  const transform = useSharedValue({scale: 1, x: 0, y: 0});

  function setTransform(scale: number, x: number, y: number): void {
    'worklet';
    const maximumX = (viewport.value.width * (scale - 1)) / 2;
    const maximumY = (viewport.value.height * (scale - 1)) / 2;
    transform.value = {
      scale,
      x: clamp(x, -maximumX, maximumX),
      y: clamp(y, -maximumY, maximumY),
    };
  }

  /** Keeps the content under the viewport position `focalX`, `focalY` in place. */
  function zoomAt(factor: number, focalX: number, focalY: number): void {
    'worklet';
    const {scale, x, y} = transform.value;
    const nextScale = clamp(scale * factor, 1, MAXIMUM_SCALE);
    const offsetX = focalX - viewport.value.width / 2;
    const offsetY = focalY - viewport.value.height / 2;
    setTransform(
      nextScale,
      offsetX + ((x - offsetX) * nextScale) / scale,
      offsetY + ((y - offsetY) * nextScale) / scale,
    );
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(event =>
      zoomAt(event.scaleChange, event.focalX, event.focalY),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(event =>
        setTransform(
          transform.value.scale,
          transform.value.x + event.changeX,
          transform.value.y + event.changeY,
        ),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(event =>
        zoomAt(
          transform.value.scale > 1 ? 1 / MAXIMUM_SCALE : DOUBLE_TAP_SCALE,
          event.x,
          event.y,
        ),
      ),
  );

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      {translateX: transform.value.x},
      {translateY: transform.value.y},
      {scale: transform.value.scale},
    ],
  }));

  return {
    gesture,
    animatedStyle,
    onLayout({nativeEvent: {layout}}) {
      viewport.value = {width: layout.width, height: layout.height};
      transform.value = {scale: 1, x: 0, y: 0};
    },
    zoomBy: factor =>
      zoomAt(factor, viewport.value.width / 2, viewport.value.height / 2),
  };
}
