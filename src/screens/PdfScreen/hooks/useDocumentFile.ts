import {useEffect, useState} from 'react';

import {
  findStoredIssue,
  listDocumentFiles,
  storeDocument,
  type StoredIssue,
} from '@/api/documentStore';
import type {AipDocument} from '@/domain/aip/aipDocument';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

interface DocumentFile {
  /** An older issue stays readable while the current one downloads, and if that fails. */
  issue: (StoredIssue & {uri: string}) | null;
  status: 'downloading' | 'ready' | 'failed';
  progressFraction: number;
  retry(): void;
  /** Removes the stored file first. */
  downloadAgain(): Promise<void>;
}

export function useDocumentFile(document: AipDocument): DocumentFile {
  const {fileStorage} = usePlatformServices();
  const [issue, setIssue] = useState<DocumentFile['issue']>(null);
  const [status, setStatus] = useState<DocumentFile['status']>('downloading');
  const [progressFraction, setProgressFraction] = useState(0);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();

    async function showStoredIssue(): Promise<boolean> {
      const storedIssue = findStoredIssue(
        await listDocumentFiles(fileStorage),
        document,
      );
      const uri =
        storedIssue && (await fileStorage.getFileUri(storedIssue.path));
      setIssue(storedIssue && uri ? {...storedIssue, uri} : null);
      return storedIssue?.isCurrent ?? false;
    }

    async function loadDocument(): Promise<void> {
      if (!(await showStoredIssue())) {
        await storeDocument(fileStorage, document, {
          onProgress: setProgressFraction,
          signal: controller.signal,
        });
        await showStoredIssue();
      }
    }

    loadDocument().then(
      () => setStatus('ready'),
      () => !controller.signal.aborted && setStatus('failed'),
    );
    return () => controller.abort();
  }, [fileStorage, document, attemptCount]);

  function retry(): void {
    setStatus('downloading');
    setProgressFraction(0);
    setAttemptCount(count => count + 1);
  }

  async function downloadAgain(): Promise<void> {
    if (issue !== null) {
      await fileStorage.removeFile(issue.path);
    }
    setIssue(null);
    retry();
  }

  return {issue, status, progressFraction, retry, downloadAgain};
}
