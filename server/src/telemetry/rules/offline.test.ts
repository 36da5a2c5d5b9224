import { MINUTE_MS } from '@swathline/domain/time';
import { expect, test } from 'vitest';
import { createFencedRobot } from '../../../../test/support/fixtures';
import { setUpServer } from '../../../../test/support/setUpServer';
import { INSIDE, OUTSIDE } from '../../../../test/support/TestRobot';

const server = await setUpServer();

async function createReportingRobot() {
  const robot = await createFencedRobot(server);
  await robot.sendReports(INSIDE);
  return robot;
}

test.each([
  [599, 0],
  [600, 1],
  [1800, 1],
])('%i s without telemetry give %i offline events', async (durationS, expectedCount) => {
  const robot = await createReportingRobot();
  await server.runFor(durationS * 1000);
  expect(await robot.listEvents('offline')).toHaveLength(expectedCount);
});

test('reports dated 15 minutes ago keep a robot online', async () => {
  const robot = await createFencedRobot(server);
  for (let minute = 0; minute < 12; minute++) {
    await robot.sendReports({ ageS: 900 });
    await server.runFor(MINUTE_MS);
  }
  expect(await robot.listEvents()).toEqual([]);
});

test('a robot that never reported has no offline event', async () => {
  const robot = await createFencedRobot(server);
  await server.runFor(11 * MINUTE_MS);
  expect(await robot.listEvents()).toEqual([]);
});

test('a removed robot has no offline event', async () => {
  const robot = await createReportingRobot();
  await robot.http.delete(robot.path);
  await server.runFor(11 * MINUTE_MS);
  expect(await robot.listEvents()).toEqual([]);
});

test('the next report clears the event', async () => {
  const robot = await createReportingRobot();
  await server.runFor(11 * MINUTE_MS);
  await robot.sendReports(INSIDE);
  expect(await robot.listEvents()).toMatchObject([
    { type: 'offline', clearedAt: robot.getTime(), active: false },
  ]);
});

test.each([
  ['inside the geofence', 'warning', () => {}],
  ['after an outside fix', 'critical', (robot) => robot.sendReports(OUTSIDE)],
  ['during theft mode', 'critical', (robot) => robot.setTheftMode(true)],
  ['while lifted', 'critical', (robot) => robot.sendReports({ faults: ['lift'] })],
])('going offline %s is %s', async (_, severity, prepareRobot) => {
  const robot = await createReportingRobot();
  await prepareRobot(robot);
  await server.runFor(10 * MINUTE_MS);
  expect(await robot.listEvents('offline')).toMatchObject([{ severity }]);
});

test.each([
  [9, 0],
  [10, 1],
])(
  '%i minutes after a long server outage, a silent robot has %i offline events',
  async (minutes, expectedCount) => {
    const robot = await createReportingRobot();
    server.clock.advance(30 * MINUTE_MS);
    await server.runFor(minutes * MINUTE_MS);
    expect(await robot.listEvents('offline')).toHaveLength(expectedCount);
  },
);
