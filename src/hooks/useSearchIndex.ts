import {useAtomValue} from 'jotai';
import memoizeOne from 'memoize-one';

import {useAerodromes} from '@/api/useAerodromes';
import {useNavPoints} from '@/api/useNavPoints';
import {useZones} from '@/api/useZones';
import {userPointsAtom} from '@/atoms/userPoints';
import {type SearchIndex, buildSearchIndex} from '@/domain/search/searchIndex';
import type {Aerodrome, NavPoint, Zone} from '@/generated';

const getSharedIndex = memoizeOne(
  (
    aerodromes: Aerodrome[] = [],
    navPoints: NavPoint[] = [],
    userPoints: NavPoint[] = [],
    zones: Zone[] = [],
  ): SearchIndex =>
    buildSearchIndex({
      aerodromes,
      navPoints: [...navPoints, ...userPoints],
      zones,
    }),
);

/** Built once per change of the data, and shared by every caller. */
export function useSearchIndex(): SearchIndex {
  return getSharedIndex(
    useAerodromes().data?.aerodromes,
    useNavPoints().data?.navPoints,
    useAtomValue(userPointsAtom),
    useZones().data?.zones,
  );
}
