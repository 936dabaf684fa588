import type {DaylightStatus} from '@/domain/briefing/daylight';
import {
  FUEL_CORRIDOR_NM,
  listFuelNotamCodes,
} from '@/domain/briefing/routeFuel';
import {findSourceGap} from '@/domain/briefing/sourceGap';
import type {Tone} from '@/theme';

import type {Briefing} from '../hooks/useBriefing';
import type {BriefingLocale} from '../hooks/useBriefingLocale';
import {
  describeNotams,
  describeSigmets,
  describeWeather,
} from './describeConditions';
import {describeAirspace, describeTerrain} from './describeRouteCheck';
import {
  createSummaryRow,
  describeSourceGap,
  type SummaryRow,
  type Topic,
} from './summaryRow';

const MAX_LISTED_COUNT = 4;

const DAYLIGHT_TONES: Record<DaylightStatus, Tone> = {
  DAYLIGHT: 'success',
  NEAR_SUNSET: 'caution',
  TAKE_OFF_BEFORE_SUNRISE: 'caution',
  ARRIVAL_AFTER_SUNSET: 'danger',
};

function joinFirstItems(items: string[]): string {
  const suffix = items.length > MAX_LISTED_COUNT ? ' …' : '';
  return items.slice(0, MAX_LISTED_COUNT).join(' · ') + suffix;
}

function describeFuel(
  {fuelStations, notams, sources, nowMs}: Briefing,
  locale: BriefingLocale,
): SummaryRow {
  const {t, formatters} = locale;
  const names = [
    ...new Set(
      fuelStations.map(({aerodrome}) => aerodrome.icao ?? aerodrome.name),
    ),
  ];
  const notamCodes = listFuelNotamCodes(fuelStations, notams);
  const distance = formatters.formatDistance(FUEL_CORRIDOR_NM, 0);
  const gap = findSourceGap(sources.fuel) ?? findSourceGap(sources.aerodromes);
  return createSummaryRow(
    'fuel',
    names.length > 0
      ? {
          title: t('fuel.found', {count: names.length}),
          details: [
            t('fuel.within', {distance, aerodromes: joinFirstItems(names)}),
            ...notamCodes.map(icao => t('fuel.notam', {icao})),
          ],
          tone: notamCodes.length > 0 ? 'caution' : 'brand',
        }
      : {
          title: t('fuel.none'),
          details: [t('fuel.noneDetail', {distance})],
          tone: 'neutral',
        },
    [describeSourceGap(gap, nowMs, locale)],
    locale,
  );
}

function describeDaylight(
  {daylight}: Briefing,
  locale: BriefingLocale,
): SummaryRow {
  const {t, formatters} = locale;
  const finding = daylight && {
    title: t(`daylight.status.${daylight.status}`),
    details: [
      daylight.status === 'TAKE_OFF_BEFORE_SUNRISE'
        ? t('daylight.sunriseAt', {
            time: formatters.formatLocalTime(daylight.departure.sunriseMs),
          })
        : t(
            daylight.marginMs < 0
              ? 'daylight.afterSunset'
              : 'daylight.beforeSunset',
            {
              duration: formatters.formatAge(Math.abs(daylight.marginMs)),
              time: formatters.formatLocalTime(daylight.destination.sunsetMs),
            },
          ),
    ],
    tone: DAYLIGHT_TONES[daylight.status],
  };
  return createSummaryRow(
    'daylight',
    finding,
    [daylight === null && t('daylight.polar')],
    locale,
  );
}

function describeFrequencies(
  {frequencies, sources, nowMs}: Briefing,
  locale: BriefingLocale,
): SummaryRow {
  const {t} = locale;
  const gap = findSourceGap(sources.aerodromes) ?? findSourceGap(sources.zones);
  return createSummaryRow(
    'frequencies',
    {
      title: t('frequencies.found', {count: frequencies.length}),
      details: [joinFirstItems(frequencies.map(({mhz}) => mhz))],
      tone: 'brand',
    },
    [
      describeSourceGap(gap, nowMs, locale) ??
        (frequencies.length === 0 && t('frequencies.none')),
    ],
    locale,
  );
}

const TOPIC_DESCRIBERS = {
  airspace: describeAirspace,
  terrain: describeTerrain,
  weather: describeWeather,
  sigmet: describeSigmets,
  notam: describeNotams,
  fuel: describeFuel,
  daylight: describeDaylight,
  frequencies: describeFrequencies,
};

export function describeSummary(
  topics: readonly Topic[],
  briefing: Briefing,
  locale: BriefingLocale,
): SummaryRow[] {
  return topics.map(topic => TOPIC_DESCRIBERS[topic](briefing, locale));
}
