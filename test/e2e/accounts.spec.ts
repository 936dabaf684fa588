import {randomUUID} from 'node:crypto';

import {
  completeSignIn,
  goBack,
  openFuel,
  openSettings,
  signInFromMap,
  submitFuelReport,
} from './accountDriver';
import {expect, test} from './fixtures';

test('acceptance 12: a fuel point is pending for its submitter only, until it is approved', async ({
  app,
  page,
  secondApp,
  backend,
}) => {
  test.slow();
  const note = `Ask at the hangar ${randomUUID()}`;
  const otherPage = secondApp.page;
  await app.open();
  await signInFromMap(page, backend);
  await goBack(page, 2);
  await openFuel(page);
  await submitFuelReport(page, note);
  await expect(page.getByText('Sent. Thank you!')).toBeVisible();
  await page.getByRole('button', {name: 'Done'}).click();
  await expect(page.getByRole('button', {name: note})).toContainText('Pending');

  await secondApp.open();
  await signInFromMap(otherPage, backend);
  await goBack(otherPage, 2);
  await openFuel(otherPage);
  await otherPage.getByRole('checkbox', {name: 'Pilot-reported'}).click();
  await expect(
    otherPage.getByRole('button', {name: /^EPPC.*Pilot-reported/}),
  ).toBeVisible();
  await expect(otherPage.getByText(note)).toBeHidden();

  await backend.runSql(
    "UPDATE fuel_stations SET status = 'APPROVED' WHERE note = $1",
    [note],
  );
  await expect(otherPage.getByRole('button', {name: note})).toContainText(
    'Konary',
  );
  await expect(page.getByText('Pending', {exact: true})).toBeHidden();
  await backend.runSql('DELETE FROM fuel_stations WHERE note = $1', [note]);
});

test('continues a report after sign-in, and hides it after sign-out', async ({
  app,
  page,
  backend,
}) => {
  const note = randomUUID();
  await app.open();
  await openFuel(page);
  await submitFuelReport(page, note);
  await completeSignIn(page, backend, backend.createEmail());
  await page.getByRole('button', {name: 'Done'}).click();
  await expect(page.getByRole('button', {name: note})).toContainText('Pending');

  await goBack(page);
  await openSettings(page);
  await page.getByRole('button', {name: 'Sign out', exact: true}).click();
  await page.getByRole('button', {name: 'Yes, sign out'}).click();
  await goBack(page, 2);
  await openFuel(page);

  await expect(page.getByText(note)).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    note,
  );
});

test('keeps the form when sign-in is abandoned, and asks before discarding it', async ({
  app,
  page,
}) => {
  await app.open();
  await openFuel(page);
  await submitFuelReport(page, 'Cash only');
  await expect(page.getByRole('textbox', {name: 'Email'})).toBeVisible();
  await goBack(page);
  await expect(
    page.getByRole('textbox', {name: 'Note (optional)'}),
  ).toHaveValue('Cash only');

  await goBack(page);
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('delivers 20 offline reports exactly once through a restart, 503, 401 and a lost response', async ({
  app,
  page,
  backend,
}) => {
  test.slow();
  const notes = Array.from({length: 20}, (_, index) => `Report ${index + 10}`);
  await app.open();
  const email = await signInFromMap(page, backend);
  await goBack(page, 2);
  await openFuel(page);
  await app.network.goOffline();
  for (const note of notes) {
    await submitFuelReport(page, note);
    await expect(page.getByRole('heading', {name: 'Queued'})).toBeVisible();
    await page.getByRole('button', {name: 'Done'}).click();
  }

  await app.restart();
  await openSettings(page);
  await page.getByRole('button', {name: /^Outbox.*20 queued/}).click();
  await app.network.setFaults({status: 503, pathPrefix: '/fuel-reports'});
  const refusedResponse = page.waitForResponse(
    response => response.status() === 503,
  );
  await app.network.goOnline();
  await refusedResponse;
  await expect(page.getByText('Queued', {exact: true})).toHaveCount(20);

  await app.network.setFaults({status: 401, pathPrefix: '/fuel-reports'});
  await expect(page.getByRole('textbox', {name: 'Email'})).toHaveValue(email, {
    timeout: 60_000,
  });
  await app.network.setFaults({delayMs: 100, pathPrefix: '/fuel-reports'});
  await app.network.dropNextResponse('/fuel-reports');
  // The server allows one code for an address in 30 s.
  await backend.runSql(
    "DELETE FROM rate_limits WHERE resets_at < now() + interval '30 s'",
  );
  await completeSignIn(page, backend, email);

  await expect(page.getByText('Nothing is queued')).toBeVisible({
    timeout: 60_000,
  });
  const rows = await backend.runSql<{note: string}>(
    'SELECT note FROM pending_fuel_reports WHERE reporter_email = $1 ORDER BY note',
    [email],
  );
  expect(rows.map(row => row.note)).toEqual(notes);
});

test('deletes the account after confirmation', async ({app, page, backend}) => {
  await app.open();
  const email = await signInFromMap(page, backend);
  await page.getByRole('button', {name: 'Delete account'}).click();
  await page.getByRole('button', {name: 'Delete for good'}).click();

  await expect(page.getByRole('button', {name: /^Sign in/})).toBeVisible();
  expect(
    await backend.runSql('SELECT id FROM users WHERE email = $1', [email]),
  ).toEqual([]);
});

test('sends feedback without an account', async ({app, page, backend}) => {
  const text = `Zażółć 'gęślą' <jaźń> ${randomUUID()}`;
  await app.open();
  await openSettings(page);
  await page.getByRole('button', {name: 'Feedback'}).click();
  await page.getByRole('radio', {name: 'Bug'}).click();
  await page.getByRole('textbox', {name: 'Message'}).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();

  await expect(page.getByText('Sent. Thank you!')).toBeVisible();
  expect(
    await backend.runSql('SELECT kind FROM new_feedback WHERE text = $1', [
      text,
    ]),
  ).toEqual([{kind: 'BUG'}]);
});
