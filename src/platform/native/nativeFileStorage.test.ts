import {downloadFile, stopDownload} from '@dr.pogodin/react-native-fs';

import {nativeFileStorage} from './nativeFileStorage';

const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  mkdir: async () => {},
  exists: async path => mockFiles.has(path),
  unlink: async path => mockFiles.delete(path),
  readFile: async path => Buffer.from(mockFiles.get(path)).toString('base64'),
  read: async (path, length) =>
    Buffer.from(mockFiles.get(path).slice(0, length)).toString('base64'),
  moveFile: async (from, to) => {
    if (mockFiles.has(to)) {
      throw new Error(`${to} exists`);
    }
    mockFiles.set(to, mockFiles.get(from));
    mockFiles.delete(from);
  },
}));

function mockDownload(bytes, finishDownload) {
  downloadFile.mockImplementationOnce(({toFile}) => {
    mockFiles.set(toFile, bytes);
    return {jobId: 7, promise: finishDownload()};
  });
}

const downloadChart = options =>
  nativeFileStorage.downloadFile(
    'https://api.test/a.pdf',
    'pdf/a.pdf',
    options,
  );

beforeEach(() => mockFiles.clear());

it('replaces a stored file with a complete download', async () => {
  mockFiles.set('/documents/offline/pdf/a.pdf', [9]);
  mockDownload([0, 255, 1], async () => ({statusCode: 200}));

  await downloadChart();

  expect([...(await nativeFileStorage.readFileBytes('pdf/a.pdf'))]).toEqual([
    0, 255, 1,
  ]);
});

it('leaves no file after an interrupted download', async () => {
  mockDownload([1], () => Promise.reject(new Error('Connection reset')));

  await expect(downloadChart()).rejects.toThrow('Connection reset');
  expect(mockFiles.size).toBe(0);
});

it('rejects when iOS reports an interruption as resumable', async () => {
  mockDownload([1], () => new Promise(() => {}));
  const download = downloadChart();

  downloadFile.mock.lastCall[0].resumable({jobId: 7});

  await expect(download).rejects.toThrow('was interrupted');
});

it('reads only the requested start of a file', async () => {
  mockFiles.set('/documents/offline/pdf/a.pdf', [1, 2, 3]);

  expect([...(await nativeFileStorage.readFileBytes('pdf/a.pdf', 2))]).toEqual([
    1, 2,
  ]);
});

it('does not store an error page', async () => {
  mockDownload([1], async () => ({statusCode: 404}));

  await expect(downloadChart()).rejects.toThrow('status 404');
  expect(await nativeFileStorage.getFileUri('pdf/a.pdf')).toBeNull();
});

it('stops the native job on abort', () => {
  const controller = new AbortController();
  mockDownload([1], () => new Promise(() => {}));
  void downloadChart({signal: controller.signal});

  controller.abort();

  expect(stopDownload).toHaveBeenCalledWith(7);
});
