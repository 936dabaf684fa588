import {useSetAtom} from 'jotai';

import {storeDocument} from '@/api/documentStore';
import {storePriorityTiles} from '@/api/terrainLoader';
import {AERODROMES_RESOURCE} from '@/api/useAerodromes';
import {useBriefingDownloads} from '@/api/useBriefingDownloads';
import {useFetchResource} from '@/api/useResource';
import {TERRAIN_RESOURCE} from '@/api/useTerrainIndex';
import {
  type OfflineDataset,
  offlineProgressAtom,
  offlineSaveAtom,
} from '@/atoms/briefing';
import {createChartDocument} from '@/domain/aip/aipDocument';
import {listRouteAerodromes} from '@/domain/briefing/frequencies';
import {getRouteKey} from '@/domain/route/route';
import {getRouteTileKeys} from '@/domain/terrain';
import type {Aerodrome} from '@/generated';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

/** The returned function stores everything for the active route. A failed item stops none of the others. */
export function useOfflineSave(
  knownAerodromes: Aerodrome[],
): () => Promise<void> {
  const {fileStorage, apiUrl} = usePlatformServices();
  const {route} = useActiveRoute();
  const downloads = useBriefingDownloads();
  const fetchResource = useFetchResource();
  const setProgress = useSetAtom(offlineProgressAtom);
  const setSave = useSetAtom(offlineSaveAtom);

  return async () => {
    let aerodromes = knownAerodromes;
    const datasetDownloads: Record<OfflineDataset, () => Promise<unknown>> = {
      ...downloads,
      async terrain() {
        const {body} = await fetchResource(TERRAIN_RESOURCE);
        const tileKeys = getRouteTileKeys(route.points);
        await storePriorityTiles(fileStorage, apiUrl, body, tileKeys);
      },
      async aerodromes() {
        const {body} = await fetchResource(AERODROMES_RESOURCE);
        aerodromes = listRouteAerodromes(route.points, body.aerodromes);
      },
    };
    const datasets = Object.keys(datasetDownloads) as OfflineDataset[];
    const countItems = (): number =>
      datasets.length + aerodromes.flatMap(({charts}) => charts).length;

    let doneCount = 0;
    async function awaitDownload(download: Promise<unknown>): Promise<boolean> {
      const [{status}] = await Promise.allSettled([download]);
      setProgress({doneCount: ++doneCount, totalCount: countItems()});
      return status === 'fulfilled';
    }

    setProgress({doneCount, totalCount: countItems()});
    const isDatasetStored = await Promise.all(
      datasets.map(name => awaitDownload(datasetDownloads[name]())),
    );
    const failedDatasets = datasets.filter(
      (_, index) => !isDatasetStored[index],
    );
    const failedCharts: string[] = [];
    // One at a time: a large aerodrome has dozens of PDFs, and each has its own idle timeout.
    for (const aerodrome of aerodromes) {
      for (const chart of aerodrome.charts) {
        const document = createChartDocument(aerodrome, chart);
        if (!(await awaitDownload(storeDocument(fileStorage, document)))) {
          failedCharts.push(
            `${aerodrome.icao ?? aerodrome.name}: ${chart.title}`,
          );
        }
      }
    }
    setProgress(null);
    setSave({
      routeKey: getRouteKey(route.points),
      savedMs: Date.now(),
      failedDatasets,
      failedCharts,
    });
  };
}
