import memoizeOne from 'memoize-one';
import {useMemo} from 'react';

import {useAerodromes} from '@/api/useAerodromes';
import type {Resource} from '@/api/useResource';
import {useMetars, useTafs} from '@/api/useWeatherReports';
import {buildStations, type Station} from '@/domain/weather/stations';
import type {Aerodrome, WeatherReport} from '@/generated';

export interface StationList {
  stations: Station[];
  /** False when the TAFs never arrived, so a station without one may still have one. */
  hasTafData: boolean;
}

// Memoised per module, so that each report is decoded once for all components.
const getStations = memoizeOne(
  (
    metars: WeatherReport[],
    tafs: WeatherReport[] | undefined,
    aerodromes: Aerodrome[],
  ): Station[] => buildStations([...metars, ...(tafs ?? [])], aerodromes),
);

/** Every station with its decoded METAR and TAF. `asOfMs` is that of the METARs. */
export function useStations(isEnabled = true): Resource<StationList> {
  const metars = useMetars(isEnabled);
  const tafs = useTafs(isEnabled);
  const aerodromes = useAerodromes();

  const data = useMemo(() => {
    if (!isEnabled || !metars.data || !aerodromes.data) {
      return undefined;
    }
    return {
      stations: getStations(
        metars.data.reports,
        tafs.data?.reports,
        aerodromes.data.aerodromes,
      ),
      hasTafData: Boolean(tafs.data?.asOfUtc),
    };
  }, [isEnabled, metars.data, tafs.data, aerodromes.data]);

  return {
    data,
    asOfMs: metars.asOfMs,
    failure:
      metars.failure ??
      tafs.failure ??
      (aerodromes.data ? null : aerodromes.failure),
    isFetching: metars.isFetching || tafs.isFetching,
    refetch: () =>
      [metars, tafs, aerodromes].forEach(resource => resource.refetch()),
  };
}
