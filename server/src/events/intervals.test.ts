import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFencedRobot } from '../../../test/support/fixtures';
import { toPosition } from '../../../test/support/geometry';
import { getBody } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';
import { connectStream } from '../../../test/support/streamClient';
import { INSIDE, OUTSIDE } from '../../../test/support/TestRobot';

const server = await setUpServer();

/** `startS` and `endS` are seconds from now; a null `endS` is a breach that still lasts. */
function uploadBreach(robot, startS, endS, eventId = randomUUID()) {
  const [lat, lon] = toPosition(OUTSIDE.xy);
  const clearedAt = endS === null ? null : robot.getTime(endS);
  return getBody(
    robot.http.put(`${robot.path}/events/${eventId}`, {
      at: robot.getTime(startS),
      clearedAt,
      lat,
      lon,
      geofenceVersion: 1,
    }),
  );
}

test("a phone's later upload ends its own event", async () => {
  const robot = await createFencedRobot(server);
  const { id } = await uploadBreach(robot, -900, null);
  await uploadBreach(robot, -900, -10, id);
  expect(await robot.listEvents()).toMatchObject([
    { id, severity: 'critical', clearedAt: robot.getTime(-10) },
  ]);
});

test('a phone with a fast clock can end its own event', async () => {
  const robot = await createFencedRobot(server);
  const { id } = await uploadBreach(robot, 3600, null);
  server.clock.advance(300_000);
  await uploadBreach(robot, 3300, 3600, id);
  expect(await robot.listEvents()).toMatchObject([{ id, clearedAt: robot.getTime() }]);
});

test("merges a phone's interval into the server's open event", async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports({ ...OUTSIDE, ageS: 30 }, { ...OUTSIDE, ageS: 20 });
  await uploadBreach(robot, -50, -10);
  expect(await robot.listEvents()).toMatchObject([{ at: robot.getTime(-50), clearedAt: null }]);
});

test('alerts once when the phone sees a breach before the server', async () => {
  const robot = await createFencedRobot(server);
  const stream = await connectStream(server.url, robot.owner);
  await uploadBreach(robot, -40, null);
  await robot.sendReports(OUTSIDE, OUTSIDE);
  expect(await stream.drainAlerts()).toHaveLength(1);
});

test('reopens an interval that ended at a disconnect when telemetry overlaps it', async () => {
  const robot = await createFencedRobot(server);
  await uploadBreach(robot, -50, -10);
  await robot.sendReports({ ...OUTSIDE, ageS: 30 }, { ...OUTSIDE, ageS: 20 });
  expect(await robot.listEvents()).toMatchObject([{ clearedAt: null }]);
});

test('merges the overlapping intervals of two phones', async () => {
  const robot = await createFencedRobot(server);
  await uploadBreach(robot, -50, -30);
  await uploadBreach(robot, -40, -10);
  expect(await robot.listEvents()).toMatchObject([
    { at: robot.getTime(-50), clearedAt: robot.getTime(-10) },
  ]);
});

test.each([
  ['ended', -500],
  ['never ended', null],
  ['ends in the future', 86_400],
])("a phone's interval that %s does not suppress a later alarm", async (_, endS) => {
  const robot = await createFencedRobot(server);
  await uploadBreach(robot, -600, endS);
  server.clock.advance(1000);
  await robot.sendReports(OUTSIDE, OUTSIDE);
  expect(await robot.listEvents()).toMatchObject([
    { clearedAt: null },
    { clearedAt: expect.any(String) },
  ]);
});

test("telemetry inside the geofence clears a phone's open event", async () => {
  const robot = await createFencedRobot(server);
  await uploadBreach(robot, -60, null);
  await robot.sendReports(INSIDE, INSIDE);
  expect(await robot.listEvents()).toMatchObject([{ clearedAt: robot.getTime() }]);
});

test("older telemetry does not clear a phone's open event", async () => {
  const robot = await createFencedRobot(server);
  await uploadBreach(robot, -10, null);
  await robot.sendReports({ ageS: 120 }, { ageS: 60 });
  expect(await robot.listEvents()).toMatchObject([{ clearedAt: null }]);
});

test("a backlog's earlier breach leaves a phone's later one alone", async () => {
  const robot = await createFencedRobot(server);
  await uploadBreach(robot, -600, -570);
  await robot.sendReports(
    { ...OUTSIDE, ageS: 3600 },
    { ...OUTSIDE, ageS: 3540 },
    { ageS: 3480 },
    { ageS: 3420 },
  );
  expect((await robot.listEvents()).map(({ at }) => at)).toEqual([
    robot.getTime(-600),
    robot.getTime(-3540),
  ]);
});

test('continues the event of a phone that disconnected between the two outside fixes', async () => {
  const robot = await createFencedRobot(server);
  await uploadBreach(robot, -40, -5);
  await robot.sendReports({ ...OUTSIDE, ageS: 10 }, OUTSIDE);
  expect(await robot.listEvents()).toMatchObject([{ clearedAt: null }]);
});

test("a phone cannot backdate the server's event", async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(OUTSIDE, OUTSIDE);
  const [{ id, at }] = await robot.listEvents();
  expect(await uploadBreach(robot, -86_400, 0, id)).toMatchObject({ id, at });
});
