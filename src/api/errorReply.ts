import {isAxiosError} from 'axios';

import type {ErrorResponse} from '@/generated';
import {zErrorResponse} from '@/generated/zod.gen';

export interface ErrorReply {
  status: number;
  /** `null` if the reply is not the server's own, for example a proxy's HTML page. */
  body: ErrorResponse | null;
  /** From the `Retry-After` header; 0 without it. */
  retryAfterMs: number;
}

/** Returns `null` if the request got no HTTP reply. */
export function getErrorReply(error: unknown): ErrorReply | null {
  if (!isAxiosError(error) || error.response === undefined) {
    return null;
  }
  const {status, data, headers} = error.response;
  return {
    status,
    body: zErrorResponse.safeParse(data).data ?? null,
    retryAfterMs: (Number(headers['retry-after']) || 0) * 1000,
  };
}
