import {AxiosError, isAxiosError} from 'axios';

export type RequestFailure = 'NETWORK' | 'TIMEOUT' | 'HTTP' | 'INVALID_REPLY';

export function getRequestFailure(error: unknown): RequestFailure {
  if (!isAxiosError(error)) {
    return 'INVALID_REPLY';
  }
  if (error.response !== undefined) {
    return 'HTTP';
  }
  return error.code === AxiosError.ETIMEDOUT ? 'TIMEOUT' : 'NETWORK';
}
