import axios from 'axios';

import type {FileStorage} from '@/platform/FileStorage';

const openCache = (): Promise<Cache> => caches.open('preview-files');

async function readBlob(path: string): Promise<Blob | undefined> {
  const response = await (await openCache()).match(`/${path}`);
  return response?.blob();
}

export const previewFileStorage: FileStorage = {
  async downloadFile(url, path, {onProgress, signal} = {}) {
    const {data} = await axios.get<Blob>(url, {
      responseType: 'blob',
      signal,
      onDownloadProgress: ({progress}) =>
        progress !== undefined && onProgress?.(progress),
    });
    await (await openCache()).put(`/${path}`, new Response(data));
  },
  async readFileBytes(path, maxLength) {
    const blob = await readBlob(path);
    if (blob === undefined) {
      throw new Error(`No stored file at ${path}`);
    }
    return new Uint8Array(await blob.slice(0, maxLength).arrayBuffer());
  },
  async getFileUri(path) {
    const blob = await readBlob(path);
    return blob === undefined ? null : URL.createObjectURL(blob);
  },
  async listFiles(directory) {
    const requests = await (await openCache()).keys();
    const paths = requests
      .map(request => decodeURI(new URL(request.url).pathname.slice(1)))
      .filter(path => path.startsWith(`${directory}/`));
    return Promise.all(
      paths.map(async path => ({
        name: path.slice(directory.length + 1),
        sizeBytes: (await readBlob(path))?.size ?? 0,
      })),
    );
  },
  async removeFile(path) {
    await (await openCache()).delete(`/${path}`);
  },
};
