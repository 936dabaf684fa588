import aerodromeEn from './en/aerodrome';
import aipEn from './en/aip';
import aerodromePl from './pl/aerodrome';
import aipPl from './pl/aip';
import flightPlanEn from './en/flightPlan';
import flightPlanPl from './pl/flightPlan';
import flyEn from './en/fly';
import flyPl from './pl/fly';
import airspaceEn from './en/airspace';
import airspacePl from './pl/airspace';
import briefingEn from './en/briefing';
import briefingPl from './pl/briefing';
import commonEn from './en/common';
import commonPl from './pl/common';
import accountEn from './en/account';
import accountPl from './pl/account';
import fuelEn from './en/fuel';
import fuelPl from './pl/fuel';
import reportsEn from './en/reports';
import reportsPl from './pl/reports';
import settingsEn from './en/settings';
import settingsPl from './pl/settings';
import mapEn from './en/map';
import mapPl from './pl/map';
import aircraftEn from './en/aircraft';
import aircraftPl from './pl/aircraft';
import plannerEn from './en/planner';
import plannerPl from './pl/planner';
import profileEn from './en/profile';
import profilePl from './pl/profile';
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
    briefing: briefingEn,
    aerodrome: aerodromeEn,
    aip: aipEn,
    flightPlan: flightPlanEn,
    account: accountEn,
    fly: flyEn,
    fuel: fuelEn,
    reports: reportsEn,
    settings: settingsEn,
    map: mapEn,
    notam: notamEn,
    weather: weatherEn,
    airspace: airspaceEn,
    profile: profileEn,
    aircraft: aircraftEn,
    planner: plannerEn,
    search: searchEn,
  },
  pl: {
    common: commonPl,
    briefing: briefingPl,
    aerodrome: aerodromePl,
    aip: aipPl,
    flightPlan: flightPlanPl,
    account: accountPl,
    fly: flyPl,
    fuel: fuelPl,
    reports: reportsPl,
    settings: settingsPl,
    map: mapPl,
    notam: notamPl,
    weather: weatherPl,
    airspace: airspacePl,
    profile: profilePl,
    aircraft: aircraftPl,
    planner: plannerPl,
    search: searchPl,
  },
};

export type Language = keyof typeof resources;
