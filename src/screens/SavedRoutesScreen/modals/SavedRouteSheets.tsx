import {useSetAtom} from 'jotai';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  deleteSavedRouteAtom,
  duplicateRouteAtom,
  saveRouteAtom,
} from '@/atoms/savedRoutes';
import {NameForm} from '@/components/NameForm';
import type {Route} from '@/domain/route/route';
import {ActionSheet} from '@/modals/ActionSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

export interface SavedRouteSheet {
  name: 'options' | 'rename' | 'delete';
  route: Route;
}

interface SavedRouteSheetsProps {
  sheet: SavedRouteSheet;
  setSheet: (sheet: SavedRouteSheet | null) => void;
  onShowOnMap: () => void;
}

export function SavedRouteSheets({
  sheet: {name: sheetName, route},
  setSheet,
  onShowOnMap,
}: SavedRouteSheetsProps): ReactElement {
  const {t} = useTranslation(['planner', 'common']);
  const saveRoute = useSetAtom(saveRouteAtom);
  const duplicateRoute = useSetAtom(duplicateRouteAtom);
  const deleteRoute = useSetAtom(deleteSavedRouteAtom);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <ActionSheet
        isVisible={sheetName === 'options'}
        title={route.name}
        onClose={closeSheet}
        actions={[
          {label: t('saved.showOnMap'), icon: MapIcon, onPress: onShowOnMap},
          {
            label: t('saved.rename'),
            icon: Pencil,
            onPress: () => setSheet({name: 'rename', route}),
          },
          {
            label: t('saved.duplicate'),
            icon: CopyPlus,
            onPress: () =>
              duplicateRoute(route, t('saved.copyName', {name: route.name})),
          },
          {
            label: t('common:delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setSheet({name: 'delete', route}),
          },
        ]}
      />
      <BottomSheet
        isVisible={sheetName === 'rename'}
        title={t('saved.renameTitle')}
        onClose={closeSheet}>
        <NameForm
          initialName={route.name}
          onSave={name => {
            saveRoute({...route, name});
            closeSheet();
          }}
        />
      </BottomSheet>
      <ConfirmSheet
        isVisible={sheetName === 'delete'}
        title={t('saved.deleteTitle', {name: route.name})}
        message={t('saved.deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={() => {
          deleteRoute(route.id);
          closeSheet();
        }}
        onClose={closeSheet}
      />
    </>
  );
}
