import { HOUR_MS } from '@swathline/domain/time';
import * as fc from 'fast-check';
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

test('raises each fault of a backlog that arrives in several requests', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(
    createInside(0),
    { ageS: 3600, faults: ['lift'] },
    createInside(3540),
    { ageS: 1800, faults: ['lift'] },
    createInside(1740),
  );
  expect((await robot.listEvents()).map(({ clearedAt }) => clearedAt)).toEqual([
    robot.getTime(-1740),
    robot.getTime(-3540),
  ]);
});

test('a late inside fix ends a breach, so that the next exit alarms again', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(
    createOutside(400),
    createOutside(390),
    createInside(200),
    createInside(260),
    createOutside(20),
    createOutside(10),
  );
  expect(await robot.listEvents()).toHaveLength(2);
});

test('keeps an event with the alarm that it announced when a backlog reveals an earlier one', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports({ faults: ['lift'] });
  const [{ id }] = await robot.listEvents();
  await robot.sendReports({ ageS: 600, faults: ['lift'] }, createInside(540));
  expect(await robot.listEvents()).toMatchObject([
    { id, at: robot.getTime(0), clearedAt: null },
    { at: robot.getTime(-600), clearedAt: robot.getTime(-540) },
  ]);
});

test('misses no alarm in any arrival order', async () => {
  const anyReports = fc
    .array(
      fc.record({
        xy: fc.constantFrom([50, 50], OUTSIDE.xy),
        faults: fc.constantFrom([], ['tilt']),
      }),
      { minLength: 12, maxLength: 12 },
    )
    .map((reports) => reports.map((report, index) => ({ ...report, ageS: 60 * (12 - index) })));
  const anyOrders = anyReports.chain((reports) =>
    fc.tuple(fc.constant(reports), fc.shuffledSubarray(reports, { minLength: 12 })),
  );
  await fc.assert(
    fc.asyncProperty(anyOrders, async ([orderedReports, shuffledReports]) => {
      const [ordered, shuffled] = await Promise.all([
        createFencedRobot(server),
        createFencedRobot(server),
      ]);
      await Promise.all([
        ordered.sendReports(...orderedReports),
        shuffled.sendReports(...shuffledReports),
      ]);
      const [expectedEvents, events] = [await ordered.listEvents(), await shuffled.listEvents()];
      const coveringEvents = events.filter(({ type, at, clearedAt }) =>
        expectedEvents.some(
          (expected) =>
            expected.type === type && at <= expected.at && (!clearedAt || clearedAt > expected.at),
        ),
      );
      expect(coveringEvents).toHaveLength(expectedEvents.length);
    }),
    { seed: 20270108, numRuns: 20, endOnFailure: true },
  );
});
