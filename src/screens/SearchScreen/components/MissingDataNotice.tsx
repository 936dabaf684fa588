import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAerodromes} from '@/api/useAerodromes';
import {useNavPoints} from '@/api/useNavPoints';
import {useZones} from '@/api/useZones';
import {Notice} from '@/components/Notice';

/** Keeps an empty result from reading as "no such zone" while a dataset is missing. */
export function MissingDataNotice(): ReactElement | null {
  const {t} = useTranslation(['search', 'common']);
  const missingResources = [useZones(), useAerodromes(), useNavPoints()].filter(
    ({asOfMs}) => asOfMs === null,
  );
  if (missingResources.length === 0) {
    return null;
  }
  return (
    <Notice
      className="mx-4 mt-2"
      message={t('incomplete')}
      action={{
        label: t('common:retry'),
        onPress: () => missingResources.forEach(resource => resource.refetch()),
      }}
    />
  );
}
