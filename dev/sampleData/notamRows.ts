import {formatDms, type LatLon} from './shapes';

export interface NotamRow {
  /** Item A; `EPWW` for an area or a FIR-wide item. */
  location: string;
  start: 'past' | 'laterToday' | 'future';
  end?: 'permanent' | 'estimated';
  qCode: string;
  text: string;
  textPl?: string;
  /** Q-line circle; the default is 5 NM around the aerodrome, or the whole FIR. */
  circle?: [center: LatLon, radiusNm: number];
  /** The exact outline that `text` states. */
  exactShape?: LatLon[] | 'circle';
  upperFt?: number;
  /** Item D as `DAILY from-to`, in UTC hours. */
  dailyHours?: [from: number, to: number];
  /** Item D that cannot be expanded. */
  irregularSchedule?: string;
  zoneDesignator?: string;
}

// prettier-ignore
const EXERCISE_RING: LatLon[] = [[52.0, 20.3], [52.05, 20.55], [51.9, 20.6], [51.85, 20.35]];
const EXERCISE_LIMITS = [...EXERCISE_RING, EXERCISE_RING[0]]
  .map(formatDms)
  .join(' - ');
const DROP_ZONE: LatLon = [50.7, 20.6];
const AIR_SHOW: LatLon = [51.85, 16.5];

// prettier-ignore
export const NOTAM_ROWS: NotamRow[] = [
  {location: 'EPWA', start: 'past', qCode: 'QMXLC', text: 'TWY A BTN TWY A4 AND TWY A6 CLSD DUE TO WIP.', textPl: 'TWY A POMIEDZY TWY A4 I TWY A6 ZAMKNIETA Z POWODU PRAC.'},
  {location: 'EPWA', start: 'past', end: 'permanent', qCode: 'QOBCE', text: 'CRANE ERECTED 1.2NM NE OF ARP, ELEV 590FT AMSL. DAY AND NIGHT MARKING.', textPl: 'DZWIG 1.2NM NA NE OD ARP, WZNIESIENIE 590FT AMSL. OZNAKOWANIE DZIENNE I NOCNE.'},
  {location: 'EPBC', start: 'past', end: 'estimated', qCode: 'QMRLC', text: 'GRASS RWY 10L/28R CLSD DUE TO SOFT SURFACE.', textPl: 'TRAWIASTA RWY 10L/28R ZAMKNIETA Z POWODU ROZMOKNIETEJ NAWIERZCHNI.'},
  {location: 'EPKK', start: 'past', qCode: 'QMXLC', dailyHours: [20, 23], text: 'TWY B CLSD.', textPl: 'TWY B ZAMKNIETA.'},
  {location: 'EPKA', start: 'past', qCode: 'QFUAU', text: 'AVGAS 100LL NOT AVBL.', textPl: 'PALIWO AVGAS 100LL NIEDOSTEPNE.'},
  {location: 'EPPT', start: 'past', qCode: 'QFAXX', text: 'BIRD CONCENTRATION IN THE VICINITY OF THR 21.', textPl: 'SKUPISKA PTAKOW W POBLIZU THR 21.'},
  {location: 'EPGD', start: 'past', qCode: 'QNVAS', text: 'DVOR/DME GZD 116.100MHZ U/S.'},
  {location: 'EPLL', start: 'past', qCode: 'QLPAS', irregularSchedule: 'ON REQUEST OF TWR', text: 'PAPI RWY 25 U/S DURING MAINT.'},
  {location: 'EPWW', start: 'past', qCode: 'QWPLW', circle: [DROP_ZONE, 2], exactShape: 'circle', upperFt: 9000, dailyHours: [8, 16], text: `PJE WI 2NM RADIUS CENTERED ON ${formatDms(DROP_ZONE)}.`, textPl: `SKOKI SPADOCHRONOWE W PROMIENIU 2NM OD ${formatDms(DROP_ZONE)}.`},
  {location: 'EPWW', start: 'past', qCode: 'QRTCA', circle: [[51.95, 20.45], 8], exactShape: EXERCISE_RING, upperFt: 3500, text: `TEMPORARY RESTRICTED AREA FOR MIL EXER.\nLATERAL LIMITS: ${EXERCISE_LIMITS}`, textPl: `STREFA CZASOWO OGRANICZONA, CWICZENIA WOJSKOWE.\nGRANICE POZIOME: ${EXERCISE_LIMITS}`},
  {location: 'EPWW', start: 'past', qCode: 'QRDCA', circle: [[53.73, 22.05], 9], upperFt: 9500, zoneDesignator: 'EPD23', text: 'DANGER AREA EPD23 ACTIVATED. LIVE FIRING.', textPl: 'STREFA NIEBEZPIECZNA EPD23 AKTYWNA. STRZELANIA.'},
  {location: 'EPWW', start: 'past', end: 'estimated', qCode: 'QGWXX', text: 'GNSS SIGNAL MAY BE UNRELIABLE IN THE NORTHERN AND EASTERN PART OF THE FIR. REPORT INTERFERENCE TO ATS.', textPl: 'MOZLIWE ZAKLOCENIA SYGNALU GNSS W POLNOCNEJ I WSCHODNIEJ CZESCI FIR. ZAKLOCENIA ZGLASZAC DO ATS.'},
  {location: 'EPMO', start: 'laterToday', qCode: 'QMRLC', text: 'RWY 08/26 CLSD DUE TO MAINT.', textPl: 'RWY 08/26 ZAMKNIETA Z POWODU KONSERWACJI.'},
  {location: 'EPKA', start: 'laterToday', qCode: 'QLRAS', text: 'RWY 11/29 EDGE LGT U/S.', textPl: 'SWIATLA KRAWEDZIOWE RWY 11/29 NIESPRAWNE.'},
  {location: 'EPWW', start: 'laterToday', qCode: 'QWULW', circle: [[52.75, 19.4], 3], upperFt: 1500, text: 'UNMANNED ACFT FLIGHTS BEYOND VISUAL LINE OF SIGHT NEAR SIERPC.', textPl: 'LOTY BSP POZA ZASIEGIEM WZROKU W REJONIE SIERPCA.'},
  {location: 'EPKK', start: 'future', qCode: 'QICAS', text: 'ILS RWY 25 U/S DUE TO FLIGHT CHECK.', textPl: 'ILS RWY 25 NIECZYNNY Z POWODU KONTROLI Z POWIETRZA.'},
  {location: 'EPPT', start: 'future', qCode: 'QFALC', text: 'AD CLSD TO VISITING ACFT DUE TO COMPETITION.', textPl: 'LOTNISKO ZAMKNIETE DLA PRZYLOTOW Z POWODU ZAWODOW.'},
  {location: 'EPNT', start: 'future', qCode: 'QFAAH', text: 'AD AVBL PPR 24HR ONLY.'},
  {location: 'EPWW', start: 'future', qCode: 'QWALW', circle: [AIR_SHOW, 5], exactShape: 'circle', upperFt: 6500, dailyHours: [9, 17], text: `AIR DISPLAY WI 5NM RADIUS CENTERED ON ${formatDms(AIR_SHOW)}.`, textPl: `POKAZY LOTNICZE W PROMIENIU 5NM OD ${formatDms(AIR_SHOW)}.`},
];
