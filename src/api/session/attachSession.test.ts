import {createStore} from 'jotai';

import {signedInUserIdAtom} from '@/atoms/account';
import {userStorage} from '@/utils/storage';

import {createFakeApiClient, type FakeRoute} from '../../../test/fakeApiClient';
import {
  createSignedInOptions,
  FIRST_SESSION,
  SECOND_SESSION,
} from '../../../test/signedInUser';
import {attachSession} from './attachSession';
import {saveSession} from './credentials';

const echoAuthorization: FakeRoute = request => ({
  data: {authorization: request.headers.Authorization},
});

/** The store is new, as after a restart, so the token comes from the keychain. */
async function createSession(route = echoAuthorization) {
  const {keychain} = (await createSignedInOptions()).services;
  const store = createStore();
  const client = createFakeApiClient({'*': route});
  attachSession(client, store, keychain);
  const getAuthorization = async (path: string) =>
    (await client.get(path)).data.authorization;
  return {client, store, keychain, getAuthorization};
}

it('sends the keychain token as a Bearer header', async () => {
  const {getAuthorization} = await createSession();
  expect(await getAuthorization('/zones')).toBe('Bearer first-token');
});

it('sends no token with diagnostics', async () => {
  const {getAuthorization} = await createSession();
  expect(await getAuthorization('/diagnostics')).toBeUndefined();
});

it('keeps the token out of MMKV', async () => {
  await createSession();
  expect(
    userStorage
      .getAllKeys()
      .map(key => userStorage.getString(key))
      .join(),
  ).not.toContain(FIRST_SESSION.token);
});

it('ignores a token that an earlier installation left in the keychain', async () => {
  const {getAuthorization} = await createSession();
  userStorage.clearAll();
  expect(await getAuthorization('/zones')).toBeUndefined();
});

it('completes a public read when the keychain fails', async () => {
  const {keychain, getAuthorization} = await createSession();
  jest.spyOn(keychain, 'readSecret').mockRejectedValue(new Error('locked'));
  expect(await getAuthorization('/zones')).toBeUndefined();
});

it('ends the session on a 401', async () => {
  const {client, store} = await createSession(() => ({status: 401}));
  await expect(client.post('/fuel-reports')).rejects.toThrow('401');
  expect(store.get(signedInUserIdAtom)).toBeNull();
});

it('keeps a new session when a 401 for the previous token arrives', async () => {
  const session = await createSession(async () => {
    await saveSession(session.store, session.keychain, SECOND_SESSION);
    return {status: 401};
  });
  await expect(session.client.post('/fuel-reports')).rejects.toThrow('401');
  expect(session.store.get(signedInUserIdAtom)).toBe(SECOND_SESSION.userId);
});
