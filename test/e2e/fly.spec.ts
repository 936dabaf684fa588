import type {Locator, Page} from '@playwright/test';

import {getDistanceNm} from '@/domain/geo';

import type {SimulatorSettings} from '../../dev/preview/simulatorSettings';
import {getAerodrome} from '../../dev/sampleData/aerodromes';
import {getButton} from './buttons';
import {expect, SCENARIO, test} from './fixtures';
import {getMap, getMapCamera} from './mapDriver';

const ROUTE = [SCENARIO.departure, SCENARIO.destination, 'EPKP', 'EPNT'];
/** The aircraft moves only on `advanceFlight`, at 2 NM a minute. */
const PAUSED_QUERY = 'rate=0&speed=120';
const SECONDS_PER_NM = 30;
/** The 20 s timeout of the signal, and time for a slow machine. */
const NO_GPS_TIMEOUT_MS = 60_000;

function configureSimulator(
  page: Page,
  settings: Partial<SimulatorSettings>,
): Promise<void> {
  return page.evaluate(
    changes => window.flightSimulator.configure(changes),
    settings,
  );
}

function advanceFlight(page: Page, distanceNm: number): Promise<void> {
  return page.evaluate(
    seconds => window.flightSimulator.advance(seconds),
    Math.round(distanceNm * SECONDS_PER_NM),
  );
}

function getField(page: Page, name: string | RegExp): Locator {
  return page.getByRole('group', {name, exact: true});
}

async function expectNextPoint(page: Page, label: string): Promise<void> {
  await expect(getButton(page, `Next point: ${label}`)).toBeVisible();
}

async function waitForFix(page: Page): Promise<void> {
  await expect(getField(page, 'GS: 120 kt')).toBeVisible();
}

function getTrackPointCount(page: Page): Promise<number> {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem('user\\flownTrack')!).value.length,
  );
}

test('acceptance 11: with location denied, Fly mode says "Location off" and links to Settings', async ({
  app,
  page,
}) => {
  await app.open({query: `location=denied&${PAUSED_QUERY}`});
  await page.getByRole('radio', {name: 'Fly'}).click();

  await expect(
    page.getByText('Location off – enable in Settings'),
  ).toBeVisible();
  await page.getByRole('link', {name: 'Settings'}).click();
  await expect(page.locator('body')).toHaveAttribute(
    'data-system-settings-opened',
    'true',
  );

  await configureSimulator(page, {location: 'granted'});
  await waitForFix(page);
  await expect(page.getByText('Location off')).toBeHidden();
});

