import type {GametsResponse} from '@/generated';
import {zGametsResponse} from '@/generated/zod.gen';

import {defineResource} from './resourceDefinition';
import {useResource, type Resource} from './useResource';

export const GAMETS_RESOURCE = defineResource<GametsResponse>(
  'gamet',
  '/gamet',
  zGametsResponse,
);

export function useGamets(): Resource<GametsResponse> {
  return useResource(GAMETS_RESOURCE);
}
