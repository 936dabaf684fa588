import {useAtomValue} from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ownItemsAtom} from '@/api/outbox/outboxAtoms';
import {Notice} from '@/components/Notice';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Accounts for fuel reports that are not in the list because they have not been sent yet. */
export function QueuedReportsNotice(): ReactElement | null {
  const {t} = useTranslation('reports');
  const navigation = useAppNavigation();
  const reportCount = useAtomValue(ownItemsAtom).queuedItems.filter(
    item => item.submission.kind === 'FUEL_REPORT',
  ).length;

  if (reportCount === 0) {
    return null;
  }
  return (
    <Notice
      className="mx-4 mt-3"
      tone="brand"
      icon={Clock}
      message={t('outbox.queuedCount', {itemCount: reportCount})}
      action={{
        label: t('outbox.title'),
        onPress: () => navigation.navigate('Outbox'),
      }}
    />
  );
}
