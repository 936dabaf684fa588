import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FuelStationCard} from '@/components/fuel/FuelStationCard';
import {AerodromeTitle} from '@/components/reports/AerodromeTitle';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {FuelStation} from '@/domain/fuel/stations';
import {useFormatters} from '@/hooks/useFormatters';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {useThemeColors} from '@/theme';

/** Opens the station's aerodrome. */
export function StationCard({
  station: {fuelPoint, aerodrome, distanceNm},
}: {
  station: FuelStation;
}): ReactElement {
  const navigation = useAppNavigation();
  const colors = useThemeColors();
  const {formatDistance} = useFormatters();

  const header = (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <AerodromeTitle aerodrome={aerodrome} />
      </View>
      {distanceNm !== null && (
        <Text isTabular className="font-medium text-sm text-secondary">
          {formatDistance(distanceNm, 0)}
        </Text>
      )}
      <ChevronRight size={18} color={colors.secondary} />
    </View>
  );

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Aerodrome', {aerodromeId: aerodrome.id})
      }>
      <FuelStationCard fuelPoint={fuelPoint} header={header} />
    </Touchable>
  );
}
