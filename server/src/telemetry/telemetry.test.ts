import { expect, test } from 'vitest';
import { createFencedRobot, createRobot } from '../../../test/support/fixtures';
import { toPosition } from '../../../test/support/geometry';
import { getBody, listAllItems } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';
import { INSIDE, OUTSIDE } from '../../../test/support/TestRobot';
import { replaceDeviceToken } from '../admin/devices';
import { computeSha256 } from '../auth/secrets';
import { createBatchedIngest } from './batch';

const server = await setUpServer();

test('a report without a fix updates the battery and keeps the last position with its time', async () => {
  const robot = await createRobot(server);
  await robot.sendReports({ ...INSIDE, ageS: 60 }, { lat: 0, lon: 0, batteryPct: 41 });
  const [lat, lon] = toPosition(INSIDE.xy);
  expect(await robot.read('/status')).toMatchObject({
    lat,
    lon,
    positionAt: robot.getTime(-60),
    batteryPct: 41,
    fixType: 'none',
  });
});

test('raises fault alarms at the same position and without a fix', async () => {
  const robot = await createRobot(server);
  await robot.sendReports(
    { ageS: 20 },
    { ageS: 10, faults: ['lift'] },
    { fixType: 'none', faults: ['tilt'] },
  );
  expect(await robot.listEvents()).toMatchObject([
    { type: 'tilt', severity: 'warning' },
    { type: 'lift', severity: 'critical' },
  ]);
});

test('keeps one event while a fault lasts', async () => {
  const robot = await createRobot(server);
  await robot.sendReports({ ageS: 20, faults: ['blade'] }, { ageS: 10, faults: ['blade'] }, {});
  expect(await robot.listEvents()).toMatchObject([
    { at: robot.getTime(-20), clearedAt: robot.getTime() },
  ]);
});

test('a report dated ten years ahead does not block later ones', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports({ at: '2036-10-27T10:00:00Z' }, OUTSIDE, OUTSIDE);
  expect(await robot.read()).toMatchObject({
    alarmCount: 1,
    status: { lon: toPosition(OUTSIDE.xy)[1] },
  });
});

test('keeps the device time beside the corrected time', async () => {
  const robot = await createRobot(server);
  await robot.postTelemetry([{ at: '1980-01-06T00:00:00Z' }], { sentAt: '1980-01-06T00:00:30Z' });
  expect(
    await server.runSql('select at, device_at from telemetry_reports where robot_id = $1', [
      robot.id,
    ]),
  ).toEqual([{ at: new Date(robot.getTime(-30)), device_at: '1980-01-06T00:00:00Z' }]);
});

test('refuses a replaced token at once, and stores nothing from it', async () => {
  const robot = await createRobot(server);
  await robot.sendReports({});
  await replaceDeviceToken(server.database, robot.device.serial);
  expect((await robot.postTelemetry([{}])).status).toBe(401);
  expect((await robot.read('/positions')).items).toHaveLength(1);
});

test('pages through positions that share one time', async () => {
  const robot = await createRobot(server);
  for (let index = 0; index < 3; index++) await getBody(robot.postTelemetry(Array(700).fill({})));
  expect(await listAllItems(robot.http, `${robot.path}/positions`)).toHaveLength(2100);
});

test('an upload that the database rejects fails alone in its batch', async () => {
  const robot = await createRobot(server);
  const [{ device_id: deviceId }] = await server.runSql(
    'select device_id from robots where id = $1',
    [robot.id],
  );
  const ingestUpload = createBatchedIngest(server.context);
  const results = await Promise.allSettled(
    [80, null, 79].map((batteryPct) =>
      ingestUpload({
        deviceId,
        tokenHash: computeSha256(robot.device.deviceToken),
        receivedAt: server.clock.getNow(),
        body: { sentAt: robot.getTime(), reports: [robot.createReport({ batteryPct })] },
      }),
    ),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});
