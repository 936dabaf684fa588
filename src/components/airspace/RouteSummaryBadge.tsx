import type {ReactElement} from 'react';

import {useRouteAnalysis} from '@/hooks/useRouteAnalysis';

import {Badge} from '../Badge';
import {useAnalysisBadges} from './useAnalysisBadges';

/** The worst airspace result of the active route. */
export function RouteSummaryBadge(): ReactElement | null {
  const {getAirspaceBadge} = useAnalysisBadges();
  const analysis = useRouteAnalysis();
  return analysis && <Badge {...getAirspaceBadge(analysis)} />;
}
