import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {ScreenLayout} from '@/components/ScreenLayout';
import {SearchField} from '@/components/SearchField';
import {useRouteEditor} from '@/hooks/useRouteEditor';

import {usePointInput} from './hooks/usePointInput';
import {PlannerSheets} from './modals/PlannerSheets';
import type {PlannerSheet} from './plannerSheet';
import {PointList} from './sections/PointList';
import {SuggestionPanel} from './sections/SuggestionPanel';
import {TotalsBar} from './sections/TotalsBar';

export default function PlannerScreen(): ReactElement {
  const {t} = useTranslation('planner');
  const {undo, redo, canUndo, canRedo} = useRouteEditor();
  const input = usePointInput();
  const [sheet, setSheet] = useState<PlannerSheet | null>(null);
  const isSuggesting = input.suggestions.kind !== 'none';

  const openSheet = useCallback((newSheet: PlannerSheet): void => {
    Keyboard.dismiss();
    setSheet(newSheet);
  }, []);

  return (
    <ScreenLayout
      title={t('title')}
      background="surface"
      headerRight={
        <>
          <IconButton
            icon={Undo}
            label={t('undo')}
            disabled={!canUndo}
            onPress={undo}
          />
          <IconButton
            icon={Redo}
            label={t('redo')}
            disabled={!canRedo}
            onPress={redo}
          />
          <IconButton
            icon={Ellipsis}
            label={t('menu.title')}
            onPress={() => openSheet({name: 'menu'})}
          />
        </>
      }
      subheader={
        <SearchField
          icon={Plus}
          label={t('input.label')}
          className="px-4 pb-2.5 pt-1"
          value={input.text}
          onChangeText={input.setText}
          returnKeyType="go"
          blurOnSubmit={false}
          onSubmitEditing={input.addFirstSuggestion}
        />
      }
      footer={
        !isSuggesting && <TotalsBar onSave={() => openSheet({name: 'save'})} />
      }>
      <SuggestionPanel input={input} />
      <PointList isExpanded={!isSuggesting} openSheet={openSheet} />
      {sheet && (
        <PlannerSheets
          sheet={sheet}
          openSheet={openSheet}
          onClose={() => setSheet(null)}
        />
      )}
    </ScreenLayout>
  );
}
