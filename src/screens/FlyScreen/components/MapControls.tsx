import Compass from 'lucide-react-native/icons/compass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Radar from 'lucide-react-native/icons/radar';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {useFormatters} from '@/hooks/useFormatters';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {type FlySheet, ZONE_PEEK_RADIUS_NM} from '../flySheet';
import type {FollowCamera} from '../hooks/useFollowCamera';

interface Props {
  camera: FollowCamera;
  isRow: boolean;
  onOpenSheet: (sheet: FlySheet) => void;
}

export function MapControls({camera, isRow, onOpenSheet}: Props): ReactElement {
  const {t} = useTranslation('fly');
  const {formatDistance} = useFormatters();
  return (
    <View
      pointerEvents="box-none"
      className={mergeClassNames('ml-auto gap-2', isRow && 'flex-row')}>
      <IconButton
        isFloating
        size="large"
        icon={Radar}
        label={t('zones.title', {
          distance: formatDistance(ZONE_PEEK_RADIUS_NM, 0),
        })}
        onPress={() => onOpenSheet('ZONES')}
      />
      <IconButton
        isFloating
        size="large"
        icon={PlaneLanding}
        label={t('nearest.title')}
        onPress={() => onOpenSheet('NEAREST')}
      />
      {camera.isFollowing ? (
        <IconButton
          isFloating
          size="large"
          icon={camera.orientation === 'TRACK_UP' ? Navigation2 : Compass}
          label={t(`map.${camera.orientation}`)}
          onPress={camera.toggleOrientation}
        />
      ) : (
        <IconButton
          isFloating
          size="large"
          icon={LocateFixed}
          color="onRoute"
          className="bg-route"
          label={t('map.follow')}
          onPress={() => camera.setIsFollowing(true)}
        />
      )}
    </View>
  );
}
