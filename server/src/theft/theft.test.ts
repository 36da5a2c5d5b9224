import { expect, test } from 'vitest';
import { createRobot, createSupervisor } from '../../../test/support/fixtures';
import { getBody } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

async function createStolenRobot() {
  const robot = await createRobot(server);
  await robot.sendReports({ ageS: 120 }, { ageS: 60 });
  await getBody(robot.setTheftMode(true));
  return robot;
}

test('asks for a report every 10 s', async () => {
  expect(await (await createStolenRobot()).sendReports({})).toMatchObject({
    theftMode: true,
    reportIntervalS: 10,
  });
});

test('stays requested while the robot reports another state', async () => {
  const robot = await createStolenRobot();
  await robot.sendReports({ state: 'idle' });
  expect((await robot.read()).theftMode.confirmedAt).toBeNull();
});

test('is confirmed by the state theft', async () => {
  const robot = await createStolenRobot();
  await robot.sendReports({ state: 'theft' });
  expect((await robot.read()).theftMode.confirmedAt).toBe(robot.getTime());
});

test('raises one event for a repeated report', async () => {
  const robot = await createStolenRobot();
  await getBody(robot.setTheftMode(true));
  expect(await robot.listEvents()).toMatchObject([{ type: 'theft', severity: 'critical' }]);
});

test('starts the trail at the last known position', async () => {
  const robot = await createStolenRobot();
  await robot.sendReports({});
  expect((await robot.read('/theft/trail')).items.map(({ at }) => at)).toEqual([
    robot.getTime(-60),
    robot.getTime(),
  ]);
});

test('bounds a long trail', async () => {
  const robot = await createStolenRobot();
  await getBody(robot.postTelemetry(Array(1000).fill({})));
  expect((await robot.read('/theft/trail')).items.length).toBeLessThanOrEqual(500);
});

test('cannot be ended by a supervisor', async () => {
  const robot = await createStolenRobot();
  expect(
    (await robot.setTheftMode(false, (await createSupervisor(server, robot)).http)).status,
  ).toBe(403);
});

test('returns to a report every 60 s when the owner ends it', async () => {
  const robot = await createStolenRobot();
  await robot.setTheftMode(false);
  expect(await robot.sendReports({ state: 'theft' })).toMatchObject({
    theftMode: false,
    reportIntervalS: 60,
  });
});
