import { test } from '@playwright/test';
import { OPERATOR, UNCLAIMED_SERIAL } from '../../dev/demo';
import {
  controlSimulator,
  fillClaim,
  fillField,
  requestCode,
  signIn,
  tapControl,
  tapTexts,
  waitForLap,
} from './actions';
import { captureScreen } from './capture';

const NEWCOMER_EMAIL = 'newcomer@example.com';

async function tapZoneLabel(page, zoneName, offsetY) {
  const { x, y, width } = await page
    .getByTestId(new RegExp(`^marker-label-.*${zoneName}`))
    .last()
    .boundingBox();
  await page.mouse.click(x + width / 2, y + offsetY);
}

test('sign-in and empty states', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'sign-in', 'Send code');
  const code = await requestCode(page, NEWCOMER_EMAIL);
  await fillField(page, 'Sign-in code', code === '000000' ? '111111' : '000000');
  await tapTexts(page, 'Sign in');
  await captureScreen(page, 'sign-in-wrong-code', /^Wrong code/);
  await signIn(page, NEWCOMER_EMAIL);
  await captureScreen(page, 'fleet-empty', /^No robots yet/);
  await tapTexts(page, 'Events');
  await captureScreen(page, 'events-empty', 'No events yet');
  await tapTexts(page, 'Sites');
  await captureScreen(page, 'sites-empty', 'No sites yet');
});

test('pairing and mapping', async ({ page }) => {
  await controlSimulator(UNCLAIMED_SERIAL, 'overshoot');
  await signIn(page, NEWCOMER_EMAIL);
  await fillClaim(page, 'Runway West');
  await captureScreen(page, 'pairing', 'Claim robot');
  await tapTexts(page, 'Claim robot', 'BLE', 'Statistics');
  await captureScreen(page, 'statistics-empty', 'No mowing in this period.');
  await tapTexts(page, 'History');
  await captureScreen(page, 'history-empty', 'No work sessions');
  await tapTexts(page, 'Map');
  await captureScreen(page, 'map-empty', 'No zones yet');
  await tapTexts(page, 'New mapping session');
  await captureScreen(page, 'mapping-no-site', 'Create a site');
  await tapTexts(page, 'Create a site');
  await fillField(page, 'Site code', 'NFD01');
  await fillField(page, 'Site name', 'Northfield Airport');
  await tapTexts(page, 'Create site');
  await captureScreen(page, 'mapping-setup', 'Start recording');
  await tapTexts(page, 'Start recording');
  await page.getByLabel(/^Points: 1[5-9]\d$/).waitFor();
  await captureScreen(page, 'mapping', 'RTK fixed · recording');
  await controlSimulator(UNCLAIMED_SERIAL, 'out of range');
  await captureScreen(page, 'mapping-disconnected', 'Bluetooth disconnected');
  await controlSimulator(UNCLAIMED_SERIAL, 'in range');
  await tapTexts(page, 'Reconnect and resume');
  await waitForLap(page);
  await tapTexts(page, 'Finish');
  await captureScreen(page, 'review', 'Trim the overlap');
  await tapTexts(page, 'Trim the overlap');
  await captureScreen(page, 'review-trimmed', 'The boundary is complete');
  await tapTexts(page, 'Save zone');
  await captureScreen(page, 'review-saved', 'Saved to the cloud');
});

test('map and its editors', async ({ page }) => {
  await signIn(page, OPERATOR.email);
  await tapTexts(page, 'Apron North', 'Map');
  await captureScreen(page, 'map', 'Corridor 1');
  await tapTexts(page, 'Apron strip');
  await captureScreen(page, 'map-zone', 'Mapped by');
  await tapTexts(page, 'Apron strip', 'Add corridor', 'Apron strip', 'Windsock');
  await captureScreen(page, 'map-corridor-start', 'Tap the map along the route');
  await tapZoneLabel(page, 'Apron strip', -16);
  await tapZoneLabel(page, 'Windsock', -8);
  await captureScreen(page, 'map-corridor', 'The corridor is complete');
  await tapTexts(page, 'Save corridor', 'Map parameters');
  await fillField(page, 'Corridor width', '4,0');
  await captureScreen(page, 'parameters-invalid', /^Corridor width must/);
  await controlSimulator('SW-20377', 'change on the robot');
  await captureScreen(page, 'parameters-conflict', 'Conflict');
  await tapControl(page, 'Back');
  await tapTexts(page, 'Security', 'Edit geofence');
  await captureScreen(page, 'geofence', 'Draw an area');
  await tapTexts(page, 'Draw an area');
  for (const [x, y] of [
    [150, 400],
    [300, 330],
    [330, 400],
    [180, 470],
  ])
    await page.getByTestId('map').last().click({ position: { x, y } });
  await captureScreen(page, 'geofence-drawing', '4 corners so far.');
  await tapTexts(page, 'Close the area', 'Save geofence', 'Versions');
  await captureScreen(page, 'geofence-versions', 'In force');
});
