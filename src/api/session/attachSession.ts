import {HttpStatusCode, isAxiosError, type AxiosInstance} from 'axios';

import {signedInUserIdAtom} from '@/atoms/account';
import type {Keychain} from '@/platform/PlatformServices';

import {
  formatAuthorization,
  handleRefusedAuthorization,
  readToken,
  type Store,
} from './credentials';

export const DIAGNOSTICS_PATH = '/diagnostics';

/** Adds the Bearer header to every request except diagnostics, and ends the session on a 401. Returns the undo function. */
export function attachSession(
  client: AxiosInstance,
  store: Store,
  keychain: Keychain,
): () => void {
  const requestInterceptorId = client.interceptors.request.use(async config => {
    if (config.url === DIAGNOSTICS_PATH || config.headers.hasAuthorization()) {
      return config;
    }
    // An unreadable keychain must not block a public read.
    const token = await readToken(
      store,
      keychain,
      store.get(signedInUserIdAtom),
    ).catch(() => null);
    if (token !== null) {
      config.headers.setAuthorization(formatAuthorization(token));
    }
    return config;
  });

  const responseInterceptorId = client.interceptors.response.use(
    undefined,
    (error: unknown) => {
      if (
        isAxiosError(error) &&
        error.response?.status === HttpStatusCode.Unauthorized
      ) {
        handleRefusedAuthorization(
          store,
          error.config?.headers.getAuthorization(),
        );
      }
      throw error;
    },
  );

  return () => {
    client.interceptors.request.eject(requestInterceptorId);
    client.interceptors.response.eject(responseInterceptorId);
  };
}
