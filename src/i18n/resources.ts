import airspaceEn from './en/airspace';
import airspacePl from './pl/airspace';
import commonEn from './en/common';
import commonPl from './pl/common';
import aircraftEn from './en/aircraft';
import aircraftPl from './pl/aircraft';
import plannerEn from './en/planner';
import plannerPl from './pl/planner';
import searchEn from './en/search';
import searchPl from './pl/search';
import notamEn from './en/notam';
import notamPl from './pl/notam';
import weatherEn from './en/weather';
import weatherPl from './pl/weather';

/** One namespace per area of the app. */
export const resources = {
  en: {
    common: commonEn,
    notam: notamEn,
    weather: weatherEn,
    airspace: airspaceEn,
    aircraft: aircraftEn,
    planner: plannerEn,
    search: searchEn,
  },
  pl: {
    common: commonPl,
    notam: notamPl,
    weather: weatherPl,
    airspace: airspacePl,
    aircraft: aircraftPl,
    planner: plannerPl,
    search: searchPl,
  },
};

export type Language = keyof typeof resources;
