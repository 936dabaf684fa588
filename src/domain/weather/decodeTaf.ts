import {HOUR_MS, type TimeWindow} from '@/domain/time';

import {decodeGroups} from './decodeGroups';
import {listUnrecognizedTokens} from './groups';
import type {Group} from './groups';
import {parseReportTimeMs} from './reportTime';
import {splitReport, splitSections} from './splitReport';
import type {ReportHeader} from './splitReport';

export type TafChange = {
  /** UNREADABLE: the keyword or the period is missing or damaged. */
  kind: 'FM' | 'BECMG' | 'TEMPO' | 'PROB' | 'UNREADABLE';
  probabilityPercent: number | null;
  /** For FM, and for UNREADABLE with a known start, it ends with the TAF. */
  period: TimeWindow | null;
  groups: Group[];
};

export type Taf = ReportHeader & {
  raw: string;
  validity: TimeWindow | null;
  groups: Group[];
  changes: TafChange[];
  unrecognizedTokens: string[];
};

const MAXIMUM_VALIDITY_MS = 30 * HOUR_MS;
const PERIOD_PATTERN = /^(\d{4})\/(\d{4})$/;
/** Also matches damaged periods, such as `25009/2511` and `0515/17`. */
const PERIOD_LIKE_PATTERN = /^\d{3,5}\/\d{2,5}$/;
const PROBABILITY_PATTERN = /^PROB([34]0)$/;
const KEYWORD_PATTERN = /^(?:BECMG|TEMPO|PROB[34]0)$/;

/** Never throws. `referenceMs` is any instant within two weeks of the issue time. */
export function decodeTaf(raw: string, referenceMs: number): Taf {
  const {header, bodyTokens} = splitReport(raw, referenceMs);
  const validityIndex = bodyTokens
    .slice(0, 2)
    .findIndex(token => PERIOD_PATTERN.test(token));
  const validity =
    validityIndex < 0
      ? null
      : parsePeriod(bodyTokens[validityIndex], header.issuedMs ?? referenceMs);
  const [baseTokens, ...changeSections] = splitSections(
    bodyTokens.filter(
      (_, index) => validity === null || index !== validityIndex,
    ),
    isChangeStart,
  );
  const groups = decodeGroups(baseTokens);
  const changes = changeSections.map(tokens => decodeChange(tokens, validity));
  return {
    ...header,
    raw,
    validity,
    groups,
    changes,
    unrecognizedTokens: listUnrecognizedTokens([
      ...groups,
      ...changes.flatMap(change => change.groups),
    ]),
  };
}

function isChangeStart(token: string, previousToken: string): boolean {
  if (PERIOD_LIKE_PATTERN.test(token)) {
    return !KEYWORD_PATTERN.test(previousToken);
  }
  if (token === 'TEMPO') {
    return !PROBABILITY_PATTERN.test(previousToken);
  }
  return KEYWORD_PATTERN.test(token) || /^FM\d/.test(token);
}

function parsePeriod(token: string, referenceMs: number): TimeWindow | null {
  const match = PERIOD_PATTERN.exec(token);
  const fromMs = match && parseReportTimeMs(match[1], referenceMs);
  const toMs = match && parseReportTimeMs(match[2], referenceMs);
  if (fromMs === null || toMs === null) {
    return null;
  }
  return fromMs < toMs && toMs - fromMs <= MAXIMUM_VALIDITY_MS
    ? {fromMs, toMs}
    : null;
}

function decodeChange(
  tokens: string[],
  validity: TimeWindow | null,
): TafChange {
  const change =
    validity &&
    (decodeFromChange(tokens, validity) ??
      decodePeriodChange(tokens, validity));
  if (change) {
    return change;
  }
  const barePeriod = validity && parsePeriod(tokens[0], validity.fromMs);
  return {
    kind: 'UNREADABLE',
    probabilityPercent: null,
    period: barePeriod && {fromMs: barePeriod.fromMs, toMs: validity.toMs},
    groups: decodeGroups(tokens),
  };
}

function decodeFromChange(
  [keyword, ...tokens]: string[],
  validity: TimeWindow,
): TafChange | null {
  const digits = /^FM(\d{6})$/.exec(keyword)?.[1];
  const fromMs = digits ? parseReportTimeMs(digits, validity.fromMs) : null;
  if (fromMs === null || fromMs >= validity.toMs) {
    return null;
  }
  return {
    kind: 'FM',
    probabilityPercent: null,
    period: {fromMs, toMs: validity.toMs},
    groups: decodeGroups(tokens),
  };
}

function decodePeriodChange(
  tokens: string[],
  validity: TimeWindow,
): TafChange | null {
  const periodIndex = tokens.findIndex(token => !KEYWORD_PATTERN.test(token));
  const period =
    periodIndex > 0 ? parsePeriod(tokens[periodIndex], validity.fromMs) : null;
  if (
    !period ||
    period.fromMs > validity.toMs ||
    period.toMs < validity.fromMs
  ) {
    return null;
  }
  const keyword = tokens[periodIndex - 1];
  const probability = PROBABILITY_PATTERN.exec(tokens[0])?.[1];
  return {
    kind: keyword === 'BECMG' || keyword === 'TEMPO' ? keyword : 'PROB',
    probabilityPercent: probability ? Number(probability) : null,
    period,
    groups: decodeGroups(tokens.slice(periodIndex + 1)),
  };
}
