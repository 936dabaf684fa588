import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useAerodrome} from '@/api/useAerodromes';
import {Card} from '@/components/Card';
import {Chip} from '@/components/Chip';
import {ChipField} from '@/components/reports/ChipField';
import {MessageField} from '@/components/reports/MessageField';
import {SubmissionForm} from '@/components/reports/SubmissionForm';
import {AerodromeTitle} from '@/components/reports/AerodromeTitle';
import {zErrorCategory, zErrorReportRequest} from '@/generated/zod.gen';
import {useSubmission} from '@/hooks/useSubmission';
import type {ScreenProps} from '@/navigation/screenParams';

const {shape} = zErrorReportRequest;
const formSchema = z.object({
  category: shape.category,
  text: z.string().trim().pipe(shape.text),
});

export default function ErrorReportScreen({
  route,
}: ScreenProps<'ErrorReport'>): ReactElement {
  const {t} = useTranslation('reports');
  const {aerodromeId} = route.params;
  const aerodrome = useAerodrome(aerodromeId);
  const submission = useSubmission();
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {text: ''},
  });
  const {field: categoryField} = useController({control, name: 'category'});

  return (
    <SubmissionForm
      title={t('error.title')}
      kind="ERROR_REPORT"
      state={submission}
      isDirty={formState.dirtyFields.text === true}
      onSubmit={handleSubmit(values =>
        submission.submit({
          kind: 'ERROR_REPORT',
          body: {aerodromeId, ...values},
        }),
      )}>
      {aerodrome && (
        <Card>
          <AerodromeTitle aerodrome={aerodrome} />
        </Card>
      )}
      <ChipField
        label={t('error.category')}
        error={formState.errors.category && t('error.categoryRequired')}>
        {zErrorCategory.options.map(category => (
          <Chip
            key={category}
            label={t(`error.categories.${category}`)}
            isSelected={categoryField.value === category}
            onPress={() => categoryField.onChange(category)}
          />
        ))}
      </ChipField>
      <MessageField
        control={control}
        name="text"
        label={t('error.text')}
        placeholder={t('error.textPlaceholder')}
        maxLength={shape.text.maxLength}
      />
    </SubmissionForm>
  );
}
