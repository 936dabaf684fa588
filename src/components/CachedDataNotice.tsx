import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Resource} from '@/api/useResource';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

import {Notice} from './Notice';

/** Says that saved data is shown, and how old it is. Renders nothing while refreshes succeed. */
export function CachedDataNotice({
  resource,
  className,
}: {
  resource: Resource<unknown>;
  className?: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatUtcDateTime} = useFormatters();
  const nowMs = useNow();

  if (resource.failure === null || resource.asOfMs === null) {
    return null;
  }
  const messageKey =
    resource.failure === 'NETWORK'
      ? 'resource.offlineCached'
      : 'resource.failedCached';
  return (
    <Notice
      icon={CloudOff}
      className={className}
      message={t(messageKey, {time: formatUtcDateTime(resource.asOfMs, nowMs)})}
      action={{label: t('retry'), onPress: resource.refetch}}
    />
  );
}
