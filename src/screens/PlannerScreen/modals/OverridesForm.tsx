import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ValidatedTextField} from '@/components/ValidatedTextField';
import {createOverridesFormSchema} from '@/domain/route/inputSchemas';
import {DEFAULT_ALTITUDE_FT, DEFAULT_CRUISE_KT} from '@/domain/route/limits';
import {formatInputValue} from '@/domain/units';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useFormatters} from '@/hooks/useFormatters';
import {useRouteEditor} from '@/hooks/useRouteEditor';

export function OverridesForm({onDone}: {onDone: () => void}): ReactElement {
  const {t} = useTranslation('planner');
  const {route, aircraft} = useActiveRoute();
  const {applyEdit} = useRouteEditor();
  const units = useFormatters();
  const {speedUnit, altitudeUnit} = units;
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(createOverridesFormSchema(units)),
    defaultValues: {
      cruiseKt: formatInputValue(route.cruiseKtOverride, speedUnit),
      altitudeFt: formatInputValue(route.altitudeFtOverride, altitudeUnit),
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
        suffix={speedUnit}
        placeholder={formatInputValue(
          aircraft?.cruiseKt ?? DEFAULT_CRUISE_KT,
          speedUnit,
        )}
        keyboardType="number-pad"
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
      <ValidatedTextField
        control={control}
        name="altitudeFt"
        label={t('overrides.altitude')}
        hint={t('overrides.altitudeHint')}
        suffix={altitudeUnit}
        placeholder={formatInputValue(
          aircraft?.defaultAltFt ?? DEFAULT_ALTITUDE_FT,
          altitudeUnit,
        )}
        keyboardType="number-pad"
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('overrides.apply')} onPress={submitForm} />
    </View>
  );
}
