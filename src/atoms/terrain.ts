import {atom} from 'jotai';

import {EMPTY_TERRAIN} from '@/domain/terrain';

/** The tiles read so far. */
export const terrainAtom = atom(EMPTY_TERRAIN);

/** Of the active route's tiles. After FAILED, the download is retried. */
export const terrainStatusAtom = atom<'LOADING' | 'READY' | 'FAILED'>(
  'LOADING',
);
