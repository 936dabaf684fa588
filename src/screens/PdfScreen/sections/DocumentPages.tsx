import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {StateMessage} from '@/components/StateMessage';
import {Text} from '@/components/Text';
import {useEffectiveDateText} from '@/hooks/useEffectiveDateText';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

interface DocumentPagesProps {
  uri: string;
  effectiveDate: string | null;
  onDownloadAgain: () => void;
}

export function DocumentPages({
  uri,
  effectiveDate,
  onDownloadAgain,
}: DocumentPagesProps): ReactElement {
  const {t} = useTranslation(['aip', 'common']);
  const {PdfView} = usePlatformServices();
  const getEffectiveDateText = useEffectiveDateText();
  const [pagePosition, setPagePosition] = useState<{
    page: number;
    pageCount: number;
  } | null>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (isUnreadable) {
    return (
      <StateMessage
        icon={FileWarning}
        tone="danger"
        title={t('pdf.unreadableTitle')}
        message={t('pdf.unreadableMessage')}
        action={{label: t('common:retry'), onPress: onDownloadAgain}}
      />
    );
  }
  return (
    <>
      <View className="min-h-9 flex-row items-center justify-between px-4">
        <Text className="text-sm text-secondary">
          {getEffectiveDateText(effectiveDate)}
        </Text>
        {pagePosition !== null && (
          <Text isTabular className="text-sm text-secondary">
            {t('pdf.page', pagePosition)}
          </Text>
        )}
      </View>
      <PdfView
        uri={uri}
        onPageChange={(page, pageCount) => setPagePosition({page, pageCount})}
        onError={() => setIsUnreadable(true)}
      />
    </>
  );
}
