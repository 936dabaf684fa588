import 'dayjs/locale/pl';

import type {TFunction} from 'i18next';

import {UNLIMITED_FT, type VerticalLimits} from '@/domain/airspace';
import {
  DAY_MS,
  getLocalClock,
  getUtcClock,
  HOUR_MS,
  MINUTE_MS,
} from '@/domain/time';
import {convertToDisplayUnit, type Units} from '@/domain/units';
import type {AltitudeReference} from '@/generated';

import type {Language} from './resources';

/** Inputs are NM, kt, ft and epoch milliseconds. A `…Value` function omits the unit. */
export interface Formatters extends Units {
  language: Language;
  formatNumber(value: number, fractionDigits?: number): string;
  formatDistanceValue(distanceNm: number, fractionDigits?: number): string;
  /** `24.2 NM` */
  formatDistance(distanceNm: number, fractionDigits?: number): string;
  formatSpeedValue(speedKt: number): string;
  formatSpeed(speedKt: number): string;
  formatAltitudeValue(altitudeFt: number): string;
  /** `2,500 ft` */
  formatAltitude(altitudeFt: number): string;
  /** `GND`, `1,000 ft AGL`, `2,500 ft`, `FL095` or `UNL` */
  formatLimit(limitFt: number, reference: AltitudeReference): string;
  /** `GND–2,500 ft` */
  formatLimits(limits: VerticalLimits): string;
  /** Three digits; north is `360`. */
  formatCourseValue(courseDeg: number): string;
  /** `093°M` */
  formatCourse(courseMagDeg: number): string;
  /** `1:12 h` */
  formatDuration(timeMin: number): string;
  /** `60 min` */
  formatMinutes(timeMin: number): string;
  /** `1:12 h · 148 NM` */
  formatTotals(totals: {timeMin: number; distanceNm: number}): string;
  /** `11 min`, `1 h 41 min` or `3 days` */
  formatAge(ageMs: number): string;
  /** `08:00Z` */
  formatUtcTime(timeMs: number): string;
  /** `08:00–16:00Z` */
  formatUtcRange(fromMs: number, toMs: number): string;
  /** `12 Jan`, with the year if it is not that of `nowMs` */
  formatUtcDate(timeMs: number, nowMs: number): string;
  /** `12 Jan 08:00Z` */
  formatUtcTimestamp(timeMs: number, nowMs: number): string;
  /** `08:00Z` on the UTC day of `nowMs`, else `12 Jan 08:00Z` */
  formatUtcDateTime(timeMs: number, nowMs: number): string;
  formatLocalTimeValue(timeMs: number): string;
  /** `09:00 LT` */
  formatLocalTime(timeMs: number): string;
  /** `09:00 LT (08:00Z)` */
  formatLocalAndUtcTime(timeMs: number): string;
  /** `Today`, `Tomorrow`, `Yesterday` or `Thu 14 Jan` */
  formatLocalDay(timeMs: number, nowMs: number): string;
}

