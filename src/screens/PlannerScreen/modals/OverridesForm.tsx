import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ValidatedTextField} from '@/components/ValidatedTextField';
import {overridesFormSchema} from '@/domain/route/inputSchemas';
import {DEFAULT_ALTITUDE_FT, DEFAULT_CRUISE_KT} from '@/domain/route/limits';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useRouteEditor} from '@/hooks/useRouteEditor';

export function OverridesForm({onDone}: {onDone: () => void}): ReactElement {
  const {t} = useTranslation('planner');
  const {route, aircraft} = useActiveRoute();
  const {applyEdit} = useRouteEditor();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(overridesFormSchema),
    defaultValues: {
      cruiseKt: String(route.cruiseKtOverride ?? ''),
      altitudeFt: String(route.altitudeFtOverride ?? ''),
    },
  });
  const submitForm = handleSubmit(values => {
    applyEdit({type: 'setOverrides', ...values});
    onDone();
  });

  return (
    <View className="gap-4">
      <ValidatedTextField
        control={control}
        name="cruiseKt"
        label={t('overrides.speed')}
        suffix="kt"
        placeholder={String(aircraft?.cruiseKt ?? DEFAULT_CRUISE_KT)}
        keyboardType="number-pad"
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
      <ValidatedTextField
        control={control}
        name="altitudeFt"
        label={t('overrides.altitude')}
        hint={t('overrides.altitudeHint')}
        suffix="ft"
        placeholder={String(aircraft?.defaultAltFt ?? DEFAULT_ALTITUDE_FT)}
        keyboardType="number-pad"
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('overrides.apply')} onPress={submitForm} />
    </View>
  );
}
