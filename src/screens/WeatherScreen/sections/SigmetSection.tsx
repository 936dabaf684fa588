import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type {ReactElement, ReactNode} from 'react';

import type {Resource} from '@/api/useResource';
import {DataFooter} from '@/components/DataFooter';
import {NotCheckedMessage} from '@/components/NotCheckedMessage';
import {Notice} from '@/components/Notice';
import {ResourceView} from '@/components/ResourceView';
import {ScrollContent} from '@/components/ScrollContent';
import {StateMessage} from '@/components/StateMessage';
import {useWeatherLocale} from '@/components/weather/useWeatherLocale';
import {isWeatherListCurrent} from '@/domain/weather/freshness';
import {listUnexpiredSigmets} from '@/domain/weather/sigmets';
import type {SigmetsResponse} from '@/generated';
import {useNow} from '@/hooks/useNow';

import {SigmetCard} from '../components/SigmetCard';

export function SigmetSection({
  resource,
}: {
  resource: Resource<SigmetsResponse>;
}): ReactElement {
  const {t, formatters} = useWeatherLocale();
  const nowMs = useNow();

  function renderSigmets(response: SigmetsResponse): ReactNode {
    const sigmets = listUnexpiredSigmets(response.sigmets, nowMs);
    const isCurrent = isWeatherListCurrent(resource.asOfMs, nowMs);
    const time =
      resource.asOfMs === null
        ? ''
        : formatters.formatUtcDateTime(resource.asOfMs, nowMs);
    if (sigmets.length === 0 && (!isCurrent || resource.failure)) {
      return (
        <NotCheckedMessage
          title={t('sigmet.notChecked')}
          message={t('outdatedList', {time})}
          onRetry={resource.refetch}
        />
      );
    }
    return (
      <ScrollContent>
        {!isCurrent && <Notice message={t('outdatedList', {time})} />}
        {sigmets.length === 0 && (
          <StateMessage
            icon={CloudSun}
            title={t('sigmet.emptyTitle')}
            message={t('sigmet.emptyMessage', {time})}
          />
        )}
        {sigmets.map(sigmet => (
          <SigmetCard key={sigmet.id} sigmet={sigmet} />
        ))}
        <DataFooter />
      </ScrollContent>
    );
  }

  return (
    <ResourceView resource={resource} notCheckedTitle={t('sigmet.notChecked')}>
      {renderSigmets}
    </ResourceView>
  );
}
