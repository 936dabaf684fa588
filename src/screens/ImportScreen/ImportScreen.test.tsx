import {fireEvent, screen} from '@testing-library/react-native';

import {activeRouteAtom} from '@/atoms/route';
import {userPointsAtom} from '@/atoms/userPoints';

import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {createGpx} from '../../../test/fixtures/flightPlanFiles';
import {renderScreen} from '../../../test/renderWithProviders';

const [EPBC, EPPT] = ['EPBC', 'EPPT'].map(getAerodrome);
const FIELD = {name: 'Pole', lat: 51.77, lon: 20.33};

function chooseFile(text, sizeBytes = text.length) {
  const readBytes = jest.fn(async () => Uint8Array.from(Buffer.from(text)));
  const {store} = renderScreen('Import', {
    services: {pickFile: async () => ({name: 'route', sizeBytes, readBytes})},
  });
  fireEvent.press(screen.getByRole('button', {name: 'Choose file'}));
  return {store, readBytes};
}

async function confirmImport() {
  await screen.findAllByText('Matched');
  fireEvent.press(screen.getByRole('button', {name: 'Use this route'}));
}

it('creates one user point for an unmatched position that the route passes twice', async () => {
  const {store} = chooseFile(createGpx([EPBC, FIELD, EPPT, FIELD]));

  await confirmImport();

  expect(store.get(userPointsAtom)).toMatchObject([FIELD]);
});

it('imports the route that the pilot chooses', async () => {
  const {store} = chooseFile(createGpx([EPBC, FIELD], [EPPT, EPBC]));

  fireEvent.press(await screen.findByRole('checkbox', {name: 'Route 2'}));
  await confirmImport();

  expect(store.get(activeRouteAtom).points.map(point => point.label)).toEqual([
    'EPPT',
    'EPBC',
  ]);
});

it('refuses a large file without reading it', async () => {
  const {readBytes} = chooseFile('<gpx/>', 6_000_000);

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});
