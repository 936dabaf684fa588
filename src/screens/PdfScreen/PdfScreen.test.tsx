import {screen} from '@testing-library/react-native';

import {storeDocument} from '@/api/documentStore';

import {createFakeFileStorage} from '../../../test/fakeServices';
import {renderScreen} from '../../../test/renderWithProviders';

const DOCUMENT = {
  key: 'VFR/GEN 1.1.pdf',
  title: 'GEN 1.1',
  url: 'https://aip.test/a.pdf',
  effectiveDate: '2020-02-27',
};
const failDownload = () => Promise.reject(new Error('Network is unreachable'));

it('says that a newer issue exists when only the older one is available', async () => {
  const fileStorage = createFakeFileStorage(
    jest.fn(failDownload).mockResolvedValueOnce(Buffer.from('%PDF-1.4')),
  );
  await storeDocument(fileStorage, {...DOCUMENT, effectiveDate: '2020-01-30'});

  renderScreen('Pdf', {params: {document: DOCUMENT}, services: {fileStorage}});

  expect(
    await screen.findByText(/A newer issue exists, effective 27 Feb 2020/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Effective 30 Jan 2020')).toBeOnTheScreen();
});

it('offers a retry when nothing is stored and the download fails', async () => {
  renderScreen('Pdf', {
    params: {document: DOCUMENT},
    services: {fileStorage: createFakeFileStorage(failDownload)},
  });

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
