import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createStore} from 'jotai';

import {briefingSnapshotAtom} from '@/atoms/briefing';
import {activeRouteAtom, editRouteAtom} from '@/atoms/route';
import {createAerodromePoint} from '@/domain/route/routePoint';
import {HOUR_MS} from '@/domain/time';

import {createSigmetsResponse} from '../../../dev/fakeApi/fixtures';
import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {SCENARIO} from '../../../dev/sampleData/scenario';
import {
  failWithNetworkError,
  type FakeRoute,
} from '../../../test/fakeApiClient';
import {pressButton} from '../../../test/pressButton';
import {renderScreen} from '../../../test/renderWithProviders';

function openBriefing(
  routes: Record<string, FakeRoute> = {},
): ReturnType<typeof renderScreen> {
  const store = createStore();
  const points = [SCENARIO.departure, SCENARIO.destination].map(icao =>
    createAerodromePoint(getAerodrome(icao)),
  );
  store.set(editRouteAtom, {type: 'appendPoints', points});
  return renderScreen('Briefing', {store, routes});
}

it('offers the planner without a route', async () => {
  renderScreen('Briefing');
  expect(
    await screen.findByRole('button', {name: 'Plan flight'}),
  ).toBeOnTheScreen();
});

it('reads "not checked" for every dataset that never loaded', async () => {
  openBriefing({'*': failWithNetworkError});
  await screen.findByText(/^Offline\./);
  for (const name of [
    'Airspace',
    'Terrain',
    'Weather',
    'SIGMET',
    'NOTAMs',
    'Fuel',
    'Frequencies',
  ]) {
    expect(screen.getByText(`${name} not checked`)).toBeOnTheScreen();
  }
});

it('keeps a conflict and marks the check as incomplete without NOTAMs', async () => {
  openBriefing({'/notams': failWithNetworkError});
  expect(
    await screen.findByRole('button', {name: /^1 airspace conflict/}),
  ).toHaveTextContent(/Not fully checked\. NOTAM areas may be missing\./);
});

it('does not take an old empty list for no SIGMET', async () => {
  const asOfUtc = new Date(Date.now() - 3 * HOUR_MS).toISOString();
  openBriefing({
    '/sigmet': () => ({
      data: {...createSigmetsResponse(Date.now()), sigmets: [], asOfUtc},
    }),
  });
  expect(await screen.findByText(/^Not updated since/)).toBeOnTheScreen();
  expect(screen.getByText('SIGMET not checked')).toBeOnTheScreen();
});

it('warns of a NOTAM about the fuel that it lists', async () => {
  openBriefing();
  expect(
    await screen.findByText(/A NOTAM concerns fuel at EPKA/),
  ).toBeOnTheScreen();
});

it('sets the take-off time from the strip', async () => {
  const {store} = openBriefing();
  fireEvent.press((await screen.findAllByRole('radio'))[7]);
  expect(store.get(activeRouteAtom).takeOffMs).toBeGreaterThan(
    Date.now() + 2.9 * HOUR_MS,
  );
  expect(screen.queryByText('1 airspace conflict')).toBeNull();
});

it('lists a NOTAM that is not in the last briefing until it is marked as read', async () => {
  const firstVisit = openBriefing({'/notams': failWithNetworkError});
  await waitFor(() =>
    expect(firstVisit.store.get(briefingSnapshotAtom)).not.toBeNull(),
  );
  firstVisit.unmount();

  renderScreen('Briefing');
  expect(await screen.findAllByText(/^New NOTAM/)).not.toHaveLength(0);
  await pressButton('Mark as read');
  expect(screen.queryByText(/^New NOTAM/)).toBeNull();
});

it('lists what could not be saved, and nothing that was', async () => {
  openBriefing({'/gamet': () => ({status: 503})});
  await pressButton('Save for offline', 'Show');
  expect(await screen.findByText('GAMET')).toBeOnTheScreen();
  expect(screen.queryByText('METAR')).toBeNull();
});

it('shares the navigation log with timestamps and the disclaimer', async () => {
  const {services} = openBriefing();
  await screen.findByText('1 airspace conflict');
  await pressButton('Share briefing');

  const [title, text] = jest.mocked(services.shareText).mock.calls[0];
  expect(title).toBe('Trawers briefing EPPT → EPKA');
  expect(text).toMatch(
    /NAVIGATION LOG\n1\. EPPT → EPKA · \d{3}°M · [\d.]+ NM · 2,000 ft/,
  );
  expect(text).toContain('Conflict: EPTS7 on leg 1');
  expect(text).toMatch(/Use plans: \d{4}-\d\d-\d\d \d\d:\d\dZ/);
  expect(text).toContain('Not an official product');
});
