import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {PROFILE_SIZES, type ProfileSize} from '@/atoms/profileSize';
import type {RouteAnalysis} from '@/domain/routeAnalysis';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {useThemeColors} from '@/theme';

import {BadgeRow} from '../airspace/BadgeRow';
import {useAnalysisBadges} from '../airspace/useAnalysisBadges';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface ProfileHeaderProps {
  analysis: RouteAnalysis;
  size: ProfileSize;
  onSizeChange: (size: ProfileSize) => void;
  /** Buttons at the end of the row. */
  children: ReactNode;
}

const MIN_SWIPE_DISTANCE = 20;

/** The title collapses the panel, the badges open "Airspace on route", and a swipe changes the size. */
export function ProfileHeader({
  analysis,
  size,
  onSizeChange,
  children,
}: ProfileHeaderProps): ReactElement {
  const {t} = useTranslation('profile');
  const colors = useThemeColors();
  const navigation = useAppNavigation();
  const {getAirspaceBadge, getTerrainBadge} = useAnalysisBadges();
  const isCollapsed = size === 'COLLAPSED';
  const Chevron = isCollapsed ? ChevronUp : ChevronDown;
  const badges = [getAirspaceBadge(analysis), getTerrainBadge(analysis)].filter(
    badge => badge !== null,
  );

  const swipeGesture = Gesture.Pan()
    .activeOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .runOnJS(true)
    .onEnd(({velocityY, translationY}) => {
      const step = (translationY || velocityY) < 0 ? 1 : -1;
      onSizeChange(PROFILE_SIZES[PROFILE_SIZES.indexOf(size) + step] ?? size);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        collapsable={false}
        testID="drag-handle-profile"
        className="pl-4 pr-1">
        <View className="-mb-1 mt-1.5 h-1 w-9 self-center rounded-full bg-outline" />
        <View className="flex-row items-center">
          <Touchable
            aria-expanded={!isCollapsed}
            className="min-h-11 flex-row items-center gap-0.5 pr-2"
            onPress={() => onSizeChange(isCollapsed ? 'NORMAL' : 'COLLAPSED')}>
            <Text className="font-bold">{t('title')}</Text>
            <Chevron size={16} color={colors.secondary} />
          </Touchable>
          <Touchable
            className="min-h-11 flex-1 justify-center py-2"
            onPress={() => navigation.navigate('RouteAirspace')}>
            <BadgeRow badges={badges} className="justify-end gap-1" />
          </Touchable>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
