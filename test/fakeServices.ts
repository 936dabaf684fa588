import type {FileStorage} from '@/platform/FileStorage';
import type {PlatformServices} from '@/platform/PlatformServices';

import FakeMapView from './FakeMapView';

/** `download` supplies the bytes of a URL. */
export function createFakeFileStorage(
  download: (url: string) => Promise<Uint8Array> = async () =>
    new Uint8Array(0),
): FileStorage {
  const files = new Map<string, Uint8Array>();
  return {
    async downloadFile(url, path) {
      files.set(path, await download(url));
    },
    async readFileBytes(path, maxLength) {
      return (
        files.get(path)?.subarray(0, maxLength) ??
        Promise.reject(new Error(`No stored file at ${path}`))
      );
    },
    getFileUri: async path => (files.has(path) ? `file:///${path}` : null),
    listFiles: async directory =>
      [...files]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, bytes]) => ({
          name: path.slice(directory.length + 1),
          sizeBytes: bytes.length,
        })),
    async removeFile(path) {
      files.delete(path);
    },
  };
}

export function createFakeServices(
  overrides: Partial<PlatformServices> = {},
): PlatformServices {
  let secret: string | null = null;
  return {
    apiUrl: 'http://api.test',
    appVersion: '1.2.3',
    MapView: FakeMapView,
    PdfView: () => null,
    location: {
      getPermission: async () => 'GRANTED',
      requestPermission: async () => 'GRANTED',
      getCurrentFix: async () => null,
      watchFixes: () => () => {},
    },
    fileStorage: createFakeFileStorage(),
    keychain: {
      readSecret: async () => secret,
      writeSecret: async value => {
        secret = value;
      },
      removeSecret: async () => {
        secret = null;
      },
    },
    pickFile: async () => null,
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    setColorScheme: jest.fn(),
    setKeepAwake: jest.fn(),
    openSystemSettings: jest.fn(async () => {}),
    subscribeToUncaughtErrors: () => () => {},
    ...overrides,
  };
}
