import {act, waitFor} from '@testing-library/react-native';
import {z} from 'zod';

import {failWithNetworkError} from '../../test/fakeApiClient';
import {renderHookWithProviders} from '../../test/renderWithProviders';
import {defineResource} from './resourceDefinition';
import {useResource} from './useResource';

const AS_OF_UTC = '2027-01-11T08:00:00Z';
const LATER_UTC = '2027-01-11T09:00:00Z';
const RESOURCE = defineResource(
  'zones',
  '/items',
  z.object({items: z.array(z.string())}),
);

const replyWithItems = () => ({
  data: {asOfUtc: AS_OF_UTC, items: ['a']},
  headers: {etag: '"1"'},
});

async function renderSettled(route) {
  const view = renderHookWithProviders(() => useResource(RESOURCE), {
    routes: {'/items': route},
  });
  await waitFor(() => expect(view.result.current.isFetching).toBe(false));
  return view;
}

it('shows the cached reply with its time after an offline restart', async () => {
  (await renderSettled(replyWithItems)).unmount();

  const {result} = await renderSettled(failWithNetworkError);

  expect(result.current).toMatchObject({
    data: {items: ['a']},
    asOfMs: Date.parse(AS_OF_UTC),
    failure: 'NETWORK',
  });
});

it('has no data after a failure without a cache', async () => {
  const {result} = await renderSettled(() => ({status: 503}));

  expect(result.current).toMatchObject({
    data: undefined,
    asOfMs: null,
    failure: 'HTTP',
  });
});

it('keeps the cached reply when the server sends HTML', async () => {
  (await renderSettled(replyWithItems)).unmount();

  const {result} = await renderSettled(() => ({
    data: '<html>Wi-Fi login</html>',
  }));

  expect(result.current).toMatchObject({
    data: {items: ['a']},
    failure: 'INVALID_REPLY',
  });
});

it('advances the time and keeps the same data object on a 304', async () => {
  const {result} = await renderSettled(request =>
    request.headers['If-None-Match'] === '"1"'
      ? {status: 304, headers: {'x-as-of-utc': LATER_UTC}}
      : replyWithItems(),
  );
  const firstData = result.current.data;

  act(() => result.current.refetch());

  await waitFor(() =>
    expect(result.current.asOfMs).toBe(Date.parse(LATER_UTC)),
  );
  expect(result.current.data).toBe(firstData);
});
