import {DAY_MS, HOUR_MS, MINUTE_MS} from '@/domain/time';
import type {Notam, Period} from '@/generated';

import {getAerodromePoint} from './aerodromes';
import {NOTAM_ROWS, type NotamRow} from './notamRows';
import {createCircleRing, createPolygon, type LatLon} from './shapes';
import {floorTime, formatIso} from './time';

const FIR_CIRCLE: [LatLon, number] = [[52.2, 19.2], 999];

function getValidityMs(
  {start}: NotamRow,
  nowMs: number,
): [fromMs: number, toMs: number] {
  const todayMs = floorTime(nowMs, DAY_MS);
  if (start === 'laterToday') {
    const fromMs = Math.min(
      floorTime(nowMs, HOUR_MS) + 4 * HOUR_MS,
      todayMs + DAY_MS - MINUTE_MS,
    );
    return [fromMs, fromMs + 5 * HOUR_MS];
  }
  return start === 'past'
    ? [todayMs - 3 * DAY_MS, todayMs + 9 * DAY_MS]
    : [todayMs + 2 * DAY_MS, todayMs + 5 * DAY_MS];
}

function createDailyPeriods(
  [fromHour, toHour]: [number, number],
  fromMs: number,
  toMs: number,
): Period[] {
  return Array.from({length: (toMs - fromMs) / DAY_MS}, (_, dayIndex) => ({
    fromUtc: formatIso(fromMs + dayIndex * DAY_MS + fromHour * HOUR_MS),
    toUtc: formatIso(fromMs + dayIndex * DAY_MS + toHour * HOUR_MS),
  }));
}

function formatSchedule({
  dailyHours,
  irregularSchedule,
}: NotamRow): string | null {
  return dailyHours
    ? `DAILY ${dailyHours.map(hour => `${String(hour).padStart(2, '0')}00`).join('-')}`
    : (irregularSchedule ?? null);
}

function createNotam(row: NotamRow, index: number, nowMs: number): Notam {
  const isAerodrome = row.location !== 'EPWW';
  const firWide = !isAerodrome && !row.circle;
  const [center, radiusNm] =
    row.circle ??
    (isAerodrome ? [getAerodromePoint(row.location), 5] : FIR_CIRCLE);
  const [fromMs, toMs] = getValidityMs(row, nowMs);
  const [series, seriesPl] = isAerodrome ? 'AP' : 'DN';
  const number = `${1101 + index}/${formatIso(nowMs).slice(2, 4)}`;
  const ring = Array.isArray(row.exactShape)
    ? row.exactShape
    : createCircleRing(center, radiusNm);
  return {
    id: series + number,
    location: row.location,
    locations: [row.location],
    text: row.text,
    textPl: row.textPl ?? null,
    idPl: row.textPl ? seriesPl + number : null,
    fromUtc: formatIso(fromMs),
    toUtc: row.end === 'permanent' ? null : formatIso(toMs),
    permanent: row.end === 'permanent',
    estimatedEnd: row.end === 'estimated',
    qCode: row.qCode,
    scope: isAerodrome ? 'A' : firWide ? 'E' : 'W',
    traffic: 'IV',
    lower: {ft: 0, ref: 'AGL'},
    upper: row.upperFt
      ? {ft: row.upperFt, ref: 'AMSL'}
      : {ft: 99_900, ref: 'FL'},
    qCircle: {lat: center[0], lon: center[1], radiusNm},
    firWide,
    geometry: firWide ? null : createPolygon(ring),
    exactGeometry: row.exactShape !== undefined,
    schedule: formatSchedule(row),
    periods: row.dailyHours
      ? createDailyPeriods(row.dailyHours, fromMs, toMs)
      : null,
    periodsUntilUtc: null,
    zoneDesignators: row.zoneDesignator ? [row.zoneDesignator] : [],
  };
}

export function createNotams(nowMs: number): Notam[] {
  return NOTAM_ROWS.map((row, index) => createNotam(row, index, nowMs));
}
