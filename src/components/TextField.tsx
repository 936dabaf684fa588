import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {useIsDarkTheme, useThemeColors} from '@/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {MAX_FONT_SCALE, Text} from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** A unit, shown inside the field. */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Classes of the box around the input. */
  boxClassName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  suffix,
  leading,
  trailing,
  className,
  boxClassName,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const isDark = useIsDarkTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text className="font-medium text-sm text-secondary">{label}</Text>
      )}
      <View
        className={mergeClassNames(
          'flex-row items-center gap-2 rounded-control border border-outline bg-surface px-3.5',
          boxClassName,
          isFocused && 'border-brand',
          error && 'border-danger',
        )}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={mergeClassNames(
            'min-w-0 flex-1 px-0 font-regular text-[16px] text-foreground',
            inputProps.multiline ? 'min-h-32 py-3' : 'min-h-[46px] py-0',
          )}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text className="text-secondary">{suffix}</Text>
        )}
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" className="text-sm text-danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text className="text-sm text-secondary">{hint}</Text>
        )
      )}
    </View>
  );
}
