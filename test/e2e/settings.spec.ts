import {goBack, openSettings} from './accountDriver';
import {expect, test} from './fixtures';

test('applies the distance unit to the map, also after a restart', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPPT', 'EPKA']});
  await openSettings(page);
  await page.getByRole('radio', {name: 'km', exact: true}).click();
  await goBack(page, 2);
  await app.restart();
  await expect(page.getByRole('button', {name: /^Plan flight/})).toContainText(
    /\d+ km/,
  );
});

test('switches the language at once', async ({app, page}) => {
  await app.open();
  await openSettings(page);
  await page.getByRole('button', {name: /^Language/}).click();
  await page.getByRole('radio', {name: 'Polski'}).click();
  await expect(page.getByRole('heading', {name: 'Ustawienia'})).toBeVisible();
});

test('explains IFR symbols, credits the sources and repeats the disclaimer', async ({
  app,
  page,
}) => {
  await app.open();
  await openSettings(page);
  for (const [rowName, expectedText] of [
    ['Legend', /IFR point, compulsory/],
    ['Data sources', /openAIP and its contributors/],
    ['Disclaimer', /^Accepted /],
  ] as const) {
    await page.getByRole('button', {name: rowName}).click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await goBack(page);
  }
});

test('keeps the other aircraft when one record is corrupt and one is from a newer version', async ({
  app,
  page,
}) => {
  const aircraft = {
    id: 'a',
    registration: 'SP-ABC',
    type: 'C152',
    cruiseKt: 95,
    defaultAltFt: 2500,
    silhouette: 'high-wing',
    createdAt: '2026-06-01T12:00:00Z',
    isDeleted: false,
  };
  await app.open({
    records: {
      'aircraft/a': aircraft,
      'aircraft/b': 'corrupt',
      'aircraft/c': {...aircraft, id: 'c', silhouette: 'airship'},
    },
  });
  await page.getByRole('button', {name: 'More', exact: true}).click();
  await page.getByRole('button', {name: /^Aircraft/}).click();
  await expect(page.getByText('SP-ABC')).toBeVisible();

  await goBack(page, 2);
  await openSettings(page);
  await page.getByRole('button', {name: 'Offline storage'}).click();
  await expect(page.getByText(/could not be read: 2\./)).toBeVisible();
});
