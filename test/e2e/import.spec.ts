import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';

import {getAerodrome} from '../../dev/sampleData/aerodromes';
import {createGpx} from '../fixtures/flightPlanFiles';
import {expect, test} from './fixtures';

const FILE_POINTS = [
  {...getAerodrome('EPGD'), name: 'EPGD'},
  {name: 'Góra i most', lat: 53.71, lon: 18.11},
  {...getAerodrome('EPBY'), name: 'EPBY'},
];

async function chooseMenuAction(page: Page, name: string) {
  await page.getByRole('button', {name: 'Route options'}).click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

async function importFile(page: Page, content: string | Buffer) {
  await chooseMenuAction(page, 'Import');
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose file'}).click();
  await (
    await chooserPromise
  ).setFiles({
    name: '42',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

const getPlanButton = (page: Page) =>
  page.getByRole('button', {name: /^Plan flight/});

test('acceptance 9: an imported file is previewed, then drawn and centred', async ({
  app,
  page,
}) => {
  await app.open();
  await getPlanButton(page).click();

  await importFile(page, createGpx(FILE_POINTS));
  await expect(page.getByText('Matched', {exact: true})).toHaveCount(2);
  await expect(page.getByText('Góra i most')).toBeVisible();
  await page.getByRole('button', {name: 'Use this route'}).click();

  await expect(getPlanButton(page)).toContainText('EPGD → EPBY');
  for (const {name} of FILE_POINTS) {
    await expect(
      page.getByRole('button', {name: new RegExp(`^Route point \\d, ${name}`)}),
    ).toBeInViewport();
  }
});

test('a failed import leaves the route untouched', async ({app, page}) => {
  await app.open({route: ['EPPT', 'EPKA']});
  await getPlanButton(page).click();

  await importFile(page, '<gpx><trk/></gpx>');
  await expect(page.getByText(/recorded track, not a route/)).toBeVisible();
  await app.restart();

  await expect(getPlanButton(page)).toContainText('EPPT → EPKA');
});

test('an exported Garmin file imports with its altitude', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPPT', 'EPKA'], altitudeFt: 3300});
  await getPlanButton(page).click();
  const downloadPromise = page.waitForEvent('download');
  await chooseMenuAction(page, 'Export as Garmin FPL');

  await importFile(page, await readFile(await (await downloadPromise).path()));

  await expect(page.getByText('Matched', {exact: true})).toHaveCount(2);
  await expect(page.getByText('3,300 ft').filter({visible: true})).toHaveCount(
    1,
  );
});
