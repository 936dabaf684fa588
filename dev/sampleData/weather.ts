import {HOUR_MS, MINUTE_MS} from '@/domain/time';
import type {
  Gamet,
  Sigmet,
  WeatherReport,
  WeatherReportKind,
} from '@/generated';

import {createPolygon, type LatLon} from './shapes';
import {floorTime, formatDayTime, formatIso} from './time';

/** `{a}` and `{b}` in a TAF are replaced by two periods inside its validity. */
// prettier-ignore
const STATION_ROWS: [station: string, metar: string, taf: string | null][] = [
  ['EPWA', '27009KT 9999 FEW035 12/05 Q1018 NOSIG', '27010KT 9999 SCT035 TEMPO {a} 28015G25KT -SHRA BKN028 BECMG {b} 23005KT CAVOK'],
  ['EPMO', '26008KT 230V300 CAVOK 12/04 Q1018', '26008KT CAVOK PROB30 TEMPO {b} 6000 -RA BKN022'],
  ['EPKK', '24006KT 7000 -RA SCT012 BKN020 09/07 Q1016', '24007KT 8000 BKN022 TEMPO {a} 4000 RA BKN012 BECMG {b} 9999 SCT030'],
  ['EPGD', '31016G27KT 3500 -RA BR BKN007 OVC012 07/06 Q1009', '31015G28KT 4000 -RA BKN008 BECMG {b} 30012KT 9999 NSW BKN025'],
  ['EPPO', '28011KT 9999 SCT040 11/03 Q1017', '28010KT 9999 SCT040'],
  ['EPWR', '29007KT CAVOK 13/04 Q1019', '29008KT CAVOK BECMG {b} VRB02KT 3000 BR'],
  ['EPLL', '27008KT 9999 FEW030 SCT045 11/04 Q1018', '27009KT 9999 SCT040 PROB40 TEMPO {b} -SHRA BKN030TCU'],
  ['EPRA', '25007KT 9999 SCT038 12/05 Q1018', '25008KT 9999 SCT035'],
  ['EPKT', '25009KT 9000 BKN024 09/06 Q1017', '25010KT 9999 BKN025 TEMPO {a} 5000 -RA BKN014'],
  ['EPBY', '29012KT 9999 BKN032 10/04 Q1014', '29012KT 9999 BKN030'],
  ['EPLB', '22005KT CAVOK 12/03 Q1019', '22006KT CAVOK'],
  ['EPRZ', 'VRB02KT 0800 R27/1100N FG VV002 05/05 Q1019', 'VRB02KT 0800 FG VV002 BECMG {a} 24006KT 6000 NSW SCT015'],
  ['EPSC', '30014KT 9999 -SHRA SCT018CB BKN030 09/05 Q1012', '30014KT 9999 SCT025 TEMPO {a} 31018G30KT 4000 TSRA BKN015CB'],
  ['EPSY', 'AUTO 28010KT 9999 BKN/// 08/05 Q1013', null],
  ['EPZG', '28009KT 9999 FEW040 12/03 Q1017', '28009KT CAVOK'],
  ['EPDE', '24006KT 9999 SCT036 12/04 Q1018 RMK 121 058 3/3', '24007KT 9999 SCT035'],
  ['EPLK', '27010KT 9999 SCT040 11/04 Q1018 RMK 112 061 4/3', '27010KT 9999 SCT040'],
  ['EPMM', '26007KT 9999 FEW033 11/05 Q1018 RMK 114 066 2/2', '26008KT 9999 SCT033'],
  ['EPTM', '26008KT 9999 SCT038 11/04 Q1018 RMK 113 062 3/3', '26008KT 9999 SCT038'],
];

function formatTafPeriod(
  issuedMs: number,
  fromHour: number,
  toHour: number,
): string {
  return [fromHour, toHour]
    .map(hour => formatDayTime(issuedMs + hour * HOUR_MS).slice(0, 4))
    .join('/');
}

