import type {Leg} from '@/domain/route/legs';
import {
  type FlightCategory,
  getWorstCategory,
} from '@/domain/weather/flightCategory';
import {getForecastInWindow} from '@/domain/weather/forecast';
import {
  findRouteStations,
  type RouteStation,
} from '@/domain/weather/routeStations';
import {
  getObservationStatus,
  MAXIMUM_METAR_AGE_MS,
  type Station,
} from '@/domain/weather/stations';

export type PassingWeather = RouteStation & {
  /** The worst that is observed or forecast for the time of passing. */
  category: FlightCategory;
  /** Only a TEMPO or PROB group gives `category`. */
  isTemporary: boolean;
};

/** A METAR counts while it is current at the time of passing. Alone, it must last until then. */
function getPassingWeather(
  routeStation: RouteStation,
  nowMs: number,
): PassingWeather {
  const {station, passingWindow} = routeStation;
  const forecast = getForecastInWindow(station.taf, passingWindow);
  const observedCategory = getObservationStatus(station, nowMs).category;
  const expiryMs =
    (station.metar?.issuedMs ?? -Infinity) + MAXIMUM_METAR_AGE_MS;
  const isObserved =
    observedCategory !== 'UNKNOWN' && passingWindow.fromMs <= expiryMs;
  const passingMs = (passingWindow.fromMs + passingWindow.toMs) / 2;
  if (station.taf === null && isObserved && passingMs <= expiryMs) {
    return {...routeStation, category: observedCategory, isTemporary: false};
  }
  const prevailingCategory = getWorstCategory([
    forecast.prevailingCategory,
    ...(isObserved ? [observedCategory] : []),
  ]);
  const category = getWorstCategory([
    prevailingCategory,
    forecast.worstCategory,
  ]);
  return {
    ...routeStation,
    category,
    isTemporary: category !== prevailingCategory,
  };
}

/** In flight order. */
export function listPassingWeather(
  stations: readonly Station[],
  legs: readonly Leg[],
  nowMs: number,
): PassingWeather[] {
  return findRouteStations(stations, legs).map(routeStation =>
    getPassingWeather(routeStation, nowMs),
  );
}
