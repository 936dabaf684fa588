import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AircraftSilhouette} from '@/components/AircraftSilhouette';
import type {Silhouette} from '@/domain/aircraft/aircraft';
import {useThemeColors} from '@/theme';

export const AIRCRAFT_MARKER_SIZE = 52;

interface Props {
  /** null draws a dot, because a stationary aircraft has no known direction. */
  silhouette: Silhouette | null;
  color: string;
}

export function AircraftMarkerView({silhouette, color}: Props): ReactElement {
  const {mapHalo} = useThemeColors();
  return (
    <View className="flex-1 items-center justify-center">
      {silhouette ? (
        <AircraftSilhouette
          silhouette={silhouette}
          size={AIRCRAFT_MARKER_SIZE}
          color={color}
          haloColor={mapHalo}
        />
      ) : (
        <View
          className="h-6 w-6 rounded-full border-4"
          style={{backgroundColor: color, borderColor: mapHalo}}
        />
      )}
    </View>
  );
}
