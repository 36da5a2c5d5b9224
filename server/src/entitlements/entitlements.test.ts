import { randomUUID } from 'node:crypto';
import { DEFAULT_PARAMS } from '@swathline/domain/mapping/params';
import { DAY_MS } from '@swathline/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createFakeReceipt } from '../../../test/fakes/fakeBilling';
import { createFencedRobot, createRobot } from '../../../test/support/fixtures';
import { createSquare } from '../../../test/support/geometry';
import { getBody, listAllItems } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';
import { connectStream } from '../../../test/support/streamClient';
import { startTestServer } from '../../../test/support/testServer';
import { sendExpiryNotices } from './notices';

const server = await setUpServer();

function setExpiry(robot, offsetMs) {
  return server.grantEntitlement(robot.device.serial, server.clock.nowMs + offsetMs);
}

async function createExpiredRobot() {
  const robot = await createFencedRobot(server);
  await setExpiry(robot, -DAY_MS);
  return robot;
}

describe('without an entitlement', () => {
  test.each([
    ['the status', (robot) => robot.http.get(`${robot.path}/status`)],
    ['theft mode', (robot) => robot.setTheftMode(true)],
    [
      'a queued parameter change',
      (robot) => robot.http.put(`${robot.path}/params`, DEFAULT_PARAMS),
    ],
  ])('refuses %s', async (_, sendRequest) => {
    expect(await sendRequest(await createExpiredRobot())).toMatchObject({
      status: 403,
      data: { message: 'Subscription needed' },
    });
  });

  test.each([
    ['a mapping session', (robot) => robot.postMappingSession(createSquare(10))],
    [
      'a Bluetooth write',
      (robot) => robot.http.put(`${robot.path}/params`, { ...DEFAULT_PARAMS, appliedVersion: 1 }),
    ],
    [
      "a phone's breach",
      (robot) =>
        robot.http.put(`${robot.path}/events/${randomUUID()}`, {
          at: robot.getTime(),
          clearedAt: null,
          lat: 52,
          lon: 4,
          geofenceVersion: 1,
        }),
    ],
  ])('records %s', async (_, sendRequest) => {
    expect((await sendRequest(await createExpiredRobot())).status).toBe(200);
  });

  test('lists the robot without a status', async () => {
    const robot = await createRobot(server, { isEntitled: false });
    await robot.sendReports({ faults: ['lift'] });
    expect(await listAllItems(robot.http, '/robots')).toMatchObject([
      { cloudEnabled: false, status: null, alarmCount: 0 },
    ]);
  });

  test('sends no alert', async () => {
    const robot = await createExpiredRobot();
    const stream = await connectStream(server.url, robot.owner);
    await robot.sendReports({ faults: ['lift'] });
    expect(await stream.drainAlerts()).toEqual([]);
  });

  test('ends the positions at the expiry', async () => {
    const robot = await createExpiredRobot();
    await robot.sendReports({ ageS: 100_000 }, {});
    expect((await robot.read('/positions')).items).toMatchObject([{ at: robot.getTime(-100_000) }]);
  });

  test('keeps an active theft mode working', async () => {
    const robot = await createRobot(server);
    await robot.setTheftMode(true);
    await setExpiry(robot, -1000);
    await robot.sendReports({ state: 'theft' });
    expect((await robot.read('/status')).state).toBe('theft');
  });
});

test('a renewal reveals the events of the lapse', async () => {
  const robot = await createExpiredRobot();
  await robot.sendReports({ faults: ['lift'] });
  expect(await robot.listEvents()).toEqual([]);
  await setExpiry(robot, DAY_MS);
  expect(await robot.listEvents()).toHaveLength(1);
});

test.each([
  [8, []],
  [7, ['Cloud monitoring for Apron North ends soon']],
  [0, ['Alerts for Apron North have stopped']],
])('%i days before the expiry, queues the notices %j once', async (dayCount, expectedSubjects) => {
  const robot = await createRobot(server);
  await setExpiry(robot, dayCount * DAY_MS);
  await Promise.all([sendExpiryNotices(server.context), sendExpiryNotices(server.context)]);
  const jobs = await server.runSql("select data from pgboss.job where data ->> 'userId' = $1", [
    robot.owner.id,
  ]);
  expect(jobs.map(({ data }) => data.subject)).toEqual(expectedSubjects);
});

describe('purchases', () => {
  const createReceipt = () => createFakeReceipt(randomUUID(), server.clock.nowMs + DAY_MS);
  const redeemReceipt = (robot, receipt) => robot.http.post(`${robot.path}/purchases`, { receipt });

  test('a restored purchase does not extend the entitlement', async () => {
    const robot = await createRobot(server, { isEntitled: false });
    const receipt = createReceipt();
    await redeemReceipt(robot, receipt);
    await redeemReceipt(robot, receipt);
    expect(await listAllItems(robot.http, '/entitlements')).toMatchObject([
      { active: true, expiresAt: robot.getTime(86_400) },
    ]);
  });

  test('a purchase counts for one robot only', async () => {
    const receipt = createReceipt();
    await getBody(redeemReceipt(await createRobot(server), receipt));
    expect((await redeemReceipt(await createRobot(server), receipt)).data.code).toBe(
      'purchaseUsed',
    );
  });

  test('a receipt that the store does not confirm is refused', async () => {
    expect((await redeemReceipt(await createRobot(server), 'invented')).data.code).toBe(
      'invalidReceipt',
    );
  });

  test('a server without a verifier refuses every receipt', async () => {
    const plainServer = await startTestServer({ purchaseVerifier: undefined });
    onTestFinished(() => plainServer.stop());
    expect((await redeemReceipt(await createRobot(plainServer), createReceipt())).data.code).toBe(
      'purchasesDisabled',
    );
  });
});
