import { expect } from '@playwright/test';
import { DEMO_PIN, UNCLAIMED_SERIAL } from '../../dev/demo';
import { SIMULATOR_URL } from './ports';

export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export async function tapTexts(page, ...texts) {
  for (const text of texts) await getText(page, text).click();
}

export function tapControl(page, name) {
  return page.getByLabel(name, { exact: true }).filter({ visible: true }).last().click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name }).fill(text);
}

export function expectText(page, text) {
  return expect(getText(page, text)).toBeVisible();
}

export async function dismissNotices(page) {
  const button = page.getByRole('button', { name: 'Dismiss' }).first();
  while (await button.isVisible()) await button.dispatchEvent('click');
}

export async function requestCode(page, email) {
  await page.goto('/');
  await fillField(page, 'E-mail address', email);
  await tapTexts(page, 'Send code');
  return (await getText(page, /^\d{6} is your/).textContent()).slice(0, 6);
}

export async function signIn(page, email) {
  await fillField(page, 'Sign-in code', await requestCode(page, email));
  await tapTexts(page, 'Sign in');
  await expectText(page, /^\d+ robots? ·/);
}

export async function controlSimulator(panelId, label) {
  const response = await fetch(`${SIMULATOR_URL}/panels/${panelId}/${label}`, { method: 'POST' });
  expect(response.status).toBe(200);
}

export async function fillClaim(page, name) {
  await tapTexts(page, 'Add robot', UNCLAIMED_SERIAL);
  await fillField(page, 'Pairing PIN', DEMO_PIN);
  await fillField(page, 'Display name', name);
}

/** Waits until the simulated robot has driven around the boundary and stopped. */
export async function waitForLap(page) {
  await expect(page.getByLabel(/^To start: \d{2,} m$/)).toBeVisible();
  await expect(page.getByLabel(/^To start: \d(\.\d)? m$/)).toBeVisible({ timeout: 60_000 });
  const labels = [];
  await expect
    .poll(
      async () =>
        labels.push(await page.getByLabel(/^Points:/).getAttribute('aria-label')) &&
        labels.at(-1) === labels.at(-2),
      { intervals: [700] },
    )
    .toBe(true);
}
