import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Silhouette} from '@/domain/aircraft/aircraft';
import {useThemeColors} from '@/theme';

import {AircraftSilhouette} from './AircraftSilhouette';

export function AircraftTile({
  silhouette,
}: {
  silhouette: Silhouette;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="h-12 w-12 items-center justify-center rounded-control bg-brand-tint">
      <AircraftSilhouette
        silhouette={silhouette}
        size={34}
        color={colors.brand}
      />
    </View>
  );
}
