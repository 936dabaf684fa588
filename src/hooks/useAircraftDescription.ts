import type {Aircraft} from '@/domain/aircraft/aircraft';

import {useFormatters} from './useFormatters';

/** The returned function gives, for example, "Cessna 152 · 95 kt · 2,500 ft". */
export function useAircraftDescription(): (aircraft: Aircraft) => string {
  const {formatSpeed, formatAltitude} = useFormatters();
  return ({type, cruiseKt, defaultAltFt}) =>
    `${type} · ${formatSpeed(cruiseKt)} · ${formatAltitude(defaultAltFt)}`;
}
