import type {Notam} from '@/generated';

import {convertToUnixSeconds} from '../../sampleData/time';
import type {AutorouterRow} from '../ProviderData';

export const PERMANENT_END_SECONDS = 2 ** 31 - 1;

function encodeAngle(degrees: number): number {
  return Math.round((degrees * 2 ** 30) / 90);
}

function encodeRow(
  notam: Notam,
  notamId: string,
  text: string,
): AutorouterRow & Record<string, unknown> {
  const [number, year] = notamId.slice(1).split('/').map(Number);
  const hasLimits = notam.upper?.ref === 'AMSL';
  return {
    id: notamId.charCodeAt(0) * 10_000 + number,
    series: notamId[0],
    number,
    year,
    type: 'N',
    referredseries: null,
    referrednumber: null,
    referredyear: null,
    fir: 'EPWW',
    code23: notam.qCode?.slice(1, 3),
    code45: notam.qCode?.slice(3),
    traffic: notam.traffic,
    purpose: 'BO',
    scope: notam.scope,
    lower: 0,
    upper: (notam.upper?.ft ?? 0) / 100,
    lat: encodeAngle(notam.qCircle?.lat ?? 0),
    lon: encodeAngle(notam.qCircle?.lon ?? 0),
    radius: notam.qCircle?.radiusNm,
    itema: notam.locations,
    itemd: notam.schedule,
    iteme: text,
    itemf: hasLimits ? 'GND' : null,
    itemg: hasLimits ? `${notam.upper?.ft}FT AMSL` : null,
    startvalidity: convertToUnixSeconds(notam.fromUtc),
    endvalidity: notam.toUtc
      ? convertToUnixSeconds(notam.toUtc)
      : PERMANENT_END_SECONDS,
    estimation: notam.estimatedEnd ? 'EST' : null,
    modified: convertToUnixSeconds(notam.fromUtc),
    suppressed: false,
    nof: 'EPWW',
  };
}

/** The English row, and the Polish one if the NOTAM has a twin. */
export function encodeNotam(notam: Notam): AutorouterRow[] {
  const english = encodeRow(notam, notam.id, notam.text);
  return notam.idPl && notam.textPl
    ? [english, encodeRow(notam, notam.idPl, notam.textPl)]
    : [english];
}
