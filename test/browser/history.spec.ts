import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { SUPERVISOR } from '../../dev/demo';
import { expectText, signIn, tapControl, tapTexts } from './actions';
import { test } from './fixtures';

test.beforeEach(({ page }) => signIn(page, SUPERVISOR.email));

test('plays a seeded work session', async ({ page }) => {
  await tapTexts(page, 'Apron North', 'History', /^\d\d:\d\d – \d\d:\d\d$/);
  const position = page.getByLabel(/^Position: \d/);
  const startPosition = await position.textContent();
  await tapControl(page, 'Play');
  await expect(position).not.toHaveText(startPosition);
});

test('downloads the CSV export', async ({ page }) => {
  const download = page.waitForEvent('download');
  await tapTexts(page, 'Apron North', 'History', 'Export', 'CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '"NFD01","SW-20377","Apron North"',
  );
});

test('draws the statistics of 90 days', async ({ page }) => {
  await tapTexts(page, 'Apron North', 'Statistics', '90 days');
  await expect(page.getByLabel(/^Alarms per type: .*Lost fix \d/).first()).toBeVisible();
});

test('returns to Fleet from a reloaded screen', async ({ page }) => {
  await tapTexts(page, 'Apron North', 'Profiles & Schedule');
  await expectText(page, 'Configuration is read-only');
  await page.reload();
  await tapControl(page, 'Back');
  await expectText(page, 'Add robot');
});
