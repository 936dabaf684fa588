import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useRouteEditor} from '@/hooks/useRouteEditor';

import {BottomSheet} from './BottomSheet';
import {TakeOffForm} from './TakeOffForm';

interface TakeOffSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function TakeOffSheet({
  isVisible,
  onClose,
}: TakeOffSheetProps): ReactElement {
  const {t} = useTranslation('planner');
  const {takeOff} = useActiveRoute();
  const {applyEdit} = useRouteEditor();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('takeOff.title')}
      subtitle={t('takeOff.subtitle')}
      onClose={onClose}>
      <TakeOffForm
        takeOff={takeOff}
        onSubmit={takeOffMs => {
          applyEdit({type: 'setTakeOff', takeOffMs});
          onClose();
        }}
      />
    </BottomSheet>
  );
}
