import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {activeRouteAtom} from '@/atoms/route';
import {
  MIN_HEIGHT_FOR_BOTTOM_PROFILE,
  PROFILE_OVERLAP,
  ProfilePanel,
} from '@/components/profile/ProfilePanel';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {MainMenu} from './sections/MainMenu';
import {PlanningMap} from './sections/PlanningMap';

export default function MapScreen(): ReactElement {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasProfile = useAtomValue(activeRouteAtom).points.length >= 2;
  const isLandscape = width > height;
  const isProfileBesideMap =
    isLandscape && height < MIN_HEIGHT_FOR_BOTTOM_PROFILE;
  const isProfileUnderMap = hasProfile && !isProfileBesideMap;
  // In portrait the menu covers the home bar.
  const homeBarInset = isLandscape ? insets.bottom : 0;

  return (
    <View
      className={mergeClassNames(
        'flex-1 bg-surface',
        isLandscape && 'flex-row-reverse',
      )}
      style={{paddingRight: insets.right}}>
      <View
        className={mergeClassNames('flex-1', isProfileBesideMap && 'flex-row')}>
        <PlanningMap
          bottomInset={isProfileUnderMap ? PROFILE_OVERLAP : homeBarInset}
        />
        {isProfileUnderMap && (
          <View
            style={{marginTop: -PROFILE_OVERLAP, paddingBottom: homeBarInset}}>
            <ProfilePanel />
          </View>
        )}
        {hasProfile && isProfileBesideMap && (
          <ScrollView
            className="w-[46%] grow-0 border-l border-border"
            contentContainerStyle={{
              paddingTop: insets.top,
              paddingBottom: homeBarInset,
            }}>
            <ProfilePanel minPlotHeight={height / 2} />
          </ScrollView>
        )}
      </View>
      <MainMenu isRail={isLandscape} />
    </View>
  );
}
