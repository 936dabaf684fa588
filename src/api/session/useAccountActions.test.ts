import {act, waitFor} from '@testing-library/react-native';

import {accountAtom} from '@/atoms/account';
import {cacheStorage} from '@/utils/storage';

import {
  failWithNetworkError,
  type FakeRoute,
} from '../../../test/fakeApiClient';
import {renderHookWithProviders} from '../../../test/renderWithProviders';
import {createSignedInOptions, FIRST_SESSION} from '../../../test/signedInUser';
import {enqueueAtom, outboxAtom} from '../outbox/outboxAtoms';
import {useFuelPoints} from '../useFuelPoints';
import {useAccountActions} from './useAccountActions';

const listUserCacheKeys = () =>
  cacheStorage.getAllKeys().filter(key => key.includes(FIRST_SESSION.userId));

async function renderActions(routes: Record<string, FakeRoute>) {
  const view = renderHookWithProviders(
    () => ({actions: useAccountActions(), fuel: useFuelPoints()}),
    {...(await createSignedInOptions()), routes},
  );
  await waitFor(() => expect(view.result.current.fuel.data).toBeDefined());
  return view;
}

it("removes the token and the user's cache on an offline sign-out", async () => {
  const {result, services} = await renderActions({
    '/auth/session': failWithNetworkError,
  });
  expect(listUserCacheKeys()).not.toEqual([]);
  await act(() => result.current.actions.signOut());
  await waitFor(() => expect(result.current.fuel.data).toBeDefined());

  expect(await services.keychain.readSecret()).toBeNull();
  expect(listUserCacheKeys()).toEqual([]);
});

it('revokes the token on sign-out', async () => {
  const revoke = jest.fn<ReturnType<FakeRoute>, Parameters<FakeRoute>>(() => ({
    status: 204,
  }));
  const {result} = await renderActions({'/auth/session': revoke});
  await act(() => result.current.actions.signOut());
  await waitFor(() => expect(result.current.fuel.data).toBeDefined());
  expect(revoke.mock.calls[0][0].headers.Authorization).toBe(
    'Bearer first-token',
  );
});

it("discards the user's queued reports with the account", async () => {
  const {result, store} = await renderActions({
    '/account': () => ({status: 204}),
  });
  store.set(enqueueAtom, {
    kind: 'FUEL_REPORT',
    body: {aerodromeId: 'a1', fuels: ['UL91'], note: null},
  });
  await act(() => result.current.actions.deleteAccount());
  await waitFor(() => expect(result.current.fuel.data).toBeDefined());
  expect(store.get(outboxAtom)).toEqual([]);
});

it('stays signed in when the deletion fails', async () => {
  const {result, store} = await renderActions({
    '/account': () => ({status: 503}),
  });
  await expect(result.current.actions.deleteAccount()).rejects.toThrow('503');
  expect(store.get(accountAtom)).not.toBeNull();
});
