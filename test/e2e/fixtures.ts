import {test as base, expect} from '@playwright/test';

import {App} from './harness/App';
import {Backend} from './harness/Backend';

interface Fixtures {
  /** Drives the built-in `page`. */
  app: App;
  /** Another phone, with its own page and storage. */
  secondApp: App;
  backend: Backend;
}

async function provideApp(
  app: App,
  provide: (app: App) => Promise<void>,
): Promise<void> {
  await provide(app);
  await app.page.context().unrouteAll({behavior: 'ignoreErrors'});
  expect(app.pageErrors, 'uncaught exceptions in the app').toEqual([]);
}

export const test = base.extend<Fixtures>({
  app: async ({page}, provide) => provideApp(await App.install(page), provide),
  secondApp: async ({browser}, provide) => {
    const context = await browser.newContext();
    await provideApp(await App.install(await context.newPage()), provide);
    await context.close();
  },
  backend: async ({request}, provide) => {
    const backend = new Backend(request);
    await provide(backend);
    await backend.restoreProviders();
  },
});

export {expect};
export {SCENARIO} from '../../dev/sampleData/scenario';
