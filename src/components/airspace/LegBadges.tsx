import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRouteAnalysis} from '@/hooks/useRouteAnalysis';

import {BadgeRow} from './BadgeRow';
import {useAnalysisBadges} from './useAnalysisBadges';

/** The conflicts, terrain result and unchecked parts of one leg of the active route. */
export function LegBadges({
  legIndex,
  className,
}: {
  legIndex: number;
  className?: string;
}): ReactElement | null {
  const {t} = useTranslation('airspace');
  const {getLegZoneBadges, getLegNoteBadges} = useAnalysisBadges();
  const analysis = useRouteAnalysis();
  const leg = analysis?.legs[legIndex];

  if (!analysis || !leg) {
    return null;
  }
  const zoneBadges = analysis.gaps.includes('NO_ZONES')
    ? [{label: t('leg.airspaceNotChecked'), tone: 'caution' as const}]
    : getLegZoneBadges(leg);
  return (
    <BadgeRow
      className={className}
      badges={[...zoneBadges, ...getLegNoteBadges(leg)]}
    />
  );
}
