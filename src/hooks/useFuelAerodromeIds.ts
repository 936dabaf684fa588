import {useMemo} from 'react';

import {useFuelPoints} from '@/api/useFuelPoints';

/** The aerodromes that have an approved fuel point. */
export function useFuelAerodromeIds(): ReadonlySet<string> {
  const fuelPoints = useFuelPoints().data?.fuelPoints;
  return useMemo(
    () =>
      new Set(
        fuelPoints
          ?.filter(point => point.status === 'APPROVED')
          .map(point => point.aerodromeId),
      ),
    [fuelPoints],
  );
}
