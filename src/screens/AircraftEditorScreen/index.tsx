import Trash from 'lucide-react-native/icons/trash-2';
import {type ReactElement, useState} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {ValidatedTextField} from '@/components/ValidatedTextField';
import {useFormatters} from '@/hooks/useFormatters';
import {useLimitTexts} from '@/hooks/useLimitTexts';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {DiscardChangesSheet} from '@/modals/DiscardChangesSheet';
import type {ScreenProps} from '@/navigation/screenParams';

import {SilhouettePicker} from './components/SilhouettePicker';
import {useAircraftForm} from './hooks/useAircraftForm';

export default function AircraftEditorScreen({
  route,
}: ScreenProps<'AircraftEditor'>): ReactElement {
  const {t} = useTranslation(['aircraft', 'common']);
  const {aircraft, form, hasUnsavedChanges, saveAircraft, deleteAircraft} =
    useAircraftForm(route.params?.aircraftId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const {speedUnit, altitudeUnit} = useFormatters();
  const limitTexts = useLimitTexts();
  const {control, setFocus} = form;

  return (
    <ScreenLayout
      title={aircraft ? t('edit') : t('add')}
      background="surface"
      headerRight={
        aircraft && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={<Button label={t('common:save')} onPress={saveAircraft} />}>
      <ScrollContent>
        <ValidatedTextField
          control={control}
          name="registration"
          label={t('registration')}
          placeholder={t('registrationPlaceholder')}
          autoCapitalize="characters"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('type')}
        />
        <ValidatedTextField
          control={control}
          name="type"
          label={t('type')}
          placeholder={t('typePlaceholder')}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('cruiseKt')}
        />
        <View className="flex-row gap-3">
          <ValidatedTextField
            control={control}
            name="cruiseKt"
            className="flex-1"
            label={t('cruiseSpeed')}
            hint={t('cruiseSpeedHint', limitTexts)}
            suffix={speedUnit}
            keyboardType="number-pad"
            returnKeyType="next"
            onSubmitEditing={() => setFocus('defaultAltFt')}
          />
          <ValidatedTextField
            control={control}
            name="defaultAltFt"
            className="flex-1"
            label={t('defaultAltitude')}
            hint={t('defaultAltitudeHint', limitTexts)}
            suffix={altitudeUnit}
            keyboardType="number-pad"
            returnKeyType="done"
          />
        </View>
        <Controller
          control={control}
          name="silhouette"
          render={({field}) => (
            <SilhouettePicker value={field.value} onChange={field.onChange} />
          )}
        />
      </ScrollContent>
      <ConfirmSheet
        isVisible={isConfirmingDelete}
        title={t('deleteTitle', {registration: aircraft?.registration})}
        message={t('deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={deleteAircraft}
        onClose={() => setIsConfirmingDelete(false)}
      />
      <DiscardChangesSheet hasUnsavedChanges={hasUnsavedChanges} />
    </ScreenLayout>
  );
}
