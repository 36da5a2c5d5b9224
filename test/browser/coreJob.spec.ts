import { expect } from '@playwright/test';
import { UNCLAIMED_SERIAL } from '../../dev/demo';
import {
  dismissNotices,
  expectText,
  fillClaim,
  fillField,
  signIn,
  tapTexts,
  waitForLap,
} from './actions';
import { test } from './fixtures';
import { SIMULATOR_URL } from './ports';

test('a new user maps a zone, receives its geofence alarm and follows a theft', async ({
  page,
  context,
}) => {
  await test.step('pair the robot in range', async () => {
    await signIn(page, 'newcomer@example.com');
    await fillClaim(page, 'Runway West');
    await tapTexts(page, 'Claim robot');
    await expectText(page, 'BLE');
  });

  await test.step('create a site and record a boundary', async () => {
    await tapTexts(page, 'Runway West', 'Map', 'New mapping session', 'Create a site');
    await fillField(page, 'Site code', 'wst01');
    await fillField(page, 'Site name', 'West field');
    await tapTexts(page, 'Create site', 'Start recording');
    await waitForLap(page);
    await tapTexts(page, 'Finish', 'Save zone');
    await expectText(page, 'Saved to the robot');
    await expectText(page, 'Recorded in the audit log of WST01.');
    await tapTexts(page, 'Done');
  });

  await test.step('send the robot outside and open the push', async () => {
    const simulator = await context.newPage();
    await simulator.goto(SIMULATOR_URL);
    await simulator.getByLabel(UNCLAIMED_SERIAL).getByText('leave the geofence').click();
    await page.bringToFront();
    await tapTexts(page, 'Swathline push', 'Left the geofence');
    await expectText(page, 'Critical');
  });

  await test.step('report the theft and watch the trail grow', async () => {
    await tapTexts(page, 'Locate the robot', 'Report theft / locate', 'Report theft');
    await expectText(page, 'Theft mode is on');
    await dismissNotices(page);
    await expect(page.getByTestId('marker-trail-3')).toBeVisible();
  });
});
