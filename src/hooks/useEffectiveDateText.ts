import {useTranslation} from 'react-i18next';

import {useFormatters} from './useFormatters';
import {useNow} from './useNow';

/** The returned function turns YYYY-MM-DD into "Effective 24 Dec 2026". */
export function useEffectiveDateText(): (
  effectiveDate: string | null,
) => string | undefined {
  const {t} = useTranslation('aip');
  const {formatUtcDate} = useFormatters();
  const nowMs = useNow();
  return effectiveDate =>
    effectiveDate === null
      ? undefined
      : t('effective', {date: formatUtcDate(Date.parse(effectiveDate), nowMs)});
}
