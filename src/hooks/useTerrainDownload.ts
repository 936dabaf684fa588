import {useNetInfo} from '@react-native-community/netinfo';
import {useSetAtom} from 'jotai';
import {useEffect, useMemo} from 'react';

import {createTerrainLoader} from '@/api/terrainLoader';
import {useTerrainIndex} from '@/api/useTerrainIndex';
import {terrainAtom, terrainStatusAtom} from '@/atoms/terrain';
import {getRouteTileKeys} from '@/domain/terrain';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

import {useActiveRoute} from './useActiveRoute';

const RETRY_INTERVAL_MS = 30_000;

/** Keeps `terrainAtom` filled: the active route's tiles first, then the rest of the country. Mount it once. */
export function useTerrainDownload(): void {
  const {fileStorage, apiUrl} = usePlatformServices();
  const setTerrain = useSetAtom(terrainAtom);
  const setStatus = useSetAtom(terrainStatusAtom);
  const {data, failure} = useTerrainIndex();
  const {isConnected} = useNetInfo();
  const {points} = useActiveRoute().route;
  const tiles = data?.tiles;
  const cellsPerDegree = data?.cellsPerDegree;
  const loader = useMemo(
    () => createTerrainLoader(fileStorage, apiUrl, setTerrain),
    [fileStorage, apiUrl, setTerrain],
  );
  const priorityKeys = useMemo(() => getRouteTileKeys(points), [points]);

  useEffect(() => {
    if (tiles === undefined || cellsPerDegree === undefined) {
      setStatus(failure === null ? 'LOADING' : 'FAILED');
      return;
    }
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const loadTiles = async (): Promise<void> => {
      const isComplete = await loader
        .loadTiles({
          index: {tiles, cellsPerDegree},
          priorityKeys,
          onPriorityDone: isRouteComplete =>
            setStatus(isRouteComplete ? 'READY' : 'FAILED'),
          signal: controller.signal,
        })
        .catch(() => {
          setStatus('FAILED');
          return false;
        });
      if (!isComplete && !controller.signal.aborted) {
        retryTimer = setTimeout(loadTiles, RETRY_INTERVAL_MS);
      }
    };
    setStatus('LOADING');
    void loadTiles();
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
    // A change of isConnected restarts the download at once.
  }, [
    loader,
    tiles,
    cellsPerDegree,
    priorityKeys,
    failure,
    isConnected,
    setStatus,
  ]);
}
