import {useAtomValue} from 'jotai';
import {useState, type ReactElement} from 'react';

import {accountAtom} from '@/atoms/account';

import type {SentCode} from './hooks/useCodeRequest';
import {CodeStep} from './sections/CodeStep';
import {EmailStep} from './sections/EmailStep';

export default function SignInScreen(): ReactElement {
  const account = useAtomValue(accountAtom);
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEditingEmail, setIsEditingEmail] = useState(true);

  function showCodeStep(code: SentCode): void {
    setSentCode(code);
    setIsEditingEmail(false);
  }

  return sentCode === null || isEditingEmail ? (
    <EmailStep
      defaultEmail={sentCode?.email ?? account?.email ?? ''}
      isSessionExpired={account?.isSessionExpired === true}
      onCodeSent={showCodeStep}
    />
  ) : (
    <CodeStep
      sentCode={sentCode}
      onCodeSent={showCodeStep}
      onChangeEmail={() => setIsEditingEmail(true)}
    />
  );
}
