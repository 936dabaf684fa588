import './global.css';

import {useState, type ReactElement} from 'react';

import {createApiClient} from '@/api/apiClient';
import {useAipPrefetch} from '@/api/useAip';
import {useAutomaticRefresh} from '@/api/useAutomaticRefresh';
import {AppProviders} from '@/AppProviders';
import {ErrorBoundary} from '@/components/ErrorBoundary';
import {useDiagnostics} from '@/hooks/useDiagnostics';
import {useOutboxSender} from '@/hooks/useOutboxSender';
import {useSession} from '@/hooks/useSession';
import {useTerrainDownload} from '@/hooks/useTerrainDownload';
import {SheetUnderlay} from '@/modals/SheetUnderlay';
import {Navigation} from '@/navigation/Navigation';
import type {PlatformServices} from '@/platform/PlatformServices';

export default function App({
  services,
}: {
  services: PlatformServices;
}): ReactElement {
  const [apiClient] = useState(() => createApiClient(services.apiUrl));

  return (
    <AppProviders services={services} apiClient={apiClient}>
      <BackgroundTasks />
      <ErrorBoundary>
        <SheetUnderlay>
          <Navigation />
        </SheetUnderlay>
      </ErrorBoundary>
    </AppProviders>
  );
}

/** Work that continues on every screen. */
function BackgroundTasks(): null {
  useSession();
  useOutboxSender();
  useDiagnostics();
  useAutomaticRefresh();
  useAipPrefetch();
  useTerrainDownload();
  return null;
}
