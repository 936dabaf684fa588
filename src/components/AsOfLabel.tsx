import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

import {Text} from './Text';

export function AsOfLabel({
  asOfMs,
}: {
  asOfMs: number | null;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatUtcDateTime} = useFormatters();
  const nowMs = useNow();

  if (asOfMs === null) {
    return null;
  }
  return (
    <Text isTabular className="px-2 text-xs text-secondary">
      {t('asOf', {time: formatUtcDateTime(asOfMs, nowMs)})}
    </Text>
  );
}
