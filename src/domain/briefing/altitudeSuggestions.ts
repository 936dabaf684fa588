import {FL095_FT, getCautionMarginFt} from '@/domain/airspace';
import {MIN_ALTITUDE_FT} from '@/domain/route/limits';
import type {RouteEdit} from '@/domain/route/routeEdit';
import {
  type AnalysisInput,
  assessCrossing,
  compareSeverities,
  type Crossing,
  type FlightBand,
  getLegBands,
  getTransitions,
  type RouteAnalysis,
  type Severity,
} from '@/domain/routeAnalysis';

import {getTerminalEnd, listConflicts} from './terminalCrossings';

/** NO_MSA: terrain is missing, so no altitude can be checked. */
export type AltitudeResult =
  | {kind: 'FOUND'; altitudeFt: number; edit: RouteEdit}
  | {kind: 'NONE'}
  | {kind: 'NO_MSA'};

export type AltitudeSuggestion = AltitudeResult & {
  /** null: one altitude for every leg. */
  legIndex: number | null;
};

const ALTITUDE_STEP_FT = 100;
/** Controlled airspace starts above FL095, and has its caution margin like any zone. */
export const HIGHEST_CANDIDATE_FT =
  FL095_FT - getCautionMarginFt('FL') - ALTITUDE_STEP_FT;

/** Nearest to `currentFt` first; of two equally near, the higher. */
function listCandidatesFt(msaFt: number, currentFt: number): number[] {
  const lowestFt = Math.max(msaFt, MIN_ALTITUDE_FT);
  const count =
    Math.floor((HIGHEST_CANDIDATE_FT - lowestFt) / ALTITUDE_STEP_FT) + 1;
  return Array.from(
    {length: Math.max(0, count)},
    (_, step) => lowestFt + step * ALTITUDE_STEP_FT,
  ).sort(
    (first, second) =>
      Math.abs(first - currentFt) - Math.abs(second - currentFt) ||
      second - first,
  );
}

function areBandsEqual(
  first: readonly FlightBand[],
  second: readonly FlightBand[],
): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({entryNm, exitNm, lowFt, highFt}, index) =>
        entryNm === second[index].entryNm &&
        exitNm === second[index].exitNm &&
        lowFt === second[index].lowFt &&
        highFt === second[index].highFt,
    )
  );
}

function isWorse(first: Severity, second: Severity): boolean {
  return compareSeverities(first, second) < 0;
}

/**
 * Whether the legs `legIndexes` have no en-route conflict, unknown zone or caution at `altitudeFt`,
 * and the changed climbs and descents bring no conflict or unknown zone to another leg.
 */
function isClearAt(
  altitudeFt: number,
  legIndexes: readonly number[],
  input: AnalysisInput,
  analysis: RouteAnalysis,
): boolean {
  const hasNoCrossingWorseThan = (
    getLimit: (current: Crossing) => Severity,
    legIndex: number,
    bands: readonly FlightBand[],
  ): boolean => {
    const {leg, terrain, crossings} = analysis.legs[legIndex];
    const context = {leg, bands, terrain, timeline: input.timeline};
    return crossings.every(current => {
      const crossing = assessCrossing(current, context);
      return (
        !isWorse(crossing.severity, getLimit(current)) ||
        getTerminalEnd(crossing, analysis.legs) !== null
      );
    });
  };
  const areChangedLegsClear = (transitions: readonly FlightBand[]): boolean =>
    legIndexes.every(legIndex =>
      hasNoCrossingWorseThan(
        () => 'ADVISORY',
        legIndex,
        getLegBands({...input.legs[legIndex], altitudeFt}, transitions),
      ),
    );

  // Most candidates fail in the cruise, which is cheaper to test.
  if (!areChangedLegsClear([])) {
    return false;
  }
  const legs = input.legs.map(leg =>
    legIndexes.includes(leg.index) ? {...leg, altitudeFt} : leg,
  );
  const transitions = getTransitions({...input, legs});
  return (
    areChangedLegsClear(transitions) &&
    legs
      .filter(leg => !legIndexes.includes(leg.index))
      .every(leg => {
        const bands = getLegBands(leg, transitions);
        return (
          areBandsEqual(bands, analysis.legs[leg.index].bands) ||
          hasNoCrossingWorseThan(
            ({severity}) =>
              isWorse(severity, 'CAUTION') ? severity : 'CAUTION',
            leg.index,
            bands,
          )
        );
      })
  );
}

function findSuggestion(
  legIndex: number | null,
  currentFt: number,
  input: AnalysisInput,
  analysis: RouteAnalysis,
): AltitudeSuggestion {
  const legIndexes =
    legIndex === null ? input.legs.map(leg => leg.index) : [legIndex];
  const msasFt = legIndexes.flatMap(index => analysis.legs[index].msaFt ?? []);
  if (msasFt.length < legIndexes.length) {
    return {legIndex, kind: 'NO_MSA'};
  }
  const altitudeFt = listCandidatesFt(Math.max(...msasFt), currentFt).find(
    candidateFt => isClearAt(candidateFt, legIndexes, input, analysis),
  );
  if (altitudeFt === undefined) {
    return {legIndex, kind: 'NONE'};
  }
  const edit: RouteEdit =
    legIndex === null
      ? {type: 'setAllAltitudes', altitudeFt}
      : {type: 'setLegAltitude', legIndex, altitudeFt};
  return {legIndex, kind: 'FOUND', altitudeFt, edit};
}

/**
 * One suggestion for each leg with an en-route conflict. Where a leg cannot be cleared alone,
 * as in a zone around a route point, an altitude for the whole route follows if there is one.
 * `analysis` is the result of `analyzeRoute(input)`.
 */
export function suggestAltitudes(
  input: AnalysisInput,
  analysis: RouteAnalysis,
): AltitudeSuggestion[] {
  const legIndexes = new Set(
    listConflicts(analysis.legs)
      .filter(crossing => getTerminalEnd(crossing, analysis.legs) === null)
      .map(crossing => crossing.legIndex),
  );
  const suggestions = [...legIndexes].map(legIndex =>
    findSuggestion(legIndex, input.legs[legIndex].altitudeFt, input, analysis),
  );
  if (
    input.legs.length === 1 ||
    !suggestions.some(({kind}) => kind === 'NONE')
  ) {
    return suggestions;
  }
  const [firstLegIndex] = legIndexes;
  const {altitudeFt} = input.legs[firstLegIndex];
  const routeSuggestion = findSuggestion(null, altitudeFt, input, analysis);
  return routeSuggestion.kind === 'FOUND'
    ? [...suggestions, routeSuggestion]
    : suggestions;
}
