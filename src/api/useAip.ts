import type {AipResponse} from '@/generated';
import {zAipResponse} from '@/generated/zod.gen';

import {defineResource} from './resourceDefinition';
import {useResource, type Resource} from './useResource';

export const AIP_RESOURCE = defineResource<AipResponse>(
  'aip',
  '/aip',
  zAipResponse,
);

export function useAip(): Resource<AipResponse> {
  return useResource(AIP_RESOURCE);
}
