import {fireEvent, screen} from '@testing-library/react-native';
import {createStore} from 'jotai';

import {activeRouteAtom, editRouteAtom} from '@/atoms/route';
import {createAerodromePoint} from '@/domain/route/routePoint';

import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {ProfilePanel} from './ProfilePanel';

async function renderPanel(isLocked = false) {
  const store = createStore();
  store.set(editRouteAtom, {
    type: 'appendPoints',
    points: ['EPPT', 'EPKA'].map(icao =>
      createAerodromePoint(getAerodrome(icao)),
    ),
  });
  renderWithProviders(<ProfilePanel isLocked={isLocked} />, {store});
  await screen.findByText('1 conflict');
  fireEvent(screen.getByTestId('profile-chart'), 'layout', {
    nativeEvent: {layout: {width: 370}},
  });
  return store;
}

it('raises a leg by 100 ft on the screen reader action', async () => {
  const store = await renderPanel();
  fireEvent(
    screen.getByRole('slider', {name: 'Altitude from EPPT to EPKA'}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'increment'}},
  );
  expect(store.get(activeRouteAtom).legAltitudesFt).toEqual([2100]);
});

it('offers no change of altitude when locked', async () => {
  await renderPanel(true);
  expect(screen.queryByRole('slider')).toBeNull();
  expect(
    screen.queryByRole('button', {name: 'Set the altitude of all legs'}),
  ).toBeNull();
});

it('keeps the conflict count when collapsed', async () => {
  await renderPanel();
  fireEvent.press(screen.getByRole('button', {name: 'Profile'}));
  expect(screen.queryByRole('slider')).toBeNull();
  expect(screen.getByText('1 conflict')).toBeOnTheScreen();
});
