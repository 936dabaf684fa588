import type {PlanType, WeatherReport, WeatherReportKind} from '@/generated';

import type {AipAerodrome} from '../sampleData/aip';

export type OpenAipLayer = 'asp' | 'apt' | 'rpp' | 'nav';

export interface PlanClock {
  sampleTimeMs: number;
  amendedAtMs: number | null;
}

/** The fields of an autorouter row that the fake filters on or moves in time. */
export interface AutorouterRow {
  itema: string[];
  startvalidity: number;
  endvalidity: number;
  modified: number;
}

export interface IfrPoint {
  code: string;
  lat: number;
  lon: number;
}

/** The content behind the fake providers' routes: the sample, or a dataset directory. */
export interface ProviderData {
  getOpenAipLayer: (layer: OpenAipLayer) => object;
  getAirportsCsv: () => string;
  /** PANSA's array of features. */
  getPlanFeatures: (planType: PlanType, clock: PlanClock) => object[];
  getWeatherReports: (
    kind: WeatherReportKind,
    nowMs: number,
  ) => WeatherReport[];
  getNotamRows: (sampleTimeMs: number) => AutorouterRow[];
  aipAerodromes: AipAerodrome[];
  ifrPoints: IfrPoint[];
  /** The gzipped tile with a name such as `N52E020`, or null if there is none. */
  getSkadiTile: (name: string) => Buffer | null;
}
