import {describeNotamGap} from '@/components/notam/describeNotam';
import {CATEGORY_TONES} from '@/components/weather/categoryStyle';
import {describeSigmet} from '@/components/weather/describeSigmet';
import type {PassingWeather} from '@/domain/briefing/routeWeather';
import {findSourceGap, type SourceState} from '@/domain/briefing/sourceGap';
import {splitFirWide} from '@/domain/notam/notamList';
import {getWorstCategory} from '@/domain/weather/flightCategory';
import {isWeatherListCurrent} from '@/domain/weather/freshness';

import type {Briefing} from '../hooks/useBriefing';
import type {BriefingLocale} from '../hooks/useBriefingLocale';
import {
  createSummaryRow,
  describeSourceGap,
  type SummaryRow,
} from './summaryRow';

function describeWeatherGap(
  source: SourceState,
  nowMs: number,
  locale: BriefingLocale,
): string | null {
  const gap = findSourceGap(source, asOfMs =>
    isWeatherListCurrent(asOfMs, nowMs),
  );
  return describeSourceGap(gap, nowMs, locale);
}

/** `EPLL · At times: Marginal` */
export function describePassingWeather(
  {station, category, isTemporary}: PassingWeather,
  {translateWeather}: BriefingLocale,
): string {
  const name = translateWeather(`category.${category}`);
  return `${station.icao} · ${isTemporary ? translateWeather('taf.atTimes', {category: name}) : name}`;
}

export function describeWeather(
  {weather, sources, nowMs}: Briefing,
  locale: BriefingLocale,
): SummaryRow {
  const {t, translateWeather} = locale;
  const known = weather.filter(item => item.category !== 'UNKNOWN');
  const unknownCodes = weather
    .filter(item => item.category === 'UNKNOWN')
    .map(item => item.station.icao);
  const category = getWorstCategory(known.map(item => item.category));
  const finding = {
    title: t('weather.category', {
      category: translateWeather(`category.${category}`),
      count: known.filter(item => item.category === category).length,
    }),
    details:
      category === 'VMC'
        ? [known.map(item => item.station.icao).join(' · ')]
        : known
            .filter(item => item.category !== 'VMC')
            .map(item => describePassingWeather(item, locale)),
    tone: CATEGORY_TONES[category],
  };
  const sourceGap =
    describeWeatherGap(sources.metar, nowMs, locale) ??
    describeWeatherGap(sources.taf, nowMs, locale);
  const coverageGaps = [
    weather.length === 0 && t('weather.noStations'),
    unknownCodes.length > 0 &&
      t('weather.uncovered', {stations: unknownCodes.join(', ')}),
  ];
  return createSummaryRow(
    'weather',
    finding,
    sourceGap === null ? coverageGaps : [sourceGap],
    locale,
  );
}

export function describeSigmets(
  {sigmets, sources, analysis, nowMs}: Briefing,
  locale: BriefingLocale,
): SummaryRow {
  const {t, translateWeather} = locale;
  const details = sigmets.map(({sigmet, relation}) => {
    const hazard = describeSigmet(sigmet, translateWeather);
    return relation === 'UNKNOWN_AREA'
      ? t('sigmet.unknownArea', {hazard})
      : hazard;
  });
  return createSummaryRow(
    'sigmet',
    sigmets.length > 0
      ? {
          title: t('sigmet.found', {count: sigmets.length}),
          details,
          tone: 'danger',
        }
      : {
          title: t('sigmet.none'),
          details: [t('sigmet.noneDetail')],
          tone: 'success',
        },
    [
      describeWeatherGap(sources.sigmet, nowMs, locale),
      analysis.gaps.includes('OUTSIDE_FIR') && t('airspace.gap.OUTSIDE_FIR'),
    ],
    locale,
  );
}

export function describeNotams(
  {notams, unreadNotamCount, notamGap, sources, nowMs}: Briefing,
  locale: BriefingLocale,
): SummaryRow {
  const {t, translateNotam} = locale;
  const firWideCount = splitFirWide(notams).firWideItems.length;
  const counts = [
    unreadNotamCount > 0
      ? t('notam.unread', {count: unreadNotamCount})
      : t('notam.allRead'),
    ...(firWideCount > 0 ? [t('notam.firWide', {number: firWideCount})] : []),
  ];
  const gapReason =
    notamGap?.reason === 'NOT_LOADED'
      ? describeSourceGap(findSourceGap(sources.notam), nowMs, locale)
      : notamGap && describeNotamGap(notamGap, translateNotam);
  return createSummaryRow(
    'notam',
    notams.length > 0
      ? {
          title: t('notam.found', {count: notams.length}),
          details: [counts.join(' · ')],
          tone: 'caution',
        }
      : {
          title: t('notam.none'),
          details: [t('notam.noneDetail')],
          tone: 'success',
        },
    [gapReason],
    locale,
  );
}
