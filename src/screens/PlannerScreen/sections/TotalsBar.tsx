import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {MIN_POINT_COUNT} from '@/domain/route/limits';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useFormatters} from '@/hooks/useFormatters';
import {useShowOnMap} from '@/hooks/useShowOnMap';

export function TotalsBar({onSave}: {onSave: () => void}): ReactElement {
  const {t} = useTranslation(['planner', 'common']);
  const {formatTotals} = useFormatters();
  const {route, totals} = useActiveRoute();
  const showOnMap = useShowOnMap();
  const isComplete = route.points.length >= MIN_POINT_COUNT;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        {isComplete && (
          <Text isTabular className="font-bold text-lg">
            {formatTotals(totals)}
          </Text>
        )}
        <Text className="text-xs text-secondary">
          {isComplete ? t('noWindCorrection') : t('validation.tooFewPoints')}
        </Text>
      </View>
      <Button
        size="small"
        className="min-h-12"
        variant="secondary"
        label={t('common:save')}
        disabled={!isComplete}
        onPress={onSave}
      />
      <Button
        size="small"
        className="min-h-12"
        label={t('confirm')}
        disabled={!isComplete}
        onPress={() => showOnMap({kind: 'route'})}
      />
    </View>
  );
}
