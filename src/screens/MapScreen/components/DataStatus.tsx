import {useAtomValue} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAerodromes} from '@/api/useAerodromes';
import {useNavPoints} from '@/api/useNavPoints';
import type {Resource} from '@/api/useResource';
import {useUsePlans} from '@/api/useUsePlans';
import {useZones} from '@/api/useZones';
import {mapLayersAtom} from '@/atoms/mapLayers';
import {CachedDataNotice} from '@/components/CachedDataNotice';
import {UncheckedLayersCaption} from '@/components/maps/UncheckedLayersCaption';
import {Notice} from '@/components/Notice';

const CLASS_NAME = 'mt-1 max-w-[420px] border border-outline';

function isMissing({asOfMs, data, failure}: Resource<unknown>): boolean {
  return asOfMs === null && (data !== undefined || failure !== null);
}

/** An empty map must never pass for empty airspace, so missing and outdated data is named. */
export function DataStatus(): ReactElement | null {
  const {t} = useTranslation(['map', 'common']);
  const {showsWeather} = useAtomValue(mapLayersAtom);
  const zones = useZones();
  const plans = useUsePlans();
  const datasets: Resource<unknown>[] = [
    zones,
    useAerodromes(),
    useNavPoints(),
  ];
  const refetch = (): void =>
    [plans, ...datasets].forEach(resource => resource.refetch());

  const missingDataset = datasets.find(isMissing);
  if (missingDataset) {
    const {failure} = missingDataset;
    const cause =
      failure === null
        ? t('common:resource.neverFetched')
        : t(`common:error.${failure}`);
    return (
      <Notice
        className={CLASS_NAME}
        tone={missingDataset === zones ? 'danger' : 'caution'}
        icon={CloudOff}
        message={t(
          missingDataset === zones
            ? 'status.notLoaded'
            : 'status.pointsNotLoaded',
          {cause},
        )}
        action={{label: t('common:retry'), onPress: refetch}}
      />
    );
  }
  if (zones.data === undefined) {
    return (
      <Notice
        className={CLASS_NAME}
        tone="brand"
        icon={Hourglass}
        message={t('status.loading')}
      />
    );
  }
  const outdated = [plans, ...datasets].find(
    ({failure, asOfMs}) => failure !== null && asOfMs !== null,
  );
  return outdated ? (
    <CachedDataNotice
      className={CLASS_NAME}
      resource={{...outdated, refetch}}
    />
  ) : (
    <UncheckedLayersCaption showsWeather={showsWeather} />
  );
}
