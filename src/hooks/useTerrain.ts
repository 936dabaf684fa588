import {useAtomValue} from 'jotai';

import {terrainAtom} from '@/atoms/terrain';
import type {Terrain} from '@/domain/terrain';

/** The terrain on this phone. It grows while `useTerrainDownload` works. */
export function useTerrain(): Terrain {
  return useAtomValue(terrainAtom);
}
