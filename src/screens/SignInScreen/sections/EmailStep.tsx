import {zodResolver} from '@hookform/resolvers/zod';
import {useAtomValue} from 'jotai';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {accountAtom} from '@/atoms/account';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {TextField} from '@/components/TextField';
import {zCodeRequest} from '@/generated/zod.gen';
import {useAccountErrorText} from '@/hooks/useAccountErrorText';

import {useCodeRequest, type SentCode} from '../hooks/useCodeRequest';
import {StepHeading} from './StepHeading';

const formSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(zCodeRequest.shape.email),
});

interface EmailStepProps {
  lastSentCode: SentCode | null;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailStep({
  lastSentCode,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const {t} = useTranslation('account');
  const account = useAtomValue(accountAtom);
  const getErrorText = useAccountErrorText();
  const codeRequest = useCodeRequest(onCodeSent);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {email: lastSentCode?.email ?? account?.email ?? ''},
  });
  const {field, fieldState} = useController({control, name: 'email'});
  const submitEmail = handleSubmit(({email}) => {
    if (email === lastSentCode?.email && Date.now() < lastSentCode.resendAtMs) {
      // The server would refuse another code this soon, and the last one is still valid.
      onCodeSent(lastSentCode);
    } else if (!codeRequest.isPending) {
      codeRequest.mutate(email);
    }
  });
  const requestErrorText = codeRequest.isError
    ? getErrorText(codeRequest.error)
    : undefined;

  return (
    <ScreenLayout
      title={t('signIn')}
      background="surface"
      footer={
        <Button
          label={t('email.submit')}
          isLoading={codeRequest.isPending}
          onPress={submitEmail}
        />
      }>
      <ScrollContent>
        {account?.isSessionExpired && <Notice message={t('sessionExpired')} />}
        <StepHeading
          icon={Mail}
          title={t('email.heading')}
          message={t('email.intro')}
        />
        <TextField
          autoFocus
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => submitEmail()}
          error={fieldState.invalid ? t('email.invalid') : requestErrorText}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
