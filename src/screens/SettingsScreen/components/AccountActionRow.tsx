import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAccountActions} from '@/api/session/useAccountActions';
import {ListRow} from '@/components/ListRow';
import {useAccountErrorText} from '@/hooks/useAccountErrorText';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {showToast} from '@/utils/showToast';

/** Asks for confirmation, then runs `action`. */
export function AccountActionRow({
  action,
}: {
  action: 'signOut' | 'deleteAccount';
}): ReactElement {
  const {t} = useTranslation('account');
  const getErrorText = useAccountErrorText();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation({
    mutationFn: useAccountActions()[action],
    onSuccess: () => showToast(t(`${action}.done`)),
    onError: error => showToast(getErrorText(error)),
    onSettled: () => setIsConfirming(false),
  });
  const isDestructive = action === 'deleteAccount';

  return (
    <>
      <ListRow
        title={t(`${action}.action`)}
        hasChevron={false}
        isDestructive={isDestructive}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`${action}.title`)}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.confirm`)}
        isDestructive={isDestructive}
        isLoading={mutation.isPending}
        onConfirm={() => mutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
