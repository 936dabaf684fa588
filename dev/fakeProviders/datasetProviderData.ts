import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {DAY_MS} from '@/domain/time';
import type {PlanType, WeatherReport, WeatherReportKind} from '@/generated';

import type {AipAerodrome} from '../sampleData/aip';
import {floorTime, formatIso, getPlanStartMs} from '../sampleData/time';
import type {AutorouterRow, ProviderData} from './ProviderData';
import {shiftNotamRow, shiftReport} from './shiftTimes';

interface ImgwRecord {
  station: string;
  message: string;
  date: string;
}

interface ImgwStation {
  metars?: {sa?: {pl: ImgwRecord[]}};
  tafs?: {ft?: {pl: ImgwRecord[]}; fc?: {pl: ImgwRecord[]}};
}

type ChartIndexRow = [
  icao: string,
  page: string,
  charts: [code: string, title: string, path: string][],
];

const PLAN_FILES: Record<PlanType, string> = {
  AUP: 'aup.json',
  UUP: 'uup.json',
  NEXT_AUP: 'nextAup.json',
};

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** The newest recording named `<prefix>_<date>….json`. */
function findNewestRecording(directory: string, prefix: string): string {
  const fileName = readdirSync(directory)
    .filter(name => name.startsWith(`${prefix}_2`))
    .sort()
    .pop();
  if (!fileName) {
    throw new Error(`${directory} has no ${prefix}_<date>.json file`);
  }
  return path.join(directory, fileName);
}

function readReports(
  directory: string,
  kind: WeatherReportKind,
): WeatherReport[] {
  const stations = readJson<Record<string, ImgwStation>>(
    findNewestRecording(directory, kind.toLowerCase()),
  );
  return Object.values(stations)
    .flatMap(
      ({metars, tafs}) =>
        metars?.sa?.pl[0] ?? tafs?.ft?.pl[0] ?? tafs?.fc?.pl[0] ?? [],
    )
    .map(({station, message, date}) => ({
      station,
      kind,
      raw: message.replace(/\s*=\s*$/, ''),
      issuedUtc: date,
      fetchedAt: date,
    }));
}

function convertChartIndexRow([
  icao,
  page,
  charts,
]: ChartIndexRow): AipAerodrome {
  return {
    icao,
    name: icao,
    volume: page.includes('eaipvfr')
      ? 'VFR'
      : page.includes('eaipmil')
        ? 'MIL'
        : 'IFR',
    charts: charts.map(([, title, url]) => ({
      title,
      path: url.slice(url.indexOf('documents/')),
    })),
  };
}

/** Serves the recordings in `directory`, one subdirectory for each provider, with their times moved to today. */
export function loadDatasetProviderData(directory: string): ProviderData {
  const resolvePath = (relativePath: string): string =>
    path.join(directory, relativePath);
  const {dates} = readJson<{dates: {aup: string[]}}>(
    resolvePath('pansa/configuration.json'),
  );
  const recordedPlanStartMs = Date.parse(`${dates.aup[0].replace(' ', 'T')}Z`);
  const notamPath = findNewestRecording(resolvePath('autorouter'), 'notam');
  const recordedNotamDayMs = Date.parse(
    path.basename(notamPath, '.json').slice('notam_'.length),
  );
  const notamRows = readJson<{rows: AutorouterRow[]}>(notamPath).rows;
  const reports = {
    METAR: readReports(resolvePath('imgw'), 'METAR'),
    TAF: readReports(resolvePath('imgw'), 'TAF'),
  };

  return {
    getOpenAipLayer: layer =>
      readJson(resolvePath(`openaip/pl_${layer}.geojson`)),
    getAirportsCsv: () =>
      readFileSync(resolvePath('ourairports/airports.csv'), 'utf8'),
    getPlanFeatures: (planType, {sampleTimeMs}) => {
      const shiftMs = getPlanStartMs(sampleTimeMs) - recordedPlanStartMs;
      return JSON.parse(
        readFileSync(resolvePath(`pansa/${PLAN_FILES[planType]}`), 'utf8'),
        (key, value) =>
          key === 'startDate' || key === 'endDate'
            ? formatIso(Date.parse(value) + shiftMs)
            : value,
      );
    },
    getWeatherReports: (kind, nowMs) =>
      reports[kind].map(report => shiftReport(report, nowMs)),
    getNotamRows: sampleTimeMs =>
      notamRows.map(row =>
        shiftNotamRow(
          row,
          floorTime(sampleTimeMs - recordedNotamDayMs, DAY_MS),
        ),
      ),
    aipAerodromes: readJson<{rows: ChartIndexRow[]}>(
      resolvePath('eaip/chart_index.json'),
    ).rows.map(convertChartIndexRow),
    ifrPoints: readJson<{ident: string; lat: number; lon: number}[]>(
      resolvePath('eaip/ifr_points.json'),
    ).map(({ident, lat, lon}) => ({code: ident, lat, lon})),
    getSkadiTile: name => {
      const tilePath = resolvePath(`skadi/${name}.hgt.gz`);
      return existsSync(tilePath) ? readFileSync(tilePath) : null;
    },
  };
}
