import type {Page} from '@playwright/test';

import type {ActivationsResponse} from '@/generated';

import {expect, SCENARIO, test} from './fixtures';
import {API_URL} from './harness/settings';

// Other specs prove offline behaviour with these controls, so they must really cut the connection.

function fetchHealthStatus(page: Page): Promise<number | 'failed'> {
  return page.evaluate(
    url =>
      fetch(url).then(
        response => response.status,
        () => 'failed' as const,
      ),
    `${API_URL}/health`,
  );
}

function isAmended({plan}: ActivationsResponse): boolean {
  return (plan?.activations ?? []).some(
    ({designator, upperFt}) =>
      designator === SCENARIO.designator && upperFt === 9500,
  );
}

test('offline mode cuts the API and lasts through a restart', async ({
  app,
  page,
}) => {
  await app.open();
  await app.network.goOffline();
  await app.restart();

  expect(await fetchHealthStatus(page)).toBe('failed');
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  await app.network.goOnline();

  expect(await fetchHealthStatus(page)).toBe(200);
  await expect.poll(() => page.evaluate(() => navigator.onLine)).toBe(true);
});

test('a fault affects one installation only', async ({app, secondApp}) => {
  await app.open();
  await secondApp.open();
  await app.network.setFaults({status: 503});

  expect(await fetchHealthStatus(app.page)).toBe(503);
  expect(await fetchHealthStatus(secondApp.page)).toBe(200);
});

test('a dropped response still reaches the server', async ({
  app,
  backend,
  page,
}) => {
  const email = backend.createEmail();
  await app.open();
  await app.network.dropNextResponse('/auth/code');

  const outcome = await page.evaluate(
    ([url, body]) =>
      fetch(url, {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body,
      }).then(
        () => 'answered',
        () => 'failed',
      ),
    [`${API_URL}/auth/code`, JSON.stringify({email, language: 'pl'})],
  );

  expect(outcome).toBe('failed');
  expect(await backend.readSignInCode(email)).toMatch(/^\d{6}$/);
});

test('a published UUP reaches the app after an offline restart', async ({
  app,
  backend,
  page,
}) => {
  await app.open();
  await app.network.goOffline();
  await app.restart();
  const firstPlanResponse = page.waitForResponse('**/activations?plan=UUP');
  await app.network.goOnline();
  await firstPlanResponse;

  const amendedPlanResponse = page.waitForResponse(
    async response =>
      response.url().endsWith('plan=UUP') && isAmended(await response.json()),
  );
  await backend.publishUup();

  expect((await amendedPlanResponse).ok()).toBe(true);
});
