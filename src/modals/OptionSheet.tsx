import Check from 'lucide-react-native/icons/check';
import type {ReactElement, ReactNode} from 'react';

import {ListRow} from '@/components/ListRow';
import {Touchable} from '@/components/Touchable';
import {useThemeColors} from '@/theme';

import {BottomSheet} from './BottomSheet';

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  options: ReadonlyArray<{
    value: Value;
    label: string;
    description?: string;
    leading?: ReactNode;
  }>;
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** One choice from a list. Choosing closes the sheet. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const colors = useThemeColors();

  return (
    <BottomSheet {...sheetProps}>
      {options.map(option => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => {
            onChange(option.value);
            sheetProps.onClose();
          }}>
          <ListRow
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            trailing={
              option.value === value && <Check size={20} color={colors.brand} />
            }
          />
        </Touchable>
      ))}
    </BottomSheet>
  );
}
