import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '../Text';

interface ChipFieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A form field whose value is chosen with wrapping chips. */
export function ChipField({
  label,
  error,
  children,
}: ChipFieldProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="gap-1">
      <Text className="font-medium text-sm text-secondary">{label}</Text>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
      {error !== undefined && (
        <Text role="alert" className="text-sm text-danger">
          {error}
        </Text>
      )}
    </View>
  );
}
