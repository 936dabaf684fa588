import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {Resource} from '@/api/useResource';
import {Badge} from '@/components/Badge';
import {DataFooter} from '@/components/DataFooter';
import {NotCheckedMessage} from '@/components/NotCheckedMessage';
import {ResourceView} from '@/components/ResourceView';
import {Skeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {useWeatherLocale} from '@/components/weather/useWeatherLocale';
import {getChartUsePeriod} from '@/domain/weather/freshness';
import type {SigwxResponse} from '@/generated';
import {useNow} from '@/hooks/useNow';

import {ZoomableImage} from '../components/ZoomableImage';

interface ChartSectionProps {
  resource: Resource<SigwxResponse>;
  /** The URI of the stored image. */
  image: UseQueryResult<string>;
}

export function ChartSection({
  resource,
  image,
}: ChartSectionProps): ReactElement {
  const {t, formatters} = useWeatherLocale();
  const nowMs = useNow();

  function renderChart({chart}: SigwxResponse): ReactNode {
    if (chart === null) {
      return (
        <NotCheckedMessage
          title={t('chart.notChecked')}
          message={t('chart.emptyMessage')}
          onRetry={resource.refetch}
        />
      );
    }
    if (image.data === undefined) {
      return image.isError ? (
        <NotCheckedMessage
          title={t('chart.notChecked')}
          message={t('chart.imageFailed')}
          onRetry={image.refetch}
        />
      ) : (
        <Skeleton cardCount={1} />
      );
    }
    const {fromMs, toMs} = getChartUsePeriod(chart.validUtc);
    return (
      <View className="flex-1 px-4 pt-3">
        <View className="flex-row items-center gap-2">
          <Text role="heading" className="shrink font-semibold">
            {t('chart.valid', {
              time: formatters.formatUtcDateTime(
                Date.parse(chart.validUtc),
                nowMs,
              ),
            })}
          </Text>
          {toMs <= nowMs && <Badge label={t('expired')} tone="caution" />}
        </View>
        <Text className="pb-3 text-sm text-secondary">
          {t('chart.usePeriod', {
            period: formatters.formatUtcRange(fromMs, toMs),
          })}
        </Text>
        <ZoomableImage uri={image.data} label={t('chart.title')} />
        <DataFooter />
      </View>
    );
  }

  return (
    <ResourceView resource={resource} notCheckedTitle={t('chart.notChecked')}>
      {renderChart}
    </ResourceView>
  );
}
