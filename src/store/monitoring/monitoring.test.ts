import { expect, test } from 'vitest';
import { createFencedRobot } from '../../../test/support/fixtures';
import { connectRobot, startServices, startSyncedPhone } from '../../../test/support/headlessApp';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();
const BREACH_PATH = '110,50 111,50';

async function startConnectedPhone(robotOptions) {
  const robot = await createFencedRobot(server, robotOptions);
  const app = await startSyncedPhone(server, robot);
  await connectRobot(app.services, robot);
  return { ...app, robot };
}

/** Returns the notifications that came before a test alert. */
async function drainNotifications(robot, phone) {
  await robot.http.post('/test-alert', {});
  await expect.poll(() => phone.notifications.at(-1)?.title).toBe('Swathline test alert');
  return phone.notifications.slice(0, -1);
}

test('alarms over Bluetooth without a network or a subscription', async () => {
  const { phone, mower } = await startConnectedPhone({ isEntitled: false });
  phone.setOnline(false);
  mower.drivePath(BREACH_PATH);
  await expect
    .poll(() => phone.notifications)
    .toMatchObject([{ title: 'Apron North: Left the geofence', severity: 'critical' }]);
});

test('sees no breach in single outside fixes', async () => {
  const { services, mower } = await startConnectedPhone();
  mower.drivePath('110,50 50,50 110,50');
  expect(services.breachMonitor.store.getState().openBreach).toBeNull();
});

test('uploads a breach later, ended at its last fix before the disconnect', async () => {
  const { robot, phone, mower } = await startConnectedPhone();
  phone.setOnline(false);
  mower.drivePath(BREACH_PATH);
  server.clock.advance(20_000);
  mower.drivePath('120,50');
  server.clock.advance(600_000);
  mower.peripheral.setInRange(false);
  phone.setOnline(true);
  await expect
    .poll(() => robot.listEvents())
    .toMatchObject([{ at: robot.getTime(-620), clearedAt: robot.getTime(-600) }]);
});

test("uploads a breach when the phone's storage is full", async () => {
  const { robot, phone, mower } = await startConnectedPhone();
  phone.adapters.storage.beforeWrite = (key) => {
    if (!key.startsWith('cache')) throw new Error('disk full');
  };
  mower.drivePath(BREACH_PATH);
  await expect.poll(() => robot.listEvents()).toHaveLength(1);
});

test('ends a breach that was open when the app stopped', async () => {
  const { robot, phone, mower } = await startConnectedPhone();
  mower.drivePath(BREACH_PATH);
  await expect.poll(() => robot.listEvents()).toMatchObject([{ clearedAt: null }]);
  await startServices({
    ...phone.adapters,
    storage: createMemoryStorage(phone.adapters.storage.values),
  });
  await expect.poll(() => robot.listEvents()).toMatchObject([{ clearedAt: robot.getTime() }]);
});

test("does not repeat its own alarm when the server's alert follows", async () => {
  const { robot, phone, mower } = await startConnectedPhone();
  mower.drivePath(BREACH_PATH);
  await expect.poll(() => robot.listEvents()).toHaveLength(1);
  expect(await drainNotifications(robot, phone)).toHaveLength(1);
});

test('shows an alert that it missed while offline', async () => {
  const { robot, phone } = await startConnectedPhone();
  phone.setOnline(false);
  await robot.sendReports({ faults: ['lift'] });
  phone.setOnline(true);
  await expect
    .poll(() => phone.notifications)
    .toMatchObject([{ title: 'Apron North: Lifted off the ground' }]);
});

test('drops a repeated alert after a restart', async () => {
  const { phone, services } = await startConnectedPhone();
  const alert = { id: 'alert', eventId: 'event', severity: 'warning', title: 'Tilted', body: '' };
  await services.alertReceiver.showAlert(alert);
  services.stop();
  await (await startServices(phone.adapters)).alertReceiver.showAlert(alert);
  expect(phone.notifications).toEqual([alert]);
});
