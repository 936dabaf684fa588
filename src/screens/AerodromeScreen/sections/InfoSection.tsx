import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/RowGroup';
import {getDisplayHost, isWebUrl} from '@/domain/aerodrome/links';
import {formatCoordinates} from '@/domain/coordinates/formatCoordinates';
import {getSunTimes} from '@/domain/sun';
import type {Aerodrome} from '@/generated';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

import {InfoRow} from '../components/InfoRow';
import {useOpenLink} from '../hooks/useOpenLink';
import {RunwayCard} from './RunwayCard';

export function InfoSection({aerodrome}: {aerodrome: Aerodrome}): ReactElement {
  const {t} = useTranslation('aerodrome');
  const {formatAltitude, formatLocalTime, formatLocalTimeValue} =
    useFormatters();
  const openLink = useOpenLink();
  const sunTimes = getSunTimes(aerodrome, useNow());
  const {elevationFt, website} = aerodrome;

  return (
    <>
      <RunwayCard runways={aerodrome.runways} />
      <RowGroup>
        <InfoRow
          label={t('info.icao')}
          value={aerodrome.icao ?? t('info.noIcao')}
        />
        <InfoRow
          label={t('info.elevation')}
          value={elevationFt === null ? null : formatAltitude(elevationFt)}
        />
        <InfoRow
          label={t('info.position')}
          value={formatCoordinates(aerodrome)}
        />
        <InfoRow
          label={t('info.registryNumber')}
          value={aerodrome.registryNo}
        />
        <InfoRow
          label={t('info.sunTimes')}
          value={
            sunTimes &&
            `${formatLocalTimeValue(sunTimes.sunriseMs)} / ${formatLocalTime(sunTimes.sunsetMs)}`
          }
        />
        {website !== null && isWebUrl(website) ? (
          <InfoRow
            label={t('info.website')}
            value={getDisplayHost(website)}
            onPress={() => openLink(website)}
          />
        ) : (
          <InfoRow label={t('info.website')} value={website} />
        )}
      </RowGroup>
    </>
  );
}
