import type {Locator, Page} from '@playwright/test';

import {NM_PER_DEGREE, getDistanceNm} from '@/domain/geo';

import {pressButton} from './buttons';
import {expect, SCENARIO, test} from './fixtures';
import {centerMapOn, getMapCamera} from './mapDriver';

const DRAG_STEP_COUNT = 20;
/** Longer than the delay before a pressable reports a press. */
const HOLD_FRAME_COUNT = 15;

function getPointRows(page: Page): Locator {
  return page.getByRole('list', {name: 'Route points'}).getByRole('listitem');
}

async function expectPoints(page: Page, labels: string[]): Promise<void> {
  await expect(getPointRows(page)).toHaveText(
    labels.map(label => new RegExp(`^${label}`)),
  );
}

async function openPlanner(page: Page): Promise<void> {
  await pressButton(page, /^Plan flight/);
}

async function openFromMore(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, 'More');
  await pressButton(page, name);
}

async function enterPoints(page: Page, text: string): Promise<void> {
  const input = page.getByLabel('Aerodrome, point or coordinates');
  await input.fill(text);
  await expect(page.getByRole('button', {name: /Add \d+ point/})).toBeVisible();
  await input.press('Enter');
}

async function addAircraft(page: Page, cruiseSpeed: string): Promise<void> {
  await pressButton(page, 'Add aircraft');
  await page.getByLabel('Registration').fill('sp-abc');
  await page.getByLabel('Type', {exact: true}).fill('Cessna 152');
  await page.getByLabel('Cruise speed').fill(cruiseSpeed);
  await page.getByLabel('Default altitude').fill('2,500');
  await pressButton(page, 'Save');
}

async function getCenter(locator: Locator): Promise<{x: number; y: number}> {
  return locator.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return {x: x + width / 2, y: y + height / 2};
  });
}

async function waitForFrames(page: Page, frameCount: number): Promise<void> {
  for (let index = 0; index < frameCount; index++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Sends touch events through the browser's input pipeline, one per animation frame. */
async function dragByTouch(
  page: Page,
  source: Locator,
  target: Locator,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const start = await getCenter(source);
  const end = await getCenter(target);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  });
  await waitForFrames(page, HOLD_FRAME_COUNT);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const y = start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{x: start.x, y}],
    });
    await waitForFrames(page, 1);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('acceptance 1: after the disclaimer, the map shows airspace and Aircraft asks for the first aircraft', async ({
  app,
  page,
}) => {
  await app.openFirstLaunch();
  await pressButton(page, 'I understand and accept');
  await pressButton(page, 'Not now');
  await expect(page.getByRole('button', {name: /^EPWA/})).toBeInViewport();
  await centerMapOn(page, SCENARIO.center, 9.3);
  await expect(page.getByRole('img', {name: /^EPTS7,/})).toBeVisible();

  await openFromMore(page, /^Aircraft/);
  await expect(page.getByText('Add your first aircraft')).toBeVisible();
});

test('acceptance 2: a new aircraft is listed and offered in the planner', async ({
  app,
  page,
}) => {
  await app.open();
  await openFromMore(page, /^Aircraft/);
  await addAircraft(page, '95');
  await expect(
    page.getByRole('button', {name: /SP-ABC.*95 kt · 2,500 ft/}),
  ).toBeVisible();

  await app.restart();
  await openPlanner(page);
  await pressButton(page, /^Aircraft:/);
  await expect(
    page.getByRole('radio', {name: /SP-ABC.*95 kt · 2,500 ft/}),
  ).toBeVisible();
});

test('acceptance 3: 100 NM at 100 kt takes 60 min', async ({app, page}) => {
  await app.open();
  await openPlanner(page);
  await pressButton(page, /^Aircraft:/);
  await addAircraft(page, '100');
  await page.getByRole('radio', {name: /SP-ABC/}).click();
  await enterPoints(page, '51 20');
  await enterPoints(page, `${51 + 100 / NM_PER_DEGREE} 20`);

  await expect(getPointRows(page).first()).toContainText(
    /100 NM.*60 min.*2,500 ft/,
  );
  await pressButton(page, 'Confirm');
  await expect(page.getByRole('button', {name: /^Plan flight/})).toContainText(
    '1:00 h · 100 NM',
  );
});

test('acceptance 4: Undo restores a deleted point and Redo removes it again', async ({
  app,
  page,
}) => {
  await app.open();
  await openPlanner(page);
  await enterPoints(page, 'EPBC EPPT EPKP');
  await pressButton(page, 'Delete EPPT');
  await expectPoints(page, ['EPBC', 'EPKP']);
  await pressButton(page, 'Undo');
  await expectPoints(page, ['EPBC', 'EPPT', 'EPKP']);
  await pressButton(page, 'Redo');
  await expectPoints(page, ['EPBC', 'EPKP']);
});

test('a touch drag reorders the points, and the order survives a restart', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPBC', 'EPPT', 'EPKA', 'EPKP']});
  await openPlanner(page);
  await dragByTouch(
    page,
    page.getByLabel('Reorder EPBC'),
    page.getByLabel('Reorder EPKA'),
  );
  await expectPoints(page, ['EPPT', 'EPKA', 'EPBC', 'EPKP']);

  await app.restart();
  await openPlanner(page);
  await expectPoints(page, ['EPPT', 'EPKA', 'EPBC', 'EPKP']);
});

test('a drag that puts a point next to itself is refused', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPBC', 'EPPT', 'EPBC']});
  await openPlanner(page);
  await dragByTouch(
    page,
    page.getByLabel('Reorder EPPT'),
    page.getByLabel('Reorder EPBC').first(),
  );
  await expect(
    page.getByText('EPBC cannot be in the route twice in a row.'),
  ).toBeVisible();
  const rowCenters = await Promise.all(
    (await getPointRows(page).all()).map(getCenter),
  );
  expect(rowCenters).toEqual([...rowCenters].sort((a, b) => a.y - b.y));
  await expectPoints(page, ['EPBC', 'EPPT', 'EPBC']);
});

test('a saved route opens again after a restart', async ({app, page}) => {
  await app.open({route: ['EPPT', 'EPKA']});
  await openPlanner(page);
  await pressButton(page, 'Save');
  await page.getByLabel('Route name').fill('Góry Świętokrzyskie');
  await page.getByLabel('Route name').press('Enter');
  await pressButton(page, 'Route options');
  await pressButton(page, /^New route/);

  await app.restart();
  await openFromMore(page, /^Saved routes/);
  await pressButton(page, /^Góry Świętokrzyskie/);
  await expectPoints(page, ['EPPT', 'EPKA']);
});

test('a search result centres the map and is remembered', async ({
  app,
  page,
}) => {
  await app.open();
  await pressButton(page, 'Search');
  await page.getByLabel('Zone, aerodrome or point').fill('tsa07');
  await pressButton(page, /^EPTS7/);
  await expect
    .poll(async () =>
      getDistanceNm((await getMapCamera(page)).center, {
        lat: 51.14,
        lon: 20.21,
      }),
    )
    .toBeLessThan(15);

  await app.restart();
  await pressButton(page, 'Search');
  await expect(page.getByRole('button', {name: /^EPTS7/})).toBeVisible();
});
