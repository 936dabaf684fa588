import type {Page} from '@playwright/test';

import {getAerodrome} from '../../dev/sampleData/aerodromes';
import {expect, test} from './fixtures';
import {centerMapOn, getMapCamera} from './mapDriver';

async function openWeather(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Weather'}).click();
}

test('acceptance 10: cached weather opens offline, also after a restart', async ({
  app,
  page,
}) => {
  const rawMetar = page
    .getByRole('article')
    .first()
    .getByText(/EP[A-Z]{2} \d{6}Z.* Q\d{4}/);
  const offlineNotice = page
    .getByRole('status')
    .getByText(/^Offline\. Showing saved data as of .*\d\d:\d\dZ/);
  const chart = page.getByLabel('Low-level significant weather chart').first();
  await app.open();
  await openWeather(page);
  await expect(rawMetar).toBeVisible();
  await page.getByRole('tab', {name: 'Chart'}).click();
  await expect(chart).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();

  await app.network.goOffline();
  await openWeather(page);
  await expect(rawMetar).toBeVisible();
  await expect(offlineNotice).toBeVisible();

  await app.restart();
  await openWeather(page);
  await expect(rawMetar).toBeVisible();
  await expect(offlineNotice).toBeVisible();
  await page.getByRole('tab', {name: 'Chart'}).click();
  await expect
    .poll(() =>
      chart
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
});

test('an aerodrome without a station shows the nearest one', async ({
  app,
  page,
}) => {
  await app.open();
  await openWeather(page);

  await page
    .getByRole('textbox', {name: 'Aerodrome code or name'})
    .fill('babice');
  await page.getByRole('button', {name: /EPBC/}).click();

  await expect(
    page.getByText(/nearest station is EPWA, 6\.\d NM away/),
  ).toBeVisible();
  await expect(page.getByRole('article', {name: 'EPWA'})).toBeVisible();
});

test('the chart zooms', async ({app, page}) => {
  const chart = page.getByLabel('Low-level significant weather chart').first();
  const getChartWidth = async (): Promise<number> =>
    (await chart.boundingBox())!.width;
  await app.open();
  await openWeather(page);
  await page.getByRole('tab', {name: 'Chart'}).click();
  const initialWidth = await getChartWidth();

  await page.getByRole('button', {name: 'Zoom in'}).click();

  await expect.poll(getChartWidth).toBeGreaterThan(initialWidth);
});

test('a SIGMET can be shown on the map', async ({app, page}) => {
  await app.open();
  await openWeather(page);
  await page.getByRole('tab', {name: 'SIGMET'}).click();

  await page.getByRole('button', {name: 'Show on map'}).first().click();

  await expect
    .poll(async () => (await getMapCamera(page)).center.lat)
    .toBeCloseTo(49.5, 0);
});

test('the weather overlay follows its toggle in Filters', async ({
  app,
  page,
}) => {
  const belowVmcBadge = page.getByText('Below VMC').first();
  await app.open();
  await centerMapOn(page, getAerodrome('EPGD'), 8);
  await expect(belowVmcBadge).toBeVisible();

  await page.getByRole('button', {name: /^Filters and layers/}).click();
  await page.getByRole('switch', {name: /Weather/}).click();
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page.getByRole('button', {name: /^EPGD/})).toBeVisible();
  await expect(belowVmcBadge).toBeHidden();
});
