import {type AxiosInstance, HttpStatusCode} from 'axios';
import type {z} from 'zod';

import type {DatasetName} from '@/generated';

import type {Reply} from './replyCache';

export interface ResourceDefinition<Body> {
  /** The `/events` dataset that refreshes this resource. */
  dataset: DatasetName | 'health';
  cacheKey: string;
  schema: z.ZodType<Body>;
  fetchReply(
    client: AxiosInstance,
    previous: Reply<Body> | undefined,
  ): Promise<Reply<Body>>;
}

/** A resource that is one GET request. Define it once, at module level. */
export function defineResource<Body extends object>(
  dataset: ResourceDefinition<Body>['dataset'],
  path: string,
  schema: z.ZodType<Body>,
): ResourceDefinition<Body> {
  return {
    dataset,
    cacheKey: path,
    schema,
    async fetchReply(client, previous) {
      const response = await client.get(path, {
        headers: previous?.etag ? {'If-None-Match': previous.etag} : {},
        validateStatus: status =>
          status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
      });
      const asOfHeader: string | undefined = response.headers['x-as-of-utc'];
      if (
        response.status === HttpStatusCode.NotModified &&
        previous !== undefined
      ) {
        return {...previous, asOfUtc: asOfHeader ?? previous.asOfUtc};
      }
      return {
        body: schema.parse(response.data),
        asOfUtc: asOfHeader ?? response.data.asOfUtc ?? null,
        etag: response.headers.etag ?? null,
      };
    },
  };
}
