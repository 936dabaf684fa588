import type {ReactElement} from 'react';
import {Pressable, type PressableProps} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

/** The base of everything tappable: a button role, and visible pressed and disabled states. */
export function Touchable({className, ...props}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClassNames(
        'active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
