import {getButton} from './buttons';
import {expect, SCENARIO, test} from './fixtures';

const ROUTE = [SCENARIO.departure, SCENARIO.destination];

test('a TSA conflict is cleared by altitude and by time, the briefing opens offline, and a UUP is flagged', async ({
  app,
  page,
  backend,
}) => {
  test.slow();
  const conflictRow = getButton(page, /^1 airspace conflict/);
  const clearRow = getButton(page, /^No airspace conflicts found/);

  await test.step('see the conflict', async () => {
    await app.open({route: ROUTE});
    await getButton(page, /^Briefing/).click();
    await expect(conflictRow).toContainText(SCENARIO.designator);
  });

  await test.step('clear it by altitude, and undo', async () => {
    await getButton(page, 'Use 3,400 ft').click();
    await expect(clearRow).toBeVisible();
    await getButton(page, 'Undo').click();
    await expect(conflictRow).toBeVisible();
  });

  await test.step('clear it by time', async () => {
    await page
      .getByRole('radio', {name: /No conflicts found$/})
      .first()
      .click();
    await expect(clearRow).toBeVisible();
    await expect(
      page.getByRole('radio', {name: /No conflicts found$/, checked: true}),
    ).toBeVisible();
  });

  await test.step('save, and restart offline', async () => {
    await getButton(page, 'Save for offline').click();
    await expect(page.getByText(/^Saved for offline at/)).toBeVisible();
    await app.network.goOffline();
    await app.restart();
    await getButton(page, /^Briefing/).click();
    await expect(
      page.getByText(/^Offline\. Showing saved data;/),
    ).toBeVisible();
    await expect(clearRow).toBeVisible();
    await expect(getButton(page, /NOTAMs during the flight/)).toBeVisible();
    await expect(getButton(page, /Lowest clearance/)).toBeVisible();
    await expect(
      page.getByText('Use plans', {exact: true}).locator('..'),
    ).toContainText(/\d\d:\d\dZ/);
  });

  await test.step('open an aerodrome chart offline', async () => {
    await getButton(
      page,
      new RegExp(`^${SCENARIO.destination} .*charts`),
    ).click();
    await page.getByRole('tab', {name: 'Charts'}).click();
    await getButton(page, /AERODROME CHART/).click();
    await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  });

  await test.step('see the UUP flagged after reconnecting', async () => {
    await app.restart();
    await backend.publishUup();
    await app.network.goOnline();
    await getButton(page, /^Briefing, \d+ changes?$/).click();
    await expect(getButton(page, /^Changed activation: EPTS7/)).toContainText(
      'GND–FL095',
    );
    await expect(page.getByText('No altitude clears leg 1')).toBeVisible();
    await getButton(page, 'Mark as read').click();
    await expect(getButton(page, /^Changed activation/)).toBeHidden();
  });
});

test('a NOTAM area is a conflict in "Airspace on route"', async ({
  app,
  page,
}) => {
  await app.open({
    route: [
      {lat: 51.8, lon: 20.45},
      {lat: 52.08, lon: 20.45},
    ],
  });
  await getButton(page, /^Briefing/).click();
  await getButton(page, /airspace conflict/).click();

  await expect(
    getButton(page, /NOTAM D1110.*Temporary restricted area/),
  ).toContainText('Conflict · Inside');
});

test('the route check says that NOTAM areas are not checked while the source is unavailable', async ({
  app,
  page,
}) => {
  await app.network.setFaults({status: 503, pathPrefix: '/notams'});
  await app.open({route: ROUTE, altitudeFt: 3400});
  await getButton(page, /^Briefing/).click();
  await getButton(
    page,
    /^Airspace not checked\s*NOTAM areas may be missing/,
  ).click();

  await expect(page.getByText(/^NOTAM areas are not checked\./)).toBeVisible();
});
