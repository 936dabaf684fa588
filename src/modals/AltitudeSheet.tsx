import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getRouteTitle} from '@/domain/route/route';
import {useActiveRoute} from '@/hooks/useActiveRoute';

import {AltitudeForm} from './AltitudeForm';
import {BottomSheet} from './BottomSheet';

interface AltitudeSheetProps {
  isVisible: boolean;
  /** Null means all legs. */
  legIndex: number | null;
  onClose: () => void;
}

export function AltitudeSheet({
  isVisible,
  legIndex,
  onClose,
}: AltitudeSheetProps): ReactElement {
  const {t} = useTranslation('planner');
  const {points} = useActiveRoute().route;
  return (
    <BottomSheet
      isVisible={isVisible}
      title={
        legIndex === null ? t('altitude.routeTitle') : t('altitude.legTitle')
      }
      subtitle={
        legIndex === null
          ? undefined
          : getRouteTitle({points: points.slice(legIndex, legIndex + 2)})
      }
      onClose={onClose}>
      <AltitudeForm legIndex={legIndex} onDone={onClose} />
    </BottomSheet>
  );
}
