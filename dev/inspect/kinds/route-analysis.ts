import {readFile} from 'node:fs/promises';

import {z} from 'zod';

import {createZoneIndex} from '@/domain/airspace';
import {getBearingDeg, getDistanceNm} from '@/domain/geo';
import {MAX_POINT_COUNT, MIN_POINT_COUNT} from '@/domain/route/limits';
import {positionSchema} from '@/domain/route/route';
import {createLegGeometryFinder} from '@/domain/routeAnalysis';

import {resolveInputPath} from '../inputPath';
import {DEFAULT_SERVER_URL, fetchTerrain, fetchZones} from '../serverData';

export type InspectedLeg = {
  distanceNm: number;
  courseTrueDeg: number;
  msaFt: number | null;
  crossings: {zoneId: string; entryNm: number; exitNm: number}[];
};

const routesSchema = z.array(
  z.object({
    points: z.array(positionSchema).min(MIN_POINT_COUNT).max(MAX_POINT_COUNT),
  }),
);

async function readRoutes(path: string): Promise<z.infer<typeof routesSchema>> {
  const text = await readFile(resolveInputPath(path), 'utf8');
  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch (error) {
    throw new Error(`${path} is not JSON: ${(error as Error).message}`);
  }
  const result = routesSchema.safeParse(json);
  if (!result.success) {
    throw new Error(
      `${path} must hold [{"points": [{"lat", "lon"}, …]}, …].\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

/** Lists every crossing of the routes in the file at `path`, whatever its activity. */
export default async function inspectRouteAnalysis(
  path: string,
): Promise<{legs: InspectedLeg[]}[]> {
  const routes = await readRoutes(path);
  const index = createZoneIndex(await fetchZones(DEFAULT_SERVER_URL));
  const terrain = await fetchTerrain(DEFAULT_SERVER_URL);
  const findGeometries = createLegGeometryFinder();
  return routes.map(({points}) => {
    const legs = points
      .slice(1)
      .map((to, legIndex) => ({from: points[legIndex], to}));
    return {
      legs: findGeometries(legs, index, terrain).map((geometry, legIndex) => ({
        distanceNm: getDistanceNm(legs[legIndex].from, legs[legIndex].to),
        courseTrueDeg: getBearingDeg(legs[legIndex].from, legs[legIndex].to),
        msaFt: geometry.terrain.msaFt,
        crossings: (geometry.airspace?.crossings ?? []).map(
          ({zone, entryNm, exitNm}) => ({zoneId: zone.id, entryNm, exitNm}),
        ),
      })),
    };
  });
}
