import {
  decodeTile,
  getTileKey,
  type Terrain,
  type TileCells,
} from '@/domain/terrain';
import type {TerrainResponse, TerrainTile} from '@/generated';
import type {FileStorage} from '@/platform/FileStorage';

import {STORAGE_DIRECTORIES} from './storageDirectories';

export type TerrainIndex = Pick<TerrainResponse, 'cellsPerDegree' | 'tiles'>;

export interface TerrainRequest {
  index: TerrainIndex;
  /** Loaded before every other tile. */
  priorityKeys: readonly number[];
  /** Called once the priority tiles are loaded, or have failed. */
  onPriorityDone(isComplete: boolean): void;
  /** Ends the request before its next tile. */
  signal: AbortSignal;
}

export interface TerrainLoader {
  /** Resolves to whether every tile is loaded. Requests run one after another. */
  loadTiles(request: TerrainRequest): Promise<boolean>;
}

const DIRECTORY = STORAGE_DIRECTORIES.terrain;
/** Each published terrain makes the route's analysis run again. */
const TILES_PER_PUBLICATION = 24;

/** A tile's URL holds its content hash, so a stored file is never out of date. */
function getFileName(url: string): string {
  return url.replace(/[^\w.]/g, '-');
}

/** Downloads tiles into `storage`, reads them, and passes the terrain so far to `onChange`. */
export function createTerrainLoader(
  storage: FileStorage,
  apiUrl: string,
  onChange: (terrain: Terrain) => void,
): TerrainLoader {
  const loadedTiles = new Map<number, {url: string | null; cells: TileCells}>();
  let unpublishedCount = 0;
  let queue: Promise<unknown> = Promise.resolve();

  function publishTerrain({cellsPerDegree, tiles}: TerrainIndex): void {
    if (unpublishedCount > 0) {
      unpublishedCount = 0;
      const entries = tiles.filter(isLoaded).map(({lat, lon}) => {
        const key = getTileKey(lat, lon);
        return [key, loadedTiles.get(key)!.cells] as const;
      });
      onChange({cellsPerDegree, tiles: new Map(entries)});
    }
  }

  function isLoaded({lat, lon, url}: TerrainTile): boolean {
    return loadedTiles.get(getTileKey(lat, lon))?.url === url;
  }

  async function readCells(
    url: string,
    cellsPerDegree: number,
  ): Promise<Int16Array> {
    const path = `${DIRECTORY}/${getFileName(url)}`;
    if ((await storage.getFileUri(path)) === null) {
      await storage.downloadFile(apiUrl + url, path);
    }
    const cells = decodeTile(await storage.readFileBytes(path), cellsPerDegree);
    if (cells === null) {
      await storage.removeFile(path);
      throw new Error(`Tile ${url} does not hold ${cellsPerDegree}² cells`);
    }
    return cells;
  }

  /** Stops at the first failure if `stopsOnFailure`, so that being offline costs one request. */
  async function loadGroup(
    tiles: TerrainTile[],
    {index, signal}: TerrainRequest,
    stopsOnFailure: boolean,
  ): Promise<void> {
    for (const {lat, lon, url} of tiles) {
      if (signal.aborted) {
        break;
      }
      // The caller sees a failure as a tile that is not loaded, and retries.
      const cells =
        url === null
          ? 'SEA'
          : await readCells(url, index.cellsPerDegree).catch(() => null);
      if (cells !== null) {
        loadedTiles.set(getTileKey(lat, lon), {url, cells});
        unpublishedCount++;
      } else if (stopsOnFailure) {
        break;
      }
      if (unpublishedCount >= TILES_PER_PUBLICATION) {
        publishTerrain(index);
      }
    }
    publishTerrain(index);
  }

  async function runRequest(request: TerrainRequest): Promise<boolean> {
    const {index, priorityKeys, onPriorityDone, signal} = request;
    const storedNames = new Set(
      (await storage.listFiles(DIRECTORY)).map(file => file.name),
    );
    const isPriority = ({lat, lon}: TerrainTile): boolean =>
      priorityKeys.includes(getTileKey(lat, lon));
    const isStored = ({url}: TerrainTile): boolean =>
      url === null || storedNames.has(getFileName(url));
    const loadMatching = (priority: boolean, stored: boolean): Promise<void> =>
      loadGroup(
        index.tiles.filter(
          tile =>
            !isLoaded(tile) &&
            isPriority(tile) === priority &&
            isStored(tile) === stored,
        ),
        request,
        !priority && !stored,
      );

    await loadMatching(true, true);
    await loadMatching(true, false);
    if (!signal.aborted) {
      onPriorityDone(index.tiles.filter(isPriority).every(isLoaded));
    }
    await loadMatching(false, true);
    await loadMatching(false, false);

    const isComplete = index.tiles.every(isLoaded);
    if (isComplete && index.tiles.length > 0) {
      index.tiles.forEach(({url}) =>
        storedNames.delete(getFileName(url ?? '')),
      );
      await Promise.all(
        [...storedNames].map(name =>
          storage.removeFile(`${DIRECTORY}/${name}`),
        ),
      );
    }
    return isComplete;
  }

  return {
    loadTiles(request) {
      const result = queue.then(() => runRequest(request));
      queue = result.catch(() => undefined);
      return result;
    },
  };
}

/** Stores the tiles `priorityKeys` alone. Rejects if one fails, or if `index` is empty. */
export async function storePriorityTiles(
  storage: FileStorage,
  apiUrl: string,
  index: TerrainIndex,
  priorityKeys: readonly number[],
): Promise<void> {
  const controller = new AbortController();
  let isStored = false;
  await createTerrainLoader(storage, apiUrl, () => {}).loadTiles({
    index,
    priorityKeys,
    signal: controller.signal,
    onPriorityDone(isComplete) {
      isStored = isComplete && index.tiles.length > 0;
      controller.abort();
    },
  });
  if (!isStored) {
    throw new Error(`Tiles ${priorityKeys.join(', ')} are not all stored`);
  }
}
