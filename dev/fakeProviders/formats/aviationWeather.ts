import type {Sigmet, WeatherReport} from '@/generated';

import {convertToUnixSeconds} from '../../sampleData/time';

export function encodeReport({
  station,
  kind,
  raw,
  issuedUtc,
}: WeatherReport): object {
  return kind === 'METAR'
    ? {
        icaoId: station,
        metarType: 'METAR',
        rawOb: raw,
        obsTime: convertToUnixSeconds(issuedUtc),
        reportTime: issuedUtc,
      }
    : {icaoId: station, rawTAF: raw, issueTime: issuedUtc, mostRecent: 1};
}

export function encodeInternationalSigmet({
  id,
  firCode,
  raw,
  hazard,
  validFrom,
  validTo,
  geometry,
}: Sigmet): object {
  const [qualifier, phenomenon] = hazard.split(' ');
  return {
    icaoId: 'EPWA',
    firId: firCode,
    seriesId: id,
    validTimeFrom: convertToUnixSeconds(validFrom),
    validTimeTo: convertToUnixSeconds(validTo),
    hazard: phenomenon,
    qualifier,
    geom: 'AREA',
    coords:
      geometry?.type === 'Polygon'
        ? geometry.coordinates[0].map(([lon, lat]) => ({lat, lon}))
        : [],
    rawSigmet: raw,
  };
}
