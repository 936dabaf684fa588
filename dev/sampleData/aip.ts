import {DAY_MS} from '@/domain/time';
import type {Aerodrome, AipVolumeKind} from '@/generated';

import {AERODROMES} from './aerodromes';
import {formatIso} from './time';

export interface AipSection {
  /** Page name without language and extension, for example `ENR 4.4`. */
  name: string;
  title: string;
  titlePl: string;
  children: AipSection[];
}

export interface AipIssue {
  directory: string;
  effectiveDate: string;
}

export const AIP_VOLUME_KINDS: AipVolumeKind[] = ['IFR', 'VFR', 'MIL'];

const FIRST_CYCLE_MS = Date.UTC(2020, 0, 2);
const CYCLE_MS = 28 * DAY_MS;

/** The issue of the AIRAC cycle that covers `nowMs`. */
export function getAipIssue(kind: AipVolumeKind, nowMs: number): AipIssue {
  const effectiveMs = nowMs - ((nowMs - FIRST_CYCLE_MS) % CYCLE_MS);
  const effectiveDate = formatIso(effectiveMs).slice(0, 10);
  const yearStartMs = Date.parse(`${effectiveDate.slice(0, 4)}-01-01`);
  const cycle = String(
    Math.floor((effectiveMs - yearStartMs) / CYCLE_MS) + 1,
  ).padStart(2, '0');
  const prefix = kind === 'IFR' ? 'AIRAC AMDT' : `AIRAC AMDT ${kind}`;
  return {
    directory: `${prefix} ${cycle}-${effectiveDate.slice(2, 4)}_${effectiveDate.replace(/-/g, '_')}`,
    effectiveDate,
  };
}

export interface AipAerodrome {
  icao: string;
  name: string;
  volume: AipVolumeKind;
  /** `path` is relative to the issue directory, and percent-encoded. */
  charts: {title: string; path: string}[];
}

function getAerodromePart(volume: AipVolumeKind): string {
  return volume === 'IFR' ? 'AD 2' : 'AD 4';
}

function createAipAerodrome(
  {kind, name}: Aerodrome,
  icao: string,
): AipAerodrome {
  const volume =
    kind === 'INTERNATIONAL' ? 'IFR' : kind === 'MILITARY' ? 'MIL' : 'VFR';
  const series: [number, string][] =
    volume === 'VFR'
      ? [
          [2, 'AERODROME CHART'],
          [3, 'VISUAL OPERATION CHART (1:50 000)'],
          [4, 'VISUAL OPERATION CHART (1:250 000)'],
        ]
      : [
          [2, 'AERODROME CHART - ICAO'],
          [13, 'VFR ARRIVAL AND DEPARTURE ROUTES'],
        ];
  const filePrefix = getAerodromePart(volume).replace(' ', '_');
  const charts = series.map(([number, title]) => ({
    title: `${icao} - ${title}`,
    path: `documents/Root_WePub/AIP%20${volume}/AD/${icao}/${number}/${filePrefix}_${icao}_${number}-1.pdf`,
  }));
  return {icao, name, volume, charts};
}

export const AIP_AERODROMES: AipAerodrome[] = AERODROMES.flatMap(aerodrome =>
  aerodrome.icao ? [createAipAerodrome(aerodrome, aerodrome.icao)] : [],
);

function createSection(
  name: string,
  title: string,
  titlePl: string,
  children: AipSection[] = [],
): AipSection {
  return {
    name,
    title: `${name} ${title}`,
    titlePl: `${name} ${titlePl}`,
    children,
  };
}

export function createAipTree(
  volume: AipVolumeKind,
  aerodromes: AipAerodrome[],
): AipSection[] {
  const aerodromeSections = aerodromes
    .filter(aerodrome => aerodrome.volume === volume)
    .map(({icao, name}) => ({
      ...createSection(
        `${getAerodromePart(volume)} ${icao}`,
        name.toUpperCase(),
        name.toUpperCase(),
      ),
      name: `${getAerodromePart(volume)} ${icao} 1`,
    }));
  return [
    createSection('GEN', 'GENERAL', 'INFORMACJE OGÓLNE', [
      createSection('GEN 1.1', 'DESIGNATED AUTHORITIES', 'WŁAŚCIWE WŁADZE'),
      createSection('GEN 2.2', 'ABBREVIATIONS', 'SKRÓTY'),
      createSection(
        'GEN 3.5',
        'METEOROLOGICAL SERVICES',
        'SŁUŻBY METEOROLOGICZNE',
      ),
    ]),
    createSection('ENR', 'EN-ROUTE', 'TRASY', [
      createSection(
        'ENR 1.2',
        'VISUAL FLIGHT RULES',
        'PRZEPISY DLA LOTÓW Z WIDOCZNOŚCIĄ',
      ),
      ...(volume === 'IFR'
        ? [
            createSection(
              'ENR 4.4',
              'SIGNIFICANT POINTS',
              'ZNACZĄCE PUNKTY NAWIGACYJNE',
            ),
          ]
        : []),
      createSection(
        'ENR 5.1',
        'PROHIBITED, RESTRICTED AND DANGER AREAS',
        'STREFY ZAKAZANE, OGRANICZONE I NIEBEZPIECZNE',
      ),
    ]),
    createSection('AD', 'AERODROMES', 'LOTNISKA', aerodromeSections),
  ];
}
