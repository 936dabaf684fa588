/** The space-separated groups of a METAR or TAF, after decoding. */

export type CloudAmount = 'FEW' | 'SCT' | 'BKN' | 'OVC';
export type CloudType = 'CB' | 'TCU';
export type CompassPoint = 'N' | 'NE' | 'E' | 'SE' | 'S' | 'SW' | 'W' | 'NW';
export type MissingElement =
  'WIND' | 'VISIBILITY' | 'WEATHER' | 'TEMPERATURE' | 'PRESSURE';

export const PRECIPITATION_CODES = [
  'DZ',
  'RA',
  'SN',
  'SG',
  'PL',
  'IC',
  'GR',
  'GS',
  'UP',
] as const;
export type PrecipitationCode = (typeof PRECIPITATION_CODES)[number];

/** Weather other than precipitation, with its descriptor where it takes one. */
export const PHENOMENON_CODES = [
  'MIFG',
  'BCFG',
  'PRFG',
  'FZFG',
  'DRSN',
  'DRSA',
  'DRDU',
  'BLSN',
  'BLSA',
  'BLDU',
  'FG',
  'BR',
  'HZ',
  'FU',
  'VA',
  'DU',
  'SA',
  'PO',
  'SQ',
  'FC',
  'SS',
  'DS',
  'TS',
  'SH',
] as const;
export type PhenomenonCode = (typeof PHENOMENON_CODES)[number];

export type Wind = {
  /** Degrees true; null when variable. */
  directionDeg: number | null;
  speedKt: number;
  gustKt: number | null;
};

export type PresentWeather = {
  intensity: 'LIGHT' | 'MODERATE' | 'HEAVY';
  isInVicinity: boolean;
  precipitationDescriptor: 'SH' | 'TS' | 'FZ' | null;
  precipitation: PrecipitationCode[];
  phenomenon: PhenomenonCode | null;
};

/** An automatic station reports an amount or height that it cannot measure as slashes: null. */
export type CloudLayer = {
  amount: CloudAmount | null;
  baseFt: number | null;
  type: CloudType | null;
};

export type RunwayVisualRange = {
  runway: string;
  rangeM: number;
  bound: 'ABOVE' | 'BELOW' | null;
  maximumRangeM: number | null;
  tendency: 'U' | 'D' | 'N' | null;
};

export const RUNWAY_DEPOSITS = [
  'DRY',
  'DAMP',
  'WET',
  'FROST',
  'DRY_SNOW',
  'WET_SNOW',
  'SLUSH',
  'ICE',
  'COMPACTED_SNOW',
  'FROZEN_RUTS',
] as const;
export type RunwayDeposit = (typeof RUNWAY_DEPOSITS)[number];

export type GroupValue =
  | ({kind: 'WIND'} & Wind)
  | {kind: 'WIND_VARIATION'; fromDeg: number; toDeg: number}
  | {kind: 'CAVOK'}
  | {kind: 'VISIBILITY'; visibilityM: number}
  | {
      kind: 'MINIMUM_VISIBILITY';
      visibilityM: number;
      direction: CompassPoint | null;
    }
  | ({kind: 'RUNWAY_VISUAL_RANGE'} & RunwayVisualRange)
  | {kind: 'RUNWAY_STATE'; runway: string; deposit: RunwayDeposit | null}
  | {kind: 'WEATHER'; weather: PresentWeather}
  | {kind: 'RECENT_WEATHER'; weather: PresentWeather}
  | {kind: 'NO_SIGNIFICANT_WEATHER'}
  | ({kind: 'CLOUD'} & CloudLayer)
  | {kind: 'NO_CLOUD'}
  | {kind: 'VERTICAL_VISIBILITY'; heightFt: number | null}
  | {kind: 'TEMPERATURE'; temperatureC: number; dewPointC: number}
  | {
      kind: 'FORECAST_TEMPERATURE';
      extreme: 'MAXIMUM' | 'MINIMUM';
      temperatureC: number;
      hourUtc: number;
    }
  | {kind: 'PRESSURE'; qnhHpa: number}
  /** `runway` is null for all runways. */
  | {kind: 'WIND_SHEAR'; runway: string | null}
  | {kind: 'TREND_TIME'; indicator: 'FM' | 'TL' | 'AT'; timeUtc: string}
  | {kind: 'NO_SIGNIFICANT_CHANGE'}
  | {kind: 'MISSING'; element: MissingElement}
  | {kind: 'UNRECOGNIZED'};

export type Group = GroupValue & {token: string};
export type GroupKind = Group['kind'];
export type GroupOfKind<Kind extends GroupKind> = Extract<Group, {kind: Kind}>;

/** `9999` and CAVOK mean this visibility or more. */
export const MAXIMUM_REPORTED_VISIBILITY_M = 10_000;

export function findGroup<Kind extends GroupKind>(
  groups: readonly Group[],
  kind: Kind,
): GroupOfKind<Kind> | undefined {
  return groups.find(
    (group): group is GroupOfKind<Kind> => group.kind === kind,
  );
}

export function listUnrecognizedTokens(groups: readonly Group[]): string[] {
  return groups
    .filter(group => group.kind === 'UNRECOGNIZED')
    .map(group => group.token);
}
