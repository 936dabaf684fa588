import {getDistanceToLegNm} from '@/domain/geo';
import {type Leg, listLegPoints} from '@/domain/route/legs';
import {findNearestLeg, getPassingTimeMs} from '@/domain/route/proximity';
import {MINUTE_MS, type TimeWindow} from '@/domain/time';

import {findNearestStations} from './stations';
import type {Station} from './stations';

const CORRIDOR_HALF_WIDTH_NM = 15;
const PASSING_MARGIN_MS = 30 * MINUTE_MS;

export type RouteStation = {
  station: Station;
  /** The nearest leg, and the distance from it. */
  legIndex: number;
  distanceNm: number;
  /** From 30 minutes before the first passing to 30 minutes after the last. */
  passingWindow: TimeWindow;
};

/** The station nearest to each route point and every station within 15 NM of a leg, in flight order. */
export function findRouteStations(
  stations: readonly Station[],
  legs: readonly Leg[],
): RouteStation[] {
  const passingTimesByStation = new Map<Station, number[]>();
  function addPassing(station: Station, timeMs: number): void {
    passingTimesByStation.set(station, [
      ...(passingTimesByStation.get(station) ?? []),
      timeMs,
    ]);
  }

  for (const leg of legs) {
    findNearestStations(stations, leg.from, 1).forEach(({station}) =>
      addPassing(station, leg.startMs),
    );
    findNearestStations(stations, leg.to, 1).forEach(({station}) =>
      addPassing(station, leg.endMs),
    );
    stations
      .filter(
        station =>
          getDistanceToLegNm(station, leg.from, leg.to) <=
          CORRIDOR_HALF_WIDTH_NM,
      )
      .forEach(station => addPassing(station, getPassingTimeMs(station, leg)));
  }

  const points = listLegPoints(legs);
  return Array.from(passingTimesByStation)
    .flatMap(([station, timesMs]) => {
      const nearestLeg = findNearestLeg(station, points);
      const passingWindow = {
        fromMs: Math.min(...timesMs) - PASSING_MARGIN_MS,
        toMs: Math.max(...timesMs) + PASSING_MARGIN_MS,
      };
      return nearestLeg ? {station, ...nearestLeg, passingWindow} : [];
    })
    .sort((a, b) => a.passingWindow.fromMs - b.passingWindow.fromMs);
}
