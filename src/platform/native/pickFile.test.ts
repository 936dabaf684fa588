import {readFile} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';

import {pickFile} from './pickFile';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(async () => 'AQI='),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {allFiles: '*/*'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

it('resolves to null when the pilot cancels', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await pickFile()).toBeNull();
});

it('reads a content URI through a local copy with a percent-encoded path', async () => {
  pick.mockResolvedValueOnce([
    {uri: 'content://documents/42', name: null, size: 2},
  ]);
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'success', localUri: 'file:///cache/Trasa%20Krak%C3%B3w.gpx'},
  ]);

  const bytes = await (await pickFile()).readBytes();

  expect([...bytes]).toEqual([1, 2]);
  expect(readFile).toHaveBeenCalledWith('/cache/Trasa Kraków.gpx', 'base64');
});

it('rejects when the copy fails', async () => {
  pick.mockResolvedValueOnce([
    {uri: 'content://documents/42', name: 'a.gpx', size: 2},
  ]);
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'error', copyError: 'No space left'},
  ]);

  await expect((await pickFile()).readBytes()).rejects.toThrow('No space left');
});
