import type {Locator, Page} from '@playwright/test';

import {interpolatePosition} from '@/domain/geo';

import {createNavPointsResponse} from '../../dev/fakeApi/fixtures';
import {getAerodrome} from '../../dev/sampleData/aerodromes';
import {getButton} from './buttons';
import {expect, SCENARIO, test} from './fixtures';
import {
  centerMapOn,
  doubleTapMap,
  dragOnMap,
  getMapCamera,
  getPagePoint,
  longPressMap,
} from './mapDriver';

const EPPT = getAerodrome('EPPT');
const EPKA = getAerodrome('EPKA');
const EPPC = getAerodrome('EPPC');
const ECHO = createNavPointsResponse(Date.now()).navPoints.find(
  ({id}) => id === 'epkk-echo',
)!;
const OPEN_COUNTRY = {lat: 50.85, lon: 19.9};

function getZoneSheet(page: Page): Locator {
  return page.getByRole('dialog', {name: 'Airspace here'});
}

/** Waits until the zones and aerodromes are drawn there. */
async function showScenarioZone(page: Page): Promise<void> {
  await centerMapOn(page, SCENARIO.center, 9.3);
  await expect(page.getByRole('img', {name: /^EPTS7,/})).toBeVisible();
}

async function showRouteArea(page: Page): Promise<void> {
  await centerMapOn(page, {lat: 50.95, lon: 20.25}, 7.7);
  await expect(getButton(page, /^EPRU/)).toBeAttached();
}

test('first launch with location denied asks for the disclaimer once and centres on Poland', async ({
  app,
  page,
}) => {
  await app.openFirstLaunch('location=denied');
  for (const statement of [
    'Not an official product',
    'Supplementary information',
    'Verify in official sources',
    'Not for operational use',
  ]) {
    await expect(page.getByText(statement, {exact: true})).toBeVisible();
  }
  await getButton(page, 'I understand and accept').click();
  await getButton(page, 'Use my location').click();

  for (const icao of ['EPGD', 'EPSC', 'EPWA', 'EPRZ']) {
    await expect(getButton(page, new RegExp(`^${icao}`))).toBeInViewport();
  }
  await expect(page.getByText('Sample data – not for flight')).toBeVisible();
  await getButton(page, 'Show my position').click();
  await expect(
    page.getByRole('dialog', {name: 'Location off – enable in Settings'}),
  ).toBeVisible();

  await app.restart();
  await expect(getButton(page, 'Plan flight')).toBeVisible();
});

test('first launch with location allowed opens the map at the position', async ({
  app,
  page,
}) => {
  await app.openFirstLaunch();
  await getButton(page, 'I understand and accept').click();
  await getButton(page, 'Use my location').click();
  await expect(page.getByRole('img', {name: 'Your position'})).toBeInViewport();
  await expect
    .poll(async () => (await getMapCamera(page)).zoom)
    .toBeGreaterThan(8);
});

test('acceptance 7: a double tap in a TSA shows its activation, which follows the selected plan', async ({
  app,
  page,
}) => {
  await app.open();
  await showScenarioZone(page);
  await doubleTapMap(page, SCENARIO.center);

  const zoneRow = getZoneSheet(page).getByRole('button', {
    name: SCENARIO.designator,
  });
  await expect(zoneRow.getByLabel('From GND to FL095')).toBeVisible();
  await expect(zoneRow).toContainText(/(Planned|Activated) .*up to 3,000 ft/);

  await getButton(page, /^Airspace use plan/).click();
  await page.getByRole('radio', {name: /^Next AUP/}).click();
  await expect(zoneRow).toContainText(/15:00–18:00Z.*5,500 ft/);
  await expect(zoneRow).not.toContainText('3,000 ft');
});

test('a route is built on the map from an aerodrome, a point and a position', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPKA']});
  await centerMapOn(page, ECHO, 11);
  await expect(getButton(page, /^Route point/)).toHaveCount(0);
  await getButton(page, 'VFR point ECHO').click();
  await getButton(page, 'Add to route').click();
  await expect(getButton(page, /^Plan flight, EPKA → ECHO/)).toBeVisible();

  await showRouteArea(page);
  await longPressMap(page, EPPC);
  await getButton(page, 'Add to route').click();
  await expect(getButton(page, /^Plan flight, EPKA → EPPC/)).toBeVisible();

  await showRouteArea(page);
  await longPressMap(page, OPEN_COUNTRY);
  await getButton(page, 'Add to route').click();
  await expect(getButton(page, /^Route point 4, 505\d{3}N 019/)).toBeAttached();
});

