import {useAtomValue} from 'jotai';
import memoizeOne from 'memoize-one';

import {useAerodromes} from '@/api/useAerodromes';
import {useNavPoints} from '@/api/useNavPoints';
import {userPointsAtom} from '@/atoms/userPoints';
import {type SearchIndex, buildSearchIndex} from '@/domain/search/searchIndex';
import type {Aerodrome, NavPoint} from '@/generated';

const getSharedIndex = memoizeOne(
  (
    aerodromes: Aerodrome[] = [],
    navPoints: NavPoint[] = [],
    userPoints: NavPoint[] = [],
  ): SearchIndex =>
    buildSearchIndex({aerodromes, navPoints: [...navPoints, ...userPoints]}),
);

/** Aerodromes, points and user points. Built once per change of the data, and shared by every caller. */
export function useSearchIndex(): SearchIndex {
  return getSharedIndex(
    useAerodromes().data?.aerodromes,
    useNavPoints().data?.navPoints,
    useAtomValue(userPointsAtom),
  );
}
