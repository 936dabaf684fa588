import type {QueryClient} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {accountAtom} from '@/atoms/account';
import type {FuelResponse} from '@/generated';
import {zFuelResponse} from '@/generated/zod.gen';

import {removeCachedReply} from './replyCache';
import {defineResource, type ResourceDefinition} from './resourceDefinition';
import {useResource, type Resource} from './useResource';

const BASE_RESOURCE = defineResource<FuelResponse>(
  'fuel',
  '/fuel',
  zFuelResponse,
);

/** Each user has their own cache entry, because the reply holds that user's pending points. */
function defineFuelResource(
  userId: string | null,
): ResourceDefinition<FuelResponse> {
  return {
    ...BASE_RESOURCE,
    cacheKey: `${BASE_RESOURCE.cacheKey}#${userId ?? 'public'}`,
    async fetchReply(client, previous) {
      const reply = await BASE_RESOURCE.fetchReply(client, previous);
      // A request that starts just before a sign-in can already carry the token.
      const fuelPoints = reply.body.fuelPoints.filter(
        point => userId !== null || point.status === 'APPROVED',
      );
      // The server's `asOfUtc` covers only the optional price feed. The stations are as of this reply, and each price has its own time.
      return {
        ...reply,
        body: {...reply.body, fuelPoints},
        asOfUtc: new Date().toISOString(),
      };
    },
  };
}

export function useFuelPoints(): Resource<FuelResponse> {
  const userId = useAtomValue(accountAtom)?.userId ?? null;
  return useResource(useMemo(() => defineFuelResource(userId), [userId]));
}

export function removeCachedFuelPoints(
  queryClient: QueryClient,
  userId: string,
): void {
  const {dataset, cacheKey} = defineFuelResource(userId);
  queryClient.removeQueries({queryKey: [dataset, cacheKey]});
  removeCachedReply(cacheKey);
}
