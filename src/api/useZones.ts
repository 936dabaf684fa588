import type {ZonesResponse} from '@/generated';
import {zZonesResponse} from '@/generated/zod.gen';

import {defineResource} from './resourceDefinition';
import {useResource, type Resource} from './useResource';

export const ZONES_RESOURCE = defineResource<ZonesResponse>(
  'zones',
  '/zones',
  zZonesResponse,
);

export function useZones(): Resource<ZonesResponse> {
  return useResource(ZONES_RESOURCE);
}
