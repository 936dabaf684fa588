import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {useAccountActions} from '@/api/session/useAccountActions';
import {useFormatters} from '@/hooks/useFormatters';

export interface SentCode {
  email: string;
  resendAtMs: number;
}

/** The mutation's variable is the email address. */
export function useCodeRequest(
  onCodeSent: (sentCode: SentCode) => void,
): UseMutationResult<SentCode, Error, string> {
  const {requestCode} = useAccountActions();
  const {language} = useFormatters();

  return useMutation({
    async mutationFn(email) {
      const {resendAfterSeconds} = await requestCode({email, language});
      return {email, resendAtMs: Date.now() + resendAfterSeconds * 1000};
    },
    onSuccess: sentCode => onCodeSent(sentCode),
  });
}
