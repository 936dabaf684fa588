import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createStore} from 'jotai';
import {Vibration} from 'react-native';

import {editRouteAtom} from '@/atoms/route';
import {settingsAtom} from '@/atoms/settings';
import {getBearingDeg, getDestination} from '@/domain/geo';
import {createAerodromePoint} from '@/domain/route/routePoint';
import type {LocationFix, LocationPermission} from '@/platform/LocationService';
import {LIGHT_COLORS} from '@/theme';

import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {SCENARIO} from '../../../dev/sampleData/scenario';
import {
  failWithNetworkError,
  type FakeRoute,
} from '../../../test/fakeApiClient';
import {FakeLocation} from '../../../test/FakeLocation';
import {createFix} from '../../../test/fixtures/flight';
import {getMapLayer} from '../../../test/getMapLayer';
import {pressButton} from '../../../test/pressButton';
import {renderScreen} from '../../../test/renderWithProviders';

const ROUTE = [SCENARIO.departure, SCENARIO.destination, 'EPKP'].map(icao =>
  createAerodromePoint(getAerodrome(icao)),
);
const COURSE_DEG = getBearingDeg(ROUTE[0], ROUTE[1]);
const START_MS = Date.parse('2027-01-12T10:00:00Z');

let location: FakeLocation;
let nowMs: number;

interface FlightOptions {
  permission?: LocationPermission;
  hasRoute?: boolean;
  routes?: Record<string, FakeRoute>;
}

async function renderFlight({
  permission,
  hasRoute = true,
  routes,
}: FlightOptions = {}): Promise<ReturnType<typeof renderScreen>> {
  location = new FakeLocation(permission);
  const store = createStore();
  store.set(settingsAtom, {mode: 'FLY'});
  if (hasRoute) {
    store.set(editRouteAtom, {type: 'appendPoints', points: ROUTE});
  }
  const result = renderScreen('Fly', {store, routes, services: {location}});
  fireEvent(screen.getByTestId('airspace-map'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 450}},
  });
  await waitFor(() => expect(location.isWatching).toBe(true));
  return result;
}

/** The fix after `second` seconds on the first leg at 120 kt. */
function emitFix(second: number, fields: Partial<LocationFix> = {}): void {
  const position = getDestination(ROUTE[0], COURSE_DEG, second / 30);
  act(() =>
    location.emitFix(
      createFix(position, second * 1000, {trackTrueDeg: COURSE_DEG, ...fields}),
    ),
  );
}

beforeEach(() => {
  nowMs = START_MS;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  jest.spyOn(Vibration, 'vibrate').mockImplementation().mockClear();
});
afterEach(() => jest.restoreAllMocks());

it('re-renders no zone overlay for a fix', async () => {
  await renderFlight();
  emitFix(400);
  await screen.findByText(/^EPTS7 in/);
  await screen.findByText(/^\d conflicts?$/);
  const [airspaceLayer, markerLayer, liveLayer] = [
    'airspace',
    'markers',
    'live',
  ].map(getMapLayer);

  [401, 402, 403].forEach(second => emitFix(second));

  expect(airspaceLayer.polygons).not.toEqual([]);
  expect(getMapLayer('live')).not.toBe(liveLayer);
  expect(getMapLayer('airspace')).toBe(airspaceLayer);
  expect(getMapLayer('markers')).toBe(markerLayer);
});

it('vibrates once for a zone ahead and keeps it acknowledged', async () => {
  await renderFlight();
  emitFix(400);
  await screen.findByText(/Activated/);
  emitFix(401);
  await pressButton('Acknowledge EPTS7');
  emitFix(402);

  expect(screen.queryByText(/^EPTS7 in/)).toBeNull();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

it('greys the position after 5 s', async () => {
  await renderFlight();
  emitFix(0);
  const getMarkerKey = (): string => getMapLayer('live').markers[0].contentKey;
  expect(getMarkerKey()).toContain(LIGHT_COLORS.foreground);

  nowMs += 5000;

  await waitFor(() =>
    expect(getMarkerKey()).toContain(LIGHT_COLORS.stalePosition),
  );
  expect(screen.getByLabelText('GS: 120 kt')).toBeOnTheScreen();
});

it('shows "No GPS" and blanks the values after 20 s', async () => {
  await renderFlight();
  emitFix(0);

  nowMs += 20_000;

  await screen.findByText('No GPS');
  expect(screen.getByLabelText('GS: not available')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^DIST/)).toBeNull();
  expect(
    screen.getByText('Airspace is not checked without a position.'),
  ).toBeOnTheScreen();
});

it('shows no track and no ETE when stationary', async () => {
  await renderFlight();
  emitFix(0, {speedMps: 0});
  expect(screen.getByLabelText('TRACK: not available')).toBeOnTheScreen();
  expect(screen.getByLabelText('ETE: not available')).toBeOnTheScreen();
  expect(screen.getByLabelText('OFF COURSE: 0.0')).toBeOnTheScreen();
});

it('explains approximate location', async () => {
  await renderFlight({permission: 'APPROXIMATE'});
  emitFix(0, {accuracyM: 2000});
  expect(screen.getByText(/^Location is only approximate/)).toBeOnTheScreen();
  expect(screen.getByLabelText('GS: not available')).toBeOnTheScreen();
});

it('says that airspace is not checked without airspace data', async () => {
  await renderFlight({routes: {'*': failWithNetworkError}});
  emitFix(400);
  expect(
    screen.getByText(/^Airspace not checked: no airspace data/),
  ).toBeOnTheScreen();
});

it('says that NOTAM areas are missing while their source fails', async () => {
  await renderFlight({routes: {'/notams': failWithNetworkError}});
  emitFix(400);
  expect(
    await screen.findByText('Missing or outdated: NOTAM areas'),
  ).toBeOnTheScreen();
});

it('says that airspace is not checked outside Poland', async () => {
  await renderFlight({hasRoute: false});
  emitFix(0, {lat: 49.5, lon: 16});
  expect(
    await screen.findByText('Airspace not checked outside Poland'),
  ).toBeOnTheScreen();
});

it('flies direct to a nearest aerodrome without a route', async () => {
  await renderFlight({hasRoute: false});
  emitFix(150);
  await pressButton('Nearest aerodromes', 'Direct to EPPT');
  expect(
    screen.getByRole('button', {name: 'Next point: EPPT'}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('DIST: 5.0 NM')).toBeOnTheScreen();
});

it('releases the receiver and the wake lock when it closes', async () => {
  const {services, unmount} = await renderFlight();
  expect(services.setKeepAwake).toHaveBeenLastCalledWith(true);

  unmount();

  expect(location.isWatching).toBe(false);
  expect(services.setKeepAwake).toHaveBeenLastCalledWith(false);
});
