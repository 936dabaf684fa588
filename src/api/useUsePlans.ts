import {z} from 'zod';

import type {PlanType, UsePlan} from '@/generated';
import {zActivationsResponse, zUsePlan} from '@/generated/zod.gen';

import type {ResourceDefinition} from './resourceDefinition';
import {useResource, type Resource} from './useResource';

const PLAN_TYPES: PlanType[] = ['AUP', 'UUP', 'NEXT_AUP'];

/** A current AUP says nothing about a UUP that the server failed to fetch. */
function getOlderTimeUtc(
  first: string | null,
  second: string | null,
): string | null {
  if (first === null || second === null) {
    return null;
  }
  return Date.parse(first) <= Date.parse(second) ? first : second;
}

/**
 * The three plans are fetched and stored as one snapshot: after the 06:00Z rollover, a partly failed
 * refresh would otherwise replace the cached next AUP, which is by then the only current plan.
 */
export const USE_PLANS_RESOURCE: ResourceDefinition<UsePlan[]> = {
  dataset: 'activations',
  cacheKey: '/activations',
  schema: z.array(zUsePlan),
  async fetchReply(client) {
    const responses = await Promise.all(
      PLAN_TYPES.map(plan => client.get('/activations', {params: {plan}})),
    );
    const bodies = responses.map(response =>
      zActivationsResponse.parse(response.data),
    );
    const [aup, uup] = bodies;
    return {
      body: bodies.flatMap(body => body.plan ?? []),
      asOfUtc: getOlderTimeUtc(aup.asOfUtc, uup.asOfUtc),
      etag: null,
    };
  },
};

/** Every published plan. Choose among them by validity: a cached plan's `planType` can be a day old. */
export function useUsePlans(): Resource<UsePlan[]> {
  return useResource(USE_PLANS_RESOURCE);
}
