import type {ReactElement, ReactNode} from 'react';
import {Switch} from 'react-native';

import {useThemeColors} from '@/theme';

import {ListRow} from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useThemeColors();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          hitSlop={12}
          value={value}
          onValueChange={onChange}
          trackColor={{false: colors.outline, true: colors.brand}}
          thumbColor="#FFFFFF"
        />
      }
    />
  );
}
