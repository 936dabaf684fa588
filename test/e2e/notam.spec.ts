import type {Locator, Page} from '@playwright/test';

import {buildNotam, buildNotamsResponse} from '../fixtures/briefingData';
import {expect, test} from './fixtures';
import {getMapCamera} from './mapDriver';

async function openNotams(page: Page): Promise<void> {
  await page.getByRole('button', {name: /^NOTAM/}).click();
}

function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', {name});
}

function getCard(page: Page, title: string): Locator {
  return page.getByRole('article').filter({hasText: title});
}

test('acceptance 8: a tab stays read after a restart, and the others stay unread', async ({
  app,
  page,
}) => {
  const unreadDots = page.getByRole('img', {name: 'Unread'});
  await app.open();
  await openNotams(page);
  await expect(unreadDots.first()).toBeVisible();
  await expect(getTab(page, 'Future')).toHaveText(/\d$/);
  const laterTodayText = await getTab(page, 'Today later').textContent();
  const futureText = await getTab(page, 'Future').textContent();

  await app.restart();
  await openNotams(page);

  await expect(page.getByText(/^Last read /)).toBeVisible();
  await expect(page.getByRole('article').first()).toBeVisible();
  await expect(unreadDots).toHaveCount(0);
  await expect(getTab(page, 'Active now')).toHaveText('Active now');
  await expect(getTab(page, 'Today later')).toHaveText(laterTodayText!);
  await expect(getTab(page, 'Future')).toHaveText(futureText!);
});

test('the route filter hides other aerodromes and leaves them unread', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPPT', 'EPKA']});
  await openNotams(page);
  await expect(getCard(page, 'EPKA · Fuel not available')).toContainText(
    'During your flight',
  );
  await expect(getCard(page, 'EPBC · Runway closed')).toHaveCount(0);

  await page.getByRole('button', {name: 'Back'}).click();
  await openNotams(page);
  await page.getByRole('checkbox', {name: 'All'}).click();

  await expect(
    getCard(page, 'EPBC · Runway closed').getByRole('img', {name: 'Unread'}),
  ).toBeVisible();
  await expect(
    getCard(page, 'EPKA · Fuel not available').getByRole('img', {
      name: 'Unread',
    }),
  ).toHaveCount(0);
});

test('without a route, the list is filtered by aerodrome', async ({
  app,
  page,
}) => {
  await app.open();
  await openNotams(page);

  await page.getByRole('textbox', {name: 'Filter by aerodrome'}).fill('EPKK');
  await page.getByRole('button', {name: /EPKK/}).click();

  await expect(page.getByRole('article')).toHaveText([/EPKK · Taxiway closed/]);
});

test('an area NOTAM can be shown on the map', async ({app, page}) => {
  await app.open({
    route: [
      {lat: 50.6, lon: 20.6},
      {lat: 50.1, lon: 22.6},
    ],
  });
  await openNotams(page);

  await getCard(page, 'Parachuting')
    .getByRole('button', {name: 'Show on map'})
    .click();

  await expect
    .poll(async () => (await getMapCamera(page)).center.lon)
    .toBeCloseTo(20.6, 0);
});

test('a list of 600 items mounts only those near the viewport', async ({
  app,
  page,
}) => {
  const notams = Array.from({length: 600}, (_, index) =>
    buildNotam({
      id: `D${1000 + index}/26`,
      fromUtc: '2020-01-01T00:00:00Z',
      toUtc: null,
      permanent: true,
    }),
  );
  await page.route('**/notams', route =>
    route.fulfill({
      json: buildNotamsResponse({notams}),
      headers: {'access-control-allow-origin': '*'},
    }),
  );
  await app.open();
  await openNotams(page);
  await page.getByRole('article', {name: 'D1000/26'}).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByRole('article', {name: 'D1599/26'})).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();

  expect(await page.getByRole('article').count()).toBeLessThan(60);
});
