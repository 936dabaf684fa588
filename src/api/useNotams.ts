import type {NotamsResponse} from '@/generated';
import {zNotamsResponse} from '@/generated/zod.gen';

import {defineResource} from './resourceDefinition';
import {useResource, type Resource} from './useResource';

// Every NOTAM comes in one reply, so changing the filter or the route needs no connection.
export const NOTAMS_RESOURCE = defineResource<NotamsResponse>(
  'notams',
  '/notams',
  zNotamsResponse,
);

export function useNotams(): Resource<NotamsResponse> {
  return useResource(NOTAMS_RESOURCE);
}
