import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useSigmets} from '@/api/useSigmets';
import {CATEGORY_TONES} from '@/components/weather/categoryStyle';
import type {AreaOverlay, StationOverlay} from '@/domain/mapOverlays';
import {getSigmetLabel, listUnexpiredSigmets} from '@/domain/weather/sigmets';
import {getObservationStatus} from '@/domain/weather/stations';

import {useNow} from './useNow';
import {useStations} from './useStations';

export interface WeatherOverlays {
  stations: StationOverlay[];
  areas: AreaOverlay[];
}

const NO_OVERLAYS: WeatherOverlays = {stations: [], areas: []};

/** Station categories and SIGMET areas for the map. Fetches nothing unless `isEnabled`. */
export function useWeatherOverlays(isEnabled: boolean): WeatherOverlays {
  const {t} = useTranslation('weather');
  const stations = useStations(isEnabled).data?.stations;
  const sigmets = useSigmets(isEnabled).data?.sigmets;
  const nowMs = useNow();

  return useMemo(() => {
    if (!isEnabled) {
      return NO_OVERLAYS;
    }
    return {
      stations: (stations ?? []).map(station => {
        const {category} = getObservationStatus(station, nowMs);
        return {
          icao: station.icao,
          label: t(`shortCategory.${category}`),
          tone: CATEGORY_TONES[category],
        };
      }),
      areas: listUnexpiredSigmets(sigmets ?? [], nowMs).flatMap(sigmet =>
        sigmet.geometry
          ? {
              key: sigmet.id,
              geometry: sigmet.geometry,
              label: getSigmetLabel(sigmet),
            }
          : [],
      ),
    };
  }, [isEnabled, stations, sigmets, nowMs, t]);
}
