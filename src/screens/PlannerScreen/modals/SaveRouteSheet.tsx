import {useAtomValue, useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {activeRouteAtom} from '@/atoms/route';
import {
  saveActiveRouteAsCopyAtom,
  saveRouteAtom,
  savedActiveRouteAtom,
} from '@/atoms/savedRoutes';
import {NameForm} from '@/components/NameForm';
import {getRouteTitle} from '@/domain/route/route';
import {BottomSheet} from '@/modals/BottomSheet';
import {showToast} from '@/utils/showToast';

export function SaveRouteSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation('planner');
  const route = useAtomValue(activeRouteAtom);
  const savedRoute = useAtomValue(savedActiveRouteAtom);
  const saveRoute = useSetAtom(saveRouteAtom);
  const saveAsCopy = useSetAtom(saveActiveRouteAsCopyAtom);

  function finishSave(name: string): void {
    showToast(t('save.done', {name}));
    onClose();
  }

  function handleSave(name: string): void {
    saveRoute({...route, name});
    finishSave(name);
  }

  function handleSaveAsCopy(name: string): void {
    saveAsCopy(name);
    finishSave(name);
  }

  return (
    <BottomSheet isVisible title={t('save.title')} onClose={onClose}>
      <NameForm
        initialName={savedRoute?.name ?? (route.name || getRouteTitle(route))}
        hint={
          savedRoute ? t('save.replaces', {name: savedRoute.name}) : undefined
        }
        onSave={handleSave}
        onSaveAsCopy={savedRoute ? handleSaveAsCopy : undefined}
      />
    </BottomSheet>
  );
}
