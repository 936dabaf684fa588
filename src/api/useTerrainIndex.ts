import type {TerrainResponse} from '@/generated';
import {zTerrainResponse} from '@/generated/zod.gen';

import {defineResource} from './resourceDefinition';
import {type Resource, useResource} from './useResource';

export const TERRAIN_RESOURCE = defineResource<TerrainResponse>(
  'terrain',
  '/terrain',
  zTerrainResponse,
);

export function useTerrainIndex(): Resource<TerrainResponse> {
  return useResource(TERRAIN_RESOURCE);
}
