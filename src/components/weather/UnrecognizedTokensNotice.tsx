import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';

export function UnrecognizedTokensNotice({
  tokens,
}: {
  tokens: string[];
}): ReactElement | null {
  const {t} = useTranslation('weather');
  return tokens.length === 0 ? null : (
    <Notice message={t('unrecognized', {tokens: tokens.join(' ')})} />
  );
}
