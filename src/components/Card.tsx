import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

export function Card({className, ...props}: ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames('rounded-card bg-surface p-4', className)}
      {...props}
    />
  );
}
