import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Card} from '@/components/Card';
import {Text} from '@/components/Text';
import {ValidityLine} from '@/components/ValidityLine';
import {RawMessage} from '@/components/weather/RawMessage';
import {useWeatherLocale} from '@/components/weather/useWeatherLocale';
import type {Gamet} from '@/generated';
import {useNow} from '@/hooks/useNow';

export function GametCard({
  gamet: {area, raw, validFrom, validTo},
}: {
  gamet: Gamet;
}): ReactElement {
  const {t, formatters} = useWeatherLocale();
  const nowMs = useNow();
  const formatTime = (timeUtc: string): string =>
    formatters.formatUtcDateTime(Date.parse(timeUtc), nowMs);

  return (
    <Card role="article" aria-label={area} className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text role="heading" className="flex-1 font-semibold">
          {t('gamet.area', {area})}
        </Text>
        {validTo !== null && Date.parse(validTo) <= nowMs && (
          <Badge label={t('expired')} tone="caution" />
        )}
      </View>
      <RawMessage text={raw} />
      {validFrom !== null && validTo !== null && (
        <ValidityLine
          text={t('valid', {
            from: formatTime(validFrom),
            to: formatTime(validTo),
          })}
        />
      )}
    </Card>
  );
}
