export interface StoredFile {
  name: string;
  sizeBytes: number;
}

export interface DownloadOptions {
  /** `fraction` runs from 0 to 1. Not called when the reply has no length. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Files that stay on the phone. A `path` is `directory/name`. */
export interface FileStorage {
  /** Atomic: `path` exists only after the whole body of a 200 reply has arrived. Rejects otherwise. */
  downloadFile(
    url: string,
    path: string,
    options?: DownloadOptions,
  ): Promise<void>;
  /** The whole file, or its first `maxLength` bytes. */
  readFileBytes(path: string, maxLength?: number): Promise<Uint8Array>;
  /** A URI for an image or PDF view, or `null` if the file is not stored. */
  getFileUri(path: string): Promise<string | null>;
  /** Empty if the directory does not exist. */
  listFiles(directory: string): Promise<StoredFile[]>;
  /** Does nothing if the file is not stored. */
  removeFile(path: string): Promise<void>;
}
