import type {LucideIcon} from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {DataFooter} from './DataFooter';
import {StateMessage} from './StateMessage';

interface NotCheckedMessageProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  onRetry: () => void;
}

/** Replaces a data panel whose missing or empty reply must not read as "none". It includes the footer. */
export function NotCheckedMessage({
  title,
  message,
  icon = CircleQuestionMark,
  onRetry,
}: NotCheckedMessageProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <StateMessage
        icon={icon}
        tone="caution"
        title={title}
        message={message}
        action={{label: t('retry'), onPress: onRetry}}
      />
      <DataFooter />
    </>
  );
}
