import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useAerodrome} from '@/api/useAerodromes';
import {AerodromePicker} from '@/components/AerodromePicker';
import {Chip} from '@/components/Chip';
import {ChipField} from '@/components/reports/ChipField';
import {MessageField} from '@/components/reports/MessageField';
import {SubmissionForm} from '@/components/reports/SubmissionForm';
import {Text} from '@/components/Text';
import type {FuelType} from '@/generated';
import {zFuelReportRequest, zFuelType} from '@/generated/zod.gen';
import {useSubmission} from '@/hooks/useSubmission';
import type {ScreenProps} from '@/navigation/screenParams';

const noteSchema = zFuelReportRequest.shape.note.unwrap();
const formSchema = zFuelReportRequest
  .omit({id: true})
  .extend({note: z.string().trim().pipe(noteSchema)});

export default function FuelReportScreen({
  route,
}: ScreenProps<'FuelReport'>): ReactElement {
  const {t} = useTranslation(['reports', 'fuel']);
  const submission = useSubmission();
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      aerodromeId: route.params?.aerodromeId ?? '',
      fuels: [],
      note: '',
    },
  });
  const {field: aerodromeField} = useController({control, name: 'aerodromeId'});
  const {field: fuelsField} = useController({control, name: 'fuels'});
  const aerodrome = useAerodrome(aerodromeField.value);

  function toggleFuel(fuel: FuelType): void {
    const fuels = fuelsField.value;
    fuelsField.onChange(
      fuels.includes(fuel)
        ? fuels.filter(other => other !== fuel)
        : [...fuels, fuel],
    );
  }

  return (
    <SubmissionForm
      title={t('fuel.title')}
      kind="FUEL_REPORT"
      state={submission}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(values =>
        submission.submit({
          kind: 'FUEL_REPORT',
          body: {...values, note: values.note || null},
        }),
      )}>
      <AerodromePicker
        label={t('fuel.aerodrome')}
        value={aerodrome ?? null}
        onChange={({id}) => aerodromeField.onChange(id)}
        onClear={() => aerodromeField.onChange('')}
        error={formState.errors.aerodromeId && t('fuel.aerodromeRequired')}
      />
      <ChipField
        label={t('fuel.fuels')}
        error={formState.errors.fuels && t('fuel.fuelsRequired')}>
        {zFuelType.options.map(fuel => (
          <Chip
            key={fuel}
            label={t(`fuel:types.${fuel}`)}
            isSelected={fuelsField.value.includes(fuel)}
            onPress={() => toggleFuel(fuel)}
          />
        ))}
      </ChipField>
      <MessageField
        control={control}
        name="note"
        label={t('fuel.note')}
        placeholder={t('fuel.notePlaceholder')}
        maxLength={noteSchema.maxLength}
      />
      <Text className="text-sm text-secondary">{t('fuel.intro')}</Text>
    </SubmissionForm>
  );
}
