import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import {Text} from '@/components/Text';
import type {FileRoute} from '@/domain/flightPlan/flightPlan';

interface RouteChoiceProps {
  routes: FileRoute[];
  routeIndex: number;
  onChange: (routeIndex: number) => void;
}

export function RouteChoice({
  routes,
  routeIndex,
  onChange,
}: RouteChoiceProps): ReactElement {
  const {t} = useTranslation('flightPlan');

  return (
    <View className="pt-3">
      <Text className="px-4 text-sm text-secondary">
        {t('severalRoutes', {count: routes.length})}
      </Text>
      <ChipRow>
        {routes.map((route, index) => (
          <Chip
            key={index}
            label={route.name ?? t('numberedRoute', {number: index + 1})}
            isSelected={index === routeIndex}
            onPress={() => onChange(index)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
