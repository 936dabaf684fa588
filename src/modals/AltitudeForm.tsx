import {zodResolver} from '@hookform/resolvers/zod';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {ValidatedTextField} from '@/components/ValidatedTextField';
import {createAltitudeInputSchema} from '@/domain/route/inputSchemas';
import {clampAltitudeFt} from '@/domain/route/limits';
import {getCommonAltitudeFt} from '@/domain/route/performance';
import {
  type AltitudeUnit,
  convertFromDisplayUnit,
  formatInputValue,
} from '@/domain/units';
import {parseAltitudeFt} from '@/domain/units/parseQuantity';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useFormatters} from '@/hooks/useFormatters';
import {useRouteEditor} from '@/hooks/useRouteEditor';

const STEPS_BY_UNIT: Record<AltitudeUnit, number> = {ft: 500, m: 100};
const STEPPER_CLASS_NAME = 'h-12 w-12 rounded-control bg-neutral-tint';

interface AltitudeFormProps {
  /** Null means all legs. */
  legIndex: number | null;
  onDone: () => void;
}

export function AltitudeForm({
  legIndex,
  onDone,
}: AltitudeFormProps): ReactElement {
  const {t} = useTranslation('planner');
  const {route, defaultAltitudeFt} = useActiveRoute();
  const {applyEdit} = useRouteEditor();
  const {altitudeUnit, formatAltitude} = useFormatters();
  const stepFt = convertFromDisplayUnit(
    STEPS_BY_UNIT[altitudeUnit],
    altitudeUnit,
  );
  const initialFt =
    legIndex === null
      ? (getCommonAltitudeFt(route, defaultAltitudeFt) ??
        Math.max(...route.legAltitudesFt))
      : route.legAltitudesFt[legIndex];
  const {control, handleSubmit, getValues, setValue} = useForm({
    resolver: zodResolver(
      z.object({altitudeFt: createAltitudeInputSchema(altitudeUnit)}),
    ),
    defaultValues: {altitudeFt: formatInputValue(initialFt, altitudeUnit)},
  });

  function stepAltitude(offsetFt: number): void {
    const currentFt =
      parseAltitudeFt(getValues('altitudeFt'), altitudeUnit) ?? initialFt;
    setValue(
      'altitudeFt',
      formatInputValue(clampAltitudeFt(currentFt + offsetFt), altitudeUnit),
      {
        shouldValidate: true,
      },
    );
  }

  function submitAltitude(targetLegIndex: number | null): void {
    void handleSubmit(({altitudeFt}) => {
      applyEdit(
        targetLegIndex === null
          ? {type: 'setAllAltitudes', altitudeFt}
          : {type: 'setLegAltitude', legIndex: targetLegIndex, altitudeFt},
      );
      onDone();
    })();
  }

  return (
    <View className="gap-2">
      <View className="mb-2 flex-row items-start gap-2">
        <ValidatedTextField
          control={control}
          name="altitudeFt"
          className="flex-1"
          label={t('altitude.label')}
          isLabelHidden
          hint={t('altitude.hint')}
          suffix={altitudeUnit}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          selectTextOnFocus
          onSubmitEditing={() => submitAltitude(legIndex)}
        />
        <IconButton
          icon={Minus}
          label={t('altitude.lower', {step: formatAltitude(stepFt)})}
          className={STEPPER_CLASS_NAME}
          onPress={() => stepAltitude(-stepFt)}
        />
        <IconButton
          icon={Plus}
          label={t('altitude.higher', {step: formatAltitude(stepFt)})}
          className={STEPPER_CLASS_NAME}
          onPress={() => stepAltitude(stepFt)}
        />
      </View>
      {legIndex !== null && (
        <Button
          label={t('altitude.applyToLeg')}
          onPress={() => submitAltitude(legIndex)}
        />
      )}
      <Button
        variant={legIndex === null ? 'primary' : 'secondary'}
        label={t('altitude.applyToAll')}
        onPress={() => submitAltitude(null)}
      />
    </View>
  );
}
