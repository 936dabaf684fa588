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
