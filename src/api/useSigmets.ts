import type {SigmetsResponse} from '@/generated';
import {zSigmetsResponse} from '@/generated/zod.gen';

import {defineResource} from './resourceDefinition';
import {useResource, type Resource} from './useResource';

export const SIGMETS_RESOURCE = defineResource<SigmetsResponse>(
  'sigmet',
  '/sigmet',
  zSigmetsResponse,
);

export function useSigmets(isEnabled = true): Resource<SigmetsResponse> {
  return useResource(SIGMETS_RESOURCE, {enabled: isEnabled});
}
