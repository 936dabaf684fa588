import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Card} from '@/components/Card';
import {ShowAreaButton} from '@/components/ShowAreaButton';
import {Text} from '@/components/Text';
import {ValidityLine} from '@/components/ValidityLine';
import {describeSigmet} from '@/components/weather/describeSigmet';
import {RawMessage} from '@/components/weather/RawMessage';
import {useWeatherLocale} from '@/components/weather/useWeatherLocale';
import {
  getSigmetLabel,
  getSigmetRouteRelation,
  getSigmetValidity,
  isSigmetDuringFlight,
  summarizeSigmet,
} from '@/domain/weather/sigmets';
import type {Sigmet} from '@/generated';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useNow} from '@/hooks/useNow';

export function SigmetCard({sigmet}: {sigmet: Sigmet}): ReactElement {
  const {t, formatters} = useWeatherLocale();
  const nowMs = useNow();
  const {legs} = useActiveRoute();
  const relation = getSigmetRouteRelation(sigmet, legs);
  const {levels, sequenceNumber} = summarizeSigmet(sigmet.raw);
  const {fromMs, toMs} = getSigmetValidity(sigmet);

  return (
    <Card role="article" aria-label={getSigmetLabel(sigmet)} className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text role="heading" className="flex-1 font-semibold">
          {describeSigmet(sigmet, t)}
        </Text>
        <Text className="text-xs text-secondary">
          {sigmet.firCode} {sequenceNumber}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {relation !== 'OFF_ROUTE' && (
          <Badge
            label={t(`sigmet.relation.${relation}`)}
            tone={relation === 'ON_ROUTE' ? 'danger' : 'caution'}
          />
        )}
        {relation !== 'OFF_ROUTE' && isSigmetDuringFlight(sigmet, legs) && (
          <Badge label={t('sigmet.duringFlight')} tone="danger" />
        )}
        {levels && <Badge label={levels} />}
      </View>
      <RawMessage text={sigmet.raw} />
      <ValidityLine
        text={t('valid', {
          from: formatters.formatUtcDateTime(fromMs, nowMs),
          to: formatters.formatUtcDateTime(toMs, nowMs),
        })}
      />
      {sigmet.geometry && (
        <ShowAreaButton
          geometry={sigmet.geometry}
          label={getSigmetLabel(sigmet)}
        />
      )}
    </Card>
  );
}
