import type {HealthResponse} from '@/generated';
import {zHealthResponse} from '@/generated/zod.gen';

import {defineResource} from './resourceDefinition';
import {useResource, type Resource} from './useResource';

const HEALTH_RESOURCE = defineResource<HealthResponse>(
  'health',
  '/health',
  zHealthResponse,
);

export function useHealth(): Resource<HealthResponse> {
  return useResource(HEALTH_RESOURCE);
}
