import type {Aerodrome} from '@/generated';

// prettier-ignore
const COLUMNS = [
  'id', 'ident', 'type', 'name', 'latitude_deg', 'longitude_deg', 'elevation_ft', 'continent', 'iso_country', 'iso_region',
  'municipality', 'scheduled_service', 'icao_code', 'iata_code', 'gps_code', 'local_code', 'home_link', 'wikipedia_link', 'keywords',
] as const;

export type AirportRecord = Pick<
  Aerodrome,
  'icao' | 'name' | 'country' | 'lat' | 'lon' | 'elevationFt' | 'website'
>;

export function encodeAirportsCsv(airports: AirportRecord[]): string {
  const rows = airports.map((airport, index) => {
    const fields: Partial<
      Record<(typeof COLUMNS)[number], string | number | null>
    > = {
      id: index + 1,
      ident: airport.icao ?? `${airport.country}-${index + 1}`,
      type: 'small_airport',
      name: airport.name,
      latitude_deg: airport.lat,
      longitude_deg: airport.lon,
      elevation_ft: airport.elevationFt,
      continent: 'EU',
      iso_country: airport.country,
      municipality: airport.name.split('-')[0],
      scheduled_service: 'no',
      icao_code: airport.icao,
      gps_code: airport.icao,
      home_link: airport.website,
    };
    return COLUMNS.map(column => fields[column] ?? '');
  });
  return [COLUMNS, ...rows]
    .map(
      row =>
        row.map(value => `"${String(value).replace(/"/g, '""')}"`).join(',') +
        '\n',
    )
    .join('');
}
