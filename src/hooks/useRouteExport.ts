import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {exportRoute, type ExportFormat} from '@/domain/flightPlan/exportRoute';
import type {Route} from '@/domain/route/route';
import {usePlatformServices} from '@/platform/PlatformServicesContext';
import {showToast} from '@/utils/showToast';

/** The returned function opens the share sheet with the route as a file. */
export function useRouteExport(): (route: Route, format: ExportFormat) => void {
  const {t} = useTranslation('flightPlan');
  const {shareFile} = usePlatformServices();

  return useCallback(
    (route, format) => {
      shareFile(exportRoute(route, format)).catch(() =>
        showToast(t('exportFailed')),
      );
    },
    [shareFile, t],
  );
}
