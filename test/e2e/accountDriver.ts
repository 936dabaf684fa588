import {expect, type Page} from '@playwright/test';

import type {Backend} from './harness/Backend';

/** Starts on the map. */
export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'More', exact: true}).click();
  await page.getByRole('button', {name: /^Settings/}).click();
}

export async function goBack(page: Page, screenCount = 1): Promise<void> {
  for (let index = 0; index < screenCount; index++) {
    await page.getByRole('button', {name: 'Back', exact: true}).click();
  }
}

/** Starts on the sign-in screen, and ends on the screen that opened it. */
export async function completeSignIn(
  page: Page,
  backend: Backend,
  email: string,
): Promise<void> {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
  const codeField = page.getByRole('textbox', {name: 'Code', exact: true});
  await codeField.fill(await backend.readSignInCode(email));
  await expect(codeField).toBeHidden();
}

/** Starts on the map, and ends in Settings. Returns the new account's address. */
export async function signInFromMap(
  page: Page,
  backend: Backend,
): Promise<string> {
  const email = backend.createEmail();
  await openSettings(page);
  await page.getByRole('button', {name: /^Sign in/}).click();
  await completeSignIn(page, backend, email);
  await expect(page.getByText(email)).toBeVisible();
  return email;
}

export async function openFuel(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Fuel', exact: true}).click();
  await expect(page.getByText(/^\d+ stations/)).toBeVisible();
}

/** Starts on the Fuel screen. Konary has no ICAO code. */
export async function submitFuelReport(
  page: Page,
  note: string,
): Promise<void> {
  await page.getByRole('button', {name: 'Report fuel point'}).click();
  const form = page.getByRole('group', {name: 'Fuel types'});
  await page.getByRole('textbox', {name: 'Aerodrome'}).fill('Konary');
  await page.getByRole('textbox', {name: 'Aerodrome'}).press('Enter');
  await form.getByRole('checkbox', {name: 'Diesel'}).click();
  await page.getByRole('textbox', {name: 'Note (optional)'}).fill(note);
  await page.getByRole('button', {name: /send$/i}).click();
}
