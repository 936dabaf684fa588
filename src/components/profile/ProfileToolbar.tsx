import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../IconButton';
import {Text} from '../Text';
import type {ProfileViewport} from './useProfileViewport';

const ZOOM_FACTOR = 2;

export function ProfileToolbar({
  viewport,
  isLocked,
}: {
  viewport: ProfileViewport;
  isLocked: boolean;
}): ReactElement {
  const {t} = useTranslation('profile');
  const size = isLocked ? 'large' : 'regular';

  return (
    <View className="flex-row items-center pl-4 pr-1">
      <Text className="flex-1 text-xs text-secondary">
        {isLocked ? '' : t('hint')}
      </Text>
      <IconButton
        icon={ZoomOut}
        iconSize={20}
        size={size}
        label={t('zoomOut')}
        disabled={!viewport.canZoomOut}
        onPress={() => viewport.zoomBy(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon={ZoomIn}
        iconSize={20}
        size={size}
        label={t('zoomIn')}
        disabled={!viewport.canZoomIn}
        onPress={() => viewport.zoomBy(ZOOM_FACTOR)}
      />
    </View>
  );
}
