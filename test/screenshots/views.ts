import {getAerodrome} from '../../dev/sampleData/aerodromes';
import {SCENARIO} from '../../dev/sampleData/scenario';
import {createGpx} from '../fixtures/flightPlanFiles';
import type {StateName} from './states';
import {
  centerMap,
  doubleTapAt,
  fillField,
  fly,
  importFile,
  selectRadio,
  selectTab,
  type Step,
} from './steps';

/** The states in which a view is captured, and the steps from the root screen to it. */
type View = [states: StateName[], ...steps: Step[]];

const FILLED: StateName[] = ['filled'];
const WITH_EMPTY: StateName[] = ['filled', 'empty'];
const WITH_UNITS: StateName[] = ['filled', 'metric'];
const FETCHED: StateName[] = ['filled', 'loading', 'error', 'offline'];
const ALL: StateName[] = [...FETCHED, 'empty', 'metric'];

const ROUTE_FILE = createGpx([
  {...getAerodrome('EPGD'), name: 'EPGD'},
  {name: 'Most w Czersku', lat: 53.71, lon: 18.11},
  {...getAerodrome('EPBY'), name: 'EPBY'},
]);

const ROUTE_AREA = centerMap({lat: 50.3, lon: 20.2}, 7.6);
const PLANNER = 'map:planFlight';
const BRIEFING = 'map:menu.Briefing';
const WEATHER = 'map:menu.Weather';
const MORE = 'map:menu.More';
const IMPORT: Step[] = [PLANNER, 'planner:menu.title', 'planner:menu.import'];
const SETTINGS: Step[] = [MORE, 'settings:title'];
const AIRCRAFT: Step[] = [MORE, 'settings:more.aircraft'];
const AIP: Step[] = [MORE, 'settings:more.aip'];
const SIGN_IN: Step[] = [...SETTINGS, 'account:signIn'];
const FEEDBACK: Step[] = [...SETTINGS, 'reports:feedback.title'];
const AERODROME: Step[] = [centerMap(getAerodrome('EPKK'), 10), /^EPKK/];

