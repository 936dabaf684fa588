import {useAtomValue} from 'jotai';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {fleetAtom} from '@/atoms/aircraft';
import {activeRouteAtom} from '@/atoms/route';
import {Badge} from '@/components/Badge';
import {Card} from '@/components/Card';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {calculateLegs, calculateTotals} from '@/domain/route/legs';
import {resolvePerformance} from '@/domain/route/performance';
import type {Route} from '@/domain/route/route';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

interface SavedRouteCardProps {
  route: Route;
  onPress: () => void;
  onOptionsPress: () => void;
}

export function SavedRouteCard({
  route,
  onPress,
  onOptionsPress,
}: SavedRouteCardProps): ReactElement {
  const {t} = useTranslation('planner');
  const {formatTotals, formatLocalDay} = useFormatters();
  const nowMs = useNow();
  const isActive = useAtomValue(activeRouteAtom).id === route.id;
  const {aircraft, cruiseKt} = resolvePerformance(
    route,
    useAtomValue(fleetAtom),
  );
  const updatedMs = Date.parse(route.updatedAt);
  const totals = useMemo(
    () => calculateTotals(calculateLegs(route, cruiseKt, updatedMs)),
    [route, cruiseKt, updatedMs],
  );
  const details = [aircraft?.registration, formatLocalDay(updatedMs, nowMs)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card className="mb-3 flex-row p-0">
      <Touchable className="flex-1 gap-1 py-3.5 pl-4" onPress={() => onPress()}>
        <Text className="font-bold text-lg">{route.name}</Text>
        <Text numberOfLines={2} className="text-secondary">
          {route.points.map(point => point.label).join(' → ')}
        </Text>
        <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text isTabular className="font-semibold">
            {formatTotals(totals)}
          </Text>
          <Text className="text-sm text-secondary">{details}</Text>
          {isActive && <Badge tone="brand" label={t('saved.inPlanner')} />}
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        color="secondary"
        className="m-1"
        label={t('saved.options', {name: route.name})}
        onPress={onOptionsPress}
      />
    </Card>
  );
}
