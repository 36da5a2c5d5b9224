import { execFile } from 'node:child_process';
import { expect, test } from 'vitest';
import { createRobot } from '../../../test/support/fixtures';
import { createSquare } from '../../../test/support/geometry';
import { createHttpClient } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

function runAdmin(command) {
  return new Promise((resolve) => {
    const options = { env: { ...process.env, DATABASE_URL: server.databaseUrl } };
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/src/admin/main.ts', ...command.split(' ')],
      options,
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('provision-device prints credentials with which a robot is claimed and reports', async () => {
  const device = JSON.parse((await runAdmin('provision-device --serial sw-1001')).stdout);
  const robot = await createRobot(server, { device });
  await robot.sendReports({});
  expect(await robot.read()).toMatchObject({ serial: 'SW-1001', status: { state: 'mowing' } });
});

test('provision-device refuses a known serial', async () => {
  const { serial } = await server.provisionDevice();
  expect(await runAdmin(`provision-device --serial ${serial}`)).toMatchObject({
    exitCode: 1,
    stderr: `device ${serial} is already provisioned\n`,
  });
});

test('replace-device-token leaves only the new token valid', async () => {
  const { device } = await createRobot(server);
  const { deviceToken } = JSON.parse(
    (await runAdmin(`replace-device-token --serial ${device.serial}`)).stdout,
  );
  const responses = await Promise.all(
    [device.deviceToken, deviceToken].map((token) =>
      createHttpClient(server.url, token).get('/device/map'),
    ),
  );
  expect(responses.map(({ status }) => status)).toEqual([401, 200]);
});

test('grant-entitlement enables the cloud', async () => {
  const robot = await createRobot(server, { isEntitled: false });
  await runAdmin(`grant-entitlement --serial ${robot.device.serial} --expires 2030-01-01`);
  expect(await robot.read()).toMatchObject({
    cloudEnabled: true,
    entitlementExpiresAt: '2030-01-01T00:00:00.000Z',
  });
});

test('verify-audit-log fails once a point has changed, and names its record', async () => {
  const { id } = await (await createRobot(server)).saveZone(createSquare(10));
  expect((await runAdmin('verify-audit-log')).exitCode).toBe(0);
  await server.runSql("update mapping_sessions set points = jsonb_set(points, '{0,0}', '1')");
  expect(await runAdmin('verify-audit-log')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`mapping session ${id}`),
  });
});
