import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {ScrollView, StatusBar, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  MIN_HEIGHT_FOR_BOTTOM_PROFILE,
  PROFILE_OVERLAP,
  ProfilePanel,
} from '@/components/profile/ProfilePanel';
import {mergeClassNames} from '@/utils/mergeClassNames';

import type {FlySheet} from './flySheet';
import {useFlight} from './hooks/useFlight';
import {NearestSheet} from './modals/NearestSheet';
import {RouteSheet} from './modals/RouteSheet';
import {ZonePeekSheet} from './modals/ZonePeekSheet';
import {AircraftStrip} from './sections/AircraftStrip';
import {FlightMap} from './sections/FlightMap';
import {NavigationStrip} from './sections/NavigationStrip';

const SHEETS = {ZONES: ZonePeekSheet, NEAREST: NearestSheet, ROUTE: RouteSheet};

const MIN_WIDTH_FOR_LARGE_VALUES = 390;

export default function FlyScreen(): ReactElement {
  const flight = useFlight();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [sheet, setSheet] = useState<FlySheet | null>(null);
  const {aircraft, activeLeg, guidance} = flight;
  const hasSidebar = width > height && height < MIN_HEIGHT_FOR_BOTTOM_PROFILE;
  const isProfileUnderMap = activeLeg !== null && !hasSidebar;
  // Without a sidebar, the lower strip covers the home bar.
  const homeBarInset = hasSidebar ? insets.bottom : 0;
  const Sheet = sheet && SHEETS[sheet];

  const navigationStrip = (
    <NavigationStrip
      flight={flight}
      isLarge={!hasSidebar && width >= MIN_WIDTH_FOR_LARGE_VALUES}
      onOpenSheet={setSheet}
    />
  );
  const aircraftStrip = <AircraftStrip flight={flight} />;
  const profile = (
    <ProfilePanel
      isLocked
      aircraft={
        aircraft && guidance
          ? {
              distanceNm: guidance.routeDistanceNm,
              altitudeFt: aircraft.altitudeFt,
            }
          : undefined
      }
    />
  );

  return (
    <View
      className={mergeClassNames('flex-1 bg-panel', hasSidebar && 'flex-row')}
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom - homeBarInset,
        paddingLeft: insets.left,
      }}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {hasSidebar ? (
        <ScrollView
          className="w-[360px] max-w-[55%] grow-0"
          contentContainerStyle={{paddingBottom: homeBarInset}}>
          {navigationStrip}
          {aircraftStrip}
          {profile}
        </ScrollView>
      ) : (
        navigationStrip
      )}
      <View className="flex-1">
        <FlightMap
          flight={flight}
          bottomInset={isProfileUnderMap ? PROFILE_OVERLAP : homeBarInset}
          onOpenSheet={setSheet}
        />
        {isProfileUnderMap && (
          <View style={{marginTop: -PROFILE_OVERLAP}}>{profile}</View>
        )}
      </View>
      {!hasSidebar && aircraftStrip}
      {Sheet && <Sheet aircraft={aircraft} onClose={() => setSheet(null)} />}
    </View>
  );
}
