import {compareCodes} from '@/domain/text';
import type {Aerodrome, NavPoint, Zone} from '@/generated';

import {
  type SearchItem,
  createAerodromeItem,
  createNavPointItem,
  createZoneItem,
} from './searchItem';

export const MIN_QUERY_LENGTH = 2;

export interface SearchSources {
  aerodromes: readonly Aerodrome[];
  /** Published points and user points. */
  navPoints: readonly NavPoint[];
  zones?: readonly Zone[];
}

export interface SearchIndex {
  /** In default order: see `getSortKey`. Zones come last. */
  items: SearchItem[];
  /** Items by the first `MIN_QUERY_LENGTH` characters of each key. */
  itemsByPrefix: Map<string, SearchItem[]>;
}

function getKindRank(item: SearchItem): number {
  if (item.kind !== 'aerodrome') {
    return 4;
  }
  const {icao, country} = item.aerodrome;
  return (country === 'PL' ? 0 : 2) + (icao === null ? 1 : 0);
}

/** Polish aerodromes first; numbers in numeric order, so 2B precedes 10A. */
function getSortKey(item: SearchItem): string {
  const paddedKey = item.exactKeys[0].replace(/\d+/g, digits =>
    digits.padStart(4, '0'),
  );
  return `${getKindRank(item)}${paddedKey}`;
}

function sortItems(items: SearchItem[]): SearchItem[] {
  return items
    .map(item => ({item, sortKey: getSortKey(item)}))
    .sort((first, second) => compareCodes(first.sortKey, second.sortKey))
    .map(({item}) => item);
}

function indexItems(items: SearchItem[]): SearchIndex {
  const itemsByPrefix = new Map<string, SearchItem[]>();
  for (const item of items) {
    for (const key of item.keys) {
      const prefix = key.slice(0, MIN_QUERY_LENGTH);
      const bucket = itemsByPrefix.get(prefix);
      if (!bucket) {
        itemsByPrefix.set(prefix, [item]);
      } else if (bucket[bucket.length - 1] !== item) {
        bucket.push(item);
      }
    }
  }
  return {items, itemsByPrefix};
}

/** Returns a new index. Zones change with the use plan, and the points' keys need no rebuild then. */
export function addZones(
  pointIndex: SearchIndex,
  zones: readonly Zone[],
): SearchIndex {
  const aerodromesByIcao = new Map(
    pointIndex.items
      .filter(item => item.kind === 'aerodrome')
      .map(({aerodrome}) => [aerodrome.icao, aerodrome]),
  );
  const zoneItems = zones.map(zone => {
    const icao = /\bEP[A-Z]{2}\b/.exec(zone.name)?.[0] ?? '';
    return createZoneItem(zone, aerodromesByIcao.get(icao) ?? null);
  });
  return indexItems([...pointIndex.items, ...sortItems(zoneItems)]);
}

export function buildSearchIndex({
  aerodromes,
  navPoints,
  zones = [],
}: SearchSources): SearchIndex {
  const aerodromesById = new Map(
    aerodromes.map(aerodrome => [aerodrome.id, aerodrome]),
  );
  const pointIndex = indexItems(
    sortItems([
      ...aerodromes.map(createAerodromeItem),
      ...navPoints.map(navPoint =>
        createNavPointItem(
          navPoint,
          navPoint.aerodromeIds.flatMap(id => aerodromesById.get(id) ?? []),
        ),
      ),
    ]),
  );
  return zones.length === 0 ? pointIndex : addZones(pointIndex, zones);
}

/** Returns the items that can have a key starting with `key`. */
export function getCandidates(index: SearchIndex, key: string): SearchItem[] {
  return index.itemsByPrefix.get(key.slice(0, MIN_QUERY_LENGTH)) ?? [];
}
