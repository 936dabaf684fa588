import X from 'lucide-react-native/icons/x';
import {useSetAtom} from 'jotai';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {modalSheetCountAtom} from '@/atoms/modalSheets';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {FLOATING_SHADOW} from '@/theme';

const MAX_WIDTH = 560;
const SIDE_SHEET_WIDTH = 400;
const SIDE_SHEET_MARGIN = 8;
/** In a low window, a sheet may grow to this height whatever its `maxHeightFraction`. */
const READABLE_HEIGHT = 330;
const ENTRY_OFFSET = 160;
const ANIMATION_DURATION_MS = 180;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Without a backdrop, the screen behind the sheet stays usable. */
  hasBackdrop?: boolean;
  /** Of the window's height. Taller content scrolls. */
  maxHeightFraction?: number;
  /** Fixed under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  hasBackdrop = true,
  maxHeightFraction = 0.85,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  // In landscape, a centred sheet would hide the part of the map that it describes.
  const isSideSheet = !hasBackdrop && width > height;
  const setModalSheetCount = useSetAtom(modalSheetCountAtom);
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offsetY.get()}],
  }));

  useEffect(() => {
    offsetY.set(withTiming(0, {duration: ANIMATION_DURATION_MS}));
  }, [offsetY]);

  useEffect(() => {
    if (hasBackdrop) {
      setModalSheetCount(count => count + 1);
      return () => setModalSheetCount(count => count - 1);
    }
  }, [hasBackdrop, setModalSheetCount]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(event => offsetY.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      if (
        event.translationY > CLOSE_DISTANCE ||
        event.velocityY > CLOSE_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
      offsetY.set(withTiming(0, {duration: ANIMATION_DURATION_MS}));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      accessibilityViewIsModal={hasBackdrop}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        {justifyContent: 'flex-end', paddingTop: insets.top},
      ]}>
      {hasBackdrop && (
        <Pressable
          accessible={false}
          focusable={false}
          onPress={() => onClose()}
          className="absolute inset-0 bg-[#00000085]"
        />
      )}
      <Animated.View
        style={[
          {
            width: '100%',
            maxWidth: isSideSheet ? SIDE_SHEET_WIDTH : MAX_WIDTH,
            maxHeight: Math.max(READABLE_HEIGHT, height * maxHeightFraction),
            flexShrink: 1,
            alignSelf: isSideSheet ? 'flex-end' : 'center',
            marginRight: isSideSheet ? insets.right + SIDE_SHEET_MARGIN : 0,
          },
          slideStyle,
        ]}>
        <View
          role="dialog"
          aria-label={title}
          className="shrink rounded-t-sheet border-x border-t border-border bg-surface"
          style={[FLOATING_SHADOW, {paddingBottom: insets.bottom}]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="pb-2 pl-4 pr-1.5">
              <View className="mt-2 h-1 w-9 self-center rounded-full bg-outline" />
              <View className="flex-row items-start">
                <View className="flex-1 pt-2">
                  <Text role="heading" className="font-bold text-xl">
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text className="text-sm text-secondary">{subtitle}</Text>
                  )}
                </View>
                <IconButton
                  icon={X}
                  iconSize={20}
                  color="secondary"
                  label={t('close')}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            className="shrink grow-0"
            contentContainerClassName="px-4 pb-4"
            keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          {footer ? (
            <View className="border-t border-border px-4 py-3">{footer}</View>
          ) : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
