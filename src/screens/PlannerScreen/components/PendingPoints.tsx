import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {isFarFromPoland} from '@/domain/coordinates/coverage';
import {getDistanceNm} from '@/domain/geo';
import type {RoutePoint} from '@/domain/route/route';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useFormatters} from '@/hooks/useFormatters';

import {PointTitle} from './PointTitle';
import {RouteRail} from './RouteRail';

interface PendingPointsProps {
  points: RoutePoint[];
  onAdd: () => void;
}

/** Previews typed points, each with its distance from the one before. */
export function PendingPoints({
  points,
  onAdd,
}: PendingPointsProps): ReactElement {
  const {t} = useTranslation('planner');
  const {formatDistance} = useFormatters();
  const routePoints = useActiveRoute().route.points;
  return (
    <View className="gap-1">
      <Button
        size="small"
        label={t('input.addPoints', {count: points.length})}
        onPress={onAdd}
      />
      {points.some(isFarFromPoland) && <Notice message={t('farFromPoland')} />}
      <View>
        {points.map((point, index) => {
          const previous =
            points[index - 1] ?? routePoints[routePoints.length - 1];
          return (
            <View key={index} className="flex-row gap-3">
              <RouteRail
                hasIncomingLeg={index > 0}
                hasOutgoingLeg={index < points.length - 1}
              />
              <View className="min-h-11 flex-1 justify-center">
                <PointTitle point={point} />
              </View>
              {previous && (
                <Text isTabular className="self-center text-sm text-secondary">
                  {formatDistance(getDistanceNm(previous, point))}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}
