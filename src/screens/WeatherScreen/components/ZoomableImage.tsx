import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {IconButton} from '@/components/IconButton';

import {useImageZoom} from '../hooks/useImageZoom';

const BUTTON_ZOOM_FACTOR = 1.6;

export function ZoomableImage({
  uri,
  label,
}: {
  uri: string;
  label: string;
}): ReactElement {
  const {t} = useTranslation('weather');
  const {gesture, animatedStyle, onLayout, zoomBy} = useImageZoom();

  return (
    <View className="flex-1 overflow-hidden rounded-card bg-surface">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{flex: 1}} onLayout={onLayout}>
          <Animated.View style={[{flex: 1}, animatedStyle]}>
            {/* Android would otherwise downsample a local file to the unzoomed size. */}
            <Image
              accessible
              aria-label={label}
              source={{uri}}
              resizeMode="contain"
              resizeMethod="none"
              style={{flex: 1}}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-3 right-3 gap-2">
        <IconButton
          isFloating
          icon={Plus}
          label={t('chart.zoomIn')}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          isFloating
          icon={Minus}
          label={t('chart.zoomOut')}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}
