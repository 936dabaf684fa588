import {useEffect} from 'react';

import type {AipResponse} from '@/generated';
import {zAipResponse} from '@/generated/zod.gen';

import {hasCachedReply} from './replyCache';
import {defineResource} from './resourceDefinition';
import {useFetchResource, useResource, type Resource} from './useResource';

const AIP_RESOURCE = defineResource<AipResponse>('aip', '/aip', zAipResponse);

export function useAip(): Resource<AipResponse> {
  return useResource(AIP_RESOURCE);
}

/** Stores the index for offline use before the pilot first opens it. Once it is stored, a start does not parse it. */
export function useAipPrefetch(): void {
  const fetchResource = useFetchResource();

  useEffect(() => {
    if (!hasCachedReply(AIP_RESOURCE.cacheKey)) {
      // The AIP screen reports a failure when it is opened.
      fetchResource(AIP_RESOURCE).catch(() => {});
    }
  }, [fetchResource]);
}
