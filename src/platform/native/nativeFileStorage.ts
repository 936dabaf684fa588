import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  stopDownload,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';

import type {DownloadOptions, FileStorage} from '../FileStorage';
import {readBytes} from './readBytes';

const IDLE_TIMEOUT_MS = 10_000;
const PROGRESS_INTERVAL_MS = 200;

/** Not the cache directory: the system could empty that just before a flight. */
function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/offline/${path}`;
}

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

async function downloadTo(
  url: string,
  absolutePath: string,
  {onProgress, signal}: DownloadOptions,
): Promise<void> {
  if (signal?.aborted) {
    throw new Error(`Download of ${url} was aborted`);
  }
  const {statusCode} = await new Promise<DownloadResultT>((resolve, reject) => {
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS sends no progress events without a `begin` callback.
      begin: () => onProgress?.(0),
      progress: ({bytesWritten, contentLength}) => {
        if (contentLength > 0) {
          onProgress?.(Math.min(1, bytesWritten / contentLength));
        }
      },
      // On iOS, `promise` never settles after an interruption that could be resumed.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    });
    const abortDownload = (): void => stopDownload(jobId);
    signal?.addEventListener('abort', abortDownload);
    promise
      .finally(() => signal?.removeEventListener('abort', abortDownload))
      .then(resolve, reject);
  });
  if (statusCode !== 200) {
    throw new Error(`Download of ${url} failed with status ${statusCode}`);
  }
}

export const nativeFileStorage: FileStorage = {
  async downloadFile(url, path, options = {}) {
    const temporaryPath = `${CachesDirectoryPath}/${createUuid()}.download`;
    const absolutePath = getAbsolutePath(path);
    try {
      await downloadTo(url, temporaryPath, options);
      await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
        NSURLIsExcludedFromBackupKey: true,
      });
      // On iOS, moveFile refuses an existing destination.
      await removeIfPresent(absolutePath);
      await moveFile(temporaryPath, absolutePath);
    } finally {
      await removeIfPresent(temporaryPath);
    }
  },
  readFileBytes: (path, maxLength) =>
    readBytes(getAbsolutePath(path), maxLength),
  async getFileUri(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath)) ? `file://${absolutePath}` : null;
  },
  async listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    const entries = (await exists(absolutePath))
      ? await readDir(absolutePath)
      : [];
    return entries.map(entry => ({name: entry.name, sizeBytes: entry.size}));
  },
  removeFile: path => removeIfPresent(getAbsolutePath(path)),
};
