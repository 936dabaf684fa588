import {openFuel} from './accountDriver';
import {expect, test} from './fixtures';

test('lists the station on the route first, and marks an old price stale', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPPT', 'EPRP']});
  await openFuel(page);
  await page.getByRole('checkbox', {name: 'Warter Aviation'}).click();

  await expect(page.getByText(/Nearest to your route first/)).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^EPPT.* 0 NM.*zł\/L/}),
  ).toBeInViewport();
  await expect(page.getByRole('button', {name: /^EPRP.*Warter/})).toContainText(
    'Stale',
  );
});

test('clears filters that match no station', async ({app, page}) => {
  await app.open();
  await openFuel(page);
  await page.getByRole('checkbox', {name: 'ORLEN Aviation'}).click();
  await page.getByRole('checkbox', {name: 'UL91'}).click();
  await page.getByRole('button', {name: 'Clear filters'}).click();
  await expect(page.getByText(/^\d+ stations/)).toBeVisible();
});

test('shows the station of an aerodrome that is tapped on the fuel map', async ({
  app,
  page,
}) => {
  await app.open();
  await openFuel(page);
  await page.getByRole('checkbox', {name: 'Warter Aviation'}).click();
  await page.getByRole('radio', {name: 'Map'}).click();
  await page.getByRole('button', {name: /^EPEL/}).click();
  await expect(
    page.getByRole('button', {name: /^EPEL.*Warter Aviation/}),
  ).toBeVisible();
});

test('shows saved stations with their time when offline', async ({
  app,
  page,
}) => {
  await app.open();
  await openFuel(page);
  await app.network.goOffline();
  await app.restart();
  await openFuel(page);
  await expect(
    page.getByText(/Showing saved data as of/).filter({visible: true}),
  ).toBeVisible();
});
