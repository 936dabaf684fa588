import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {mergeClassNames} from '@/utils/mergeClassNames';

import {Text} from './Text';

export function DataFooter({className}: {className?: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <Text
      className={mergeClassNames(
        'py-3 text-center text-xs text-secondary',
        className,
      )}>
      {t('footer')}
    </Text>
  );
}
