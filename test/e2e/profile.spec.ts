import type {Locator, Page} from '@playwright/test';

import {pressButton} from './buttons';
import {expect, SCENARIO, test} from './fixtures';

const SCENARIO_ROUTE = [SCENARIO.departure, SCENARIO.destination];

function getProfile(page: Page): Locator {
  return page.getByRole('region', {name: 'Profile'});
}

function getLegBars(page: Page): Locator {
  return getProfile(page).getByRole('slider');
}

/** The altitude axis rescales when the terrain arrives. */
async function waitForTerrain(page: Page): Promise<void> {
  await expect(getLegBars(page).first()).toBeVisible();
  await expect(getProfile(page).getByText('Terrain not checked')).toBeHidden();
}

async function dragBy(
  page: Page,
  source: Locator,
  deltaX: number,
  deltaY: number,
): Promise<void> {
  await source.hover();
  const {x, y, width, height} = (await source.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
    steps: 12,
  });
  await page.mouse.up();
}

test('acceptance 5: the whole-route altitude reaches every leg and the profile line', async ({
  app,
  page,
}) => {
  await app.open({
    route: ['EPLL', 'EPPT', 'EPKA'],
    routeFields: {legAltitudesFt: [2000, 4500]},
  });
  await expect(getLegBars(page)).toHaveText(['2,000', '4,500']);

  await pressButton(page, 'Set the altitude of all legs');
  await page.getByRole('textbox', {name: 'Altitude'}).fill('3,000');
  await pressButton(page, 'Apply altitude to all legs');

  await expect(getLegBars(page)).toHaveText(['3,000', '3,000']);
  await pressButton(page, /^Plan flight/);
  await expect(
    page.getByRole('button', {name: /^Altitude from .*: 3,000 ft$/}),
  ).toHaveCount(2);
});

test('acceptance 6: a CTR with a ceiling of 2,500 ft is listed for a leg at 2,000 ft', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPKA', 'EPPT', 'EPLL'], altitudeFt: 2000});

  await pressButton(page, /^Plan flight/);
  await pressButton(page, /^Airspace on route/);

  const crossing = page
    .getByRole('group', {name: 'EPPT → EPLL'})
    .getByRole('button', {name: /CTR EPLL/});
  await expect(crossing).toContainText('Conflict · Inside');
  await expect(crossing).toContainText('2,500 ft');
  await expect(crossing).toContainText('ATC clearance required');
  await expect(
    page.getByRole('group', {name: 'EPKA → EPPT'}),
  ).not.toContainText('CTR EPLL');
});

test('dragging a leg changes its altitude in 100 ft steps, as one undo step', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPLL', 'EPPT', 'EPKA'], altitudeFt: 2000});
  await waitForTerrain(page);
  const [firstBar, secondBar] = await getLegBars(page).all();

  await dragBy(page, secondBar, 0, -40);

  await expect(secondBar).not.toHaveAttribute('aria-valuenow', '2000');
  const altitudeFt = Number(await secondBar.getAttribute('aria-valuenow'));
  expect(altitudeFt).toBeGreaterThan(2500);
  expect(altitudeFt % 100).toBe(0);
  await expect(firstBar).toHaveText('2,000');
  await pressButton(page, /^Plan flight/);
  await pressButton(page, 'Undo');
  await expect(
    page.getByRole('button', {name: /^Altitude from .*: 2,000 ft$/}),
  ).toHaveCount(2);
  await expect(
    page.getByRole('button', {name: 'Undo', exact: true}),
  ).toBeDisabled();
});

test('a leg cannot be dragged below 500 ft', async ({app, page}) => {
  await app.open({route: SCENARIO_ROUTE, altitudeFt: 2000});
  await waitForTerrain(page);

  await dragBy(page, getLegBars(page), 0, 120);

  await expect(getLegBars(page)).toHaveAttribute('aria-valuenow', '500');
  await expect(getProfile(page).getByText('1 leg too low')).toBeVisible();
});

test('a tap on the profile lists the zones there and marks the map', async ({
  app,
  page,
}) => {
  await app.open({route: SCENARIO_ROUTE, altitudeFt: 2000});
  await waitForTerrain(page);
  const marker = page.getByLabel('Position marked in the profile');

  await getLegBars(page).click();

  const sheet = page.getByRole('dialog', {name: /^Airspace at/});
  await expect(sheet).toContainText(SCENARIO.designator);
  await expect(sheet).toContainText('Conflict · Inside');
  await expect(marker).toBeVisible();
  await sheet.getByRole('button', {name: 'Close'}).click();
  await expect(marker).toBeHidden();
});

test('a zoomed profile pans to the start of the route', async ({app, page}) => {
  await app.open({route: ['EPKK', 'EPKA', 'EPBC', 'EPGD'], altitudeFt: 1000});
  await pressButton(page, 'Enlarge the profile');
  await pressButton(page, 'Zoom in on the profile');
  const firstBar = getLegBars(page).first();
  await expect(firstBar).not.toBeInViewport();

  await dragBy(
    page,
    getProfile(page).getByRole('img', {name: /^Side view/}),
    150,
    0,
  );

  await expect(firstBar).toBeInViewport();
});

test('the route is checked offline after a restart, terrain included', async ({
  app,
  page,
}) => {
  await app.open({route: SCENARIO_ROUTE, altitudeFt: 2000});
  await waitForTerrain(page);
  await expect(getProfile(page).getByText('1 conflict')).toBeVisible();

  await app.network.goOffline();
  await app.restart();
  await pressButton(page, /^1 conflict/);

  const leg = page.getByRole('group', {name: SCENARIO_ROUTE.join(' → ')});
  await expect(leg).toContainText(/MSA \d,\d00 ft/);
  await expect(leg).toContainText(SCENARIO.designator);
});
