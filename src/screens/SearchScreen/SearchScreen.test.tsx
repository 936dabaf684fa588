import {fireEvent, screen} from '@testing-library/react-native';
import {createStore} from 'jotai';

import {recentSearchIdsAtom} from '@/atoms/recentSearches';

import {pressButton} from '../../../test/pressButton';
import {renderScreen} from '../../../test/renderWithProviders';

function typeQuery(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Zone, aerodrome or point'), text);
}

it('lists a type for a chip alone', async () => {
  renderScreen('Search');
  fireEvent.press(screen.getByLabelText('TSA'));
  expect((await screen.findAllByText(/^EPTS\d/)).length).toBeGreaterThan(1);
});

it('limits the results to the selected type', async () => {
  renderScreen('Search');
  typeQuery('lodz');
  fireEvent.press(screen.getByLabelText('CTR'));
  await screen.findByText(/^CTR EPLL/);
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});

it('finds a zone that only the use plan knows', async () => {
  renderScreen('Search');
  typeQuery('TRA 901');
  expect(await screen.findByText(/^EPTR901/)).toBeOnTheScreen();
});

it('lists recent items that still exist', async () => {
  const store = createStore();
  store.set(recentSearchIdsAtom, ['aerodrome:removed', 'aerodrome:epka']);
  renderScreen('Search', {store});
  expect(await screen.findByText(/^EPKA/)).toBeOnTheScreen();
});

it('opens the card of an aerodrome', async () => {
  renderScreen('Search');
  typeQuery('EPKA');
  await pressButton('Aerodrome card of EPKA');
  expect(
    await screen.findByRole('tab', {name: 'Frequencies'}),
  ).toBeOnTheScreen();
});
