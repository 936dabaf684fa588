import type {ReactElement} from 'react';

import type {Aerodrome} from '@/generated';

import {Text} from '../Text';

/** The ICAO code and the name, or the name alone. */
export function AerodromeTitle({
  aerodrome: {icao, name},
}: {
  aerodrome: Aerodrome;
}): ReactElement {
  return (
    <Text className="font-bold text-lg">
      {icao ?? name}
      {icao !== null && <Text className="text-secondary">{`  ${name}`}</Text>}
    </Text>
  );
}
