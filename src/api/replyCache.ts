import {z} from 'zod';

import {cacheStorage} from '@/utils/storage';

const metadataSchema = z.object({
  asOfUtc: z.string().nullable(),
  etag: z.string().nullable(),
});

export interface Reply<Body> extends z.infer<typeof metadataSchema> {
  body: Body;
}

/** An unreadable entry counts as missing: the reply is fetched again. */
export function readCachedReply<Body>(
  cacheKey: string,
  schema: z.ZodType<Body>,
): Reply<Body> | undefined {
  const metadataText = cacheStorage.getString(`${cacheKey}:metadata`);
  const bodyText = cacheStorage.getString(`${cacheKey}:body`);
  if (metadataText === undefined || bodyText === undefined) {
    return undefined;
  }
  try {
    return {
      ...metadataSchema.parse(JSON.parse(metadataText)),
      body: schema.parse(JSON.parse(bodyText)),
    };
  } catch {
    return undefined;
  }
}

/** The body is stored apart from the metadata, so a 304 does not rewrite a whole dataset. */
export function writeCachedReply<Body>(
  cacheKey: string,
  {body, ...metadata}: Reply<Body>,
  previous?: Reply<Body>,
): void {
  if (body !== previous?.body) {
    cacheStorage.set(`${cacheKey}:body`, JSON.stringify(body));
  }
  cacheStorage.set(`${cacheKey}:metadata`, JSON.stringify(metadata));
}

export function hasCachedReply(cacheKey: string): boolean {
  return cacheStorage.contains(`${cacheKey}:metadata`);
}

export function removeCachedReply(cacheKey: string): void {
  cacheStorage.remove(`${cacheKey}:metadata`);
  cacheStorage.remove(`${cacheKey}:body`);
}
