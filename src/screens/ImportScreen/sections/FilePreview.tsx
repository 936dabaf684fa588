import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import type {FileRoute} from '@/domain/flightPlan/flightPlan';
import {previewImport} from '@/domain/flightPlan/previewImport';
import {useSearchIndex} from '@/hooks/useSearchIndex';
import {describeImportProblem} from '@/i18n/describeImportProblem';

import {RouteChoice} from '../components/RouteChoice';
import {useConfirmImport} from '../hooks/useConfirmImport';
import {RoutePreview} from './RoutePreview';

interface FilePreviewProps {
  fileName: string;
  routes: FileRoute[];
  onChooseFile: () => void;
}

export function FilePreview({
  fileName,
  routes,
  onChooseFile,
}: FilePreviewProps): ReactElement {
  const {t} = useTranslation('flightPlan');
  const searchIndex = useSearchIndex();
  const confirmImport = useConfirmImport();
  const [routeIndex, setRouteIndex] = useState(0);
  const route = routes[routeIndex];
  const preview = useMemo(
    () => previewImport(route, searchIndex),
    [route, searchIndex],
  );

  return (
    <ScreenLayout
      title={t('title')}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label={t('chooseAnother')}
            onPress={onChooseFile}
          />
          <Button
            className="flex-1"
            label={t('confirm')}
            disabled={!preview.ok}
            onPress={() =>
              preview.ok && confirmImport(route.name, preview.points)
            }
          />
        </View>
      }>
      {routes.length > 1 && (
        <RouteChoice
          routes={routes}
          routeIndex={routeIndex}
          onChange={setRouteIndex}
        />
      )}
      <ScrollContent>
        {preview.ok ? (
          <RoutePreview
            fileName={fileName}
            route={route}
            points={preview.points}
          />
        ) : (
          <Notice
            tone="danger"
            message={`${describeImportProblem(t, preview.problem)} ${t('routeUnchanged')}`}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
