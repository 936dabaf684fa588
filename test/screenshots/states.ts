import {expect} from '@playwright/test';

import type {Settings} from '@/atoms/settings';
import type {Aircraft} from '@/domain/aircraft/aircraft';

import {type App, createRoute, type OpenOptions} from '../e2e/harness/App';
import type {Driver} from './Driver';

interface StateContext {
  app: App;
  driver: Driver;
  settings: Partial<Settings>;
}

const AIRCRAFT: Aircraft = {
  id: 'sp-abc',
  registration: 'SP-ABC',
  type: 'Cessna 152',
  cruiseKt: 95,
  defaultAltFt: 2500,
  silhouette: 'high-wing',
  createdAt: new Date().toISOString(),
  isDeleted: false,
};

const PLANNED_FLIGHT: OpenOptions = {
  route: ['EPKA', 'EPPC', 'EPKP', 'EPNT'],
  routeFields: {aircraftId: AIRCRAFT.id, legAltitudesFt: [2500, 2000, 4500]},
  records: {
    [`aircraft/${AIRCRAFT.id}`]: AIRCRAFT,
    'savedRoutes/training': createRoute({
      route: ['EPBC', 'EPPT', 'EPLL', 'EPBC'],
      routeFields: {id: 'training', name: 'Nawigacja: Piotrków i Łódź'},
    }),
  },
};

async function openPlannedFlight({app, settings}: StateContext): Promise<void> {
  await app.open({...PLANNED_FLIGHT, settings});
}

/** Each function starts a new installation and leaves it on its root screen. */
export const STATES = {
  'first-launch': ({app, settings}) =>
    app.open({
      settings: {
        ...settings,
        disclaimerAcceptedAt: null,
        isOnboardingComplete: false,
      },
    }),
  filled: openPlannedFlight,
  metric: context =>
    openPlannedFlight({
      ...context,
      settings: {
        ...context.settings,
        distanceUnit: 'km',
        speedUnit: 'km/h',
        altitudeUnit: 'm',
      },
    }),
  empty: ({app, settings}) => app.open({settings, query: 'location=denied'}),
  loading: async context => {
    // A delayed response would reach the client's timeout, so API requests are never sent.
    await context.app.page.addInitScript(() => {
      XMLHttpRequest.prototype.send = () => {};
    });
    await openPlannedFlight(context);
  },
  error: async context => {
    await context.app.network.setFaults({status: 503});
    await openPlannedFlight(context);
    await expect(await context.driver.find('common:retry')).toBeVisible();
  },
  offline: async context => {
    const {app, driver} = context;
    await openPlannedFlight(context);
    for (const label of [
      'map:menu.Weather',
      'map:menu.Notam',
      'map:menu.Fuel',
    ] as const) {
      await driver.press(label);
      await driver.waitUntilSettled();
      await driver.waitUntilLoaded();
      await driver.returnToRoot();
    }
    await app.network.goOffline();
    await app.restart();
  },
} satisfies Record<string, (context: StateContext) => Promise<void>>;

export type StateName = keyof typeof STATES;
