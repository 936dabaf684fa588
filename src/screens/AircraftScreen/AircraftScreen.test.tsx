import {fireEvent, screen} from '@testing-library/react-native';
import {createStore} from 'jotai';

import {activeFlightAtom} from '@/atoms/activeFlight';
import {addAircraftAtom} from '@/atoms/aircraft';
import {editRouteAtom} from '@/atoms/route';
import {type Settings, settingsAtom} from '@/atoms/settings';
import {createCoordinatePoint} from '@/domain/route/routePoint';

import {pressButton} from '../../../test/pressButton';
import {renderScreen} from '../../../test/renderWithProviders';

/** Opens the editor of an aircraft that the route being edited uses. */
async function openEditor(
  settings: Partial<Settings> = {},
): Promise<ReturnType<typeof createStore>> {
  const store = createStore();
  store.set(settingsAtom, settings);
  const {id} = store.set(addAircraftAtom, {
    registration: 'SP-ABC',
    type: 'C152',
    cruiseKt: 95,
    defaultAltFt: 2500,
    silhouette: 'high-wing',
  });
  store.set(editRouteAtom, {type: 'setAircraft', aircraftId: id});
  store.set(editRouteAtom, {
    type: 'appendPoints',
    points: [51, 52].map(lat => createCoordinatePoint({lat, lon: 20})),
  });
  renderScreen('Aircraft', {store});
  await pressButton(/SP-ABC/);
  return store;
}

it('shows the error of each invalid field', async () => {
  renderScreen('AircraftEditor');
  fireEvent.changeText(screen.getByLabelText('Cruise speed'), '251');
  await pressButton('Save');
  expect(
    (await screen.findAllByRole('alert')).map(alert => alert.props.children),
  ).toEqual([
    'Enter the registration, such as SP-ABC.',
    'Enter the type, such as Cessna 152.',
    'Cruise speed must be between 40 and 250 kt.',
    'Enter an altitude as a number, or a flight level such as FL65.',
  ]);
});

it('applies an edited speed to the list and to the route', async () => {
  const store = await openEditor();
  fireEvent.changeText(screen.getByLabelText('Cruise speed'), '110');
  await pressButton('Save');
  await screen.findByText('C152 · 110 kt · 2,500 ft');
  expect(store.get(activeFlightAtom).cruiseKt).toBe(110);
});

it('asks before it discards typed text', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Type'), 'C172');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the values of a route after its aircraft is deleted', async () => {
  await openEditor();
  await pressButton('Delete aircraft');
  await pressButton('Delete');
  await screen.findByText('Add your first aircraft');
  const restartedStore = createStore();
  expect(restartedStore.get(activeFlightAtom)).toMatchObject({
    cruiseKt: 95,
    legs: [{altitudeFt: 2500}],
  });
});

it('edits speed and altitude in the display units', async () => {
  const store = await openEditor({speedUnit: 'km/h', altitudeUnit: 'm'});
  expect(screen.getByLabelText('Default altitude')).toHaveDisplayValue('762');
  expect(screen.getByText('74 to 463 km/h')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Cruise speed'), '200');
  await pressButton('Save');
  await screen.findByText('C152 · 200 km/h · 762 m');
  expect(store.get(activeFlightAtom).aircraft).toMatchObject({
    cruiseKt: 108,
    defaultAltFt: 2500,
  });
});
