import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  ALTITUDE_STEP_FT,
  hasRoomForPill,
  type LegBar,
  PILL_HEIGHT,
  PILL_WIDTH,
  type ProfileScale,
  shiftAltitudeFt,
  toY,
} from '@/domain/profile';
import type {Leg} from '@/domain/route/legs';
import {MAX_ALTITUDE_FT, MIN_ALTITUDE_FT} from '@/domain/route/limits';
import {useFormatters} from '@/hooks/useFormatters';

import {Text} from '../Text';
import type {ProfileViewport} from './useProfileViewport';

export interface LegDrag {
  legIndex: number;
  altitudeFt: number;
}

interface LegHandleProps {
  leg: Leg;
  bar: LegBar;
  scale: ProfileScale;
  viewport: ProfileViewport;
  drag: SharedValue<LegDrag | null>;
  onAltitudeChange: (legIndex: number, altitudeFt: number) => void;
}

const TARGET_HEIGHT = 44;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

function getDraggedFt(drag: LegDrag | null, legIndex: number): number | null {
  'worklet';
  return drag?.legIndex === legIndex ? drag.altitudeFt : null;
}

/** The touch target over a leg's bar, with its altitude. For a screen reader it is a slider. */
export function LegHandle({
  leg,
  bar,
  scale,
  viewport,
  drag,
  onAltitudeChange,
}: LegHandleProps): ReactElement {
  const {t} = useTranslation('profile');
  const {formatAltitude, formatAltitudeValue} = useFormatters();
  const [draggedFt, setDraggedFt] = useState<number | null>(null);
  const {index: legIndex, altitudeFt} = leg;
  const {zoom, liveZoom, startFraction} = viewport;
  const feetPerPoint = scale.maxAltitudeFt / scale.height;

  useAnimatedReaction(
    () => getDraggedFt(drag.get(), legIndex),
    (currentFt, previousFt) => {
      if (currentFt !== previousFt) {
        scheduleOnRN(setDraggedFt, currentFt);
      }
    },
  );

  const positionStyle = useAnimatedStyle(() => {
    const stretch = liveZoom.get() / zoom;
    const y = clamp(
      toY(scale, getDraggedFt(drag.get(), legIndex) ?? altitudeFt),
      PILL_HEIGHT / 2,
      scale.height - PILL_HEIGHT / 2,
    );
    return {
      width: (bar.right - bar.left) * stretch,
      transform: [
        {translateX: (bar.left - startFraction.get() * scale.width) * stretch},
        {translateY: y - TARGET_HEIGHT / 2},
      ],
    };
  });

  const gesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetY([-3, 3])
    .failOffsetX([-10, 10])
    .onUpdate(event =>
      drag.set({
        legIndex,
        altitudeFt: shiftAltitudeFt(
          altitudeFt,
          -event.translationY * feetPerPoint,
        ),
      }),
    )
    .onEnd((event, isCompleted) => {
      const endFt = shiftAltitudeFt(
        altitudeFt,
        -event.translationY * feetPerPoint,
      );
      if (isCompleted && endFt !== altitudeFt) {
        // The chart clears the drag once it has rendered the new altitude.
        scheduleOnRN(onAltitudeChange, legIndex, endFt);
      } else {
        drag.set(null);
      }
    });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="slider"
        testID={`drag-handle-leg-${legIndex}`}
        aria-label={t('legAltitude', {from: leg.from.label, to: leg.to.label})}
        aria-valuemin={MIN_ALTITUDE_FT}
        aria-valuemax={MAX_ALTITUDE_FT}
        aria-valuenow={altitudeFt}
        aria-valuetext={formatAltitude(altitudeFt)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          onAltitudeChange(
            legIndex,
            shiftAltitudeFt(
              altitudeFt,
              actionName === 'increment' ? ALTITUDE_STEP_FT : -ALTITUDE_STEP_FT,
            ),
          )
        }
        style={[
          {
            position: 'absolute',
            left: 0,
            top: 0,
            height: TARGET_HEIGHT,
            alignItems: 'center',
            justifyContent: 'center',
          },
          positionStyle,
        ]}>
        {(hasRoomForPill(bar) || draggedFt !== null) && (
          <View
            className="items-center justify-center rounded-full bg-route"
            style={{width: PILL_WIDTH, height: PILL_HEIGHT}}>
            <Text
              isTabular
              selectable={false}
              maxFontSizeMultiplier={1}
              className="font-bold text-xs text-on-route">
              {formatAltitudeValue(draggedFt ?? altitudeFt)}
            </Text>
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}
