import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Text} from '@/components/Text';
import {getFlightWindow} from '@/domain/route/proximity';
import {overlapsWindow, type TimeWindow} from '@/domain/time';
import type {Taf} from '@/domain/weather/decodeTaf';
import {buildForecastTimeline} from '@/domain/weather/forecast';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useNow} from '@/hooks/useNow';

import {describeTaf} from './describeReport';
import {PassingForecast} from './PassingForecast';
import {RawMessage} from './RawMessage';
import {TafTimeline} from './TafTimeline';
import {UnrecognizedTokensNotice} from './UnrecognizedTokensNotice';
import {useWeatherLocale} from './useWeatherLocale';

export function TafSection({
  taf,
  passingWindow,
}: {
  taf: Taf;
  passingWindow?: TimeWindow;
}): ReactElement {
  const locale = useWeatherLocale();
  const {t} = locale;
  const nowMs = useNow();
  const flightWindow = getFlightWindow(useActiveRoute().legs);
  const segments = buildForecastTimeline(taf);
  const isFlightOutlined =
    flightWindow !== null &&
    segments.some(segment => overlapsWindow(segment, flightWindow));

  return (
    <View className="gap-2 border-t border-border pt-3">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text className="font-semibold">{t('taf.title')}</Text>
        {taf.validity && taf.validity.toMs <= nowMs && (
          <Badge label={t('expired')} tone="caution" />
        )}
        {isFlightOutlined && (
          <Text className="grow text-right text-xs text-secondary">
            {t('taf.flightOutlined')}
          </Text>
        )}
      </View>
      {taf.flags.includes('CNL') && (
        <Text className="text-sm text-caution">{t('taf.cancelled')}</Text>
      )}
      {taf.flags.includes('NIL') && (
        <Text className="text-sm text-secondary">{t('taf.missing')}</Text>
      )}
      {segments.length > 0 && (
        <TafTimeline
          segments={segments}
          outlinedWindow={isFlightOutlined ? flightWindow : null}
        />
      )}
      {segments.length > 0 && passingWindow && (
        <PassingForecast taf={taf} passingWindow={passingWindow} />
      )}
      {describeTaf(taf, locale).map(({period, text}, index) => (
        <View key={index} accessible className="flex-row gap-2">
          <Text isTabular className="min-w-[52px] font-semibold text-sm">
            {period}
          </Text>
          <Text className="flex-1 text-sm">{text}</Text>
        </View>
      ))}
      <RawMessage text={taf.raw} />
      <UnrecognizedTokensNotice tokens={taf.unrecognizedTokens} />
    </View>
  );
}
