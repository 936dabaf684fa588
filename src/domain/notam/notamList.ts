import type {Leg} from '@/domain/route/legs';
import {compareCodes} from '@/domain/text';
import type {Notam} from '@/generated';

import {getNotamCategory, NOTAM_CATEGORIES} from './category';
import type {NotamCategory} from './category';
import {isDuringFlight} from './relevance';
import type {NotamRelation, RelevantNotam} from './relevance';

export type ListedNotam = RelevantNotam & {
  category: NotamCategory;
  isDuringFlight: boolean;
};

const RELATION_ORDER: NotamRelation['kind'][] = [
  'AERODROME',
  'NEARBY',
  'UNLOCATED',
  'UNFILTERED',
  'FIR_WIDE',
];

/**
 * Drops expired items and sorts the rest: those in effect during the flight first, then
 * aerodromes before areas, then by location, current before future, and the latest start.
 */
export function buildNotamList(
  relevantNotams: readonly RelevantNotam[],
  legs: readonly Leg[],
  nowMs: number,
): ListedNotam[] {
  return relevantNotams
    .flatMap(item => {
      const category = getNotamCategory(item.notam, nowMs);
      return category
        ? {...item, category, isDuringFlight: isDuringFlight(item.notam, legs)}
        : [];
    })
    .sort(
      (a, b) =>
        Number(b.isDuringFlight) - Number(a.isDuringFlight) ||
        RELATION_ORDER.indexOf(a.relation.kind) -
          RELATION_ORDER.indexOf(b.relation.kind) ||
        compareCodes(a.notam.location, b.notam.location) ||
        NOTAM_CATEGORIES.indexOf(a.category) -
          NOTAM_CATEGORIES.indexOf(b.category) ||
        compareCodes(b.notam.fromUtc, a.notam.fromUtc),
    );
}

export function splitFirWide(items: readonly ListedNotam[]): {
  localItems: ListedNotam[];
  firWideItems: ListedNotam[];
} {
  return {
    localItems: items.filter(item => item.relation.kind !== 'FIR_WIDE'),
    firWideItems: items.filter(item => item.relation.kind === 'FIR_WIDE'),
  };
}

/** The number and text of the Polish twin for a Polish reader, if there is one. */
export function getLocalizedNotam(
  notam: Notam,
  language: string,
): {id: string; text: string} {
  return language === 'pl' && notam.textPl !== null
    ? {id: notam.idPl ?? notam.id, text: notam.textPl}
    : {id: notam.id, text: notam.text};
}
