import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {Skeleton} from '@/components/Skeleton';
import {StateMessage} from '@/components/StateMessage';
import {describeImportProblem} from '@/i18n/describeImportProblem';

import {useFlightPlanFile} from './hooks/useFlightPlanFile';
import {FilePreview} from './sections/FilePreview';
import {ImportIntroduction} from './sections/ImportIntroduction';

export default function ImportScreen(): ReactElement {
  const {t} = useTranslation('flightPlan');
  const {file, chooseFile} = useFlightPlanFile();

  if (file.status === 'parsed') {
    return (
      <FilePreview
        fileName={file.fileName}
        routes={file.routes}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <ScreenLayout
      title={t('title')}
      footer={
        <Button
          icon={FolderOpen}
          label={t('chooseFile')}
          isLoading={file.status === 'reading'}
          onPress={chooseFile}
        />
      }>
      {file.status === 'none' && <ImportIntroduction />}
      {file.status === 'reading' && <Skeleton />}
      {file.status === 'failed' && (
        <ScrollContent>
          <StateMessage
            icon={FileWarning}
            tone="danger"
            title={t('failureTitle')}
            message={`${describeImportProblem(t, file.problem)} ${t('routeUnchanged')}`}
          />
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
