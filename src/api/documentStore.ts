import {v5 as createNameUuid} from 'uuid';

import {isWebUrl} from '@/domain/aerodrome/links';
import type {AipDocument} from '@/domain/aip/aipDocument';
import type {
  DownloadOptions,
  FileStorage,
  StoredFile,
} from '@/platform/FileStorage';

import {STORAGE_DIRECTORIES} from './storageDirectories';

const DIRECTORY = STORAGE_DIRECTORIES.documents;
const UNDATED = 'undated';
const PDF_SIGNATURE = '%PDF-';

export interface StoredIssue {
  path: string;
  effectiveDate: string | null;
  /** False if the AIP index names another issue of the document. */
  isCurrent: boolean;
}

/** A file is named `<hash of the key>_<effective date>.pdf`, so the directory listing is the only index. */
function getFilePrefix(document: AipDocument): string {
  return `${createNameUuid(document.key, createNameUuid.URL)}_`;
}

export function listDocumentFiles(
  fileStorage: FileStorage,
): Promise<StoredFile[]> {
  return fileStorage.listFiles(DIRECTORY);
}

/** The current issue if it is stored, else another one, else `null`. */
export function findStoredIssue(
  files: StoredFile[],
  document: AipDocument,
): StoredIssue | null {
  const prefix = getFilePrefix(document);
  const issues = files
    .filter(file => file.name.startsWith(prefix))
    .map(file => {
      const date = file.name.slice(prefix.length, -'.pdf'.length);
      const effectiveDate = date === UNDATED ? null : date;
      return {
        path: `${DIRECTORY}/${file.name}`,
        effectiveDate,
        isCurrent: effectiveDate === document.effectiveDate,
      };
    });
  return issues.find(issue => issue.isCurrent) ?? issues[0] ?? null;
}

/** Downloads the current issue unless it is stored. An older issue is removed only after that succeeds. */
export async function storeDocument(
  fileStorage: FileStorage,
  document: AipDocument,
  options?: DownloadOptions,
): Promise<void> {
  const storedIssue = findStoredIssue(
    await listDocumentFiles(fileStorage),
    document,
  );
  if (storedIssue?.isCurrent) {
    return;
  }
  if (!isWebUrl(document.url)) {
    throw new Error(`Document URL ${document.url} is not http or https`);
  }
  const path = `${DIRECTORY}/${getFilePrefix(document)}${document.effectiveDate ?? UNDATED}.pdf`;
  await fileStorage.downloadFile(document.url, path, options);

  const signature = await fileStorage
    .readFileBytes(path, PDF_SIGNATURE.length)
    // Android rejects a partial read of an empty file.
    .catch(() => []);
  if (String.fromCharCode(...signature) !== PDF_SIGNATURE) {
    await fileStorage.removeFile(path);
    throw new Error(`Reply of ${document.url} is not a PDF`);
  }
  if (storedIssue !== null) {
    await fileStorage.removeFile(storedIssue.path);
  }
}
