import {onlineManager} from '@tanstack/react-query';
import {createStore} from 'jotai';

import {
  createFakeApiClient,
  failWithNetworkError,
  type FakeRoute,
} from '../../../test/fakeApiClient';
import {
  createSignedInOptions,
  FIRST_SESSION,
  SECOND_SESSION,
} from '../../../test/signedInUser';
import {attachSession} from '../session/attachSession';
import {clearSession, saveSession} from '../session/credentials';
import {
  enqueueAtom,
  outboxAtom,
  ownItemsAtom,
  refusedItemsAtom,
} from './outboxAtoms';
import type {Submission} from './outboxItem';
import {startOutboxSender} from './startOutboxSender';

const REPORT: Submission = {
  kind: 'ERROR_REPORT',
  body: {aerodromeId: 'a1', category: 'PHONE', text: 'New number'},
};
const accept: FakeRoute = () => ({status: 204});

let stopSender = () => {};

async function startSender(route: FakeRoute) {
  const {
    store,
    services: {keychain},
  } = await createSignedInOptions();
  const server = jest.fn(route);
  const client = createFakeApiClient({'*': server});
  attachSession(client, store, keychain);
  stopSender = startOutboxSender(
    {client, store, keychain},
    {onSent() {}, onRefused() {}},
  );
  await jest.advanceTimersByTimeAsync(0);
  const enqueueReport = async () => {
    store.set(enqueueAtom, REPORT);
    await jest.advanceTimersByTimeAsync(0);
  };
  return {store, keychain, server, enqueueReport};
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  stopSender();
  jest.useRealTimers();
});

it('stores an item before sending it', async () => {
  let storedCountAtRequest = 0;
  const {store, enqueueReport} = await startSender(() => {
    storedCountAtRequest = createStore().get(outboxAtom).length;
    return {status: 204};
  });
  await enqueueReport();

  expect(storedCountAtRequest).toBe(1);
  expect(store.get(outboxAtom)).toEqual([]);
});

it.each([408, 429, 500, 503])(
  'retries with the same id after status %i',
  async status => {
    const {store, server, enqueueReport} = await startSender(accept);
    server.mockReturnValueOnce({status});
    await enqueueReport();
    await jest.advanceTimersByTimeAsync(2000);

    const [first, second] = server.mock.calls.map(([request]) => request.data);
    expect(second).toBe(first);
    expect(store.get(outboxAtom)).toEqual([]);
  },
);

it.each([200, 400, 403])(
  'keeps an item when a proxy answers %i with HTML',
  async status => {
    const {store, enqueueReport} = await startSender(() => ({
      status,
      data: '<html>Wi-Fi login</html>',
    }));
    await enqueueReport();
    expect(store.get(outboxAtom)).toHaveLength(1);
  },
);

it('doubles the delay between attempts', async () => {
  const {server, enqueueReport} = await startSender(failWithNetworkError);
  await enqueueReport();
  await jest.advanceTimersByTimeAsync(2000 + 4000 + 7999);
  expect(server).toHaveBeenCalledTimes(3);
});

it('waits for Retry-After', async () => {
  const {server, enqueueReport} = await startSender(() => ({
    status: 429,
    headers: {'retry-after': '60'},
  }));
  await enqueueReport();
  await jest.advanceTimersByTimeAsync(59_999);
  expect(server).toHaveBeenCalledTimes(1);
});

it('retries at once on reconnect', async () => {
  const {store, server, enqueueReport} = await startSender(accept);
  server.mockImplementationOnce(failWithNetworkError);
  onlineManager.setOnline(false);
  await enqueueReport();
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(store.get(outboxAtom)).toEqual([]);
});

it('sends later items past one that keeps failing', async () => {
  const {store, enqueueReport} = await startSender(request => ({
    status: request.url === '/feedback' ? 500 : 204,
  }));
  store.set(enqueueAtom, {
    kind: 'FEEDBACK',
    body: {kind: 'BUG', text: 'Blank map'},
  });
  await enqueueReport();
  expect(store.get(outboxAtom).map(item => item.submission.kind)).toEqual([
    'FEEDBACK',
  ]);
});

it("drops a refused item and keeps the server's message", async () => {
  const data = {
    code: 'invalid_field',
    message: 'text: must not be blank',
    field: 'text',
  };
  const {store, enqueueReport} = await startSender(() => ({status: 422, data}));
  await enqueueReport();

  expect(store.get(outboxAtom)).toEqual([]);
  expect(store.get(refusedItemsAtom)).toMatchObject([
    {message: data.message, submission: REPORT},
  ]);
});

it('holds an item after a 401 until its owner signs in', async () => {
  const {store, keychain, server, enqueueReport} = await startSender(accept);
  server.mockReturnValueOnce({status: 401});
  await enqueueReport();
  await jest.advanceTimersByTimeAsync(60_000);
  await saveSession(store, keychain, {...FIRST_SESSION, token: 'renewed'});
  await jest.advanceTimersByTimeAsync(0);

  expect(
    server.mock.calls.map(([request]) => request.headers.Authorization),
  ).toEqual(['Bearer first-token', 'Bearer renewed']);
});

it("neither sends nor shows one user's item as another's", async () => {
  const {store, keychain, server, enqueueReport} =
    await startSender(failWithNetworkError);
  await enqueueReport();
  await clearSession(store, keychain);
  await saveSession(store, keychain, SECOND_SESSION);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server).toHaveBeenCalledTimes(1);
  expect(store.get(ownItemsAtom).queuedItems).toEqual([]);
});
