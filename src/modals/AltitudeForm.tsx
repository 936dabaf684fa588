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
import {parseAltitudeFt} from '@/domain/coordinates/parseQuantity';
import {altitudeInputSchema} from '@/domain/route/inputSchemas';
import {clampAltitudeFt} from '@/domain/route/limits';
import {getCommonAltitudeFt} from '@/domain/route/performance';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useRouteEditor} from '@/hooks/useRouteEditor';

const STEP_FT = 500;
const STEPPER_CLASS_NAME = 'h-12 w-12 rounded-control bg-neutral-tint';
const formSchema = z.object({altitudeFt: altitudeInputSchema});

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
  const initialFt =
    legIndex === null
      ? (getCommonAltitudeFt(route, defaultAltitudeFt) ??
        Math.max(...route.legAltitudesFt))
      : route.legAltitudesFt[legIndex];
  const {control, handleSubmit, getValues, setValue} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {altitudeFt: String(initialFt)},
  });

  function stepAltitude(offsetFt: number): void {
    const currentFt = parseAltitudeFt(getValues('altitudeFt')) ?? initialFt;
    setValue('altitudeFt', String(clampAltitudeFt(currentFt + offsetFt)), {
      shouldValidate: true,
    });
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
          suffix="ft"
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          selectTextOnFocus
          onSubmitEditing={() => submitAltitude(legIndex)}
        />
        <IconButton
          icon={Minus}
          label={t('altitude.lower')}
          className={STEPPER_CLASS_NAME}
          onPress={() => stepAltitude(-STEP_FT)}
        />
        <IconButton
          icon={Plus}
          label={t('altitude.higher')}
          className={STEPPER_CLASS_NAME}
          onPress={() => stepAltitude(STEP_FT)}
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
