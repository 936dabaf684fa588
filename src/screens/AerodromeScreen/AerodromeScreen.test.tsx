import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {renderScreen} from '../../../test/renderWithProviders';

async function openTab(tabName, fields) {
  const aerodrome = {...getAerodrome('EPKP'), ...fields};
  const data = {
    version: '1',
    asOfUtc: new Date().toISOString(),
    aerodromes: [aerodrome],
  };
  renderScreen('Aerodrome', {
    params: {aerodromeId: aerodrome.id},
    routes: {'/aerodromes': () => ({data})},
  });
  fireEvent.press(await screen.findByRole('tab', {name: tabName}));
}

it('titles an aerodrome without an ICAO code by its name', async () => {
  await openTab('Info', {icao: null, name: 'Konary'});

  expect(screen.getByRole('heading', {name: 'Konary'})).toBeOnTheScreen();
});

it('dials a phone number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openTab('Phones', {phones: ['+48 22 000 20 14']});

  fireEvent.press(screen.getByText('+48 22 000 20 14'));

  expect(openUrl).toHaveBeenCalledWith('tel:+48220002014');
});

it('does not link a website with another scheme', async () => {
  await openTab('Info', {website: 'intent://scan'});

  expect(screen.queryByRole('link')).toBeNull();
});

it('does not present missing frequencies as none', async () => {
  await openTab('Frequencies', {frequencies: []});

  expect(screen.getByText(/does not mean that none exist/)).toBeOnTheScreen();
});
