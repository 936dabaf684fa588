import type {NavPointsResponse} from '@/generated';
import {zNavPointsResponse} from '@/generated/zod.gen';

import {defineResource} from './resourceDefinition';
import {useResource, type Resource} from './useResource';

const NAV_POINTS_RESOURCE = defineResource<NavPointsResponse>(
  'navpoints',
  '/navpoints',
  zNavPointsResponse,
);

export function useNavPoints(): Resource<NavPointsResponse> {
  return useResource(NAV_POINTS_RESOURCE);
}
