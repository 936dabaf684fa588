import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {STORAGE_DIRECTORIES} from '@/api/storageDirectories';

import {createFakeFileStorage} from '../../../test/fakeServices';
import {renderScreen} from '../../../test/renderWithProviders';

it('removes the saved documents and keeps the terrain', async () => {
  const fileStorage = createFakeFileStorage(
    async () => new Uint8Array(250_000),
  );
  await fileStorage.downloadFile(
    '',
    `${STORAGE_DIRECTORIES.documents}/chart.pdf`,
  );
  await fileStorage.downloadFile('', `${STORAGE_DIRECTORIES.terrain}/tile.bin`);
  renderScreen('OfflineStorage', {services: {fileStorage}});

  fireEvent.press(
    await screen.findByRole('button', {name: 'Remove saved documents'}),
  );
  fireEvent.press(await screen.findByRole('button', {name: 'Remove'}));

  await waitFor(() => expect(screen.getAllByText('0.3 MB')).toHaveLength(1));
  expect(await fileStorage.listFiles(STORAGE_DIRECTORIES.documents)).toEqual(
    [],
  );
});
