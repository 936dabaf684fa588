import {overlapsWindow, type TimeWindow, toInstant} from '@/domain/time';

import {applyGroups, UNKNOWN_CONDITIONS} from './conditions';
import type {Conditions} from './conditions';
import type {Taf, TafChange} from './decodeTaf';
import {
  getFlightCategory,
  getWorstCategory,
  isWorseCategory,
} from './flightCategory';
import type {FlightCategory} from './flightCategory';

export type ForecastCategories = {
  prevailingCategory: FlightCategory;
  /** The worst category under TEMPO, PROB or an unreadable change; null unless it is worse than the prevailing one. */
  temporaryCategory: FlightCategory | null;
};

export type ForecastSegment = TimeWindow & ForecastCategories;

export type WindowForecast = ForecastCategories & {
  worstCategory: FlightCategory;
  /** False when no TAF covers the whole window. The category is then UNKNOWN at best. */
  isCovered: boolean;
  /** The change groups whose period overlaps the window. */
  changes: TafChange[];
};

/** The TAF's validity, split wherever its categories change. Empty for a NIL or cancelled TAF. */
export function buildForecastTimeline(taf: Taf): ForecastSegment[] {
  const {validity} = taf;
  if (!validity || taf.flags.includes('CNL') || taf.flags.includes('NIL')) {
    return [];
  }
  const changeTimesMs = taf.changes.flatMap(({period}) =>
    period ? [period.fromMs, period.toMs] : [],
  );
  const startTimesMs = [validity.fromMs, ...changeTimesMs]
    .filter(timeMs => overlapsWindow(validity, toInstant(timeMs)))
    .sort((a, b) => a - b);

  const segments: ForecastSegment[] = [];
  startTimesMs.forEach((fromMs, index) => {
    const toMs = startTimesMs[index + 1] ?? validity.toMs;
    const categories = getCategoriesAt(taf, fromMs);
    const previous = segments[segments.length - 1];
    if (
      previous?.prevailingCategory === categories.prevailingCategory &&
      previous.temporaryCategory === categories.temporaryCategory
    ) {
      previous.toMs = toMs;
    } else {
      segments.push({fromMs, toMs, ...categories});
    }
  });
  return segments;
}

export function getForecastInWindow(
  taf: Taf | null,
  window: TimeWindow,
): WindowForecast {
  const timeline = taf ? buildForecastTimeline(taf) : [];
  const segments = timeline.filter(segment => overlapsWindow(segment, window));
  const isCovered =
    segments.length > 0 &&
    segments[0].fromMs <= window.fromMs &&
    segments[segments.length - 1].toMs >= window.toMs;
  const categories = combineCategories(
    [
      isCovered ? 'VMC' : 'UNKNOWN',
      ...segments.map(segment => segment.prevailingCategory),
    ],
    segments.flatMap(segment => segment.temporaryCategory ?? []),
  );
  return {
    ...categories,
    worstCategory:
      categories.temporaryCategory ?? categories.prevailingCategory,
    isCovered,
    changes: (taf?.changes ?? []).filter(
      ({period}) => !period || overlapsWindow(period, window),
    ),
  };
}

function combineCategories(
  prevailing: FlightCategory[],
  temporary: FlightCategory[],
): ForecastCategories {
  const prevailingCategory = getWorstCategory(prevailing);
  const worstCategory = getWorstCategory([prevailingCategory, ...temporary]);
  return {
    prevailingCategory,
    temporaryCategory: isWorseCategory(worstCategory, prevailingCategory)
      ? worstCategory
      : null,
  };
}

function getCategoriesAt(taf: Taf, timeMs: number): ForecastCategories {
  const prevailing = listPrevailingConditions(taf, timeMs);
  const temporary = taf.changes
    .filter(
      ({kind, period}) =>
        kind !== 'FM' &&
        kind !== 'BECMG' &&
        (!period || overlapsWindow(period, toInstant(timeMs))),
    )
    .flatMap(change =>
      prevailing.map(conditions => applyGroups(conditions, change.groups)),
    );
  return combineCategories(
    prevailing.map(getFlightCategory),
    temporary.map(getFlightCategory),
  );
}

/** During a BECMG period the conditions before and after the change are both possible. */
function listPrevailingConditions(taf: Taf, timeMs: number): Conditions[] {
  let possibleConditions = [applyGroups(UNKNOWN_CONDITIONS, taf.groups)];
  for (const {kind, period, groups} of taf.changes) {
    if (!period || timeMs < period.fromMs) {
      continue;
    }
    if (kind === 'FM') {
      possibleConditions = [applyGroups(UNKNOWN_CONDITIONS, groups)];
    } else if (kind === 'BECMG') {
      const changedConditions = possibleConditions.map(conditions =>
        applyGroups(conditions, groups),
      );
      possibleConditions =
        timeMs < period.toMs
          ? [
              ...possibleConditions,
              changedConditions[changedConditions.length - 1],
            ]
          : changedConditions;
    }
  }
  return possibleConditions;
}
