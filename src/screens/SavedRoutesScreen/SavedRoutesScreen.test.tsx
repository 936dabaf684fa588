import {fireEvent, screen} from '@testing-library/react-native';
import {createStore} from 'jotai';

import {activeRouteAtom} from '@/atoms/route';
import {saveRouteAtom, savedRoutesAtom} from '@/atoms/savedRoutes';
import {createEmptyRoute} from '@/domain/route/route';
import {createCoordinatePoint} from '@/domain/route/routePoint';

import {pressButton} from '../../../test/pressButton';
import {renderScreen} from '../../../test/renderWithProviders';

const ROUTE = {
  ...createEmptyRoute('coast', 0),
  name: 'Coast',
  points: [17, 18].map(lon => createCoordinatePoint({lat: 54.5, lon})),
  legAltitudesFt: [1500],
};

function renderSavedRoutes(): ReturnType<typeof createStore> {
  const store = createStore();
  store.set(saveRouteAtom, ROUTE);
  return renderScreen('SavedRoutes', {store}).store;
}

/** A new store reads the stored records again. */
function getStoredNames(): string[] {
  return createStore()
    .get(savedRoutesAtom)
    .map(route => route.name)
    .sort();
}

it('opens a route in the planner', async () => {
  const store = renderSavedRoutes();
  await pressButton(/^Coast/);
  await screen.findByRole('button', {name: 'Confirm'});
  expect(store.get(activeRouteAtom)).toMatchObject({
    id: 'coast',
    points: ROUTE.points,
  });
});

it('saves an opened route as a new one and keeps the original', async () => {
  renderSavedRoutes();
  await pressButton(/^Coast/, 'Save');
  fireEvent.changeText(
    await screen.findByLabelText('Route name'),
    'Coast back',
  );
  await pressButton('Save as a new route');
  await screen.findByText('Saved “Coast back”');
  expect(getStoredNames()).toEqual(['Coast', 'Coast back']);
});

it('renames a route', async () => {
  renderSavedRoutes();
  await pressButton('Options for Coast', 'Rename');
  fireEvent.changeText(await screen.findByLabelText('Route name'), ' Łeba ');
  await pressButton('Save');
  await screen.findByText('Łeba');
  expect(getStoredNames()).toEqual(['Łeba']);
});

it('duplicates a route', async () => {
  renderSavedRoutes();
  await pressButton('Options for Coast', 'Duplicate');
  expect(getStoredNames()).toEqual(['Coast', 'Coast (copy)']);
});

it('deletes a route only after confirmation', async () => {
  renderSavedRoutes();
  await pressButton('Options for Coast', 'Delete');
  await screen.findByText('Delete “Coast”?');
  expect(getStoredNames()).toEqual(['Coast']);
  await pressButton('Delete');
  expect(getStoredNames()).toEqual([]);
});