test('a dragged route point snaps to an aerodrome, and Undo restores it', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPPT', 'EPKA']});
  await showRouteArea(page);
  await dragOnMap(page, EPKA, {lat: EPPC.lat + 0.03, lon: EPPC.lon - 0.03});
  await expect(getButton(page, /^Plan flight, EPPT → EPPC/)).toBeVisible();

  await getButton(page, 'Undo route edit').click();
  await expect(getButton(page, /^Plan flight, EPPT → EPKA/)).toBeVisible();
});

test('a route point dropped on its neighbour is refused and returns', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPPT', 'EPKA']});
  await showRouteArea(page);
  const marker = getButton(page, 'Route point 2, EPKA');
  await dragOnMap(page, EPKA, EPPT);
  await expect(getButton(page, /^Plan flight, EPPT → EPKA/)).toBeVisible();
  const {y} = await getPagePoint(page, EPKA);
  await expect
    .poll(async () => Math.abs((await marker.boundingBox())!.y - y))
    .toBeLessThan(50);
});

test('dragging the handle of a leg inserts a point, which can be removed', async ({
  app,
  page,
}) => {
  await app.open({route: ['EPPT', 'EPKA']});
  await showRouteArea(page);
  await dragOnMap(page, interpolatePosition(EPPT, EPKA, 0.5), OPEN_COUNTRY);
  await expect(getButton(page, 'Route point 3, EPKA')).toBeVisible();

  await getButton(page, /^Route point 2, /).click();
  await getButton(page, 'Remove from route').click();
  await expect(getButton(page, 'Route point 2, EPKA')).toBeVisible();
});

test('a user point is saved, renamed after a restart, and deleted', async ({
  app,
  page,
}) => {
  await app.open();
  await showRouteArea(page);
  await longPressMap(page, OPEN_COUNTRY);
  await getButton(page, 'Save point').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByRole('textbox', {name: 'Name'}).fill('Łąka <&>');
  await getButton(page, 'Save').click();

  await app.restart();
  await getButton(page, 'User point Łąka <&>').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Most');
  await getButton(page, 'Save').click();
  await getButton(page, 'User point Most').click();
  await getButton(page, 'Delete point').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, /^User point/)).toHaveCount(0);
});

test('a hidden zone type stays hidden after a restart, is indicated, and is still in the zone sheet', async ({
  app,
  page,
}) => {
  await app.open();
  await showScenarioZone(page);
  await getButton(page, 'Filters and layers').click();
  await page.getByRole('switch', {name: 'TSA'}).click();

  await app.restart();
  await expect(getButton(page, 'Filters and layers, 1 active')).toBeVisible();
  await doubleTapMap(page, SCENARIO.center);
  await expect(getZoneSheet(page)).toContainText(SCENARIO.designator);
  await getButton(page, 'Close').click();
  await expect(page.getByRole('img', {name: /^EPTS7,/})).toHaveCount(0);
});

test('the map opens offline with its saved airspace', async ({app, page}) => {
  await app.open();
  await showScenarioZone(page);
  await app.network.goOffline();
  await app.restart();

  await expect(
    page.getByText(/Offline\. Showing saved data as of/),
  ).toBeVisible();
  await doubleTapMap(page, SCENARIO.center);
  await expect(getZoneSheet(page)).toContainText(/EPTS7.*up to 3,000 ft/);
});

test('without saved airspace the map says so, and recovers with the server', async ({
  app,
  page,
}) => {
  await app.network.setFaults({status: 503, pathPrefix: '/zones'});
  await app.open();
  await expect(page.getByText(/^Airspace is not shown/)).toBeVisible();
  await centerMapOn(page, SCENARIO.center, 9.3);
  await doubleTapMap(page, SCENARIO.center);
  await expect(getZoneSheet(page)).toContainText('Not checked');

  await app.network.setFaults({});
  // An automatic refresh can remove the button first.
  await page.addLocatorHandler(
    getButton(page, 'Retry'),
    button => button.dispatchEvent('click'),
    {noWaitAfter: true},
  );
  await expect(getZoneSheet(page)).toContainText(SCENARIO.designator);
});
