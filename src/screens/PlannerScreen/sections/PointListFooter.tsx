import Layers from 'lucide-react-native/icons/layers-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RouteSummaryBadge} from '@/components/airspace/RouteSummaryBadge';
import {DataFooter} from '@/components/DataFooter';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {useThemeColors} from '@/theme';

export function PointListFooter({hasLegs}: {hasLegs: boolean}): ReactElement {
  const {t} = useTranslation('planner');
  const navigation = useAppNavigation();
  const colors = useThemeColors();
  if (!hasLegs) {
    return (
      <Text className="pl-11 pr-4 text-secondary">{t('nextPointHint')}</Text>
    );
  }
  return (
    <View className="mx-4 mt-2 border-t border-border">
      <ListRow
        title={t('airspaceOnRoute')}
        leading={<Layers size={20} color={colors.foreground} />}
        trailing={<RouteSummaryBadge />}
        onPress={() => navigation.navigate('RouteAirspace')}
      />
      <DataFooter />
    </View>
  );
}
