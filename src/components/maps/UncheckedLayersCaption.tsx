import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useNotams} from '@/api/useNotams';
import type {Resource} from '@/api/useResource';
import {useSigmets} from '@/api/useSigmets';
import {isWeatherListCurrent} from '@/domain/weather/freshness';
import {useArePlansOutdated} from '@/hooks/useArePlansOutdated';
import {useNotamAreaGap} from '@/hooks/useNotamAreaGap';
import {useNow} from '@/hooks/useNow';

import {MapCaption} from './MapCaption';

function hasResult({data, failure}: Resource<unknown>): boolean {
  return data !== undefined || failure !== null;
}

/** Names the layers whose source is missing or old, because they would otherwise look empty. */
export function UncheckedLayersCaption({
  showsWeather,
}: {
  showsWeather: boolean;
}): ReactElement | null {
  const {t} = useTranslation('map');

  const arePlansOutdated = useArePlansOutdated();
  const notams = useNotams();
  const notamGap = useNotamAreaGap();
  const sigmets = useSigmets(showsWeather);
  const nowMs = useNow();

  const layerNames = [
    arePlansOutdated && t('status.layers.plans'),
    hasResult(notams) && notamGap !== null && t('status.layers.notams'),
    showsWeather &&
      hasResult(sigmets) &&
      !isWeatherListCurrent(sigmets.asOfMs, nowMs) &&
      t('status.layers.sigmets'),
  ].filter(name => name !== false);

  return layerNames.length === 0 ? null : (
    <View pointerEvents="none" className="mt-1 items-start">
      <MapCaption
        tone="caution"
        text={t('status.unchecked', {layers: layerNames.join(', ')})}
      />
    </View>
  );
}
