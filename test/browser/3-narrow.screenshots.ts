import { test } from '@playwright/test';
import { OPERATOR } from '../../dev/demo';
import { fillField, signIn, tapControl, tapTexts, waitForLap } from './actions';
import { captureLargeText } from './capture';

const LONG_NAME =
  'Apron North between the de-icing pad, the cargo stands and the old fire stations';

test.use({ viewport: { width: 360, height: 740 } });

test('360 pt with an 80-character name and large text', async ({ page }) => {
  await signIn(page, OPERATOR.email);
  await tapTexts(page, 'Apron North', 'Manage robot', 'Name');
  await fillField(page, 'Display name', LONG_NAME);
  await tapTexts(page, 'Save');
  await captureLargeText(page, 'robot-manage', LONG_NAME);
  await tapControl(page, 'Back');
  await captureLargeText(page, 'dashboard', 'Firmware');
  for (const [tab, expectedText] of [
    ['Profiles & Schedule', 'Today'],
    ['History', 'Export'],
    ['Statistics', 'Area per week'],
    ['Security', 'Theft mode'],
    ['Map', 'Add corridor'],
  ]) {
    await tapTexts(page, tab);
    await captureLargeText(page, tab.split(' ')[0].toLowerCase(), expectedText);
  }
  await tapTexts(page, 'New mapping session');
  await captureLargeText(page, 'mapping-setup', 'The robot is in range');
  await tapTexts(page, 'Start recording');
  await waitForLap(page);
  await captureLargeText(page, 'mapping', 'Finish');
  await tapTexts(page, 'Finish');
  await captureLargeText(page, 'review', 'Save zone');
  for (const [name, path, expectedText] of [
    ['fleet', '/', LONG_NAME],
    ['events', '/events', /Critical/],
    ['sites', '/sites', 'NFD01'],
    ['settings', '/settings/notifications', 'Low battery'],
  ]) {
    await page.goto(path);
    await captureLargeText(page, name, expectedText);
  }
});
