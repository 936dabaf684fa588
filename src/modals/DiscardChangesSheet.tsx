import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '@/navigation/useAppNavigation';

import {ConfirmSheet} from './ConfirmSheet';

/** Asks before the screen closes with unsaved text. To leave after a save, first render it with `false`. */
export function DiscardChangesSheet({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setPendingAction(data.action),
  );

  return (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
