import {fireEvent, screen} from '@testing-library/react-native';
import {createStore} from 'jotai';

import {editRouteAtom} from '@/atoms/route';
import {createAerodromePoint} from '@/domain/route/routePoint';
import {DAY_MS, HOUR_MS} from '@/domain/time';

import {createActivationsResponse} from '../../../dev/fakeApi/fixtures';
import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {SCENARIO} from '../../../dev/sampleData/scenario';
import {
  failWithNetworkError,
  type FakeRoute,
} from '../../../test/fakeApiClient';
import {
  createZone,
  CROSSED_TYPES,
  TEST_FIR,
} from '../../../test/fixtures/airspace';
import {renderScreen} from '../../../test/renderWithProviders';

function openScreen(
  routes: Record<string, FakeRoute> = {},
  takeOffMs: number | null = null,
): void {
  const store = createStore();
  const points = [SCENARIO.departure, SCENARIO.destination].map(icao =>
    createAerodromePoint(getAerodrome(icao)),
  );
  store.set(editRouteAtom, {type: 'appendPoints', points});
  store.set(editRouteAtom, {type: 'setTakeOff', takeOffMs});
  renderScreen('RouteAirspace', {store, routes});
}

it('lists the reserved TSA as a conflict, with its band', async () => {
  openScreen();
  expect(await screen.findByText('Conflict · Inside')).toBeOnTheScreen();
  expect(screen.getByText(SCENARIO.designator)).toBeOnTheScreen();
  expect(screen.getByText(/up to 3,000 ft$/)).toBeOnTheScreen();
});

it('says "not checked" when the zones have never loaded', async () => {
  openScreen({'/zones': failWithNetworkError});
  expect(await screen.findByText('Airspace not checked')).toBeOnTheScreen();
  expect(screen.queryByText('No conflicts found')).toBeNull();
});

it('says "not checked" for a TSA when the plans have never loaded', async () => {
  openScreen({'/activations': failWithNetworkError});
  expect(await screen.findByText(SCENARIO.designator)).toBeOnTheScreen();
  expect(screen.getAllByText('Not checked · Inside')).not.toHaveLength(0);
  expect(screen.getByText('Not fully checked')).toBeOnTheScreen();
});

it('says that the plans are outdated when the UUP source has failed for hours', async () => {
  openScreen({
    '/activations': ({params}) => ({
      data: {
        ...createActivationsResponse(Date.now(), params.plan),
        ...(params.plan === 'UUP' && {
          asOfUtc: new Date(Date.now() - 3 * HOUR_MS).toISOString(),
        }),
      },
    }),
  });
  expect(
    await screen.findByText(/^The use plans are not up to date/),
  ).toBeOnTheScreen();
});

it('says that the AUP is not published yet for a flight in three days', async () => {
  openScreen({}, Date.now() + 3 * DAY_MS);
  expect(
    await screen.findByText(
      /^AUP not published yet for the time of this flight/,
    ),
  ).toBeOnTheScreen();
});

it('lists a zone of every type once the collapsed ones are shown', async () => {
  const zones = CROSSED_TYPES.map(type =>
    createZone({
      id: type,
      name: `Zone ${type}`,
      type,
      geometry: TEST_FIR.geometry,
    }),
  );
  openScreen({
    '/zones': () => ({
      data: {
        version: '1',
        asOfUtc: new Date().toISOString(),
        zones: [TEST_FIR, ...zones],
      },
    }),
  });
  fireEvent.press(await screen.findByRole('button', {name: /^4 more zones/}));
  expect(screen.getAllByText(/^Zone /)).toHaveLength(CROSSED_TYPES.length);
});

it('asks for a route when there is none', () => {
  renderScreen('RouteAirspace');
  expect(screen.getByText('No route yet')).toBeOnTheScreen();
});
