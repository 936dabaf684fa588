import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DataFooter} from '@/components/DataFooter';
import {Notice} from '@/components/Notice';
import {ProgressBar} from '@/components/ProgressBar';
import {ScreenLayout} from '@/components/ScreenLayout';
import {StateMessage} from '@/components/StateMessage';
import {Text} from '@/components/Text';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';
import type {ScreenProps} from '@/navigation/screenParams';

import {useDocumentFile} from './hooks/useDocumentFile';
import {DocumentPages} from './sections/DocumentPages';

export default function PdfScreen({route}: ScreenProps<'Pdf'>): ReactElement {
  const {t} = useTranslation(['aip', 'common']);
  const {formatUtcDate} = useFormatters();
  const nowMs = useNow();
  const {document} = route.params;
  const {issue, status, progressFraction, retry, downloadAgain} =
    useDocumentFile(document);
  const retryAction = {label: t('common:retry'), onPress: retry};
  const currentDate =
    document.effectiveDate === null
      ? '?'
      : formatUtcDate(Date.parse(document.effectiveDate), nowMs);

  return (
    <ScreenLayout title={document.title} isFullWidth>
      {issue?.isCurrent === false && (
        <Notice
          className="m-3"
          message={t('pdf.olderIssue', {date: currentDate})}
          action={status === 'failed' ? retryAction : undefined}
        />
      )}
      {status === 'downloading' && !issue?.isCurrent && (
        <View
          className={
            issue === null
              ? 'flex-1 justify-center gap-3 px-12'
              : 'gap-2 px-4 pb-3'
          }>
          <Text className="text-center text-secondary">
            {t('pdf.downloading')}
          </Text>
          <ProgressBar
            fraction={progressFraction}
            label={t('pdf.downloading')}
          />
        </View>
      )}
      {status === 'failed' && issue === null && (
        <StateMessage
          icon={CloudOff}
          tone="caution"
          title={t('pdf.downloadFailedTitle')}
          message={t('pdf.downloadFailedMessage')}
          action={retryAction}
        />
      )}
      {issue !== null && (
        <DocumentPages
          key={issue.path}
          uri={issue.uri}
          effectiveDate={issue.effectiveDate}
          onDownloadAgain={downloadAgain}
        />
      )}
      <DataFooter className="py-2" />
    </ScreenLayout>
  );
}
