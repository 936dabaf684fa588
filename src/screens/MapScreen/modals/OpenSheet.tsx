import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {NameForm} from '@/components/NameForm';
import {formatCoordinates} from '@/domain/coordinates/formatCoordinates';
import {useUserPoints} from '@/hooks/useUserPoints';
import {BottomSheet} from '@/modals/BottomSheet';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {showToast} from '@/utils/showToast';

import type {MapEditing} from '../hooks/useMapEditing';
import type {MapSheets} from '../hooks/useMapSheets';
import {NavPointSheet} from './NavPointSheet';
import {RoutePointSheet} from './RoutePointSheet';
import {ZoneSheet} from './ZoneSheet';

interface Props {
  sheets: MapSheets;
  editing: MapEditing;
}

export function OpenSheet(props: Props): ReactElement | null {
  const {t} = useTranslation(['map', 'common']);
  const {addUserPoint, renameUserPoint, deleteUserPoint} = useUserPoints();
  const {sheet, closeSheet} = props.sheets;

  return match(sheet)
    .with(null, () => null)
    .with({kind: 'zones'}, ({position}) => (
      <ZoneSheet position={position} {...props} />
    ))
    .with({kind: 'navPoint'}, ({navPoint}) => (
      <NavPointSheet navPoint={navPoint} {...props} />
    ))
    .with({kind: 'routePoint'}, ({pointIndex}) => (
      <RoutePointSheet pointIndex={pointIndex} {...props} />
    ))
    .with({kind: 'saveUserPoint'}, ({position}) => (
      <BottomSheet
        isVisible
        title={t('userPoint.saveTitle')}
        subtitle={formatCoordinates(position)}
        onClose={closeSheet}>
        <NameForm
          label={t('userPoint.name')}
          initialName=""
          onSave={name => {
            addUserPoint(name, position);
            showToast(t('userPoint.saved', {name}));
            closeSheet();
          }}
        />
      </BottomSheet>
    ))
    .with({kind: 'renameUserPoint'}, ({navPoint}) => (
      <BottomSheet
        isVisible
        title={t('userPoint.renameTitle')}
        subtitle={formatCoordinates(navPoint)}
        onClose={closeSheet}>
        <NameForm
          label={t('userPoint.name')}
          initialName={navPoint.name}
          onSave={name => {
            renameUserPoint(navPoint.id, name);
            closeSheet();
          }}
        />
      </BottomSheet>
    ))
    .with({kind: 'deleteUserPoint'}, ({navPoint}) => (
      <ConfirmSheet
        isVisible
        title={t('userPoint.deleteTitle', {name: navPoint.name})}
        message={t('userPoint.deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={() => {
          deleteUserPoint(navPoint.id);
          closeSheet();
        }}
        onClose={closeSheet}
      />
    ))
    .exhaustive();
}
