import { HOUR_MS } from '@swathline/domain/time';
import { describe, expect, test } from 'vitest';
import { createFencedRobot } from '../../../../test/support/fixtures';
import { createSquare } from '../../../../test/support/geometry';
import { getBody } from '../../../../test/support/httpClient';
import { setUpServer } from '../../../../test/support/setUpServer';
import { connectStream } from '../../../../test/support/streamClient';
import { OUTSIDE } from '../../../../test/support/TestRobot';

const server = await setUpServer();
const createInside = (ageS) => ({ ageS });
const createOutside = (ageS) => ({ ...OUTSIDE, ageS });

describe('an old inside fix that arrives between two outside fixes', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(createOutside(60), createInside(600), createOutside(0));
  const expectedTimes = [-600, -60, 0].map((offsetS) => robot.getTime(offsetS));

  test('does not prevent the alarm', async () => {
    expect(await robot.listEvents()).toHaveLength(1);
  });

  test('leaves the status at the newest report', async () => {
    expect((await robot.read('/status')).updatedAt).toBe(expectedTimes[2]);
  });

  test('is listed in time order', async () => {
    expect((await robot.read('/positions')).items.map(({ at }) => at)).toEqual(expectedTimes);
  });
});

test('a late report never changes the live status', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports({ batteryPct: 50 }, { ageS: 60, batteryPct: 90 });
  expect((await robot.read('/status')).batteryPct).toBe(50);
});

test('stores a past breach as cleared', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(
    createInside(60),
    createInside(0),
    createOutside(300),
    createOutside(240),
  );
  expect(await robot.listEvents()).toMatchObject([
    { at: robot.getTime(-240), clearedAt: robot.getTime(0) },
  ]);
});

test('alerts for a past breach', async () => {
  const robot = await createFencedRobot(server);
  const stream = await connectStream(server.url, robot.owner);
  await robot.sendReports(
    createInside(60),
    createInside(0),
    createOutside(300),
    createOutside(240),
  );
  expect(await stream.drainAlerts()).toHaveLength(1);
});

test('pairs a late outside fix with the next stored fix', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(createOutside(0), createOutside(60));
  expect(await robot.listEvents()).toMatchObject([{ at: robot.getTime(0), clearedAt: null }]);
});

test('pairs a late outside fix with the fix that arrives after it', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(
    createInside(180),
    { ageS: 60, fixType: 'none' },
    createOutside(120),
    createOutside(0),
  );
  expect(await robot.listEvents()).toHaveLength(1);
});

test('raises no alarm for a late outside fix between inside fixes', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(createInside(120), createInside(0), createOutside(60));
  expect(await robot.listEvents()).toEqual([]);
});

test.each([
  ['oldest first', [600, 540, 480, 420]],
  ['newest first', [420, 480, 540, 600]],
])('creates one event for a backlog sent %s', async (_, agesS) => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(createOutside(10), createOutside(0), ...agesS.map(createOutside));
  expect(await robot.listEvents()).toMatchObject([{ at: robot.getTime(-540), clearedAt: null }]);
});

test('stores a past fault as cleared', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(
    createInside(0),
    { ageS: 120, faults: ['lift'] },
    { ageS: 60, faults: ['lift'] },
  );
  expect(await robot.listEvents()).toMatchObject([
    { type: 'lift', at: robot.getTime(-120), clearedAt: robot.getTime(0) },
  ]);
});

test('judges a backlog by the geofence that was in force', async () => {
  const robot = await createFencedRobot(server);
  server.clock.advance(HOUR_MS);
  await getBody(robot.putGeofence([createSquare(10)], 1));
  await robot.sendReports(createInside(600), createInside(540));
  expect(await robot.listEvents()).toEqual([]);
});