test('a whole flight with a zone alert, a wide turn, an outage, an off-course stretch and a restart', async ({
  app,
  page,
}) => {
  test.slow();
  const firstLegNm = getDistanceNm(
    getAerodrome(ROUTE[0]),
    getAerodrome(ROUTE[1]),
  );

  await test.step('departure', async () => {
    await app.open({route: ROUTE, query: PAUSED_QUERY});
    await page.getByRole('radio', {name: 'Fly'}).click();
    await waitForFix(page);
    await expectNextPoint(page, 'EPKA');
    await expect(page.getByText('Auxiliary aid only.')).toBeVisible();
    await expect(getField(page, 'GPS ALT: 2,000 ft')).toBeVisible();
    await expect(getField(page, /^FIS \S+: 1\d\d\.\d{3}$/)).toBeVisible();
    await expect(getField(page, /^TO EPNT: 1:\d\d h$/)).toBeVisible();
    await expect(page.locator('body')).toHaveAttribute(
      'data-keep-awake',
      'true',
    );
  });

  await test.step('the reserved zone is announced, listed and acknowledged', async () => {
    await advanceFlight(page, 13);
    const alert = page.getByRole('alert').filter({hasText: /EPTS7 in \d min/});
    await expect(alert).toContainText('GND–3,000 ft');
    await getButton(page, 'Zones within 5 NM').click();
    await expect(page.getByRole('dialog')).toContainText(
      /EPTS7.*\d\.\d NM away/,
    );
    await getButton(page, 'Close').click();
    await getButton(page, 'Acknowledge EPTS7').click();
    await expect(alert).toBeHidden();
  });

  await test.step('a wide turn misses the 1 NM radius and advances abeam', async () => {
    await configureSimulator(page, {drift: -1.6, turnRate: 1});
    await advanceFlight(page, firstLegNm - 13);
    await expect(getField(page, 'OFF COURSE: 1.6 L')).toBeVisible();
    await expectNextPoint(page, 'EPKA');
    await advanceFlight(page, 1.5);
    await expectNextPoint(page, 'EPKP');
  });

  await test.step('off course', async () => {
    await configureSimulator(page, {drift: 3, turnRate: 3});
    await advanceFlight(page, 16);
    await expect(page.getByText('Off course: 3.0 NM right')).toBeVisible();
    await configureSimulator(page, {drift: 0});
    await advanceFlight(page, 10);
    await expect(getField(page, 'OFF COURSE: 0.0')).toBeVisible();
    await expect(page.getByText('Off course:')).toBeHidden();
  });

  await test.step('GPS outage', async () => {
    await configureSimulator(page, {location: 'no-signal'});
    await advanceFlight(page, 4);
    await expect(page.getByText('No GPS', {exact: true})).toBeVisible({
      timeout: NO_GPS_TIMEOUT_MS,
    });
    await expect(getField(page, 'GS: not available')).toBeVisible();
    await configureSimulator(page, {location: 'granted'});
    await waitForFix(page);
  });

  await test.step('restart without a network', async () => {
    const trackPointCount = await getTrackPointCount(page);
    await app.network.goOffline();
    await app.restart();
    await expectNextPoint(page, 'EPKP');
    await waitForFix(page);
    await expect(getField(page, /^FIS \S+: 1\d\d\.\d{3}$/)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(trackPointCount).toBeGreaterThan(300);
    expect(await getTrackPointCount(page)).toBe(trackPointCount);
  });

  await test.step('landing', async () => {
    await advanceFlight(page, 75);
    await expectNextPoint(page, 'EPNT');
    await expect(getField(page, 'GS: 0 kt')).toBeVisible();
    await expect(getField(page, 'DIST: 0.0 NM')).toBeVisible();
    await page.getByRole('radio', {name: 'Plan'}).click();
    await expect(page.locator('body')).toHaveAttribute(
      'data-keep-awake',
      'false',
    );
    expect(await page.evaluate(() => window.flightSimulator.isWatching())).toBe(
      false,
    );
    await expect(getButton(page, 'Route point 4, EPNT')).toBeVisible();
  });
});

test('the pilot steps through the route, goes direct and returns to the plan', async ({
  app,
  page,
}) => {
  await app.open({route: ROUTE, settings: {mode: 'FLY'}, query: PAUSED_QUERY});
  await waitForFix(page);
  await advanceFlight(page, 8);

  await getButton(page, 'Next point: EPKA').click();
  await getButton(page, 'Next point').click();
  await expectNextPoint(page, 'EPKP');
  await getButton(page, 'Previous point').click();
  await expectNextPoint(page, 'EPKA');

  await getButton(page, 'Direct to EPKP').click();
  await expect(page.getByText('DIRECT TO', {exact: true})).toBeVisible();
  await expect(getField(page, 'OFF COURSE: 0.0')).toBeVisible();
  await getButton(page, 'Next point: EPKP').click();
  await expect(page.getByRole('listitem')).toHaveText([/^EPKP/, /^EPNT/]);

  await getButton(page, 'Back to planned route').click();
  await expectNextPoint(page, 'EPKA');
});

test('panning stops following, and one button resumes it', async ({
  app,
  page,
}) => {
  await app.open({route: ROUTE, settings: {mode: 'FLY'}, query: PAUSED_QUERY});
  await waitForFix(page);
  const getDistanceFromStartNm = async (): Promise<number> =>
    getDistanceNm((await getMapCamera(page)).center, getAerodrome(ROUTE[0]));

  await getMap(page).dragTo(getMap(page), {
    sourcePosition: {x: 100, y: 250},
    targetPosition: {x: 150, y: 250},
    steps: 10,
  });
  await expect(getButton(page, 'Follow aircraft')).toBeVisible();
  await advanceFlight(page, 35);
  await expect(getField(page, /^DIST: 1\d\.\d NM$/)).toBeVisible();
  expect(await getDistanceFromStartNm()).toBeLessThan(25);

  await getButton(page, 'Follow aircraft').click();
  await expect.poll(getDistanceFromStartNm).toBeGreaterThan(30);

  await getButton(page, /^North up/).click();
  await expect
    .poll(async () => (await getMapCamera(page)).headingDeg)
    .toBeCloseTo(127, -1);
});
