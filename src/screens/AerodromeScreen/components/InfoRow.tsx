import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {mergeClassNames} from '@/utils/mergeClassNames';

const ROW_CLASS_NAME =
  'min-h-12 flex-row items-center justify-between gap-4 py-2';

interface InfoRowProps {
  label: string;
  /** `null` reads "Unknown". */
  value: string | null;
  onPress?: () => void;
}

export function InfoRow({label, value, onPress}: InfoRowProps): ReactElement {
  const {t} = useTranslation();
  const content = (
    <>
      <Text className="shrink text-secondary">{label}</Text>
      <Text
        isTabular
        className={mergeClassNames(
          'shrink text-right',
          value === null ? 'text-secondary' : 'font-semibold',
          onPress && 'text-brand',
        )}>
        {value ?? t('unknown')}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable role="link" className={ROW_CLASS_NAME} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASS_NAME}>{content}</View>
  );
}
