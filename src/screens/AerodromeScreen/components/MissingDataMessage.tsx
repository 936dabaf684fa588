import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {StateMessage} from '@/components/StateMessage';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function MissingDataMessage({
  subject,
  icon,
}: {
  subject: 'frequencies' | 'phones' | 'charts';
  icon: LucideIcon;
}): ReactElement {
  const {t} = useTranslation('aerodrome');
  const navigation = useAppNavigation();

  return (
    <StateMessage
      icon={icon}
      tone="neutral"
      title={t(`missing.${subject}`)}
      message={t('missing.message')}
      action={{
        label: t('missing.openAip'),
        onPress: () => navigation.navigate('Aip'),
      }}
    />
  );
}
