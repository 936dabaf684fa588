import {
  describeValidity,
  getNotamTitle,
} from '@/components/notam/describeNotam';
import {getLocalizedNotam} from '@/domain/notam/notamList';
import {getLegTitle} from '@/domain/route/legs';
import {getRouteTitle} from '@/domain/route/route';
import {getUtcClock} from '@/domain/time';

import {type Briefing, SOURCE_NAMES} from '../hooks/useBriefing';
import type {BriefingLocale} from '../hooks/useBriefingLocale';
import {describePassingWeather} from './describeConditions';
import {describeCrossing} from './describeRouteCheck';
import {describeSummary} from './describeSummary';
import {TOPICS} from './summaryRow';

const DISCLAIMER_KEYS = [
  'unofficial',
  'supplementary',
  'verify',
  'notOperational',
] as const;

/** Always with the date, because the text is read later. */
function formatTimestamp(timeMs: number): string {
  return getUtcClock(timeMs).format('YYYY-MM-DD HH:mm[Z]');
}

function formatHeader(
  {flight, analysis, nowMs}: Briefing,
  {t, formatters}: BriefingLocale,
): string {
  const [takeOff, arrival] = [analysis.window.fromMs, analysis.window.toMs].map(
    timeMs =>
      `${formatTimestamp(timeMs)} (${formatters.formatLocalTime(timeMs)})`,
  );
  return [
    t('share.title', {route: getRouteTitle(flight.route)}),
    t('share.created', {time: formatTimestamp(nowMs)}),
    t('share.takeOff', {time: takeOff}),
    t('share.arrival', {time: arrival}),
    [
      flight.aircraft?.registration,
      formatters.formatSpeed(flight.cruiseKt),
      formatters.formatTotals(flight.totals),
      t('share.noWind'),
    ]
      .filter(Boolean)
      .join(' · '),
  ].join('\n');
}

function listNavigationLog(
  {analysis}: Briefing,
  {t, formatters}: BriefingLocale,
): string[] {
  return analysis.legs.map(({leg, msaFt}) =>
    [
      `${leg.index + 1}. ${getLegTitle(leg)}`,
      formatters.formatCourse(leg.courseMagDeg),
      formatters.formatDistance(leg.distanceNm),
      formatters.formatAltitude(leg.altitudeFt),
      msaFt === null
        ? t('terrain.noMsa')
        : `MSA ${formatters.formatAltitude(msaFt)}`,
      formatters.formatMinutes(leg.timeMin),
      `ETA ${formatters.formatUtcTime(leg.endMs)}`,
    ].join(' · '),
  );
}

function listCrossings({analysis}: Briefing, locale: BriefingLocale): string[] {
  const {translateAirspace, formatters, zoneText} = locale;
  return analysis.legs.flatMap(({leg, crossings}) =>
    crossings.flatMap(crossing => {
      const {severity, zone, volume, activity} = crossing;
      if (severity === 'CLEAR') {
        return [];
      }
      const label = translateAirspace(
        severity === 'ADVISORY' ? 'reason.ADVISORY' : `severity.${severity}`,
      );
      return [
        `${label}: ${describeCrossing(crossing, analysis, locale)}`,
        formatters.formatLimits(zone),
        volume
          ? zoneText.describeVolume(volume, zone, leg.endMs)
          : zoneText.describeReason(activity.reason, leg.endMs),
      ].join(' · ');
    }),
  );
}

function listNotams(
  {notams, nowMs}: Briefing,
  {translateNotam, formatters}: BriefingLocale,
): string[] {
  return notams.flatMap(({notam}) => {
    const {id, text} = getLocalizedNotam(notam, formatters.language);
    return [
      `${id} ${getNotamTitle(notam, translateNotam)}`,
      describeValidity(notam, translateNotam, formatters, nowMs),
      `${text}\n`,
    ];
  });
}

/** The briefing and the navigation log as plain text. A section without lines is left out; the summary says why. */
export function formatBriefingText(
  briefing: Briefing,
  locale: BriefingLocale,
): string {
  const {t, translateMap, translateFuel} = locale;
  const sections: [title: string, lines: string[]][] = [
    [
      t('share.summary'),
      describeSummary(TOPICS, briefing, locale).map(
        ({title, details}) => `- ${[title, ...details].join('. ')}`,
      ),
    ],
    [t('share.navigationLog'), listNavigationLog(briefing, locale)],
    [t('source.zones'), [...new Set(listCrossings(briefing, locale))]],
    [
      t('frequencies.title'),
      briefing.frequencies.map(
        ({owner, label, mhz}) => `${mhz} ${owner} · ${label}`,
      ),
    ],
    [
      t('share.weather'),
      briefing.weather.flatMap(item =>
        [
          describePassingWeather(item, locale),
          item.station.metar?.raw,
          item.station.taf?.raw,
        ].filter(line => line !== undefined),
      ),
    ],
    [t('source.sigmet'), briefing.sigmets.map(({sigmet}) => sigmet.raw)],
    [t('source.notam'), listNotams(briefing, locale)],
    [
      t('source.fuel'),
      briefing.fuelStations.map(
        ({aerodrome, fuelPoint}) =>
          `${aerodrome.icao ?? aerodrome.name}: ${fuelPoint.fuels.map(fuel => translateFuel(`types.${fuel}`)).join(', ')}`,
      ),
    ],
    [
      t('dataAsOf'),
      SOURCE_NAMES.map(name => {
        const {asOfMs} = briefing.sources[name];
        return `${t(`source.${name}`)}: ${asOfMs === null ? t('noData') : formatTimestamp(asOfMs)}`;
      }),
    ],
    [
      t('share.disclaimer'),
      DISCLAIMER_KEYS.map(
        key =>
          `${translateMap(`disclaimer.${key}.title`)}. ${translateMap(`disclaimer.${key}.text`)}`,
      ),
    ],
  ];
  return [
    formatHeader(briefing, locale),
    ...sections
      .filter(([, lines]) => lines.length > 0)
      .map(([title, lines]) =>
        [title.toUpperCase(), ...lines].join('\n').trimEnd(),
      ),
  ].join('\n\n');
}
