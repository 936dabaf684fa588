import {useAtomValue} from 'jotai';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {mapLayersAtom} from '@/atoms/mapLayers';
import {CountBadge} from '@/components/CountBadge';
import {IconButton} from '@/components/IconButton';
import {countActiveFilters} from '@/domain/mapOverlays';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

import {useLocateAction} from '../hooks/useLocateAction';

interface Props {
  bottomInset: number;
  /** `null` hides the undo button. */
  onUndo: (() => void) | null;
}

export function MapButtons({bottomInset, onUndo}: Props): ReactElement {
  const {t} = useTranslation('map');
  const navigation = useAppNavigation();
  const {openSystemSettings} = usePlatformServices();
  const filterCount = countActiveFilters(useAtomValue(mapLayersAtom));
  const {status, showOwnPosition, resetStatus} = useLocateAction();

  return (
    <View
      pointerEvents="box-none"
      className="absolute right-3 gap-2.5"
      style={{bottom: bottomInset + 12}}>
      {onUndo && (
        <IconButton
          isFloating
          icon={Undo2}
          label={t('undo')}
          onPress={onUndo}
        />
      )}
      <IconButton
        isFloating
        icon={Layers}
        label={
          filterCount > 0
            ? t('filters.activeLabel', {number: filterCount})
            : t('filters.title')
        }
        onPress={() => navigation.navigate('Filters')}>
        <CountBadge
          count={filterCount}
          className="absolute -right-1 -top-1 bg-brand"
        />
      </IconButton>
      <IconButton
        isFloating
        icon={LocateFixed}
        label={t('locate.label')}
        disabled={status === 'LOCATING'}
        onPress={showOwnPosition}
      />
      <ConfirmSheet
        isVisible={status === 'DENIED'}
        title={t('locate.offTitle')}
        message={t('locate.offMessage')}
        confirmLabel={t('locate.openSettings')}
        isDestructive={false}
        onConfirm={() => {
          resetStatus();
          void openSystemSettings();
        }}
        onClose={resetStatus}
      />
    </View>
  );
}
