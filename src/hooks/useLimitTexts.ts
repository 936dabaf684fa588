import {useMemo} from 'react';

import {
  MAX_ALTITUDE_FT,
  MAX_CRUISE_KT,
  MIN_ALTITUDE_FT,
  MIN_CRUISE_KT,
} from '@/domain/route/limits';

import {useFormatters} from './useFormatters';

type LimitTexts = Record<
  'minAltitude' | 'maxAltitude' | 'minSpeed' | 'maxSpeed',
  string
>;

/** The planner's limits in the display units, for hints and validation messages. Only the maxima carry the unit. */
export function useLimitTexts(): LimitTexts {
  const formatters = useFormatters();
  return useMemo(
    () => ({
      minAltitude: formatters.formatAltitudeValue(MIN_ALTITUDE_FT),
      maxAltitude: formatters.formatAltitude(MAX_ALTITUDE_FT),
      minSpeed: formatters.formatSpeedValue(MIN_CRUISE_KT),
      maxSpeed: formatters.formatSpeed(MAX_CRUISE_KT),
    }),
    [formatters],
  );
}
