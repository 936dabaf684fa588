import {useState, type ReactElement} from 'react';

import type {SentCode} from './hooks/useCodeRequest';
import {CodeStep} from './sections/CodeStep';
import {EmailStep} from './sections/EmailStep';

export default function SignInScreen(): ReactElement {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEditingEmail, setIsEditingEmail] = useState(true);

  function showCodeStep(code: SentCode): void {
    setSentCode(code);
    setIsEditingEmail(false);
  }

  return sentCode === null || isEditingEmail ? (
    <EmailStep lastSentCode={sentCode} onCodeSent={showCodeStep} />
  ) : (
    <CodeStep
      sentCode={sentCode}
      onCodeSent={showCodeStep}
      onChangeEmail={() => setIsEditingEmail(true)}
    />
  );
}
