import {DAY_MS, HOUR_MS} from '@/domain/time';
import type {WeatherReport} from '@/generated';

import {floorTime, formatDayTime, formatIso} from '../sampleData/time';
import {PERMANENT_END_SECONDS} from './formats/autorouter';
import type {AutorouterRow} from './ProviderData';

/** `DDHHMMZ`, `FMDDHHMM`, and each half of `DDHH/DDHH`. */
const DAY_HOUR_PATTERN =
  /(?<= )\d{4}(?=\d\dZ|\/\d{4}\b)|(?<= FM| \d{4}\/)\d{4}/g;

function shiftDayHour(
  dayHour: string,
  issuedMs: number,
  shiftMs: number,
): string {
  const firstDayMs = floorTime(issuedMs, DAY_MS) - DAY_MS;
  const dayMs = [0, 1, 2, 3]
    .map(dayCount => firstDayMs + dayCount * DAY_MS)
    .find(
      candidateMs =>
        new Date(candidateMs).getUTCDate() === Number(dayHour.slice(0, 2)),
    );
  return dayMs === undefined
    ? dayHour
    : formatDayTime(dayMs + Number(dayHour.slice(2)) * HOUR_MS + shiftMs).slice(
        0,
        4,
      );
}

/** Moves a report, and the times in its text, by whole hours into the hour before `nowMs`. */
export function shiftReport(
  report: WeatherReport,
  nowMs: number,
): WeatherReport {
  const issuedMs = Date.parse(report.issuedUtc);
  const shiftMs = floorTime(nowMs - issuedMs, HOUR_MS);
  return {
    ...report,
    issuedUtc: formatIso(issuedMs + shiftMs),
    raw: report.raw.replace(DAY_HOUR_PATTERN, dayHour =>
      shiftDayHour(dayHour, issuedMs, shiftMs),
    ),
  };
}

/** Moves items B and C. Item D stays as recorded, so a schedule that names dates no longer matches them. */
export function shiftNotamRow<Row extends AutorouterRow>(
  row: Row,
  shiftMs: number,
): Row {
  const shiftSeconds = shiftMs / 1000;
  return {
    ...row,
    startvalidity: row.startvalidity + shiftSeconds,
    modified: row.modified + shiftSeconds,
    endvalidity:
      row.endvalidity >= PERMANENT_END_SECONDS
        ? row.endvalidity
        : row.endvalidity + shiftSeconds,
  };
}
