import {applyGroups, UNKNOWN_CONDITIONS} from './conditions';
import type {Conditions} from './conditions';
import {decodeGroups} from './decodeGroups';
import {getFlightCategory} from './flightCategory';
import type {FlightCategory} from './flightCategory';
import {listUnrecognizedTokens} from './groups';
import type {Group} from './groups';
import {splitReport, splitSections} from './splitReport';
import type {ReportHeader} from './splitReport';

export type MetarTrend = {kind: 'BECMG' | 'TEMPO'; groups: Group[]};

export type Metar = ReportHeader & {
  raw: string;
  groups: Group[];
  trends: MetarTrend[];
  conditions: Conditions;
  /** The category at the time of the observation, whatever its age. */
  category: FlightCategory;
  unrecognizedTokens: string[];
};

/** Never throws. `referenceMs` is any instant within two weeks of the observation. */
export function decodeMetar(raw: string, referenceMs: number): Metar {
  const {header, bodyTokens} = splitReport(raw, referenceMs);
  const [observationTokens, ...trendSections] = splitSections(
    bodyTokens,
    token => token === 'BECMG' || token === 'TEMPO',
  );
  const groups = decodeGroups(observationTokens);
  const trends = trendSections.map(([keyword, ...tokens]) => ({
    kind: keyword as MetarTrend['kind'],
    groups: decodeGroups(tokens),
  }));
  const conditions = applyGroups(UNKNOWN_CONDITIONS, groups);
  return {
    ...header,
    raw,
    groups,
    trends,
    conditions,
    category: getFlightCategory(conditions),
    unrecognizedTokens: listUnrecognizedTokens([
      ...groups,
      ...trends.flatMap(trend => trend.groups),
    ]),
  };
}
