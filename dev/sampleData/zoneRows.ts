import type {ZoneType} from '@/generated';

/** A limit is `GND`, feet AMSL, `<feet> AGL` or `FL<level>`. */
export type LimitText = number | string;

export type AreaRow = [
  name: string,
  lat: number,
  lon: number,
  radiusNm: number,
  lower: LimitText,
  upper: LimitText,
];

/** Invented areas, placed where Poland has areas of the same type. */
// prettier-ignore
export const AREA_ROWS: Partial<Record<ZoneType, AreaRow[]>> = {
  P: [
    ['EPP1 PIONKI', 51.48, 21.47, 2, 'GND', 4500], ['EPP2 PŁOCK', 52.59, 19.66, 1.4, 'GND', 4000],
    ['EPP3 PUŁAWY', 51.46, 21.97, 2, 'GND', 4600], ['EPP4 OŚWIĘCIM', 50.04, 19.27, 2, 'GND', 4800],
    ['EPP5 TARNÓW', 50.02, 20.92, 2, 'GND', 4700], ['EPP6 POLICE', 53.57, 14.54, 2, 'GND', 4000],
    ['EPP7 ŚWIERK', 52.12, 21.35, 1.5, 'GND', 6500], ['EPP8 WARSZAWA', 52.23, 21.03, 1, 'GND', 'FL095'],
  ],
  R: [
    ['EPR1 PUSZCZA KAMPINOSKA', 52.32, 20.55, 6, 'GND', 4000], ['EPR2 TATRY', 49.25, 19.95, 4, 'GND', 'FL125'],
    ['EPR3 BIESZCZADY', 49.15, 22.6, 5, 'GND', 7700], ['EPR4 BIAŁOWIEŻA', 52.77, 23.8, 4, 'GND', 3900],
    ['EPR5 BIEBRZA', 53.5, 22.7, 10, 'GND', 3800], ['EPR6 KARKONOSZE', 50.79, 15.68, 3, 'GND', 8500],
    ['EPR7 ŁEBA', 54.7, 17.3, 7, 'GND', 3500], ['EPR8 OJCÓW', 50.21, 19.82, 2, 'GND', 4800],
    ['EPR9 GORCE', 49.57, 20.17, 3, 'GND', 7500], ['EPR10 WIGRY', 54.02, 23.1, 4, 'GND', '3300 AGL'],
  ],
  D: [
    ['EPD21 DRAWSKO', 53.4, 15.7, 9, 'GND', 'FL295'], ['EPD22 USTKA', 54.75, 16.5, 14, 'GND', 'FL999'],
    ['EPD23 ORZYSZ', 53.73, 22.05, 7, 'GND', 'FL245'], ['EPD24 NOWA DĘBA', 50.44, 21.87, 5, 'GND', 'FL195'],
    ['EPD25 ŻAGAŃ', 51.5, 15.4, 8, 'GND', 'FL195'], ['EPD26 TORUŃ', 52.9, 18.62, 4, 'GND', 'FL145'],
    ['EPD27 WĘDRZYN', 52.4, 15.25, 5, 'GND', 'FL145'], ['EPD28 ZIELONKA', 52.32, 21.3, 2.5, 'GND', 5000],
  ],
  TSA: [
    ['EPTS1A', 53.75, 16.7, 15, 3500, 'FL195'], ['EPTS1B', 53.35, 16.85, 13, 'GND', 'FL095'],
    ['EPTS2A', 51.75, 22.6, 14, 1500, 'FL195'], ['EPTS2B', 51.45, 23.15, 11, 'GND', 'FL095'],
    ['EPTS3A', 53.95, 20.0, 12, 2500, 'FL245'], ['EPTS3B', 53.3, 19.75, 14, 'GND', 'FL095'],
    ['EPTS4', 52.85, 22.2, 16, 4500, 'FL285'], ['EPTS5A', 51.3, 18.4, 13, 'GND', 'FL195'],
    ['EPTS5B', 52.0, 18.5, 11, 5500, 'FL245'], ['EPTS6', 52.9, 15.6, 13, 'GND', 'FL145'],
    ['EPTS8', 50.75, 22.6, 11, 3500, 'FL195'], ['EPTS9', 55.15, 17.7, 16, 'GND', 'FL660'],
  ],
  TRA: [
    ['EPTR11', 51.7, 21.55, 7, 'GND', 6500], ['EPTR12', 51.15, 21.75, 8, 1500, 'FL095'],
    ['EPTR13', 51.95, 20.15, 6, 'GND', 3500], ['EPTR14', 52.75, 17.35, 8, 'GND', 5500],
    ['EPTR15', 52.0, 17.25, 8, 2500, 'FL095'], ['EPTR16', 53.75, 17.9, 9, 'GND', 4500],
    ['EPTR17', 54.1, 16.2, 7, 'GND', 'FL095'], ['EPTR18', 53.05, 21.0, 8, 'GND', 3000],
    ['EPTR19', 52.35, 22.45, 9, 1000, 6500], ['EPTR20', 50.85, 17.6, 6, 'GND', 4500],
    ['EPTR21', 50.7, 16.55, 6, 3500, 'FL145'], ['EPTR22', 49.75, 22.3, 7, 'GND', 6500],
    ['EPTR23', 50.35, 22.75, 7, 'GND', '1000 AGL'], ['EPTR24', 54.15, 22.15, 7, 'GND', 5500],
    ['EPTR25', 52.95, 20.2, 6, 'GND', 2500], ['EPTR26', 51.55, 17.2, 6, 'GND', '1500 AGL'],
    ['EPTR27', 50.55, 21.15, 5, 'GND', 4500], ['EPTR28', 52.7, 14.9, 6, 'GND', 3500],
  ],
  TMZ: [['TMZ ZATOKA', 54.55, 18.95, 9, 'GND', 3500], ['TMZ PODKARPACIE', 50.0, 22.65, 10, 1500, 'FL095']],
};

