import {createChartDocument} from '@/domain/aip/aipDocument';

import {createFakeFileStorage} from '../../test/fakeServices';
import {
  findStoredIssue,
  listDocumentFiles,
  storeDocument,
} from './documentStore';

const createIssue = effectiveDate =>
  createChartDocument(
    {id: 'epkp'},
    {
      title: 'VAC',
      url: `https://aip.test/AIRAC ${effectiveDate}/documents/EPKP_3.pdf`,
      effectiveDate,
    },
  );
const OLD_ISSUE = createIssue('2026-12-24');
const NEW_ISSUE = createIssue('2027-01-21');

function createStorage() {
  const download = jest.fn(async () => Buffer.from('%PDF-1.4'));
  return {download, fileStorage: createFakeFileStorage(download)};
}

it('downloads an issue once', async () => {
  const {download, fileStorage} = createStorage();

  await storeDocument(fileStorage, OLD_ISSUE);
  await storeDocument(fileStorage, OLD_ISSUE);

  expect(download).toHaveBeenCalledTimes(1);
});

it('replaces the older issue', async () => {
  const {fileStorage} = createStorage();

  await storeDocument(fileStorage, OLD_ISSUE);
  await storeDocument(fileStorage, NEW_ISSUE);

  expect(await listDocumentFiles(fileStorage)).toMatchObject([
    {name: expect.stringContaining('2027-01-21')},
  ]);
});

it('keeps the older issue, marked as such, when the reply is not a PDF', async () => {
  const {download, fileStorage} = createStorage();
  await storeDocument(fileStorage, OLD_ISSUE);
  download.mockResolvedValueOnce(Buffer.from('<html>'));

  await expect(storeDocument(fileStorage, NEW_ISSUE)).rejects.toThrow(
    'not a PDF',
  );

  expect(
    findStoredIssue(await listDocumentFiles(fileStorage), NEW_ISSUE),
  ).toMatchObject({effectiveDate: '2026-12-24', isCurrent: false});
});

it('refuses a link that is not http or https', async () => {
  await expect(
    storeDocument(createStorage().fileStorage, {
      ...OLD_ISSUE,
      url: 'file:///a.pdf',
    }),
  ).rejects.toThrow('not http or https');
});
