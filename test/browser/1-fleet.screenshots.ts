import { test } from '@playwright/test';
import { OPERATOR, SUPERVISOR } from '../../dev/demo';
import { controlSimulator, expectText, fillField, signIn, tapControl, tapTexts } from './actions';
import { captureScreen, OUTPUT_DIRECTORY } from './capture';
import { SERVER_URL } from './ports';

async function savePdf(page, name) {
  const popup = page.waitForEvent('popup');
  await tapTexts(page, 'PDF report');
  const document = await popup;
  await document.waitForLoadState();
  await document.pdf({ path: `${OUTPUT_DIRECTORY}/${name}.pdf`, preferCSSPageSize: true });
  await document.close();
}

test('fleet and robot tabs', async ({ page }) => {
  await signIn(page, OPERATOR.email);
  await captureScreen(page, 'fleet', 'Apron North');
  await tapTexts(page, 'Apron North');
  await captureScreen(page, 'dashboard', 'Connect via Bluetooth');
  await tapTexts(page, 'Manage robot');
  await captureScreen(page, 'robot-manage', SUPERVISOR.email);
  await tapControl(page, 'Back');
  await tapTexts(page, 'Profiles & Schedule');
  await captureScreen(page, 'schedule', 'Weekly schedule');
  await page.getByLabel(/^Sunday/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule-week', 'Today');
  await tapTexts(page, 'Statistics');
  await captureScreen(page, 'statistics-7-days', 'Area per week');
  await tapTexts(page, '90 days');
  await expectText(page, 'Lost fix');
  await page.getByText(/^Days follow/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'statistics-90-days', 'Lost fix');
  await tapControl(page, 'Back');
  await tapTexts(page, 'Fuel Depot');
  await captureScreen(page, 'dashboard-stale', 'Last seen inside');
});

test('history and exports', async ({ page }) => {
  await signIn(page, SUPERVISOR.email);
  await tapTexts(page, 'Runway East', 'History');
  await tapControl(page, 'Aggregated trace');
  await captureScreen(page, 'history', /^\d+ sessions/);
  await tapTexts(page, /^\d\d:\d\d – \d\d:\d\d$/);
  await tapControl(page, 'Timeline');
  await captureScreen(page, 'history-replay', 'Position');
  await tapTexts(page, 'Export');
  await captureScreen(page, 'history-export', 'PDF report');
  await savePdf(page, 'work-session');
  await tapControl(page, 'Back');
  await tapTexts(page, /^\d+.* – \d+ \w+ \d+$/, 'Last 90 days');
  await captureScreen(page, 'history-range', /^\d\d+ sessions/);
  await tapTexts(page, 'Done', 'Export');
  await savePdf(page, '90-days');
});

test('alarm and theft', async ({ page }) => {
  await signIn(page, OPERATOR.email);
  await controlSimulator('SW-20418', 'leave the geofence');
  await expectText(page, `Mail to ${OPERATOR.email}`);
  await captureScreen(page, 'fleet-alarm', '1 alarm');
  await tapTexts(page, 'Events');
  await captureScreen(page, 'events', 'Active');
  await tapTexts(page, 'Fleet', 'Runway East');
  await captureScreen(page, 'dashboard-alarm', 'Left the geofence');
  await tapTexts(page, 'Left the geofence');
  await captureScreen(page, 'event', 'Acknowledge');
  await tapTexts(page, 'Acknowledge');
  await fillField(page, 'Note (optional)', 'Tower informed. On my way.');
  await tapTexts(page, 'Confirm');
  await captureScreen(page, 'event-acknowledged', /^Acknowledged by/);
  await tapTexts(page, 'Locate the robot');
  await captureScreen(page, 'security', /^Outside by/);
  await tapTexts(page, 'Report theft / locate');
  await captureScreen(page, 'security-confirm', 'Report theft');
  await tapTexts(page, 'Report theft');
  await page.getByTestId('marker-trail-4').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'security-theft', 'Theft mode is on');
});

test('sites and settings', async ({ page }) => {
  await controlSimulator('SW-20391', 'ended');
  await signIn(page, OPERATOR.email);
  await tapTexts(page, 'Taxiway Bravo');
  await captureScreen(page, 'dashboard-unsubscribed', 'Subscription needed');
  await tapTexts(page, 'Subscription needed');
  await captureScreen(page, 'settings-purchases', 'Restore purchases');
  await tapTexts(page, /^Subscribe for/);
  await page.getByText(/^Subscribe for/).waitFor({ state: 'hidden' });
  await page.goto('/sites');
  await captureScreen(page, 'sites', 'Northfield Airport');
  await tapTexts(page, 'Northfield Airport');
  await captureScreen(page, 'site-robots', 'SW-20377');
  await tapTexts(page, 'Mapping sessions');
  await captureScreen(page, 'site-mapping-sessions', 'Apron strip');
  await tapTexts(page, 'Audit log');
  await captureScreen(page, 'site-audit-log', /^#\d+/);
  await tapTexts(page, 'Edit', 'Delete site', 'Delete');
  await captureScreen(page, 'site-edit', 'Archive site');
  await page.goto('/settings');
  await captureScreen(page, 'settings', 'Units');
  await tapTexts(page, 'Notifications');
  await captureScreen(page, 'settings-notifications', 'Low battery');
});

test('offline and error states', async ({ page }) => {
  await signIn(page, SUPERVISOR.email);
  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/stream$/, (socket) => socket.close());
  await page.reload();
  await captureScreen(page, 'fleet-offline', 'Monitoring is unreachable');
  await tapTexts(page, 'Apron North', 'History');
  await captureScreen(page, 'history-error', 'Try again');
});
