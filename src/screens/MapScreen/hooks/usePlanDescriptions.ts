import {useTranslation} from 'react-i18next';

import {useUsePlans} from '@/api/useUsePlans';
import type {PlanOption} from '@/domain/airspace';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

interface PlanDescriptions {
  /** `08:00–06:00Z`, or why the plan does not apply. */
  getSummary: (option: PlanOption) => string;
  /** The validity with its dates, followed by the status. */
  getDetails: (option: PlanOption) => string;
}

export function usePlanDescriptions(): PlanDescriptions {
  const {t} = useTranslation('map');
  const {formatUtcRange, formatUtcTimestamp} = useFormatters();
  const nowMs = useNow();
  const {asOfMs, failure} = useUsePlans();
  // Only a successful request shows that a missing plan is unpublished.
  const missingPlanText = t(
    asOfMs !== null && failure === null
      ? 'plan.notPublished'
      : 'plan.notLoaded',
  );

  return {
    getSummary: ({plan, isSuperseded, fromMs, toMs}) => {
      if (plan === null) {
        return missingPlanText;
      }
      return isSuperseded ? t('plan.superseded') : formatUtcRange(fromMs, toMs);
    },
    getDetails: ({plan, isSuperseded, fromMs, toMs}) => {
      const validity = [fromMs, toMs]
        .map(timeMs => formatUtcTimestamp(timeMs, nowMs))
        .join(' – ');
      if (plan === null) {
        return `${validity} · ${missingPlanText}`;
      }
      return isSuperseded
        ? `${validity} · ${t('plan.supersededBy')}`
        : validity;
    },
  };
}
