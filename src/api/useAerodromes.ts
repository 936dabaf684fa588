import type {Aerodrome, AerodromesResponse} from '@/generated';
import {zAerodromesResponse} from '@/generated/zod.gen';

import {defineResource} from './resourceDefinition';
import {useResource, type Resource} from './useResource';

export const AERODROMES_RESOURCE = defineResource<AerodromesResponse>(
  'aerodromes',
  '/aerodromes',
  zAerodromesResponse,
);

export function useAerodromes(): Resource<AerodromesResponse> {
  return useResource(AERODROMES_RESOURCE);
}

/** Undefined until the aerodromes have loaded, and for an id that they lack. */
export function useAerodrome(
  aerodromeId: string | null,
): Aerodrome | undefined {
  return useAerodromes().data?.aerodromes.find(({id}) => id === aerodromeId);
}
