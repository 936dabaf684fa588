import type {ReactElement} from 'react';

import {Text} from '@/components/Text';

export function LegValue({
  value,
  unit,
}: {
  value: string;
  unit?: string;
}): ReactElement {
  return (
    <Text isTabular className="grow basis-16 font-semibold">
      {value}
      {unit !== undefined && (
        <Text className="text-sm text-secondary"> {unit}</Text>
      )}
    </Text>
  );
}
