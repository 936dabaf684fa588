import {isAxiosError} from 'axios';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {getErrorReply} from '@/api/errorReply';
import {MINUTE_MS} from '@/domain/time';

/** Returns a function that words the failure of an account request. */
export function useAccountErrorText(): (error: unknown) => string {
  const {t} = useTranslation('account');

  return error => {
    const reply = getErrorReply(error);
    if (reply === null) {
      return t(isAxiosError(error) ? 'errors.UNREACHABLE' : 'errors.FAILED');
    }
    return match(reply.body)
      .with({code: 'invalid_code'}, () => t('errors.INVALID_CODE'))
      .with({code: 'mail_unavailable'}, () => t('errors.MAIL_UNAVAILABLE'))
      .with({code: 'rate_limited'}, () =>
        t('errors.RATE_LIMITED', {
          minutes: Math.ceil(reply.retryAfterMs / MINUTE_MS),
        }),
      )
      .with({field: 'email'}, () => t('email.invalid'))
      .otherwise(() => t('errors.FAILED'));
  };
}
