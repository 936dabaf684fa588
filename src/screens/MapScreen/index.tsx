import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MainMenu} from './sections/MainMenu';
import {PlanningMap} from './sections/PlanningMap';

export default function MapScreen(): ReactElement {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;

  return (
    <View
      className={
        isLandscape ? 'flex-1 flex-row-reverse bg-surface' : 'flex-1 bg-surface'
      }
      style={{paddingRight: insets.right}}>
      <View className="flex-1">
        <PlanningMap bottomInset={isLandscape ? insets.bottom : 0} />
      </View>
      <MainMenu isRail={isLandscape} />
    </View>
  );
}
