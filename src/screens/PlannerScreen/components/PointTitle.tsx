import type {ReactElement} from 'react';

import {Text} from '@/components/Text';
import type {RoutePoint} from '@/domain/route/route';
import {mergeClassNames} from '@/utils/mergeClassNames';

/** A longer label is a name or coordinates, and takes a smaller size. */
const MAX_CODE_LENGTH = 10;

export function PointTitle({
  point: {label, name},
}: {
  point: RoutePoint;
}): ReactElement {
  return (
    <Text
      numberOfLines={2}
      className={mergeClassNames(
        'font-bold',
        label.length <= MAX_CODE_LENGTH && 'text-lg',
      )}>
      {label}
      {name !== null && <Text className="text-secondary"> {name}</Text>}
    </Text>
  );
}
