import {useAtom} from 'jotai';
import memoizeOne from 'memoize-one';
import {useMemo} from 'react';

import {recentSearchIdsAtom} from '@/atoms/recentSearches';
import {MIN_QUERY_LENGTH, addZones} from '@/domain/search/searchIndex';
import type {SearchCategory, SearchItem} from '@/domain/search/searchItem';
import {type SearchHit, searchItems} from '@/domain/search/searchItems';
import {useAirspace} from '@/hooks/useAirspace';
import {useSearchIndex} from '@/hooks/useSearchIndex';
import {useShowOnMap} from '@/hooks/useShowOnMap';

const MAX_RECENT_COUNT = 10;

// Memoised per module, so that the index outlives the screen.
const getIndexWithZones = memoizeOne(addZones);

interface SearchResults {
  /** Without a query, `hits` holds the recently selected items. */
  hasQuery: boolean;
  hits: SearchHit[];
  selectItem: (item: SearchItem) => void;
  clearRecent: () => void;
}

export function useSearchResults(
  text: string,
  category: SearchCategory | null,
): SearchResults {
  const pointIndex = useSearchIndex();
  const zones = useAirspace().index?.zones;
  const index = zones ? getIndexWithZones(pointIndex, zones) : pointIndex;
  const showOnMap = useShowOnMap();
  const [recentIds, setRecentIds] = useAtom(recentSearchIdsAtom);
  const queryText = text.trim().length >= MIN_QUERY_LENGTH ? text : '';
  const hasQuery = queryText !== '' || category !== null;

  const hits = useMemo(() => {
    if (hasQuery) {
      return searchItems(index, {
        text: queryText,
        categories: category ? [category] : undefined,
      });
    }
    return recentIds
      .flatMap(id => index.items.find(item => item.id === id) ?? [])
      .map(item => ({item, distanceNm: null}));
  }, [hasQuery, index, queryText, category, recentIds]);

  function selectItem(item: SearchItem): void {
    setRecentIds(ids =>
      [item.id, ...ids.filter(id => id !== item.id)].slice(0, MAX_RECENT_COUNT),
    );
    showOnMap(
      item.kind === 'zone'
        ? {kind: 'zone', zoneId: item.zone.id}
        : {kind: 'point', position: item.position, label: item.label},
    );
  }

  return {hasQuery, hits, selectItem, clearRecent: () => setRecentIds([])};
}
