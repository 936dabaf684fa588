import {useMutation} from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAccountActions} from '@/api/session/useAccountActions';
import {Button} from '@/components/Button';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {Text} from '@/components/Text';
import {TextField} from '@/components/TextField';
import {useAccountErrorText} from '@/hooks/useAccountErrorText';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {showToast} from '@/utils/showToast';

import {CODE_LENGTH, extractCode} from '../extractCode';
import {useCodeRequest, type SentCode} from '../hooks/useCodeRequest';
import {useRemainingSeconds} from '../hooks/useRemainingSeconds';
import {StepHeading} from './StepHeading';

interface CodeStepProps {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
}

export function CodeStep({
  sentCode: {email, resendAtMs},
  onCodeSent,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  const getErrorText = useAccountErrorText();
  const {signIn} = useAccountActions();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const remainingSeconds = useRemainingSeconds(resendAtMs);
  const verification = useMutation({mutationFn: signIn});
  const codeRequest = useCodeRequest(sentCode => {
    changeCode('');
    onCodeSent(sentCode);
    showToast(t('code.resent'));
  });

  function showError(error: unknown): void {
    setErrorText(getErrorText(error));
  }

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) {
      setErrorText(t('code.invalid'));
    } else if (!verification.isPending) {
      verification.mutate(
        {email, code: submittedCode},
        {onSuccess: () => navigation.goBack(), onError: showError},
      );
    }
  }

  function changeCode(text: string): void {
    const nextCode = extractCode(text);
    setCode(nextCode);
    setErrorText(undefined);
    // An unchanged code is not sent again, because each try costs one of five attempts.
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      submitCode(nextCode);
    }
  }

  return (
    <ScreenLayout
      title={t('signIn')}
      background="surface"
      footer={
        <Button
          label={t('signIn')}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }>
      <ScrollContent>
        <StepHeading
          icon={MailCheck}
          title={t('code.heading')}
          message={t('code.intro', {email})}
        />
        <TextField
          autoFocus
          selectTextOnFocus
          label={t('code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={{
            fontSize: 24,
            letterSpacing: 8,
            minHeight: 56,
            textAlign: 'center',
          }}
          value={code}
          onChangeText={changeCode}
          error={errorText}
        />
        {remainingSeconds > 0 ? (
          <Text isTabular className="min-h-11 py-3 text-center text-secondary">
            {t('code.resendIn', {seconds: remainingSeconds})}
          </Text>
        ) : (
          <Button
            variant="secondary"
            size="small"
            label={t('code.resend')}
            isLoading={codeRequest.isPending}
            onPress={() => codeRequest.mutate(email, {onError: showError})}
          />
        )}
        <Button
          variant="plain"
          size="small"
          label={t('code.changeEmail')}
          onPress={onChangeEmail}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
