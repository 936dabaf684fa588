import {act, fireEvent, screen} from '@testing-library/react-native';

import {mapFocusAtom} from '@/atoms/mapFocus';
import {settingsAtom} from '@/atoms/settings';
import type {MapLayer} from '@/platform/MapView';

import {createActivationsResponse} from '../../../dev/fakeApi/fixtures';
import {SCENARIO} from '../../../dev/sampleData/scenario';
import {
  failWithNetworkError,
  type FakeRoute,
} from '../../../test/fakeApiClient';
import {renderScreen} from '../../../test/renderWithProviders';

function renderMapScreen(routes?: Record<string, FakeRoute>) {
  const result = renderScreen('Map', {routes});
  fireEvent(screen.getByTestId('airspace-map'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 780}},
  });
  return result;
}

async function waitUntilZonesLoaded(): Promise<void> {
  await screen.findByLabelText(/^EPWA/);
  await screen.findByLabelText(/^Airspace use plan: UUP/);
}

it('centres and highlights a focused zone', async () => {
  const {store} = renderMapScreen();
  await waitUntilZonesLoaded();
  act(() => store.set(mapFocusAtom, {kind: 'zone', zoneId: 'epts7'}));

  const {camera, layers} = screen.getByTestId('map').props;
  expect(camera.center.lat).toBeCloseTo(SCENARIO.center.lat, 0);
  expect(camera.zoom).toBeGreaterThan(8);
  const polygons = layers.flatMap((layer: MapLayer) => layer.polygons);
  expect(polygons).toContainEqual(
    expect.objectContaining({key: 'zone:epts7:0', strokeWidth: 3}),
  );
});

it('says that a position outside Poland is not checked', async () => {
  renderMapScreen();
  await waitUntilZonesLoaded();
  fireEvent(screen.getByTestId('map'), 'doublePress', {lat: 49.2, lon: 16.6});
  expect(await screen.findByText('Not checked outside Poland.')).toBeTruthy();
});

it('marks a chosen AUP as superseded by the UUP', async () => {
  const {store} = renderMapScreen();
  await waitUntilZonesLoaded();
  act(() => store.set(settingsAtom, {selectedPlan: 'AUP'}));
  expect(
    screen.getByLabelText('Airspace use plan: AUP superseded'),
  ).toBeTruthy();
});

it('says that a plan is not published', async () => {
  const {store} = renderMapScreen({
    '/activations': ({params}) => ({
      data: {
        ...createActivationsResponse(Date.now(), params.plan),
        ...(params.plan === 'NEXT_AUP' && {plan: null}),
      },
    }),
  });
  act(() => store.set(settingsAtom, {selectedPlan: 'NEXT_AUP'}));
  expect(
    await screen.findByLabelText(
      'Airspace use plan: Next AUP not published yet',
    ),
  ).toBeTruthy();
});

it('does not call a plan unpublished when it could not be loaded', async () => {
  renderMapScreen({'*': failWithNetworkError});
  expect(
    await screen.findByText(/^Airspace is not shown/, {}, {timeout: 10_000}),
  ).toBeTruthy();
  expect(
    screen.getByLabelText('Airspace use plan: AUP not loaded'),
  ).toBeTruthy();
});

it('switches to Fly mode', async () => {
  const {store} = renderMapScreen();
  await waitUntilZonesLoaded();
  fireEvent.press(screen.getByRole('radio', {name: 'Fly'}));
  expect(store.get(settingsAtom).mode).toBe('FLY');
});

it('names the layers whose source failed', async () => {
  renderMapScreen({
    '/notams': () => ({status: 503}),
    '/sigmet': () => ({status: 503}),
  });
  expect(
    await screen.findByText('Missing or outdated: NOTAM areas, SIGMET'),
  ).toBeTruthy();
});

it('says in the zone sheet that NOTAM areas are not checked', async () => {
  renderMapScreen({'/notams': () => ({status: 503})});
  await waitUntilZonesLoaded();
  fireEvent(screen.getByTestId('map'), 'doublePress', SCENARIO.center);
  expect(await screen.findByText('NOTAM areas are not checked.')).toBeTruthy();
});

it('marks NOTAM in the menu as not checked instead of showing no unread item', async () => {
  renderMapScreen({'/notams': () => ({status: 503})});
  await waitUntilZonesLoaded();
  expect(screen.getByRole('button', {name: 'NOTAM, not checked'})).toBeTruthy();
});
