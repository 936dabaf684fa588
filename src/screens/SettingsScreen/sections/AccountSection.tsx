import {useAtomValue} from 'jotai';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ownItemsAtom} from '@/api/outbox/outboxAtoms';
import {accountAtom} from '@/atoms/account';
import {Badge} from '@/components/Badge';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {AccountActionRow} from '../components/AccountActionRow';

export function AccountSection(): ReactElement {
  const {t} = useTranslation(['account', 'reports', 'settings']);
  const navigation = useAppNavigation();
  const account = useAtomValue(accountAtom);
  const {queuedItems, refusedItems} = useAtomValue(ownItemsAtom);
  const isSignedIn = account !== null && !account.isSessionExpired;

  return (
    <RowGroup title={t('settings:sections.account')}>
      {isSignedIn ? (
        <ListRow
          title={t('signedIn')}
          subtitle={account.email}
          leading={<IconTile icon={UserRound} tone="success" />}
        />
      ) : (
        <ListRow
          title={t(account === null ? 'signIn' : 'signInAgain')}
          subtitle={account?.email ?? t('signInHint')}
          leading={
            <IconTile
              icon={UserRound}
              tone={account === null ? 'brand' : 'caution'}
            />
          }
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <ListRow
        title={t('reports:outbox.title')}
        subtitle={
          queuedItems.length > 0
            ? t('reports:outbox.queuedCount', {itemCount: queuedItems.length})
            : undefined
        }
        trailing={
          refusedItems.length > 0 && (
            <Badge tone="danger" label={t('reports:outbox.refused')} />
          )
        }
        onPress={() => navigation.navigate('Outbox')}
      />
      {account !== null && <AccountActionRow action="signOut" />}
      {isSignedIn && <AccountActionRow action="deleteAccount" />}
    </RowGroup>
  );
}