/** Advisory areas: the source's type name, the activity, and the area. */
// prettier-ignore
export const ADVISORY_ROWS: [sourceTypeName: string, activity: string | null, AreaRow][] = [
  ['Gliding sector', 'GLIDING', ['LESZNO GLIDING AREA', 51.8, 16.6, 8, 'GND', 6500]],
  ['Gliding sector', 'GLIDING', ['ŻAR GLIDING AREA', 49.72, 19.25, 6, 'GND', 'FL095']],
  ['Gliding sector', 'GLIDING', ['JEŻÓW GLIDING AREA', 50.95, 15.8, 5, 'GND', 'FL095']],
  ['Sporting area', 'PARACHUTING', ['CHRCYNNO DROP ZONE', 52.574, 20.872, 2, 'GND', 'FL135']],
  ['Sporting area', 'PARACHUTING', ['KRUSZYN DROP ZONE', 52.585, 19.012, 2, 'GND', 'FL135']],
  ['Sporting area', null, ['PIŃCZÓW AIR SPORTS AREA', 50.52, 20.52, 3, 'GND', 5500]],
  ['Warning area', null, ['UAV AREA PRZASNYSZ', 53.01, 20.93, 2, 'GND', '500 AGL']],
  ['Warning area', null, ['UAV AREA SIERADZ', 51.6, 18.72, 2, 'GND', '500 AGL']],
];

// prettier-ignore
export const MILITARY_ROUTE_ROWS: [number: number, lat: number, lon: number, bearingDeg: number, lengthNm: number][] = [
  [1, 53.2, 16.3, 120, 35], [2, 52.91, 17.14, 175, 25], [3, 53.85, 19.3, 150, 38], [4, 53.3, 19.83, 100, 30],
  [5, 52.3, 21.9, 40, 34], [6, 51.6, 22.1, 70, 36], [7, 51.45, 18.9, 250, 40], [8, 53.9, 16.1, 70, 42],
];

/** Sectors of one TMA are concentric: radius and floor grow together. */
// prettier-ignore
export const TMA_ROWS: [name: string, icao: string, sectors: [radiusNm: number, lowerFt: number][]][] = [
  ['WARSZAWA', 'EPWA', [[17, 2500], [29, 3500], [44, 6500]]],
  ['KRAKÓW', 'EPKK', [[15, 3000], [24, 4500], [34, 6500]]],
  ['GDAŃSK', 'EPGD', [[15, 2000], [25, 3500], [36, 6500]]],
  ['POZNAŃ', 'EPPO', [[15, 2000], [24, 3500], [34, 6500]]],
  ['WROCŁAW', 'EPWR', [[14, 2200], [25, 5500]]],
  ['KATOWICE', 'EPKT', [[14, 3000], [21, 5500]]],
  ['ŁÓDŹ', 'EPLL', [[12, 2500], [16, 5500]]],
  ['RZESZÓW', 'EPRZ', [[14, 2800], [23, 5500]]],
  ['SZCZECIN', 'EPSC', [[13, 1800], [19, 4500]]],
  ['BYDGOSZCZ', 'EPBY', [[14, 2000]]],
  ['LUBLIN', 'EPLB', [[14, 2600]]],
];
