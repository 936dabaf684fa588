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

/** One namespace per area of the app. */
export const resources = {
  en: {
    common: commonEn,
    airspace: airspaceEn,
    aircraft: aircraftEn,
    planner: plannerEn,
    search: searchEn,
  },
  pl: {
    common: commonPl,
    airspace: airspacePl,
    aircraft: aircraftPl,
    planner: plannerPl,
    search: searchPl,
  },
};

export type Language = keyof typeof resources;
