import type {NavPoint} from '@/generated';

import {getAerodromePoint, listIcaoCodes} from './aerodromes';
import {hashToFraction, type LatLon, offsetPoint} from './shapes';

const VFR_POINT_NAMES = ['NOVEMBER', 'ECHO', 'SIERRA', 'WHISKEY'];

// prettier-ignore
const NAVAID_ROWS: [code: string, name: string, type: string, frequency: string, lat: number, lon: number][] = [
  ['WAR', 'ZABORÓWEK', 'VOR-DME', '114.900', 52.26, 20.66], ['OKC', 'OKĘCIE', 'VOR-DME', '113.450', 52.17, 20.96],
  ['KAK', 'KRAKÓW', 'VOR-DME', '112.800', 50.08, 19.79], ['GZD', 'GDAŃSK', 'VOR-DME', '116.100', 54.39, 18.43],
  ['CMP', 'CZEMPIŃ', 'VOR-DME', '114.500', 52.13, 16.72], ['LOZ', 'ŁÓDŹ', 'VOR-DME', '112.400', 51.78, 19.62],
  ['JED', 'JĘDRZEJÓW', 'VOR-DME', '115.600', 50.65, 20.25], ['GRU', 'GRUDZIĄDZ', 'VOR', '114.600', 53.52, 18.78],
  ['SIE', 'SIEDLCE', 'VOR-DME', '114.700', 52.15, 22.2], ['DAR', 'DARŁOWO', 'DME', '114.200', 54.41, 16.39],
  ['NTA', 'NOWY TARG', 'NDB', '425', 49.47, 20.02], ['CHO', 'CHOCIWEL', 'NDB', '375', 53.47, 15.33],
];

// prettier-ignore
const IFR_POINT_CODES = [
  'ADKOL', 'BEMRA', 'DORUK', 'EKSAL', 'GOLMI', 'IBRAK', 'KELUP', 'LOSVA', 'MIRUK', 'NEPSA',
  'ODRAL', 'PELUK', 'RAVKO', 'SULMA', 'TOKRI', 'ULSEK', 'VARLO', 'XELMA', 'ABRUK', 'BOLSI',
  'DEMKO', 'ERLUP', 'GAVRI', 'INKOL', 'KORSU', 'LEMVA', 'MOSKI', 'NURLA', 'OLSEP', 'PIRVO',
  'RUDAL', 'SEVKO', 'TARMU', 'UBLIK', 'VESRO',
];

function createPoint(
  kind: NavPoint['kind'],
  id: string,
  code: string,
  [lat, lon]: LatLon,
  overrides: Partial<NavPoint> = {},
): NavPoint {
  return {
    id: id.toLowerCase(),
    code,
    name: code,
    kind,
    lat,
    lon,
    compulsory: false,
    aerodromeIds: [],
    navaidType: null,
    frequency: null,
    ...overrides,
  };
}

function createVfrPoints(icao: string, distanceNm: number): NavPoint[] {
  return VFR_POINT_NAMES.map((name, index) => {
    const bearingDeg = index * 90 + hashToFraction(icao + name) * 40 - 20;
    return createPoint(
      'VFR',
      `${icao}-${name}`,
      name,
      offsetPoint(getAerodromePoint(icao), bearingDeg, distanceNm),
      {
        compulsory: index % 2 === 0,
        aerodromeIds: [icao.toLowerCase()],
      },
    );
  });
}

/** Invented names on a jittered 7 × 5 grid over the country. */
function createIfrPoint(code: string, index: number): NavPoint {
  const gridPoint: LatLon = [
    50.55 + Math.floor(index / 7) * 0.8,
    16.4 + (index % 7) * 1.08,
  ];
  return createPoint(
    'IFR',
    `ifr-${code}`,
    code,
    offsetPoint(gridPoint, hashToFraction(code) * 360, 11),
  );
}

export const NAV_POINTS: NavPoint[] = [
  ...listIcaoCodes('INTERNATIONAL').flatMap(icao => createVfrPoints(icao, 9)),
  ...['EPBC', 'EPPT', 'EPKA', 'EPKP', 'EPNT'].flatMap(icao =>
    createVfrPoints(icao, 4),
  ),
  ...IFR_POINT_CODES.map(createIfrPoint),
  ...NAVAID_ROWS.map(([code, name, navaidType, frequency, lat, lon]) =>
    createPoint('NAVAID', `navaid-${code}`, code, [lat, lon], {
      name,
      navaidType,
      frequency: `${frequency} ${navaidType === 'NDB' ? 'kHz' : 'MHz'}`,
    }),
  ),
];
