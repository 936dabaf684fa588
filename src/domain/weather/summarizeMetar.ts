import {getExactCeilingFt} from './conditions';
import type {Metar} from './decodeMetar';
import type {FlightCategory} from './flightCategory';
import {findGroup} from './groups';

/** The main values of a METAR. A value that is missing, unreadable or absent is null. */
export type MetarSummary = {
  windDirectionDeg: number | null;
  windSpeedKt: number | null;
  visibilityM: number | null;
  ceilingFt: number | null;
  temperatureC: number | null;
  dewPointC: number | null;
  qnhHpa: number | null;
  flightCategory: FlightCategory;
  unrecognizedTokens: string[];
};

export function summarizeMetar(metar: Metar): MetarSummary {
  const wind = findGroup(metar.groups, 'WIND');
  const temperature = findGroup(metar.groups, 'TEMPERATURE');
  const ceilingFt = getExactCeilingFt(metar.conditions.ceiling);
  return {
    windDirectionDeg: wind?.directionDeg ?? null,
    windSpeedKt: wind?.speedKt ?? null,
    visibilityM: metar.conditions.visibilityM,
    ceilingFt: ceilingFt === Infinity ? null : ceilingFt,
    temperatureC: temperature?.temperatureC ?? null,
    dewPointC: temperature?.dewPointC ?? null,
    qnhHpa: findGroup(metar.groups, 'PRESSURE')?.qnhHpa ?? null,
    flightCategory: metar.category,
    unrecognizedTokens: metar.unrecognizedTokens,
  };
}
