import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {DataFooter} from '@/components/DataFooter';
import {StateMessage} from '@/components/StateMessage';

/** For an empty reply that cannot be taken as good weather. */
export function NoReports({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <StateMessage
        icon={CircleQuestionMark}
        tone="caution"
        title={title}
        message={message}
        action={{label: t('retry'), onPress: onRetry}}
      />
      <DataFooter />
    </>
  );
}
