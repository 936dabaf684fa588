import {atom, type createStore} from 'jotai';

import {accountAtom, signedInUserIdAtom} from '@/atoms/account';
import type {SessionResponse} from '@/generated';
import type {Keychain} from '@/platform/PlatformServices';

export type Store = ReturnType<typeof createStore>;

/** Saves a keychain read per request. */
const cachedTokenAtom = atom<string | null>(null);

/** Set when a session ends without the pilot's doing, until the sign-in screen has been shown. */
export const isSignInPromptDueAtom = atom(false);

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

/**
 * Resolves to the token of `userId`, or to `null` unless that user is signed in when the read ends.
 * The account decides, because the iOS keychain outlives an uninstall.
 */
export async function readToken(
  store: Store,
  keychain: Keychain,
  userId: string | null,
): Promise<string | null> {
  const isSignedIn = (): boolean =>
    userId !== null && store.get(signedInUserIdAtom) === userId;
  if (!isSignedIn()) {
    return null;
  }
  const token = store.get(cachedTokenAtom) ?? (await keychain.readSecret());
  if (!isSignedIn()) {
    return null;
  }
  store.set(cachedTokenAtom, token);
  if (token === null) {
    // A restored backup brings the account, but not the keychain.
    expireSession(store);
  }
  return token;
}

export async function saveSession(
  store: Store,
  keychain: Keychain,
  {token, userId, email}: SessionResponse,
): Promise<void> {
  await keychain.writeSecret(token);
  store.set(cachedTokenAtom, token);
  store.set(isSignInPromptDueAtom, false);
  store.set(accountAtom, {userId, email, isSessionExpired: false});
}

export async function clearSession(
  store: Store,
  keychain: Keychain,
): Promise<void> {
  await keychain.removeSecret();
  store.set(cachedTokenAtom, null);
  store.set(isSignInPromptDueAtom, false);
  store.set(accountAtom, null);
}

/** A late 401 for an earlier token must not end the current session. */
export function handleRefusedAuthorization(
  store: Store,
  authorization: unknown,
): void {
  const token = store.get(cachedTokenAtom);
  if (token !== null && authorization === formatAuthorization(token)) {
    expireSession(store);
  }
}

function expireSession(store: Store): void {
  store.set(cachedTokenAtom, null);
  store.set(
    accountAtom,
    account => account && {...account, isSessionExpired: true},
  );
  store.set(isSignInPromptDueAtom, true);
}
