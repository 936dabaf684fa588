import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createStore, useAtomValue} from 'jotai';

import {crashReportsAtom} from '@/atoms/crashReports';
import {settingsAtom, type Settings} from '@/atoms/settings';
import {useDiagnostics} from '@/hooks/useDiagnostics';

import {failWithNetworkError, type FakeRoute} from '../../test/fakeApiClient';
import {renderWithProviders} from '../../test/renderWithProviders';
import {ErrorBoundary} from './ErrorBoundary';
import {Text} from './Text';

function FailingInFlyMode() {
  if (useAtomValue(settingsAtom).mode === 'FLY') {
    throw new RangeError('no terrain at 52.1656 20.9671');
  }
  return <Text>Map</Text>;
}

function MonitoredApp() {
  useDiagnostics();
  return (
    <ErrorBoundary>
      <FailingInFlyMode />
    </ErrorBoundary>
  );
}

function renderApp(
  settings: Partial<Settings>,
  route: FakeRoute = () => ({status: 204}),
) {
  const store = createStore();
  store.set(settingsAtom, settings);
  const server = jest.fn(route);
  return {
    server,
    ...renderWithProviders(<MonitoredApp />, {
      store,
      routes: {'/diagnostics': server},
    }),
  };
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

it('offers a way out of a screen that keeps failing', async () => {
  renderApp({mode: 'FLY'});
  fireEvent.press(screen.getByRole('button', {name: 'Leave Fly mode'}));
  expect(await screen.findByText('Map')).toBeTruthy();
});

it('reports version, platform and stack, but not the message', async () => {
  const {server} = renderApp({mode: 'FLY'});
  await waitFor(() => expect(server).toHaveBeenCalledTimes(1));

  const body = server.mock.calls[0][0].data;
  expect(JSON.parse(body)).toEqual({
    appVersion: '1.2.3',
    platform: 'IOS',
    errorName: 'RangeError',
    stack: expect.stringContaining('FailingInFlyMode'),
  });
  expect(body).not.toContain('52.1656');
});

it('sends an unsent report at the next start', async () => {
  const firstRun = renderApp({mode: 'FLY'}, failWithNetworkError);
  await waitFor(() => expect(firstRun.server).toHaveBeenCalled());
  firstRun.unmount();

  const {server, store} = renderApp({mode: 'PLAN'});
  await waitFor(() => expect(store.get(crashReportsAtom)).toEqual([]));
  expect(server).toHaveBeenCalledTimes(1);
});

it('sends nothing after an opt-out, not even an earlier report', async () => {
  createStore().set(crashReportsAtom, [
    {appVersion: '1.0.0', platform: 'IOS', errorName: 'Error', stack: ''},
  ]);
  const {server, store} = renderApp({mode: 'FLY', diagnosticsOptIn: false});
  await act(async () => {});

  expect(store.get(crashReportsAtom)).toEqual([]);
  expect(server).not.toHaveBeenCalled();
});
