import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {VerticalLimits} from '@/domain/airspace';
import {useFormatters} from '@/hooks/useFormatters';

import {Text} from '../Text';

/** The ceiling over the floor, as on a chart. */
export function ZoneLimits({limits}: {limits: VerticalLimits}): ReactElement {
  const {t} = useTranslation('airspace');
  const {formatLimit} = useFormatters();
  const upper = formatLimit(limits.upperFt, limits.upperRef);
  const lower = formatLimit(limits.lowerFt, limits.lowerRef);

  return (
    <View
      accessible
      aria-label={t('limitsLabel', {lower, upper})}
      className="min-w-[62px] gap-px">
      <Text isTabular className="text-center font-semibold text-sm">
        {upper}
      </Text>
      <View className="h-px bg-foreground" />
      <Text isTabular className="text-center font-semibold text-sm">
        {lower}
      </Text>
    </View>
  );
}
