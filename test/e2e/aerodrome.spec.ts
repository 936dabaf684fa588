import type {Page} from '@playwright/test';

import {getAerodrome} from '../../dev/sampleData/aerodromes';
import {expect, test} from './fixtures';
import {centerMapOn} from './mapDriver';

async function openAerodromeCard(page: Page, icao: string) {
  await centerMapOn(page, getAerodrome(icao), 10);
  await page.getByRole('button', {name: new RegExp(`^${icao}`)}).click();
}

async function openAipDocument(page: Page) {
  await page.getByRole('button', {name: 'More'}).click();
  await page.getByRole('button', {name: /^AIP/}).click();
  await page.getByRole('textbox', {name: 'Search documents'}).fill('abbrev');
  await page.getByRole('button', {name: /GEN 2\.2/}).click();
}

test('the aerodrome card adds its aerodrome to the route', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPPT', 'EPKA']});
  await openAerodromeCard(page, 'EPKP');

  await page.getByRole('button', {name: 'Add to route'}).click();
  await page.getByRole('button', {name: 'Show on map'}).click();

  await expect(page.getByRole('button', {name: /^Plan flight/})).toContainText(
    'EPPT → EPKP',
  );
});

test('a chart opens from the aerodrome card and is then marked as saved', async ({
  app,
  page,
}) => {
  await app.open();
  await openAerodromeCard(page, 'EPKP');
  await page.getByRole('tab', {name: 'Charts'}).click();

  await page.getByRole('button', {name: /AERODROME CHART/}).click();
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(
    page.getByRole('button', {name: /AERODROME CHART/}),
  ).toContainText('Saved');
});

test('an AIP document that was read opens after an offline restart', async ({
  app,
  page,
}) => {
  await app.open();
  await openAipDocument(page);
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();

  await app.network.goOffline();
  await app.restart();
  await openAipDocument(page);

  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
});
