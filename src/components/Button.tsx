import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {useThemeColors, type ColorToken} from '@/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {className: 'bg-brand', contentToken: 'onBrand'},
  secondary: {className: 'bg-brand-tint', contentToken: 'brand'},
  neutral: {className: 'bg-neutral-tint', contentToken: 'foreground'},
  danger: {className: 'bg-danger-tint', contentToken: 'danger'},
  plain: {className: '', contentToken: 'brand'},
} satisfies Record<string, {className: string; contentToken: ColorToken}>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  disabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  disabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const color = useThemeColors()[VARIANTS[variant].contentToken];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 rounded-control py-2',
        isSmall ? 'min-h-11 px-3' : 'min-h-[50px] px-4',
        VARIANTS[variant].className,
        className,
      )}>
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        Icon && <Icon size={isSmall ? 18 : 20} color={color} />
      )}
      <Text
        className={mergeClassNames(
          'shrink text-center font-semibold',
          isSmall ? 'text-base' : 'text-lg',
        )}
        style={{color}}>
        {label}
      </Text>
    </Touchable>
  );
}
