import {setTimeout as sleep} from 'node:timers/promises';

import type {RequestHandler} from 'express';
import {z} from 'zod';

export const faultsSchema = z.strictObject({
  delayMs: z.int().min(0).max(600_000).default(0),
  status: z.literal([401, 503]).nullable().default(null),
  /** Only requests whose path starts with this are affected. */
  pathPrefix: z.string().startsWith('/').default('/'),
});

export type Faults = z.output<typeof faultsSchema>;
export type FaultsInput = z.input<typeof faultsSchema>;

export const NO_FAULTS: Faults = faultsSchema.parse({});

export const FAULT_BODIES = {
  401: {code: 'unauthorized', message: 'Sign in again.', field: null},
  503: {
    code: 'unavailable',
    message: 'The service is unavailable.',
    field: null,
  },
};

export function createFaultMiddleware(getFaults: () => Faults): RequestHandler {
  return async (request, response, next) => {
    const {delayMs, status, pathPrefix} = getFaults();
    if (!request.path.startsWith(pathPrefix)) {
      next();
      return;
    }
    await sleep(delayMs, undefined, {ref: false});
    if (status === null) {
      next();
    } else {
      response.status(status).json(FAULT_BODIES[status]);
    }
  };
}
