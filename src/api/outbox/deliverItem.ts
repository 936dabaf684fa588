import {HttpStatusCode, type AxiosInstance} from 'axios';

import type {Keychain} from '@/platform/PlatformServices';

import {getErrorReply} from '../errorReply';
import {
  formatAuthorization,
  readToken,
  type Store,
} from '../session/credentials';
import {ENDPOINTS, type OutboxItem} from './outboxItem';

export interface DeliveryContext {
  client: AxiosInstance;
  store: Store;
  keychain: Keychain;
}

export type Delivery =
  | {outcome: 'SENT'}
  | {outcome: 'REFUSED'; message: string}
  /** This item failed, but the next one may succeed. */
  | {outcome: 'FAILED'}
  /** The next item would fail too: no connection, or a rate limit. */
  | {outcome: 'UNAVAILABLE'; retryAfterMs: number};

const REFUSAL_STATUSES: number[] = [
  HttpStatusCode.BadRequest,
  HttpStatusCode.PayloadTooLarge,
  HttpStatusCode.UnprocessableEntity,
];

export async function deliverItem(
  {client, store, keychain}: DeliveryContext,
  {id, ownerId, submission}: OutboxItem,
): Promise<Delivery> {
  try {
    // The header is fixed here, so a sign-in between now and the request cannot change the sender.
    const token = await readToken(store, keychain, ownerId);
    if (ownerId !== null && token === null) {
      return {outcome: 'FAILED'};
    }
    await client.post(
      ENDPOINTS[submission.kind].path,
      {id, ...submission.body},
      {
        headers:
          token === null ? {} : {Authorization: formatAuthorization(token)},
        // A captive portal answers 200 with its own page.
        validateStatus: status => status === HttpStatusCode.NoContent,
      },
    );
    return {outcome: 'SENT'};
  } catch (error) {
    return classifyFailure(error);
  }
}

function classifyFailure(error: unknown): Delivery {
  const reply = getErrorReply(error);
  if (reply === null || reply.status === HttpStatusCode.TooManyRequests) {
    return {outcome: 'UNAVAILABLE', retryAfterMs: reply?.retryAfterMs ?? 0};
  }
  if (reply.body !== null && REFUSAL_STATUSES.includes(reply.status)) {
    return {outcome: 'REFUSED', message: reply.body.message};
  }
  return {outcome: 'FAILED'};
}
