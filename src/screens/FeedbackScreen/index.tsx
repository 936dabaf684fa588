import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {MessageField} from '@/components/reports/MessageField';
import {SubmissionForm} from '@/components/reports/SubmissionForm';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Text} from '@/components/Text';
import {zFeedbackKind, zFeedbackRequest} from '@/generated/zod.gen';
import {useSubmission} from '@/hooks/useSubmission';

const {shape} = zFeedbackRequest;
const formSchema = z.object({
  kind: shape.kind,
  text: z.string().trim().pipe(shape.text),
});

export default function FeedbackScreen(): ReactElement {
  const {t} = useTranslation('reports');
  const submission = useSubmission();
  const {control, formState, handleSubmit} = useForm<
    z.input<typeof formSchema>
  >({
    resolver: zodResolver(formSchema),
    defaultValues: {kind: 'IDEA', text: ''},
  });
  const {field: kindField} = useController({control, name: 'kind'});

  return (
    <SubmissionForm
      title={t('feedback.title')}
      kind="FEEDBACK"
      state={submission}
      isDirty={formState.dirtyFields.text === true}
      onSubmit={handleSubmit(body =>
        submission.submit({kind: 'FEEDBACK', body}),
      )}>
      <SegmentedControl
        label={t('feedback.kind')}
        options={zFeedbackKind.options.map(value => ({
          value,
          label: t(`feedback.kinds.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <MessageField
        control={control}
        name="text"
        label={t('feedback.text')}
        placeholder={t('feedback.textPlaceholder')}
        maxLength={shape.text.maxLength}
      />
      <Text className="text-sm text-secondary">{t('feedback.intro')}</Text>
    </SubmissionForm>
  );
}
