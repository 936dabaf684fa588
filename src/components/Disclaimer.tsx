import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Statement} from './Statement';

const STATEMENTS = [
  {key: 'unofficial', icon: Landmark},
  {key: 'supplementary', icon: Info},
  {key: 'verify', icon: BookOpenCheck},
  {key: 'notOperational', icon: ShieldAlert},
] as const;

export function Disclaimer(): ReactElement {
  const {t} = useTranslation('map');
  return (
    <View className="gap-4">
      {STATEMENTS.map(({key, icon}) => (
        <Statement
          key={key}
          icon={icon}
          title={t(`disclaimer.${key}.title`)}
          text={t(`disclaimer.${key}.text`)}
        />
      ))}
    </View>
  );
}
