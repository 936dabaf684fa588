import type {ReactElement} from 'react';

import {Text} from '@/components/Text';
import type {Metar} from '@/domain/weather/decodeMetar';

import {describeMetar} from './describeReport';
import {MetarValues} from './MetarValues';
import {RawMessage} from './RawMessage';
import {UnrecognizedTokensNotice} from './UnrecognizedTokensNotice';
import {useWeatherLocale} from './useWeatherLocale';

export function MetarSection({metar}: {metar: Metar | null}): ReactElement {
  const locale = useWeatherLocale();
  if (!metar || metar.flags.includes('NIL')) {
    return (
      <>
        <Text className="text-sm text-secondary">
          {locale.t('metar.missing')}
        </Text>
        {metar && <RawMessage text={metar.raw} />}
      </>
    );
  }
  return (
    <>
      <MetarValues metar={metar} />
      <RawMessage text={metar.raw} />
      <UnrecognizedTokensNotice tokens={metar.unrecognizedTokens} />
      <Text className="text-sm text-secondary">
        {describeMetar(metar, locale)}
      </Text>
    </>
  );
}
