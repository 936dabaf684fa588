import {useAtom, useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {useApiClient} from '@/api/apiClient';
import {getErrorReply} from '@/api/errorReply';
import {DIAGNOSTICS_PATH} from '@/api/session/attachSession';
import {crashReportsAtom, recordCrashAtom} from '@/atoms/crashReports';
import {settingsAtom} from '@/atoms/settings';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

/** Records uncaught errors and sends the stored crash reports. Without a connection they wait for the next start. */
export function useDiagnostics(): void {
  const client = useApiClient();
  const {appVersion, subscribeToUncaughtErrors} = usePlatformServices();
  const {diagnosticsOptIn} = useAtomValue(settingsAtom);
  const recordCrash = useSetAtom(recordCrashAtom);
  const [[oldestReport], setReports] = useAtom(crashReportsAtom);

  useEffect(
    () => subscribeToUncaughtErrors(error => recordCrash(error, appVersion)),
    [subscribeToUncaughtErrors, recordCrash, appVersion],
  );

  useEffect(() => {
    if (oldestReport === undefined) {
      return;
    }
    const removeReport = (): void =>
      setReports(reports => reports.filter(report => report !== oldestReport));
    if (!diagnosticsOptIn) {
      removeReport();
      return;
    }
    client.post(DIAGNOSTICS_PATH, oldestReport).then(removeReport, error => {
      if (getErrorReply(error) !== null) {
        removeReport();
      }
    });
  }, [client, diagnosticsOptIn, oldestReport, setReports]);
}
