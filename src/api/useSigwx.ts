import type {SigwxResponse} from '@/generated';
import {zSigwxResponse} from '@/generated/zod.gen';

import {defineResource} from './resourceDefinition';
import {useResource, type Resource} from './useResource';

export const SIGWX_RESOURCE = defineResource<SigwxResponse>(
  'sigwx',
  '/sigwx',
  zSigwxResponse,
);

export function useSigwx(): Resource<SigwxResponse> {
  return useResource(SIGWX_RESOURCE);
}
