import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFencedRobot, createRobot } from '../../../../test/support/fixtures';
import { createSquare, toPosition } from '../../../../test/support/geometry';
import { setUpServer } from '../../../../test/support/setUpServer';
import { INSIDE, OUTSIDE } from '../../../../test/support/TestRobot';

const server = await setUpServer();
const NEAR_EDGE = { xy: [99, 50] };
const SINGLE_OUTSIDE = { xy: [150, 50], fixType: 'single' };
const ZERO_POSITION = { lat: 0, lon: 0 };
const NO_FIX = { ...OUTSIDE, fixType: 'none' };
const REPEATED = { ...OUTSIDE, id: randomUUID() };

test('creates one critical event for two consecutive outside fixes', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(INSIDE, OUTSIDE, OUTSIDE);
  const [lat, lon] = toPosition(OUTSIDE.xy);
  expect(await robot.listEvents()).toMatchObject([
    {
      type: 'geofence',
      severity: 'critical',
      lat,
      lon,
      geofenceVersion: 1,
      siteCode: 'NFD01',
      clearedAt: null,
    },
  ]);
});

test.each([
  ['one outside fix', 0, [INSIDE, OUTSIDE]],
  ['one outside report delivered twice', 0, [REPEATED, REPEATED]],
  ['reports at latitude 0, longitude 0', 0, [INSIDE, ZERO_POSITION, ZERO_POSITION]],
  ['coordinates without a fix', 0, [NO_FIX, NO_FIX]],
  [
    'alternating inside and outside fixes',
    0,
    [NEAR_EDGE, SINGLE_OUTSIDE, NEAR_EDGE, SINGLE_OUTSIDE],
  ],
  ['fixes 4.9 m outside the polygon', 0, [{ xy: [50, -4.9] }, { xy: [50, -4.9] }]],
  ['fixes 5.1 m outside the polygon', 1, [{ xy: [50, -5.1] }, { xy: [50, -5.1] }]],
  ['two outside fixes of type single', 1, [SINGLE_OUTSIDE, SINGLE_OUTSIDE]],
  ['outside fixes around a report without a fix', 1, [OUTSIDE, NO_FIX, OUTSIDE]],
  ['a breach with one inside fix in it', 1, [OUTSIDE, OUTSIDE, INSIDE, OUTSIDE, OUTSIDE]],
  ['two separate breaches', 2, [OUTSIDE, OUTSIDE, INSIDE, INSIDE, OUTSIDE, OUTSIDE]],
])('for %s raises %i alarms', async (_, expectedCount, reports) => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(...reports);
  expect(await robot.listEvents('geofence')).toHaveLength(expectedCount);
});

test('counts a report repeated within one request once', async () => {
  const robot = await createFencedRobot(server);
  await robot.postTelemetry([REPEATED, REPEATED]);
  expect(await robot.read()).toMatchObject({ alarmCount: 0, lastSeen: robot.getTime() });
});

test('clears the event at the second inside fix', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(
    { ...OUTSIDE, ageS: 30 },
    { ...OUTSIDE, ageS: 20 },
    { ageS: 10 },
    { ageS: 5 },
  );
  expect(await robot.listEvents()).toMatchObject([
    { at: robot.getTime(-20), clearedAt: robot.getTime(-5) },
  ]);
});

test('raises an alarm between two polygons', async () => {
  const robot = await createRobot(server);
  await robot.putGeofence([createSquare(100), createSquare(100, 130)], 0);
  await robot.sendReports(OUTSIDE, OUTSIDE);
  expect(await robot.listEvents()).toHaveLength(1);
});

test('raises no alarm without a geofence', async () => {
  const robot = await createRobot(server);
  await robot.sendReports(OUTSIDE, OUTSIDE);
  expect(await robot.listEvents()).toEqual([]);
});

test.each([
  ['an inside fix', 60, [INSIDE]],
  ['one outside fix', 10, [OUTSIDE]],
  ['an outside fix and then no fix', 10, [OUTSIDE, NO_FIX]],
  ['a return inside', 60, [OUTSIDE, INSIDE]],
  ['the alarm', 60, [OUTSIDE, OUTSIDE]],
])('after %s asks for the next report in %i s', async (_, expectedIntervalS, reports) => {
  expect((await (await createFencedRobot(server)).sendReports(...reports)).reportIntervalS).toBe(
    expectedIntervalS,
  );
});
