import {
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type QueryClient,
} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';
import {useCallback, useMemo} from 'react';

import {useApiClient} from './apiClient';
import {readCachedReply, writeCachedReply, type Reply} from './replyCache';
import {getRequestFailure, type RequestFailure} from './requestFailure';
import type {ResourceDefinition} from './resourceDefinition';

export interface Resource<Body> {
  /** The newest reply, from the server or the cache. `undefined` while loading, or after a failure without a cache. */
  data: Body | undefined;
  /** The server's last successful provider fetch. `null` means not checked, even if `data` holds an empty list. */
  asOfMs: number | null;
  /** Why the last request failed. Together with `data`, it means that cached data is shown. */
  failure: RequestFailure | null;
  isFetching: boolean;
  refetch(): void;
}

function createQueryOptions<Body>(
  client: AxiosInstance,
  queryClient: QueryClient,
  definition: ResourceDefinition<Body>,
): FetchQueryOptions<Reply<Body>> {
  const queryKey = [definition.dataset, definition.cacheKey];
  return {
    queryKey,
    async queryFn() {
      const previous = queryClient.getQueryData<Reply<Body>>(queryKey);
      const reply = await definition.fetchReply(client, previous);
      writeCachedReply(definition.cacheKey, reply, previous);
      return reply;
    },
    initialData: () => readCachedReply(definition.cacheKey, definition.schema),
    initialDataUpdatedAt: 0,
  };
}

export function useResource<Body>(
  definition: ResourceDefinition<Body>,
  options: {refetchInterval?: number; enabled?: boolean} = {},
): Resource<Body> {
  const {
    data: reply,
    error,
    isFetching,
    refetch,
  } = useQuery({
    ...createQueryOptions(useApiClient(), useQueryClient(), definition),
    ...options,
  });

  return useMemo(
    () => ({
      data: reply?.body,
      asOfMs: reply?.asOfUtc ? Date.parse(reply.asOfUtc) : null,
      failure: error === null ? null : getRequestFailure(error),
      isFetching,
      refetch: () => {
        void refetch();
      },
    }),
    [reply, error, isFetching, refetch],
  );
}

/** The returned function asks the server now, stores the reply, and rejects on a failure. */
export function useFetchResource(): <Body>(
  definition: ResourceDefinition<Body>,
) => Promise<Reply<Body>> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useCallback(
    definition =>
      queryClient.fetchQuery({
        ...createQueryOptions(client, queryClient, definition),
        staleTime: 0,
      }),
    [client, queryClient],
  );
}
