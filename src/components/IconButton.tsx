import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';

import {FLOATING_SHADOW, useThemeColors, type ColorToken} from '@/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** A round raised button, for use over the map. */
  isFloating?: boolean;
  /** `large` is Fly mode's 56 pt target. */
  size?: 'regular' | 'large';
  color?: ColorToken;
  iconSize?: number;
  disabled?: boolean;
  className?: string;
  /** Drawn over the button, for example a badge. */
  children?: ReactNode;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  isFloating = false,
  size = 'regular',
  color = 'foreground',
  iconSize = size === 'large' ? 26 : 22,
  disabled,
  className,
  children,
}: IconButtonProps): ReactElement {
  const colors = useThemeColors();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={isFloating ? FLOATING_SHADOW : undefined}
      className={mergeClassNames(
        'items-center justify-center rounded-full',
        size === 'large' ? 'h-14 w-14' : 'h-11 w-11',
        isFloating && 'bg-surface',
        className,
      )}>
      <Icon size={iconSize} color={colors[color]} />
      {children}
    </Touchable>
  );
}
