import {useAtomValue, useSetAtom} from 'jotai';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {
  canRedoAtom,
  canUndoAtom,
  editRouteAtom,
  redoRouteAtom,
  undoRouteAtom,
} from '@/atoms/route';
import type {RouteEdit} from '@/domain/route/routeEdit';
import {showToast} from '@/utils/showToast';

import {useLimitTexts} from './useLimitTexts';

interface RouteEditor {
  /** Applies `edit` as one undo step. A refusal shows its message and returns false. */
  applyEdit: (edit: RouteEdit) => boolean;
  undo: () => void;
  redo: () => void;
  canUndo: boolean;
  canRedo: boolean;
}

export function useRouteEditor(): RouteEditor {
  const {t} = useTranslation('planner');
  const limitTexts = useLimitTexts();
  const editRoute = useSetAtom(editRouteAtom);

  const applyEdit = useCallback(
    (edit: RouteEdit): boolean => {
      const result = editRoute(edit);
      if (!result.ok) {
        showToast(
          t(`validation.${result.refusal.code}`, {
            replace: {...limitTexts, ...result.refusal},
          }),
        );
      }
      return result.ok;
    },
    [editRoute, limitTexts, t],
  );

  return {
    applyEdit,
    undo: useSetAtom(undoRouteAtom),
    redo: useSetAtom(redoRouteAtom),
    canUndo: useAtomValue(canUndoAtom),
    canRedo: useAtomValue(canRedoAtom),
  };
}
