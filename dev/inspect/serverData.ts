import {
  decodeTile,
  getTileKey,
  type Terrain,
  type TileCells,
} from '@/domain/terrain';
import type {
  TerrainResponse,
  TerrainTile,
  Zone,
  ZonesResponse,
} from '@/generated';

export const DEFAULT_SERVER_URL =
  process.env.API_URL ?? 'http://127.0.0.1:8080';

async function fetchOk(url: string): Promise<Response> {
  const response = await fetch(url).catch(() => {
    throw new Error(
      `No server answers at ${new URL(url).origin}. Start it with "npm run dev".`,
    );
  });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}.`);
  }
  return response;
}

export async function fetchJson<Body>(
  serverUrl: string,
  path: string,
): Promise<Body> {
  return (await (await fetchOk(serverUrl + path)).json()) as Body;
}

export async function fetchZones(serverUrl: string): Promise<Zone[]> {
  const {asOfUtc, zones} = await fetchJson<ZonesResponse>(serverUrl, '/zones');
  if (asOfUtc === null) {
    throw new Error(
      `The server at ${serverUrl} has not imported the zones yet.`,
    );
  }
  return zones;
}

export async function fetchTerrain(serverUrl: string): Promise<Terrain> {
  const {cellsPerDegree, tiles} = await fetchJson<TerrainResponse>(
    serverUrl,
    '/terrain',
  );
  const fetchCells = async ({url}: TerrainTile): Promise<TileCells> => {
    if (url === null) {
      return 'SEA';
    }
    const body = await (await fetchOk(serverUrl + url)).arrayBuffer();
    const cells = decodeTile(new Uint8Array(body), cellsPerDegree);
    if (!cells) {
      throw new Error(`Tile ${url} does not hold ${cellsPerDegree}² cells.`);
    }
    return cells;
  };
  const entries = await Promise.all(
    tiles.map(
      async tile =>
        [getTileKey(tile.lat, tile.lon), await fetchCells(tile)] as const,
    ),
  );
  return {cellsPerDegree, tiles: new Map(entries)};
}
