import {EMPTY_TERRAIN, getTileKey, type Terrain} from '@/domain/terrain';

import {createFakeFileStorage} from '../../test/fakeServices';
import {STORAGE_DIRECTORIES} from './storageDirectories';
import {createTerrainLoader, type TerrainIndex} from './terrainLoader';

const API_URL = 'http://api.test';
const INDEX: TerrainIndex = {
  cellsPerDegree: 1,
  tiles: [50, 51, 52].map(lat => ({
    lat,
    lon: 20,
    url: `/files/${lat}/tile`,
    sizeBytes: 2,
  })),
};

/** A server whose tiles hold their latitude, and a phone whose storage survives a restart. */
function createPhone() {
  const requestedLats: number[] = [];
  const faults = new Map<number, 'interrupted' | 'truncated'>();
  const storage = createFakeFileStorage(async url => {
    const lat = Number(url.split('/')[4]);
    requestedLats.push(lat);
    if (faults.get(lat) === 'interrupted') {
      throw new Error('Connection lost');
    }
    return new Uint8Array(faults.get(lat) === 'truncated' ? [lat] : [lat, 0]);
  });

  async function startApp(
    priorityLats: number[] = [],
    index: TerrainIndex = INDEX,
  ) {
    let terrain: Terrain = EMPTY_TERRAIN;
    let priorityResult: {isComplete: boolean; tileCount: number} | undefined;
    const loader = createTerrainLoader(
      storage,
      API_URL,
      next => (terrain = next),
    );
    const isComplete = await loader.loadTiles({
      index,
      priorityKeys: priorityLats.map(lat => getTileKey(lat, 20)),
      onPriorityDone: isDone =>
        (priorityResult = {isComplete: isDone, tileCount: terrain.tiles.size}),
      signal: new AbortController().signal,
    });
    return {
      isComplete,
      priorityResult,
      elevationsM: [...terrain.tiles.values()].map(cells =>
        cells === 'SEA' ? cells : cells[0],
      ),
    };
  }

  const countFiles = async () =>
    (await storage.listFiles(STORAGE_DIRECTORIES.terrain)).length;
  return {requestedLats, faults, startApp, countFiles};
}

it("downloads and publishes the route's tiles before the rest", async () => {
  const phone = createPhone();
  expect(await phone.startApp([52])).toEqual({
    isComplete: true,
    priorityResult: {isComplete: true, tileCount: 1},
    elevationsM: [50, 51, 52],
  });
  expect(phone.requestedLats).toEqual([52, 50, 51]);
});

it('reads stored tiles after a restart without a request', async () => {
  const phone = createPhone();
  await phone.startApp();
  expect((await phone.startApp()).elevationsM).toEqual([50, 51, 52]);
  expect(phone.requestedLats).toHaveLength(3);
});

it('resumes an interrupted download at the missing tile', async () => {
  const phone = createPhone();
  phone.faults.set(51, 'interrupted');
  expect(await phone.startApp()).toMatchObject({
    isComplete: false,
    elevationsM: [50],
  });
  phone.faults.clear();
  expect((await phone.startApp()).isComplete).toBe(true);
  expect(phone.requestedLats).toEqual([50, 51, 51, 52]);
});

it('neither uses nor keeps a truncated tile', async () => {
  const phone = createPhone();
  phone.faults.set(52, 'truncated');
  expect(await phone.startApp([52])).toMatchObject({
    priorityResult: {isComplete: false},
    elevationsM: [50, 51],
  });
  expect(await phone.countFiles()).toBe(2);
});

it('downloads nothing for sea', async () => {
  const phone = createPhone();
  const index = {
    cellsPerDegree: 1,
    tiles: [{lat: 55, lon: 17, url: null, sizeBytes: 0}],
  };
  expect((await phone.startApp([], index)).elevationsM).toEqual(['SEA']);
  expect(phone.requestedLats).toEqual([]);
});

it('removes files that the index no longer names', async () => {
  const phone = createPhone();
  await phone.startApp();
  await phone.startApp([], {...INDEX, tiles: INDEX.tiles.slice(1)});
  expect(await phone.countFiles()).toBe(2);
});
