import {arePlansCurrent} from '@/domain/airspace';
import {findLowestClearance} from '@/domain/briefing/lowestClearance';
import {findSourceGap} from '@/domain/briefing/sourceGap';
import {
  getTerminalEnd,
  listConflicts,
} from '@/domain/briefing/terminalCrossings';
import type {Crossing, RouteAnalysis} from '@/domain/routeAnalysis';

import type {Briefing} from '../hooks/useBriefing';
import type {BriefingLocale} from '../hooks/useBriefingLocale';
import {
  createSummaryRow,
  describeSourceGap,
  type Finding,
  type SummaryRow,
} from './summaryRow';

/** `ATZ EPKA at take-off`, or `EPTS7 on leg 1 at 08:12Z` */
export function describeCrossing(
  crossing: Crossing,
  analysis: RouteAnalysis,
  {t, formatters}: BriefingLocale,
): string {
  return t(
    `airspace.crossing.${getTerminalEnd(crossing, analysis.legs) ?? 'EN_ROUTE'}`,
    {
      zone: crossing.zone.name,
      leg: crossing.legIndex + 1,
      time: formatters.formatUtcTime(crossing.entryMs),
    },
  );
}

/** Why the use plans on this phone may not be the current ones. */
export function describePlansGap(
  {sources, analysis, nowMs}: Briefing,
  locale: BriefingLocale,
): string | null {
  const gap = findSourceGap(sources.plans, asOfMs =>
    arePlansCurrent(asOfMs, nowMs),
  );
  if (gap !== null) {
    return locale.t('airspace.plansGap', {
      reason: describeSourceGap(gap, nowMs, locale),
    });
  }
  return analysis.gaps.includes('SUPERSEDED_PLAN')
    ? locale.t('airspace.superseded')
    : null;
}

/** Why the route check is incomplete, apart from single zones whose status is unknown. */
export function listAirspaceGaps(
  briefing: Briefing,
  locale: BriefingLocale,
): string[] {
  const {analysis, sources, nowMs} = briefing;
  const zonesGap = describeSourceGap(
    findSourceGap(sources.zones),
    nowMs,
    locale,
  );
  if (zonesGap !== null) {
    return [zonesGap];
  }
  return [
    describePlansGap(briefing, locale),
    ...analysis.gaps
      .filter(
        gap =>
          gap !== 'UNKNOWN_ZONES' &&
          gap !== 'OUTDATED_PLAN' &&
          gap !== 'SUPERSEDED_PLAN',
      )
      .map(gap => locale.t(`airspace.gap.${gap}`)),
  ].filter(reason => reason !== null);
}

function getAirspaceFinding(
  analysis: RouteAnalysis,
  locale: BriefingLocale,
): Finding {
  const {t} = locale;
  const first =
    listConflicts(analysis.legs)[0] ??
    analysis.legs
      .flatMap(leg => leg.crossings)
      .find(crossing => crossing.severity === 'CAUTION');
  if (first === undefined) {
    return {
      title: t('airspace.none'),
      details: [t('airspace.noneDetail')],
      tone: 'success',
    };
  }
  const details = [
    t('airspace.first', {crossing: describeCrossing(first, analysis, locale)}),
  ];
  return first.severity === 'CONFLICT'
    ? {
        title: t('airspace.conflicts', {count: analysis.conflictZoneIds.size}),
        details,
        tone: 'danger',
      }
    : {
        title: t('airspace.cautions', {count: analysis.cautionZoneIds.size}),
        details,
        tone: 'caution',
      };
}

export function describeAirspace(
  briefing: Briefing,
  locale: BriefingLocale,
): SummaryRow {
  const {analysis} = briefing;
  const unknownNames = new Set(
    analysis.legs
      .flatMap(leg => leg.crossings)
      .filter(({zone}) => analysis.unknownZoneIds.has(zone.id))
      .map(({zone}) => zone.name),
  );
  return createSummaryRow(
    'airspace',
    getAirspaceFinding(analysis, locale),
    [
      ...listAirspaceGaps(briefing, locale),
      unknownNames.size > 0 &&
        !analysis.gaps.includes('NO_PLAN') &&
        locale.t('airspace.unknownZones', {
          zones: [...unknownNames].join(', '),
        }),
    ],
    locale,
  );
}

export function describeTerrain(
  {analysis, isTerrainLoading}: Briefing,
  locale: BriefingLocale,
): SummaryRow {
  const {t, formatters, badges} = locale;
  const checkedLegs = analysis.legs.filter(leg => leg.clearance !== 'UNKNOWN');
  const badge = badges.getTerrainBadge({...analysis, legs: checkedLegs});
  const lowest = findLowestClearance(analysis.legs);
  const missingLegNumbers = analysis.legs
    .filter(leg => leg.msaFt === null)
    .map(({leg}) => leg.index + 1);
  const details = lowest
    ? [
        t(lowest.heightFt > 0 ? 'terrain.lowest' : 'terrain.belowTerrain', {
          // Rounded down, so that the clearance is never overstated.
          height: formatters.formatAltitude(
            Math.abs(Math.floor(lowest.heightFt / 10) * 10),
          ),
          leg: lowest.legIndex + 1,
        }),
      ]
    : [];
  return createSummaryRow(
    'terrain',
    {
      title: badge?.label ?? t('terrain.aboveMsa'),
      details,
      tone: badge?.tone ?? 'success',
    },
    [
      missingLegNumbers.length > 0 &&
        (isTerrainLoading
          ? t('gap.LOADING')
          : t('terrain.missing', {
              count: missingLegNumbers.length,
              legs: missingLegNumbers.join(', '),
            })),
    ],
    locale,
  );
}
