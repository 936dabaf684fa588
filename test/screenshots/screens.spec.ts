import path from 'node:path';

import {ROOT_DIRECTORY} from '../../dev/stack/paths';
import {expect, test} from '../e2e/fixtures';
import {Driver} from './Driver';
import {findRawKeys, findSmallTargets, findTruncatedText} from './pageChecks';
import {type StateName, STATES} from './states';
import {runSteps} from './steps';
import {
  LANGUAGES,
  readFilter,
  THEMES,
  VIEWPORT_NAMES,
  VIEWPORTS,
} from './variants';
import {VIEWS} from './views';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots');
const STATE_NAMES = readFilter('STATES', Object.keys(STATES) as StateName[]);
const VIEW_NAMES = readFilter('VIEWS', Object.keys(VIEWS));

/** Changes the viewport and the colour scheme in place, so each view is opened only once. */
async function captureVariants(driver: Driver, name: string): Promise<void> {
  const {page} = driver;
  for (const viewport of VIEWPORT_NAMES) {
    await page.setViewportSize(VIEWPORTS[viewport]);
    for (const theme of THEMES) {
      await page.emulateMedia({colorScheme: theme});
      await driver.waitUntilSettled();
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${viewport}.${theme}.png`),
      });
    }
    for (const text of await findTruncatedText(page)) {
      console.warn(`Truncated in ${name}.${viewport}: ${text}`);
    }
    for (const target of await findSmallTargets(page)) {
      console.warn(`Small target in ${name}.${viewport}: ${target}`);
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
}

for (const state of STATE_NAMES) {
  const viewNames = VIEW_NAMES.filter(name => VIEWS[name][0].includes(state));

  for (const language of viewNames.length > 0 ? LANGUAGES : []) {
    test(`captures the ${state} state in ${language}`, async ({app, page}) => {
      const driver = new Driver(page, language);
      await STATES[state]({app, driver, settings: {language}});

      for (const viewName of viewNames) {
        await test.step(viewName, async () => {
          const [, ...steps] = VIEWS[viewName];
          await driver.waitUntilSettled();
          await runSteps(driver, steps);
          await driver.waitUntilSettled();
          if (state !== 'loading') {
            await driver.waitUntilLoaded();
          }
          expect
            .soft(await findRawKeys(page), `raw keys in ${viewName}`)
            .toEqual([]);
          await captureVariants(driver, `${viewName}.${state}.${language}`);
          await driver.returnToRoot();
        });
      }
    });
  }
}
