import {getUtcClock, type TimeWindow} from '@/domain/time';
import type {Metar} from '@/domain/weather/decodeMetar';
import type {Taf, TafChange} from '@/domain/weather/decodeTaf';
import type {Group} from '@/domain/weather/groups';

import {describeGroup, type WeatherLocale} from './describeGroup';

export interface ForecastLine {
  /** `12–17Z`, `06Z →`, or `?` when the period is unreadable. */
  period: string;
  text: string;
}

export function describeMetar(metar: Metar, locale: WeatherLocale): string {
  const {t} = locale;
  const phrases = [
    ...(metar.flags.includes('AUTO') ? [t('metar.automatic')] : []),
    ...metar.groups.map(group => describeGroup(group, locale)),
    ...metar.trends.map(({kind, groups}) =>
      t(`metar.trend.${kind}`, {conditions: describeGroups(groups, locale)}),
    ),
    ...(metar.remarks ? [t('metar.remarks', {text: metar.remarks})] : []),
  ];
  return phrases.map(toSentence).join(' ');
}

/** The base forecast, then one line for each change group. */
export function describeTaf(taf: Taf, locale: WeatherLocale): ForecastLine[] {
  const changeLines = taf.changes.map(change =>
    describeTafChange(change, locale),
  );
  return taf.groups.length === 0
    ? changeLines
    : [
        {
          period: formatStart(taf.validity),
          text: toSentence(describeGroups(taf.groups, locale)),
        },
        ...changeLines,
      ];
}

function describeTafChange(
  {kind, probabilityPercent, period, groups}: TafChange,
  locale: WeatherLocale,
): ForecastLine {
  const key =
    kind === 'TEMPO' && probabilityPercent !== null ? 'PROB_TEMPO' : kind;
  return {
    period:
      kind === 'FM'
        ? formatStart(period)
        : formatPeriod(kind === 'UNREADABLE' ? null : period),
    text: toSentence(
      locale.t(`taf.change.${key}`, {
        percent: probabilityPercent,
        conditions: describeGroups(groups, locale),
      }),
    ),
  };
}

function describeGroups(
  groups: readonly Group[],
  locale: WeatherLocale,
): string {
  return groups.map(group => describeGroup(group, locale)).join(', ');
}

function formatPeriod(period: TimeWindow | null): string {
  return period
    ? `${getUtcClock(period.fromMs).format('HH')}–${getUtcClock(period.toMs).format('HH[Z]')}`
    : '?';
}

function formatStart(period: TimeWindow | null): string {
  if (!period) {
    return '?';
  }
  const clock = getUtcClock(period.fromMs);
  return clock.format(clock.minute() === 0 ? 'HH[Z] →' : 'HH:mm[Z] →');
}

function toSentence(phrase: string): string {
  return `${phrase.charAt(0).toUpperCase()}${phrase.slice(1)}.`;
}