/** Visited in this order, within one launch for each state. */
export const VIEWS: Record<string, View> = {
  onboarding: [['first-launch']],
  'onboarding-location': [['first-launch'], 'map:onboarding.accept'],

  'map-country': [['empty']],
  'location-off': [['empty'], 'map:locate.label'],
  map: [[...FETCHED, 'metric'], ROUTE_AREA],
  'profile-expanded': [WITH_UNITS, 'profile:expand'],
  'profile-sheet': [
    FILLED,
    driver => driver.press('profile:legAltitude', 'slider'),
  ],
  'plan-sheet': [['filled', 'error'], 'map:plan.title'],
  'take-off-sheet': [FILLED, 'map:takeOff.label'],
  'route-point-sheet': [FILLED, ROUTE_AREA, / 2, EPPC$/],
  'point-sheet': [FILLED, centerMap(getAerodrome('EPKK'), 9.6), /ECHO$/],
  'zone-sheet': [
    [...FETCHED, 'metric'],
    centerMap(SCENARIO.center, 9.3),
    doubleTapAt(SCENARIO.center),
  ],
  filters: [WITH_UNITS, 'map:filters.title'],
  search: [ALL, 'map:search', fillField('search:label', 'krak')],
  'search-start': [['empty'], 'map:search'],
  'search-no-match': [
    ['empty'],
    'map:search',
    fillField('search:label', 'qqq'),
  ],

  planner: [ALL, PLANNER],
  'planner-suggestions': [
    ['filled', 'error'],
    PLANNER,
    fillField('planner:input.label', 'war'),
  ],
  'planner-menu': [FILLED, PLANNER, 'planner:menu.title'],
  'altitude-sheet': [WITH_UNITS, PLANNER, 'planner:altitude.legButton'],
  'aircraft-sheet': [FILLED, PLANNER, 'planner:settings.aircraft'],
  'overrides-sheet': [FILLED, PLANNER, 'planner:settings.speed'],
  'save-sheet': [FILLED, PLANNER, 'common:save'],
  'route-airspace': [
    [...FETCHED, 'metric'],
    PLANNER,
    'planner:airspaceOnRoute',
  ],
  import: [['empty'], ...IMPORT],
  'import-preview': [['filled', 'error'], ...IMPORT, importFile(ROUTE_FILE)],
  'import-failure': [['error'], ...IMPORT, importFile('<gpx><trk/></gpx>')],
  'saved-routes': [WITH_EMPTY, MORE, 'settings:more.savedRoutes'],
  'saved-route-menu': [
    FILLED,
    MORE,
    'settings:more.savedRoutes',
    'planner:saved.options',
  ],
  aircraft: [WITH_EMPTY, ...AIRCRAFT],
  'aircraft-editor': [WITH_UNITS, ...AIRCRAFT, /SP-ABC/],
  'aircraft-delete': [FILLED, ...AIRCRAFT, /SP-ABC/, 'aircraft:delete'],
  'aircraft-invalid': [['error'], ...AIRCRAFT, 'aircraft:add', 'common:save'],

  briefing: [ALL, BRIEFING],
  'briefing-terrain': [WITH_UNITS, BRIEFING, /^\d+ .* MSA/],
  'briefing-frequencies': [FILLED, BRIEFING, /118\.080/],
  'briefing-unsaved': [
    ['error'],
    BRIEFING,
    'briefing:save.action',
    'briefing:save.showFailures',
  ],

  weather: [ALL, WEATHER],
  sigmet: [FETCHED, WEATHER, selectTab('weather:tab.sigmet')],
  gamet: [FETCHED, WEATHER, selectTab('weather:tab.gamet')],
  'weather-chart': [FETCHED, WEATHER, selectTab('weather:tab.chart')],
  notam: [ALL, 'map:menu.Notam'],
  'notam-future': [
    FILLED,
    'map:menu.Notam',
    selectTab('notam:category.FUTURE'),
  ],
  fuel: [ALL, 'map:menu.Fuel'],
  'fuel-map': [FILLED, 'map:menu.Fuel', selectRadio('fuel:views.map')],
  'fuel-report': [['empty'], 'map:menu.Fuel', 'fuel:report'],

  aerodrome: [['filled', 'offline', 'metric'], ...AERODROME],
  ...Object.fromEntries(
    (
      ['frequencies', 'phones', 'charts', 'weather', 'notam', 'fuel'] as const
    ).map((tab): [string, View] => [
      `aerodrome-${tab}`,
      [FILLED, ...AERODROME, selectTab(`aerodrome:tab.${tab}`)],
    ]),
  ),
  'error-report': [['empty'], ...AERODROME, 'aerodrome:reportError'],
  aip: [FETCHED, ...AIP],
  pdf: [
    ['filled', 'offline'],
    ...AERODROME,
    selectTab('aerodrome:tab.charts'),
    /AERODROME CHART/,
  ],

  more: [FILLED, MORE],
  settings: [FILLED, ...SETTINGS],
  'language-sheet': [FILLED, ...SETTINGS, 'settings:language'],
  legend: [FILLED, ...SETTINGS, 'settings:legend.title'],
  'data-sources': [FETCHED, ...SETTINGS, 'settings:dataSources.title'],
  'offline-storage': [FILLED, ...SETTINGS, 'settings:storage.title'],
  disclaimer: [FILLED, ...SETTINGS, 'settings:disclaimer'],
  'sign-in': [['empty'], ...SIGN_IN],
  'sign-in-code': [
    FILLED,
    ...SIGN_IN,
    driver => driver.fill('account:email.label', `${Date.now()}@trawers.test`),
    'account:email.submit',
    driver => driver.fill('account:code.label', '123'),
  ],
  'sign-in-invalid': [['error'], ...SIGN_IN, 'account:email.submit'],
  feedback: [['empty'], ...FEEDBACK],
  'feedback-queued': [
    ['offline'],
    ...FEEDBACK,
    fillField('reports:feedback.text', 'EPKP: 118.305'),
    'reports:send',
  ],
  outbox: [['offline'], ...SETTINGS, 'reports:outbox.title'],

  'fly-alert': [FILLED, fly(240)],
  fly: [['filled', 'metric', 'empty', 'error', 'offline'], fly(1380)],
  'fly-zones': [['filled', 'error'], fly(1), 'fly:zones.title'],
  'fly-nearest': [['filled', 'empty'], fly(1), 'fly:nearest.title'],
  'fly-route': [FILLED, fly(1), 'fly:strip.nextPoint'],
  'fly-off-course': [FILLED, fly(240, {drift: 3})],
  'fly-no-signal': [['loading'], fly(1, {location: 'no-signal'})],
};
