import {useAtomValue, useSetAtom} from 'jotai';
import Inbox from 'lucide-react-native/icons/inbox';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ownItemsAtom,
  removeItemAtom,
  retryRequestCountAtom,
} from '@/api/outbox/outboxAtoms';
import {accountAtom} from '@/atoms/account';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {StateMessage} from '@/components/StateMessage';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {OutboxItemCard} from './components/OutboxItemCard';

export default function OutboxScreen(): ReactElement {
  const {t} = useTranslation(['reports', 'account']);
  const navigation = useAppNavigation();
  const account = useAtomValue(accountAtom);
  const {queuedItems, refusedItems} = useAtomValue(ownItemsAtom);
  const removeItem = useSetAtom(removeItemAtom);
  const setRetryRequestCount = useSetAtom(retryRequestCountAtom);
  const [itemIdToRemove, setItemIdToRemove] = useState<string | null>(null);
  const items = [...refusedItems, ...queuedItems];
  // The sheet closes when its item is gone, also when it has just been sent.
  const itemToRemove = items.find(item => item.id === itemIdToRemove);

  return (
    <ScreenLayout
      title={t('outbox.title')}
      footer={
        queuedItems.length > 0 && (
          <Button
            label={t('outbox.sendNow')}
            onPress={() => setRetryRequestCount(count => count + 1)}
          />
        )
      }>
      <ScrollContent>
        {account?.isSessionExpired && (
          <Notice
            message={t('account:sessionExpired')}
            action={{
              label: t('account:signIn'),
              onPress: () => navigation.navigate('SignIn'),
            }}
          />
        )}
        {items.map(item => (
          <OutboxItemCard
            key={item.id}
            item={item}
            onRemove={() => setItemIdToRemove(item.id)}
          />
        ))}
        {items.length === 0 && (
          <StateMessage
            icon={Inbox}
            title={t('outbox.empty.title')}
            message={t('outbox.empty.message')}
          />
        )}
      </ScrollContent>
      <ConfirmSheet
        isVisible={itemToRemove !== undefined}
        title={t('outbox.removeTitle')}
        message={t('outbox.removeMessage')}
        confirmLabel={t('outbox.remove')}
        onConfirm={() => itemToRemove && removeItem(itemToRemove.id)}
        onClose={() => setItemIdToRemove(null)}
      />
    </ScreenLayout>
  );
}
