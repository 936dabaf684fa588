import {type Position, getDistanceNm} from '@/domain/geo';

import {MIN_QUERY_LENGTH, type SearchIndex, getCandidates} from './searchIndex';
import type {SearchCategory, SearchItem} from './searchItem';
import {createKey, normalizeWords} from './searchKeys';

export const MAX_SUGGESTION_COUNT = 10;

export interface SearchQuery {
  text: string;
  /** Results are ordered by distance from here; null keeps the index order. */
  origin?: Position | null;
  categories?: readonly SearchCategory[];
  limit?: number;
}

export interface SearchHit<Item extends SearchItem = SearchItem> {
  item: Item;
  /** Null without an origin. */
  distanceNm: number | null;
}

function hasPrefix(keys: readonly string[], prefix: string): boolean {
  return keys.some(key => key.startsWith(prefix));
}

/** Matches words in any order, such as "balice krakow" or "EPKK NOV". */
function matchEveryWord(index: SearchIndex, words: string[]): SearchItem[] {
  const candidates = new Set(
    [...new Set(words)].flatMap(word =>
      getCandidates(index, word).filter(item => hasPrefix(item.keys, word)),
    ),
  );
  return [...candidates].filter(item =>
    words.every(
      word => hasPrefix(item.keys, word) || hasPrefix(item.contextKeys, word),
    ),
  );
}

function findMatches(
  index: SearchIndex,
  {text, categories}: SearchQuery,
): SearchItem[] {
  const words = normalizeWords(text);
  const key = words.join('');
  const isInCategories = (item: SearchItem): boolean =>
    categories?.includes(item.category) ?? true;
  if (key.length < MIN_QUERY_LENGTH) {
    return categories && text.trim() === ''
      ? index.items.filter(isInCategories)
      : [];
  }
  const matches = getCandidates(index, key).filter(
    item => isInCategories(item) && hasPrefix(item.keys, key),
  );
  return matches.length === 0 && words.length > 1
    ? matchEveryWord(index, words).filter(isInCategories)
    : matches;
}

export function sortByDistance<Item extends SearchItem>(
  items: readonly Item[],
  origin: Position | null,
): SearchHit<Item>[] {
  if (origin === null) {
    return items.map(item => ({item, distanceNm: null}));
  }
  return items
    .map(item => ({item, distanceNm: getDistanceNm(origin, item.position)}))
    .sort((first, second) => first.distanceNm - second.distanceNm);
}

/**
 * Finds items by the start of their code or of any word of their name, ignoring
 * case, diacritics and spaces. Exact matches come first. `categories` with an
 * empty `text` lists those categories.
 */
export function searchItems(
  index: SearchIndex,
  query: SearchQuery,
): SearchHit[] {
  const {text, origin = null, limit = Infinity} = query;
  const key = createKey(text);
  const hits = sortByDistance(findMatches(index, query), origin);
  const isExact = ({item}: SearchHit): boolean => item.exactKeys.includes(key);
  return [...hits.filter(isExact), ...hits.filter(hit => !isExact(hit))].slice(
    0,
    limit,
  );
}
