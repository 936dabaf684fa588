import type {Gamet, Sigmet, WeatherReport} from '@/generated';

import {convertToUnixSeconds} from '../../sampleData/time';

export function encodeStations(reports: WeatherReport[]): object {
  const stations: Record<string, object> = {};
  for (const {station, kind, raw, issuedUtc} of reports) {
    const record = {
      station,
      message: `${raw}=`,
      date: new Date(issuedUtc).toISOString(),
      timestamp: convertToUnixSeconds(issuedUtc),
      flags: raw.endsWith('NIL') ? ['NIL'] : [],
    };
    stations[station] = {
      airport: {icao: station},
      ...stations[station],
      ...(kind === 'METAR'
        ? {metars: {sa: {pl: [record]}}}
        : {tafs: {fc: {pl: []}, ft: {pl: [record]}}}),
    };
  }
  return stations;
}

export function encodeSigmet({
  id,
  raw,
  hazard,
  validFrom,
  validTo,
  geometry,
}: Sigmet): object {
  const bulletin = `101\nWSPL31 EPWA ${/VALID (\d{6})/.exec(raw)?.[1]}\n${raw}\n`;
  return {
    id,
    valid_from: validFrom,
    valid_to: validTo,
    Transmission_time: validFrom,
    is_valid: true,
    is_cnl: false,
    cnl_id: null,
    cnl_valid: null,
    raw_message: bulletin,
    message: bulletin.replace(/\n/g, ' ').replace('= ', ''),
    geojson: {
      type: 'FeatureCollection',
      features: [
        {
          type: 'Feature',
          geometry,
          properties: {
            phenomenon: hazard.split(' ').pop(),
            phenomenon_description: hazard,
          },
        },
      ],
    },
  };
}

export function encodeGamets(gamets: Gamet[]): object {
  return {
    EPWW: Object.fromEntries(
      gamets.map(({area, raw}) => [
        area,
        {gamets: [{message: raw, messageHTML: raw.replace(/\n/g, '<br>')}]},
      ]),
    ),
  };
}
