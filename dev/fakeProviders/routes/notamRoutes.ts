import {randomUUID} from 'node:crypto';

import express, {Router} from 'express';
import {z} from 'zod';

import type {FakeState} from '../../fakeHttp/FakeState';
import type {ProviderData} from '../ProviderData';

export const AUTOROUTER_CREDENTIALS = {
  clientId: 'development@trawers.test',
  clientSecret: 'development',
};

const MAX_LOCATION_COUNT = 40;
const MAX_PAGE_SIZE = 100;
const TOKEN_LIFETIME_SECONDS = 3600;
/** A token is recognised by its prefix, because the server keeps its token when this fake restarts. */
const TOKEN_PREFIX = 'fake-autorouter-';

const notamQuerySchema = z.object({
  itemas: z.string().transform(text => text.match(/[A-Z]{4}/g) ?? []),
  offset: z.coerce.number().min(0).default(0),
  limit: z.coerce.number().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
  startvalidity: z.coerce.number().default(0),
  endvalidity: z.coerce.number().default(2 ** 32 - 1),
});

/** autorouter: OAuth2 client credentials, paging, and codes past the 40th dropped without an error. */
export function createNotamRoutes(
  state: FakeState,
  data: ProviderData,
): Router {
  return Router()
    .post(
      '/autorouter/oauth2/token',
      express.urlencoded({extended: false}),
      ({body}, response) => {
        const {clientId, clientSecret} = AUTOROUTER_CREDENTIALS;
        if (
          body?.grant_type !== 'client_credentials' ||
          body.client_id !== clientId ||
          body.client_secret !== clientSecret
        ) {
          response.status(400).json({
            error: 'invalid_client',
            error_description: 'The client credentials are invalid',
          });
          return;
        }
        response.json({
          access_token: TOKEN_PREFIX + randomUUID(),
          expires_in: TOKEN_LIFETIME_SECONDS,
          token_type: 'Bearer',
        });
      },
    )
    .get('/autorouter/notam', (request, response) => {
      if (!request.get('authorization')?.startsWith(`Bearer ${TOKEN_PREFIX}`)) {
        response.status(401).json({error: 'invalid_token'});
        return;
      }
      const {itemas, offset, limit, startvalidity, endvalidity} =
        notamQuerySchema.parse(request.query);
      const locations: string[] = itemas.slice(0, MAX_LOCATION_COUNT);
      const rows = data
        .getNotamRows(state.getSampleTimeMs())
        .filter(
          row =>
            row.itema.some(code => locations.includes(code)) &&
            row.endvalidity >= startvalidity &&
            row.startvalidity <= endvalidity,
        );
      response.json({
        total: rows.length,
        rows: rows.slice(offset, offset + limit),
      });
    });
}