function createReport(
  kind: WeatherReportKind,
  station: string,
  issuedMs: number,
  body: string,
): WeatherReport {
  const issuedUtc = formatIso(issuedMs);
  return {
    station,
    kind,
    raw: `${kind} ${station} ${formatDayTime(issuedMs)}Z ${body}`,
    issuedUtc,
    fetchedAt: issuedUtc,
  };
}

/** EPZG's observation is two hours old, to show a stale report. */
export function createMetars(nowMs: number): WeatherReport[] {
  const issuedMs = floorTime(nowMs, 30 * MINUTE_MS);
  return STATION_ROWS.map(([station, metar]) =>
    createReport(
      'METAR',
      station,
      station === 'EPZG' ? issuedMs - 2 * HOUR_MS : issuedMs,
      metar,
    ),
  );
}

export function createTafs(nowMs: number): WeatherReport[] {
  const startMs = floorTime(nowMs, 3 * HOUR_MS);
  return STATION_ROWS.flatMap(([station, , taf]) => {
    if (!taf) {
      return [];
    }
    const forecast = taf
      .replace('{a}', formatTafPeriod(startMs, 2, 6))
      .replace('{b}', formatTafPeriod(startMs, 8, 10));
    return createReport(
      'TAF',
      station,
      startMs - 30 * MINUTE_MS,
      `${formatTafPeriod(startMs, 0, 24)} ${forecast}`,
    );
  });
}

// prettier-ignore
export const SIGMET_RING: LatLon[] = [[49.25, 19.5], [49.75, 19.25], [49.75, 21], [49.25, 21]];

export function createSigmets(nowMs: number): Sigmet[] {
  const fromMs = floorTime(nowMs, HOUR_MS);
  const toMs = fromMs + 4 * HOUR_MS;
  return [
    {
      id: 'M01',
      firCode: 'EPWW',
      hazard: 'SEV MTW',
      raw:
        `EPWW SIGMET M01 VALID ${formatDayTime(fromMs)}/${formatDayTime(toMs)} EPWA-\n` +
        'EPWW WARSZAWA FIR SEV MTW FCST WI N4915 E01930 - N4945 E01915 - N4945 E02100 - N4915 E02100 - N4915 E01930 FL040/180 STNR NC=',
      validFrom: formatIso(fromMs),
      validTo: formatIso(toMs),
      geometry: createPolygon(SIGMET_RING),
    },
  ];
}

const GAMET_HAZARDS: Record<string, string> = {
  A1: 'SFC WSPD: 310/30KT\nSFC VIS: LCA 3500M RA BR\nSIG CLD: BKN 700/4000FT AMSL',
  A2: 'HAZARDOUS WX NIL',
  A3: 'HAZARDOUS WX NIL',
  A4: 'MT OBSC: LCA ABV 3500FT AMSL',
  A5: 'SFC VIS: LCA 0800M FG\nMT OBSC: ABV 3000FT AMSL\nSIGMET APPLICABLE: M01',
};

export function createGamets(nowMs: number): Gamet[] {
  // Periods start at 04, 10, 16 and 22 UTC.
  const fromMs = floorTime(nowMs - 4 * HOUR_MS, 6 * HOUR_MS) + 4 * HOUR_MS;
  const toMs = fromMs + 6 * HOUR_MS;
  return Object.entries(GAMET_HAZARDS).map(([area, hazards]) => ({
    area,
    raw: [
      `EPWW GAMET VALID ${formatDayTime(fromMs)}/${formatDayTime(toMs)} EPWA-`,
      `EPWW WARSZAWA FIR/${area} BLW FL100`,
      'SECN I',
      hazards,
      'SECN II',
      'PSYS: L 998 HPA OVER THE BALTIC MOV E NC',
      'WIND/T: 2000FT AMSL 280/18KT PS08',
      'FZLVL: 6500FT AMSL=',
    ].join('\n'),
    validFrom: formatIso(fromMs),
    validTo: formatIso(toMs),
  }));
}

/** A chart appears at 02, 08, 14 and 20 UTC, and is valid four hours later. */
export function getChartValidMs(nowMs: number): number {
  return floorTime(nowMs + 4 * HOUR_MS, 6 * HOUR_MS);
}
