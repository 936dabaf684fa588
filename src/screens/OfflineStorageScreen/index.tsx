import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {countQuarantinedRecords} from '@/atoms/storedRecords';
import {Button} from '@/components/Button';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {RowGroup} from '@/components/RowGroup';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {Text} from '@/components/Text';
import {useFormatters} from '@/hooks/useFormatters';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

import {useStorageUsage} from './hooks/useStorageUsage';

const CATEGORIES = [
  'datasets',
  'terrain',
  'weatherCharts',
  'documents',
] as const;
const BYTES_PER_TENTH_MEGABYTE = 100_000;

export default function OfflineStorageScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {formatNumber} = useFormatters();
  const {sizes, hasFailed, clearDocuments} = useStorageUsage();
  const [isConfirming, setIsConfirming] = useState(false);
  const [quarantinedCount] = useState(countQuarantinedRecords);

  /** Rounds up, so that stored data never reads as 0.0 MB. */
  function formatSize(sizeBytes: number): string {
    return sizeBytes === 0
      ? t('storage.none')
      : t('storage.size', {
          size: formatNumber(
            Math.ceil(sizeBytes / BYTES_PER_TENTH_MEGABYTE) / 10,
            1,
          ),
        });
  }

  return (
    <ScreenLayout title={t('storage.title')}>
      <ScrollContent>
        {hasFailed && <Notice tone="danger" message={t('storage.failed')} />}
        {quarantinedCount > 0 && (
          <Notice
            message={t('storage.quarantined', {recordCount: quarantinedCount})}
          />
        )}
        <Text className="px-1 text-sm text-secondary">
          {t('storage.intro')}
        </Text>
        <RowGroup>
          {CATEGORIES.map(category => (
            <ListRow
              key={category}
              title={t(`storage.names.${category}`)}
              value={sizes && formatSize(sizes[category])}
            />
          ))}
        </RowGroup>
        {Boolean(sizes?.documents) && (
          <Button
            variant="danger"
            size="small"
            label={t('storage.clearDocuments')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ScrollContent>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('storage.clearTitle')}
        message={t('storage.clearMessage')}
        confirmLabel={t('storage.clear')}
        onConfirm={() => {
          clearDocuments();
          setIsConfirming(false);
        }}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenLayout>
  );
}
