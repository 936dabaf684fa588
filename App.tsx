import './global.css';

import {useState, type ReactElement} from 'react';

import {createApiClient} from '@/api/apiClient';
import {useAutomaticRefresh} from '@/api/useAutomaticRefresh';
import {AppProviders} from '@/AppProviders';
import {useTerrainDownload} from '@/hooks/useTerrainDownload';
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
      <Navigation />
    </AppProviders>
  );
}

/** Work that continues on every screen. */
function BackgroundTasks(): null {
  useAutomaticRefresh();
  useTerrainDownload();
  return null;
}
