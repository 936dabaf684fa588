import {useTranslation} from 'react-i18next';

import {
  type AirspaceResult,
  type LegAnalysis,
  MIN_HEIGHT_FT,
  type RouteAnalysis,
} from '@/domain/routeAnalysis';
import {useFormatters} from '@/hooks/useFormatters';

import type {BadgeContent} from './tones';

export interface AnalysisBadges {
  /** The worst airspace result of the route. */
  getAirspaceBadge(result: AirspaceResult): BadgeContent;
  /** The worst terrain result of the route; null if every leg is at or above its MSA. */
  getTerrainBadge(analysis: RouteAnalysis): BadgeContent | null;
  /** The leg's conflicts by name, and the counts of its unknown zones and cautions. */
  getLegZoneBadges(leg: LegAnalysis): BadgeContent[];
  /** The leg's terrain result, and what was not checked on it. */
  getLegNoteBadges(leg: LegAnalysis): BadgeContent[];
}

const MAX_NAMED_CONFLICT_COUNT = 3;

export function useAnalysisBadges(): AnalysisBadges {
  const {t} = useTranslation('airspace');
  const {formatAltitude, formatAltitudeValue} = useFormatters();

  return {
    getAirspaceBadge({conflictZoneIds, cautionZoneIds, gaps}) {
      if (conflictZoneIds.size > 0) {
        return {
          label: t('summary.conflicts', {count: conflictZoneIds.size}),
          tone: 'danger',
        };
      }
      if (gaps.length > 0) {
        return {
          label: t(
            gaps.includes('NO_ZONES')
              ? 'summary.notChecked'
              : 'summary.partlyChecked',
          ),
          tone: 'caution',
        };
      }
      if (cautionZoneIds.size > 0) {
        return {
          label: t('summary.cautions', {count: cautionZoneIds.size}),
          tone: 'caution',
        };
      }
      return {label: t('summary.noConflicts'), tone: 'success'};
    },
    getTerrainBadge({legs}) {
      const [tooLowCount, belowMsaCount, unknownCount] = (
        ['TOO_LOW', 'BELOW_MSA', 'UNKNOWN'] as const
      ).map(
        clearance => legs.filter(leg => leg.clearance === clearance).length,
      );
      if (tooLowCount > 0) {
        return {
          label: t('summary.tooLow', {count: tooLowCount}),
          tone: 'danger',
        };
      }
      if (unknownCount > 0) {
        return {label: t('leg.terrainNotChecked'), tone: 'caution'};
      }
      return belowMsaCount > 0
        ? {
            label: t('summary.belowMsa', {count: belowMsaCount}),
            tone: 'caution',
          }
        : null;
    },
    getLegZoneBadges({crossings}) {
      const [conflictNames, unknownNames, cautionNames] = (
        ['CONFLICT', 'UNKNOWN', 'CAUTION'] as const
      ).map(severity => [
        ...new Set(
          crossings
            .filter(crossing => crossing.severity === severity)
            .map(crossing => crossing.zone.name),
        ),
      ]);
      const hiddenCount = conflictNames.length - MAX_NAMED_CONFLICT_COUNT;
      return [
        ...toBadges('danger', [
          ...conflictNames.slice(0, MAX_NAMED_CONFLICT_COUNT),
          hiddenCount > 0 && t('leg.moreConflicts', {count: hiddenCount}),
        ]),
        ...toBadges('caution', [
          unknownNames.length > 0 &&
            t('summary.unknown', {count: unknownNames.length}),
          cautionNames.length > 0 &&
            t('summary.cautions', {count: cautionNames.length}),
        ]),
      ];
    },
    getLegNoteBadges({clearance, msaFt, leavesFir, isAboveFl095, leg}) {
      return [
        ...toBadges('danger', [
          clearance === 'TOO_LOW' &&
            t('leg.tooLow', {height: formatAltitude(MIN_HEIGHT_FT)}),
        ]),
        ...toBadges('caution', [
          msaFt !== null &&
            leg.altitudeFt < msaFt &&
            t('leg.belowMsa', {msa: formatAltitudeValue(msaFt)}),
          msaFt === null && t('leg.terrainNotChecked'),
          leavesFir && t('leg.outsideFir'),
          isAboveFl095 && t('leg.aboveFl095'),
        ]),
      ];
    },
  };
}

function toBadges(
  tone: BadgeContent['tone'],
  labels: (string | false)[],
): BadgeContent[] {
  return labels.filter(label => label !== false).map(label => ({label, tone}));
}
