import {useQueryClient} from '@tanstack/react-query';
import {HttpStatusCode} from 'axios';
import {useStore} from 'jotai';

import {accountAtom, signedInUserIdAtom} from '@/atoms/account';
import type {CodeRequest, CodeResponse, VerifyRequest} from '@/generated';
import {zCodeResponse, zSessionResponse} from '@/generated/zod.gen';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

import {useApiClient} from '../apiClient';
import {removeUserItemsAtom} from '../outbox/outboxAtoms';
import {removeCachedFuelPoints} from '../useFuelPoints';
import {
  clearSession,
  formatAuthorization,
  readToken,
  saveSession,
} from './credentials';

interface AccountActions {
  requestCode(request: CodeRequest): Promise<CodeResponse>;
  signIn(request: VerifyRequest): Promise<void>;
  /** Works offline too. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const store = useStore();
  const {keychain} = usePlatformServices();

  async function forgetAccount(): Promise<void> {
    const account = store.get(accountAtom);
    await clearSession(store, keychain);
    if (account !== null) {
      removeCachedFuelPoints(queryClient, account.userId);
    }
  }

  return {
    async requestCode(request) {
      return zCodeResponse.parse(
        (await client.post('/auth/code', request)).data,
      );
    },
    async signIn(request) {
      const session = zSessionResponse.parse(
        (await client.post('/auth/verify', request)).data,
      );
      const previousAccount = store.get(accountAtom);
      if (
        previousAccount !== null &&
        previousAccount.userId !== session.userId
      ) {
        await forgetAccount();
      }
      await saveSession(store, keychain, session);
    },
    async signOut() {
      const token = await readToken(
        store,
        keychain,
        store.get(signedInUserIdAtom),
      );
      await forgetAccount();
      if (token !== null) {
        // If the revocation fails, no copy of the token remains, and it expires on the server.
        client
          .delete('/auth/session', {
            headers: {Authorization: formatAuthorization(token)},
          })
          .catch(() => {});
      }
    },
    async deleteAccount() {
      const account = store.get(accountAtom);
      await client.delete('/account', {
        validateStatus: status => status === HttpStatusCode.NoContent,
      });
      if (account !== null) {
        store.set(removeUserItemsAtom, account.userId);
      }
      await forgetAccount();
    },
  };
}