export function createFormatters(
  t: TFunction,
  language: Language,
  {distanceUnit, speedUnit, altitudeUnit}: Units,
): Formatters {
  const numberFormats: Intl.NumberFormat[] = [];

  const formatters: Formatters = {
    language,
    distanceUnit,
    speedUnit,
    altitudeUnit,
    formatNumber(value, fractionDigits = 0) {
      numberFormats[fractionDigits] ??= new Intl.NumberFormat(language, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
      // Adding 0 turns a value that rounds to -0 into 0.
      return numberFormats[fractionDigits].format(
        Number(value.toFixed(fractionDigits)) + 0,
      );
    },
    formatDistanceValue: (distanceNm, fractionDigits = 1) =>
      formatters.formatNumber(
        convertToDisplayUnit(distanceNm, distanceUnit),
        fractionDigits,
      ),
    formatDistance: (distanceNm, fractionDigits) =>
      `${formatters.formatDistanceValue(distanceNm, fractionDigits)} ${distanceUnit}`,
    formatSpeedValue: speedKt =>
      formatters.formatNumber(convertToDisplayUnit(speedKt, speedUnit)),
    formatSpeed: speedKt =>
      `${formatters.formatSpeedValue(speedKt)} ${speedUnit}`,
    formatAltitudeValue: altitudeFt =>
      formatters.formatNumber(convertToDisplayUnit(altitudeFt, altitudeUnit)),
    formatAltitude: altitudeFt =>
      `${formatters.formatAltitudeValue(altitudeFt)} ${altitudeUnit}`,
    formatLimit(limitFt, reference) {
      if (limitFt >= UNLIMITED_FT) {
        return 'UNL';
      }
      if (reference === 'FL') {
        return `FL${padNumber(Math.round(limitFt / 100), 3)}`;
      }
      if (limitFt === 0) {
        return 'GND';
      }
      return (
        formatters.formatAltitude(limitFt) + (reference === 'AGL' ? ' AGL' : '')
      );
    },
    formatLimits: ({lowerFt, lowerRef, upperFt, upperRef}) =>
      `${formatters.formatLimit(lowerFt, lowerRef)}–${formatters.formatLimit(upperFt, upperRef)}`,
    formatCourseValue: courseDeg =>
      padNumber(Math.round(courseDeg) % 360 || 360, 3),
    formatCourse: courseMagDeg =>
      `${formatters.formatCourseValue(courseMagDeg)}°M`,
    formatDuration(timeMin) {
      const minutes = Math.round(timeMin);
      return `${Math.floor(minutes / 60)}:${padNumber(minutes % 60, 2)} h`;
    },
    formatMinutes: timeMin => t('time.minutes', {minutes: Math.round(timeMin)}),
    formatTotals: ({timeMin, distanceNm}) =>
      `${formatters.formatDuration(timeMin)} · ${formatters.formatDistance(distanceNm, 0)}`,
    formatAge(ageMs) {
      if (ageMs >= 2 * DAY_MS) {
        return t('time.days', {count: Math.floor(ageMs / DAY_MS)});
      }
      const hours = Math.floor(ageMs / HOUR_MS);
      const minutes = Math.max(0, Math.floor((ageMs % HOUR_MS) / MINUTE_MS));
      if (hours <= 0) {
        return t('time.minutes', {minutes});
      }
      return minutes === 0
        ? t('time.hours', {hours})
        : t('time.hoursAndMinutes', {hours, minutes});
    },
    formatUtcTime: timeMs => getUtcClock(timeMs).format('HH:mm[Z]'),
    formatUtcRange: (fromMs, toMs) =>
      `${getUtcClock(fromMs).format('HH:mm')}–${formatters.formatUtcTime(toMs)}`,
    formatUtcDate(timeMs, nowMs) {
      const clock = getUtcClock(timeMs).locale(language);
      return clock.format(
        clock.year() === getUtcClock(nowMs).year() ? 'D MMM' : 'D MMM YYYY',
      );
    },
    formatUtcTimestamp: (timeMs, nowMs) =>
      `${formatters.formatUtcDate(timeMs, nowMs)} ${formatters.formatUtcTime(timeMs)}`,
    formatUtcDateTime: (timeMs, nowMs) =>
      Math.floor(timeMs / DAY_MS) === Math.floor(nowMs / DAY_MS)
        ? formatters.formatUtcTime(timeMs)
        : formatters.formatUtcTimestamp(timeMs, nowMs),
    formatLocalTimeValue: timeMs => getLocalClock(timeMs).format('HH:mm'),
    formatLocalTime: timeMs => `${formatters.formatLocalTimeValue(timeMs)} LT`,
    formatLocalAndUtcTime: timeMs =>
      `${formatters.formatLocalTime(timeMs)} (${formatters.formatUtcTime(timeMs)})`,
    formatLocalDay(timeMs, nowMs) {
      const clock = getLocalClock(timeMs).locale(language);
      const dayOffset = clock
        .startOf('day')
        .diff(getLocalClock(nowMs).startOf('day'), 'day');
      const relativeDay = (['yesterday', 'today', 'tomorrow'] as const)[
        dayOffset + 1
      ];
      return relativeDay ? t(`time.${relativeDay}`) : clock.format('ddd D MMM');
    },
  };
  return formatters;
}

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}
