import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';

import {BottomSheet} from './BottomSheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  isDestructive = true,
  isLoading,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();

  return (
    <BottomSheet {...sheetProps}>
      <Text className="text-secondary">{message}</Text>
      <View className="mt-5 flex-row gap-2">
        <Button
          className="flex-1"
          variant="neutral"
          label={t('cancel')}
          onPress={sheetProps.onClose}
        />
        <Button
          className="flex-1"
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </View>
    </BottomSheet>
  );
}
