import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '@/components/Card';
import {Text} from '@/components/Text';
import {layOutRunways} from '@/domain/aerodrome/runwayLayout';
import type {Runway} from '@/generated';
import {useFormatters} from '@/hooks/useFormatters';

import {RunwayDiagram} from '../components/RunwayDiagram';

export function RunwayCard({runways}: {runways: Runway[]}): ReactElement {
  const {t} = useTranslation('aerodrome');
  const {formatNumber} = useFormatters();
  const shapes = layOutRunways(runways);

  return (
    <Card className="flex-row items-center gap-4">
      {shapes.length > 0 && <RunwayDiagram shapes={shapes} />}
      <View className="flex-1 gap-2.5">
        {runways.length === 0 && (
          <Text className="text-secondary">{t('info.noRunways')}</Text>
        )}
        {runways.map(({designator, lengthM, surface}, index) => (
          <View key={index}>
            <Text className="font-bold text-lg">
              {designator.replace('/', ' / ')}
            </Text>
            <Text className="text-sm text-secondary">
              {[
                lengthM && `${formatNumber(lengthM)} m`,
                t(`surface.${surface}`),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
